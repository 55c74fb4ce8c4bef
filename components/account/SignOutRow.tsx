import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Notice } from '@/components/ui';
import { useHasUnsyncedRecords } from '@/hooks/useUnsyncedRecords';
import { useCurrentUser, useSignOut } from '@/hooks/useSession';

export function SignOutRow() {
  const { t } = useTranslation('account');
  const { role } = useCurrentUser();
  const signOut = useSignOut();
  const hasUnsyncedRecords = useHasUnsyncedRecords();
  const [isOpen, setIsOpen] = useState(false);
  const message = t(role === 'patient' ? 'signOut.message' : 'signOut.staffMessage');
  return (
    <>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title={t('signOut.action')}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        visible={isOpen}
        title={t('signOut.title')}
        message={hasUnsyncedRecords ? undefined : message}
        destructive={hasUnsyncedRecords}
        confirmLabel={t(hasUnsyncedRecords ? 'signOut.confirmUnsynced' : 'signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsOpen(false)}
      >
        {hasUnsyncedRecords && (
          <Notice
            tone="warning"
            icon="cloud-offline-outline"
            title={t('signOut.unsyncedTitle')}
            message={t('signOut.unsynced')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
