import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { ScrollContent } from './ScrollContent';
import { SkeletonList } from './Skeleton';

export type QueryState<Data> = Pick<
  UseQueryResult<Data, unknown>,
  'data' | 'error' | 'isError' | 'isPaused' | 'isFetching'
> & {
  refetch: () => Promise<unknown>;
};

interface QueryFallbackProps {
  query: QueryState<unknown>;
  skeleton?: ReactNode;
  compact?: boolean;
}

/** What a query shows while it has no data: a skeleton, its error, or the offline state. */
export function QueryFallback({ query, skeleton = <SkeletonList />, compact }: QueryFallbackProps) {
  const hasFailed = query.isPaused || (query.isError && !query.isFetching);
  if (!hasFailed) return skeleton;
  return <ErrorState compact={compact} error={query.error} onRetry={() => void query.refetch()} />;
}

/** Marks cached data whose refetch failed. The offline bar already covers a lost connection. */
export function RefreshErrorNotice({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!query.isError || query.data === undefined || !isOnline) return null;
  const action = { label: t('retry'), onPress: () => void query.refetch() };
  return <Notice tone="warning" message={t('refreshFailed')} action={action} />;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Renders one section of a screen, without a scroll view of its own. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data in a scroll view with pull to refresh, or its fallback state. */
export function QueryView<Data>({ query, skeleton, inline, children }: QueryViewProps<Data>) {
  const content =
    query.data === undefined ? (
      <QueryFallback query={query} skeleton={skeleton} compact={inline} />
    ) : (
      children(query.data)
    );
  if (inline) return content;
  return (
    <ScrollContent onRefresh={() => query.refetch()}>
      <RefreshErrorNotice query={query} />
      {content}
    </ScrollContent>
  );
}
