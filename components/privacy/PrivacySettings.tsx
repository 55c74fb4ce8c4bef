import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListGroup, ListRow, Notice } from '@/components/ui';
import { useHasUnsyncedRecords } from '@/hooks/useUnsyncedRecords';
import { useConsentStatus, useExportData } from '@/hooks/usePrivacy';

export function PrivacySettings() {
  const { t } = useTranslation('privacy');
  const navigation = useNavigation();
  const { hasConsent, statusText } = useConsentStatus();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <ListGroup title={t('group')}>
        <ListRow
          icon={hasConsent ? 'shield-checkmark-outline' : 'shield-outline'}
          tone={hasConsent ? 'success' : 'warning'}
          title={t('consent.title')}
          description={statusText}
          onPress={() => navigation.navigate('Consent')}
        />
        <ListRow
          icon="eye-outline"
          title={t('access.title')}
          description={t('access.detail')}
          onPress={() => navigation.navigate('AccessLog')}
        />
        <ListRow
          icon="download-outline"
          tone="violet"
          title={t('export.title')}
          description={t('export.detail')}
          onPress={() => setIsExporting(true)}
        />
      </ListGroup>
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}

function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('privacy');
  const exportData = useExportData();
  const hasUnsyncedRecords = useHasUnsyncedRecords();
  return (
    <ConfirmSheet
      visible
      title={t('export.title')}
      message={t('export.message')}
      confirmLabel={t('export.confirm')}
      loading={exportData.isPending}
      error={exportData.error}
      onConfirm={() => exportData.mutate(t('export.fileName'), { onSuccess: onClose })}
      onClose={onClose}
    >
      {hasUnsyncedRecords && <Notice tone="warning" message={t('export.unsynced')} />}
    </ConfirmSheet>
  );
}
