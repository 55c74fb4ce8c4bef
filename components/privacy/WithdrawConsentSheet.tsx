import { useTranslation } from 'react-i18next';

import { ConfirmSheet, IconTile, Row, Text } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useWithdrawConsent } from '@/hooks/usePrivacy';

const CONSEQUENCES = [
  { key: 'consent.closesRequests', icon: 'pricetags-outline' },
  { key: 'consent.cancelsAppointments', icon: 'calendar-outline' },
  { key: 'consent.endsAccess', icon: 'eye-off-outline' },
] as const;

export function WithdrawConsentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('privacy');
  const withdrawConsent = useWithdrawConsent();

  function finishWithdrawal() {
    onClose();
    showToast(t('consent.withdrawn'), { tone: 'success' });
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('consent.withdrawTitle')}
      confirmLabel={t('consent.withdraw')}
      loading={withdrawConsent.isPending}
      error={withdrawConsent.error}
      onConfirm={() => withdrawConsent.mutate({}, { onSuccess: finishWithdrawal })}
      onClose={onClose}
    >
      {CONSEQUENCES.map(({ key, icon }) => (
        <Row key={key}>
          <IconTile icon={icon} tone="warning" size={36} />
          <Text color="secondary">{t(key)}</Text>
        </Row>
      ))}
    </ConfirmSheet>
  );
}
