import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ConfirmSheet, EmptyState, QueryList, SkeletonList } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useLanguage } from '@/hooks/useLanguage';
import { useAccessGrants, useRevokeAccess } from '@/hooks/usePrivacy';
import type { AccessGrant } from '@/types/generated';
import { formatDayMonth } from '@/utils/dates';

import { SharedRequestRow } from './SharedRequestRow';

export function AccessGrantList() {
  const { t } = useTranslation('privacy');
  const language = useLanguage();
  const [selectedGrant, setSelectedGrant] = useState<AccessGrant | null>(null);
  return (
    <>
      <QueryList
        query={useAccessGrants()}
        skeleton={<SkeletonList lineCount={1} />}
        empty={
          <EmptyState
            icon="lock-closed-outline"
            secondaryIcon="shield-checkmark"
            title={t('access.emptyCurrentTitle')}
            message={t('access.emptyCurrent')}
          />
        }
        renderItem={(grant) => (
          <Card>
            <SharedRequestRow
              item={grant}
              detail={t('access.until', { date: formatDayMonth(grant.accessEndsAt, language) })}
            />
            <Button
              variant="tonal"
              size="small"
              icon="eye-off-outline"
              label={t('access.revoke')}
              accessibilityLabel={t('access.revokeLabel', { centre: grant.centreName })}
              onPress={() => setSelectedGrant(grant)}
            />
          </Card>
        )}
      />
      {selectedGrant && (
        <RevokeAccessSheet grant={selectedGrant} onClose={() => setSelectedGrant(null)} />
      )}
    </>
  );
}

function RevokeAccessSheet({ grant, onClose }: { grant: AccessGrant; onClose: () => void }) {
  const { t } = useTranslation('privacy');
  const revokeAccess = useRevokeAccess();
  const { requestId, centreId, centreName: centre } = grant;

  function finishRevocation() {
    onClose();
    showToast(t('access.revoked', { centre }), { tone: 'success' });
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('access.revokeTitle')}
      message={t('access.revokeMessage', { centre })}
      confirmLabel={t('access.revoke')}
      loading={revokeAccess.isPending}
      error={revokeAccess.error}
      onConfirm={() =>
        revokeAccess.mutate(
          { path: { request_id: requestId, centre_id: centreId } },
          { onSuccess: finishRevocation },
        )
      }
      onClose={onClose}
    />
  );
}
