import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createContext, type PropsWithChildren, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { configureFonts, type MD3Theme, PaperProvider, useTheme } from 'react-native-paper';

import { darkPalette, lightPalette, type Palette } from '@/constants/palette';
import { fontFamilies } from '@/constants/typography';

const PaletteContext = createContext<Palette>(lightPalette);

function createPaperOverrides(palette: Palette) {
  return {
    dark: palette === darkPalette,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      primary: palette.accent,
      onPrimary: palette.onAccent,
      primaryContainer: palette.accentTint,
      onPrimaryContainer: palette.accent,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.recessed,
      onSurfaceVariant: palette.secondary,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.error,
      backdrop: palette.scrim,
    },
  };
}

/** Follows the system colour scheme. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const palette = useColorScheme() === 'dark' ? darkPalette : lightPalette;
  // Merges into Paper's default theme. Importing `MD3LightTheme` would bundle all of Paper.
  const paperTheme = useTheme<MD3Theme>(useMemo(() => createPaperOverrides(palette), [palette]));
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </PaletteContext>
  );
}

/** Renders artwork in its light colours under either scheme. */
export function LightPaletteProvider({ children }: PropsWithChildren) {
  return <PaletteContext value={lightPalette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(
    () => ({
      ...(palette === darkPalette ? DarkTheme : DefaultTheme),
      colors: {
        primary: palette.accent,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.border,
        notification: palette.counter,
      },
    }),
    [palette],
  );
}

/** Builds a style sheet once per palette and returns the hook that selects the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(lightPalette));
  const darkStyles = StyleSheet.create(createStyles(darkPalette));
  return function useStyles() {
    return usePalette() === darkPalette ? darkStyles : lightStyles;
  };
}
