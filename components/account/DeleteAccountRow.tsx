import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, ConfirmSheet, ListRow } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useCurrentUser } from '@/hooks/useSession';

export function DeleteAccountRow() {
  const { t } = useTranslation('account');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        destructive
        icon="trash-outline"
        title={t('deletion.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeleteAccountSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('account');
  const { role } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  return (
    <ConfirmSheet
      visible
      destructive
      title={t('deletion.title')}
      message={t(role === 'patient' ? 'deletion.patient' : 'deletion.staff')}
      confirmLabel={t('deletion.confirm')}
      confirmDisabled={!isAcknowledged}
      loading={deleteAccount.isPending}
      error={deleteAccount.error}
      onConfirm={() => deleteAccount.mutate()}
      onClose={onClose}
    >
      <Checkbox
        label={t('deletion.acknowledge')}
        checked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </ConfirmSheet>
  );
}
