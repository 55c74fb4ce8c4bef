import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useSetThreadBlock } from '@/hooks/useThreads';
import type { ThreadSummary } from '@/types/generated';

/** Replaces the composer of a blocked thread, or of one whose centre is suspended. */
export function ClosedThreadNotice({ thread }: { thread: ThreadSummary }) {
  const { t } = useTranslation('messages');
  const setBlock = useSetThreadBlock(thread.id);
  if (!thread.allowedActions.includes('unblock')) {
    return <Notice tone="neutral" icon="lock-closed" message={t('block.closed')} />;
  }
  const action = { label: t('block.unblock'), onPress: () => setBlock.mutate(false) };
  return <Notice tone="neutral" icon="ban" message={t('block.blockedBySelf')} action={action} />;
}
