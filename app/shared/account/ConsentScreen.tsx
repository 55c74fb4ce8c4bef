import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentTerms } from '@/components/consent/ConsentTerms';
import { WithdrawConsentSheet } from '@/components/privacy/WithdrawConsentSheet';
import {
  BackHeader,
  Button,
  Card,
  Notice,
  Screen,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { useConsentSheet } from '@/context/consentSheetStore';
import { useConsentStatus } from '@/hooks/usePrivacy';

export function ConsentScreen() {
  const { t } = useTranslation(['privacy', 'consent']);
  const { hasConsent, statusText } = useConsentStatus();
  const openConsentSheet = useConsentSheet((state) => state.open);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  const footer = hasConsent ? (
    <Button
      variant="destructiveTonal"
      label={t('consent.withdraw')}
      onPress={() => setIsWithdrawing(true)}
    />
  ) : (
    <Button label={t('consent:confirm')} onPress={openConsentSheet} />
  );
  return (
    <Screen header={<BackHeader title={t('consent.title')} />} footer={footer}>
      <ScrollContent>
        <Notice
          tone={hasConsent ? 'success' : 'warning'}
          title={statusText}
          message={t(hasConsent ? 'consent.givenDetail' : 'consent.missingDetail')}
        />
        <SectionHeader title={t('consent:title')} />
        <Card>
          <ConsentTerms />
        </Card>
      </ScrollContent>
      {isWithdrawing && <WithdrawConsentSheet onClose={() => setIsWithdrawing(false)} />}
    </Screen>
  );
}
