import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PatientDetailsFields } from '@/components/account/PatientDetailsFields';
import { AuthLayout } from '@/components/auth/AuthLayout';
import { ConsentTerms } from '@/components/consent/ConsentTerms';
import { Button, Card, Checkbox, Divider, ErrorNotice, Text } from '@/components/ui';
import { CONSENT_VERSION } from '@/constants/account';
import { showToast } from '@/context/toast';
import { useOnboardPatient } from '@/hooks/useAuth';
import { usePatientDetailsForm } from '@/hooks/usePatientDetailsForm';

export function OnboardingScreen() {
  const { t } = useTranslation(['auth', 'consent']);
  const form = usePatientDetailsForm();
  const onboardPatient = useOnboardPatient();
  const [hasConsent, setHasConsent] = useState(false);

  const submitDetails = form.handleSubmit(
    (details) =>
      onboardPatient.mutate({
        body: { ...details, consentVersion: hasConsent ? CONSENT_VERSION : null },
      }),
    // The form scrolls to an invalid text field by focusing it, but the city may be out of view.
    ({ city }) => city?.message && showToast(city.message, { tone: 'error' }),
  );

  // The button is not a fixed footer, so that nobody reaches it without passing the consent text.
  return (
    <AuthLayout title={t('onboarding.title')}>
      <PatientDetailsFields form={form} />
      <Card>
        <Text role="heading" aria-level={2} variant="cardTitle">
          {t('consent:title')}
        </Text>
        <ConsentTerms />
        <Divider />
        <Checkbox label={t('consent:agree')} checked={hasConsent} onChange={setHasConsent} />
      </Card>
      <Text variant="metadata" color="muted">
        {t('consent:optional')}
      </Text>
      <ErrorNotice error={onboardPatient.error} />
      <Button
        label={t('onboarding.submit')}
        loading={onboardPatient.isPending}
        onPress={submitDetails}
      />
    </AuthLayout>
  );
}
