import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HeroGradient, Icon, Stack, Text, Touchable } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useRequestDraft } from '@/hooks/useRequestDraft';

/** Opens New Request, and shows the draft that is waiting there. */
export function ComplaintCard() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const navigation = useNavigation();
  const draftText = useRequestDraft().complaint.trim();
  const title = t(draftText ? 'resume' : 'describe');
  return (
    <Touchable aria-label={title} onPress={() => navigation.navigate('NewRequest')}>
      <HeroGradient style={styles.hero}>
        <Stack gap="xxs">
          <Text variant="section" color="onHero">
            {title}
          </Text>
          <Text variant="metadata" color="onHeroMuted">
            {t(draftText ? 'resumeDetail' : 'describeDetail')}
          </Text>
        </Stack>
        <View style={styles.box}>
          <Text color={draftText ? 'text' : 'muted'} numberOfLines={1}>
            {draftText || t('placeholder')}
          </Text>
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="onAccent" />
          </View>
        </View>
      </HeroGradient>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  hero: { gap: spacing.lg, padding: spacing.lg + spacing.xxs, borderRadius: radius.card },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingLeft: spacing.lg,
    paddingRight: 6,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  arrow: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.segment,
    backgroundColor: palette.accent,
  },
}));
