import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ClosedThreadNotice } from '@/components/messages/ClosedThreadNotice';
import { Composer } from '@/components/messages/Composer';
import { MessageList } from '@/components/messages/MessageList';
import { MessageSkeleton } from '@/components/messages/MessageSkeleton';
import { ThreadHeader } from '@/components/messages/ThreadHeader';
import { ReportSheet, type ReportTarget } from '@/components/reports/ReportSheet';
import { EmptyState, Notice, QueryFallback, Screen, ScrollContent } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useMessages, useReadReceipts } from '@/hooks/useMessages';
import { useCurrentUser } from '@/hooks/useSession';
import { useThread } from '@/hooks/useThreads';
import type { ScreenProps } from '@/types/navigation';

export function ThreadScreen({ route }: ScreenProps<'Thread'>) {
  // A notification can point the open screen at another thread, which must not inherit its state.
  return <Thread key={route.params.threadId} threadId={route.params.threadId} />;
}

function Thread({ threadId }: { threadId: string }) {
  const { t } = useTranslation(['messages', 'common']);
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { data: thread } = useThread(threadId);
  const { query, messages } = useMessages(threadId);
  useReadReceipts(threadId, messages);
  const [isChoosingReport, setIsChoosingReport] = useState(false);
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const hasIncoming = messages.some((message) => !message.isOutgoing);

  function reportMessage(id: string) {
    setIsChoosingReport(false);
    setReportTarget({ kind: 'message', id });
  }

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
      <Screen
        offlineMessage={t('offline')}
        header={
          <ThreadHeader
            thread={thread}
            onReport={hasIncoming ? () => setIsChoosingReport(true) : undefined}
          />
        }
      >
        {messages.length > 0 ? (
          <MessageList
            threadId={threadId}
            query={query}
            messages={messages}
            onReport={isChoosingReport ? reportMessage : undefined}
          />
        ) : (
          <ScrollContent contentStyle={styles.fallback}>
            {query.data ? (
              <NoMessages />
            ) : (
              <QueryFallback query={query} skeleton={<MessageSkeleton />} />
            )}
          </ScrollContent>
        )}
        {thread && (
          <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]}>
            {isChoosingReport && (
              <Notice
                icon="flag"
                message={t('report.instruction')}
                action={{ label: t('common:cancel'), onPress: () => setIsChoosingReport(false) }}
              />
            )}
            {thread.allowedActions.includes('send') ? (
              <Composer
                threadId={threadId}
                unansweredText={messages[0]?.isOutgoing ? messages[0].body : undefined}
              />
            ) : (
              <ClosedThreadNotice thread={thread} />
            )}
          </View>
        )}
        <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

function NoMessages() {
  const { t } = useTranslation('messages');
  const isPatient = useCurrentUser().role === 'patient';
  return (
    <EmptyState
      compact
      icon="chatbubble-ellipses-outline"
      title={t('thread.emptyTitle')}
      message={t(isPatient ? 'thread.emptyPatient' : 'thread.emptyStaff')}
    />
  );
}

const useStyles = createStyleHook((palette) => ({
  fill: { flex: 1 },
  fallback: { justifyContent: 'flex-end' },
  footer: {
    gap: spacing.sm,
    paddingTop: 10,
    paddingHorizontal: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
