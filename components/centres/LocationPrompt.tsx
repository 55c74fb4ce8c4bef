import { useTranslation } from 'react-i18next';

import { Notice, PermissionNotice } from '@/components/ui';
import { useOrigin } from '@/hooks/useOrigin';

/** Offers to measure distances, or says why they are missing. Renders nothing once they show. */
export function LocationPrompt() {
  const { t } = useTranslation(['centres', 'common']);
  const { origin, status, request } = useOrigin();
  if (origin || status === undefined) return null;
  if (status === 'denied') {
    return <PermissionNotice icon="navigate-outline" message={t('location.denied')} />;
  }
  const hasPermission = status === 'granted';
  return (
    <Notice
      icon="navigate-outline"
      message={t(hasPermission ? 'location.unavailable' : 'location.promptMessage')}
      action={{
        label: t(hasPermission ? 'common:retry' : 'location.promptAction'),
        onPress: () => void request(),
      }}
    />
  );
}
