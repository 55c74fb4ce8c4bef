import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  compact?: boolean;
}

/** A failed load with its cause, or a load that waits for the network. */
export function ErrorState({ onRetry, compact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      compact={compact}
      tone={isOnline ? 'error' : 'warning'}
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      secondaryIcon="refresh"
      title={t(isOnline ? 'loadFailed' : 'offlineTitle')}
      message={isOnline ? t('refreshFailed') : t('offlineMessage')}
      action={isOnline ? { label: t('retry'), icon: 'refresh', onPress: onRetry } : undefined}
    />
  );
}
