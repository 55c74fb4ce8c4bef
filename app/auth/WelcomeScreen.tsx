import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OfferArtwork } from '@/components/auth/OfferArtwork';
import { Wordmark } from '@/components/auth/Wordmark';
import { Button, HeroGradient, IconTile, Row, Stack, Text } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import type { ScreenProps } from '@/types/navigation';

const BENEFITS = [
  { key: 'welcome.freeQuotes', icon: 'pricetags-outline' },
  { key: 'welcome.privacy', icon: 'lock-closed-outline' },
] as const;

const MIN_REGULAR_HEIGHT = 700;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < MIN_REGULAR_HEIGHT;
  const gap = isCompact ? spacing.lg : spacing.xxxl;

  return (
    <HeroGradient style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Stack
          gap={gap}
          style={[styles.hero, { paddingTop: insets.top + gap, paddingBottom: gap }]}
        >
          <Wordmark />
          <Text role="heading" variant={isCompact ? 'title' : 'display'} color="onHero">
            {t('welcome.headline')}
          </Text>
          <OfferArtwork />
        </Stack>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.xl }]}>
          <Stack>
            {BENEFITS.map(({ key, icon }) => (
              <Row key={key}>
                <IconTile icon={icon} size={36} />
                <Text variant="label">{t(key)}</Text>
              </Row>
            ))}
          </Stack>
          <Button label={t('welcome.signIn')} onPress={() => navigation.navigate('Email')} />
          <Text variant="metadata" color="muted" align="center">
            {t('welcome.disclaimer')}
          </Text>
        </View>
      </ScrollView>
    </HeroGradient>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  hero: { flexGrow: 1, paddingHorizontal: spacing.xxl },
  panel: {
    gap: spacing.lg,
    padding: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
}));
