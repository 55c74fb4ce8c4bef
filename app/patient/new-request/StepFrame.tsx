import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionSheet, BackHeader, IconButton, Screen, WizardProgress } from '@/components/ui';
import { REQUEST_STEPS } from '@/constants/requests';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useDraftActions, useDraftValue } from '@/hooks/useRequestDraft';
import { useStepBack } from '@/hooks/useStepBack';
import { hasDraftContent } from '@/utils/requestDraft';

/** The header and footer of a step. Every kind of back navigation returns to the previous step. */
export function StepFrame({ footer, children }: PropsWithChildren<{ footer: ReactNode }>) {
  const { t } = useTranslation(['newRequest', 'common']);
  const step = useDraftValue((draft) => draft.step);
  const { getDraft, setStep, resetDraft } = useDraftActions();
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const stepIndex = REQUEST_STEPS.indexOf(step);
  const previousStep = REQUEST_STEPS[stepIndex - 1];

  const leaveWizard = () => setIsLeaving(true);

  useStepBack(previousStep && !isLeaving ? () => setStep(previousStep) : undefined);
  useGoBackWhen(isLeaving);

  function confirmLeaving() {
    Keyboard.dismiss();
    if (hasDraftContent(getDraft())) setIsLeaveSheetOpen(true);
    else leaveWizard();
  }

  const header = (
    <BackHeader
      title={t('title')}
      onBack={previousStep && (() => setStep(previousStep))}
      actions={<IconButton icon="close" label={t('common:close')} onPress={confirmLeaving} />}
    >
      <WizardProgress
        step={stepIndex + 1}
        stepCount={REQUEST_STEPS.length}
        label={t(`steps.${step}`)}
      />
    </BackHeader>
  );

  return (
    <Screen header={header} footer={footer} offlineMessage={t('draft.offline')}>
      {children}
      <ActionSheet
        visible={isLeaveSheetOpen}
        onClose={() => setIsLeaveSheetOpen(false)}
        title={t('draft.leaveTitle')}
        actions={[
          {
            icon: 'bookmark-outline',
            label: t('draft.save'),
            description: t('draft.saveDetail'),
            onPress: leaveWizard,
          },
          {
            icon: 'trash-outline',
            label: t('draft.discard'),
            destructive: true,
            onPress() {
              leaveWizard();
              // The step is kept, so that this component stays mounted until it has navigated.
              void resetDraft({ step, areaId: getDraft().areaId });
            },
          },
        ]}
      />
    </Screen>
  );
}
