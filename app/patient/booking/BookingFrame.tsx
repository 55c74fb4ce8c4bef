import type { PropsWithChildren, ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BackHeader, DiscardGuard, Screen, WizardProgress } from '@/components/ui';
import { useStepBack } from '@/hooks/useStepBack';

import type { BookingWizard } from './useBookingWizard';

interface BookingFrameProps extends PropsWithChildren {
  wizard: BookingWizard;
  footer?: ReactNode;
}

export function BookingFrame({ wizard, footer, children }: BookingFrameProps) {
  const { t } = useTranslation(['booking', 'common']);
  const { isDirty: hasEditedNote } = useFormState({ control: wizard.noteForm.control });
  const stepIndex = wizard.steps.indexOf(wizard.step);
  const previousStep = wizard.steps[stepIndex - 1];
  const goToPreviousStep = previousStep && (() => wizard.setStep(previousStep));
  useStepBack(goToPreviousStep);

  const header = (
    <BackHeader
      title={t(wizard.replacesAppointmentId ? 'rescheduleTitle' : 'title')}
      onBack={goToPreviousStep}
    >
      <WizardProgress
        step={stepIndex + 1}
        stepCount={wizard.steps.length}
        label={t(`steps.${wizard.step}`)}
      />
    </BackHeader>
  );
  return (
    <Screen header={header} footer={footer} offlineMessage={t('common:offlineConnect')}>
      {children}
      <DiscardGuard active={hasEditedNote && !previousStep} />
    </Screen>
  );
}
