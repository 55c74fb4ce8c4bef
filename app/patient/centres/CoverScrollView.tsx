import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CentreCover } from '@/components/centres/CentreCover';
import { IconButton, Stack, Text } from '@/components/ui';
import { useRefreshControl } from '@/components/ui/ScrollContent';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import type { CentreProfile } from '@/types/generated';

const COVER_HEIGHT = 200;
/** The scroll offsets between which the title bar fades in. */
const BAR_FADE_RANGE = [COVER_HEIGHT - 90, COVER_HEIGHT - 70];

interface CoverScrollViewProps extends PropsWithChildren {
  centre: CentreProfile;
  onRefresh: () => Promise<unknown>;
}

/** Scrolls its children over the centre's cover, under a title bar that fades in. */
export function CoverScrollView({ centre, onRefresh, children }: CoverScrollViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const barStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_RANGE, [0, 1], 'clamp'),
  }));

  return (
    <>
      <View style={[styles.backButton, { top: insets.top + spacing.xs }]}>
        <IconButton
          variant="surface"
          icon="chevron-back"
          label={t('back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Animated.ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <CentreCover
          name={centre.name}
          photoUrls={centre.photoUrls}
          height={COVER_HEIGHT + insets.top}
        />
        <Stack style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
          {children}
        </Stack>
      </Animated.ScrollView>
      <Animated.View
        aria-hidden
        style={[
          styles.bar,
          { paddingTop: insets.top, height: insets.top + sizes.header },
          barStyle,
        ]}
      >
        <Text
          variant="navigation"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.largeText}
        >
          {centre.name}
        </Text>
      </Animated.View>
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  sheet: {
    marginTop: -radius.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: sizes.gutter,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.background,
  },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: sizes.touchTarget + spacing.xxl,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: palette.border,
    backgroundColor: palette.background,
    pointerEvents: 'none',
  },
  backButton: { position: 'absolute', left: spacing.lg, zIndex: 1 },
}));
