import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { EmergencyBanner } from '@/components/emergency/EmergencyBanner';
import { HeroGradient, IconButton, Stack, Text } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { maxFontScales, textStyles } from '@/constants/typography';
import { createStyleHook, usePalette } from '@/context/theme';
import { useDraftActions, useDraftValue, useIsDraftRestored } from '@/hooks/useRequestDraft';
import { hasDraftContent } from '@/utils/requestDraft';

/** Edits the complaint of the New Request draft, and opens the wizard at the draft's step. */
export function ComplaintCard() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const palette = usePalette();
  const navigation = useNavigation();
  const isDraftRestored = useIsDraftRestored();
  const complaint = useDraftValue((draft) => draft.complaint);
  const isResumable = useDraftValue(
    (draft) => hasDraftContent(draft) && draft.step !== 'complaint',
  );
  const { getDraft, editDraft, resetDraft } = useDraftActions();
  const title = t(isResumable ? 'resume' : 'describe');
  const openWizard = () => navigation.navigate('NewRequest');

  function changeComplaint(text: string) {
    // Changed text has to be matched again. An empty draft may still hold an old area or centre.
    if (hasDraftContent(getDraft())) editDraft({ complaint: text, step: 'complaint' });
    else void resetDraft({ complaint: text });
  }

  return (
    <>
      <HeroGradient style={styles.hero}>
        <Stack gap="xxs">
          <Text variant="section" color="onHero">
            {title}
          </Text>
          <Text variant="metadata" color="onHeroMuted">
            {t(isResumable ? 'resumeDetail' : 'describeDetail')}
          </Text>
        </Stack>
        <View style={styles.box}>
          <TextInput
            aria-label={t('describe')}
            placeholder={t('placeholder')}
            placeholderTextColor={palette.muted}
            cursorColor={palette.accent}
            maxFontSizeMultiplier={maxFontScales.text}
            returnKeyType="next"
            readOnly={!isDraftRestored}
            value={complaint}
            onChangeText={changeComplaint}
            onSubmitEditing={openWizard}
            style={styles.input}
          />
          <IconButton icon="arrow-forward" variant="primary" label={title} onPress={openWizard} />
        </View>
      </HeroGradient>
      <EmergencyBanner compact text={complaint} />
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  hero: { gap: spacing.lg, padding: spacing.lg + spacing.xxs, borderRadius: radius.card },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    color: palette.text,
  },
}));
