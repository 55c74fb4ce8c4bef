import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isAccessDenied } from '@/services/api/errors';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

/** A failed load with its cause, or a load that waits for the network. */
export function ErrorState({ error, onRetry, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  if (!useIsOnline()) {
    return (
      <EmptyState
        compact={compact}
        tone="warning"
        icon="cloud-offline-outline"
        secondaryIcon="wifi"
        title={t('offlineTitle')}
        message={t('offlineMessage')}
      />
    );
  }
  if (isAccessDenied(error)) {
    return (
      <EmptyState
        compact={compact}
        tone="violet"
        icon="lock-closed-outline"
        secondaryIcon="document-text-outline"
        title={t('unavailableTitle')}
        message={getErrorMessage(error)}
      />
    );
  }
  return (
    <EmptyState
      compact={compact}
      tone="error"
      icon="alert-circle-outline"
      secondaryIcon="refresh"
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
