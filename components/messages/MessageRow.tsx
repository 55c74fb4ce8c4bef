import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, ConfirmSheet, IconButton, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useOutboxActions, useUploadProgress } from '@/hooks/useOutboxMessages';
import type { ChatMessage } from '@/types/messages';
import { formatRelativeDay, formatTime } from '@/utils/dates';

import { DeliveryMark } from './DeliveryMark';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  threadId: string;
  message: ChatMessage;
  previousSentAt?: string;
  /** Set while the user is choosing a message to report. */
  onReport?: (messageId: string) => void;
}

export function MessageRow({ threadId, message, previousSentAt, onReport }: MessageRowProps) {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const { id, isOutgoing, sentAt, status } = message;
  const startsDay = previousSentAt === undefined || !isSameDay(previousSentAt, sentAt);
  const justify = isOutgoing ? 'flex-end' : 'flex-start';
  return (
    <Stack gap="xs" style={styles.row}>
      {startsDay && (
        <Row justify="center" style={styles.day}>
          <Badge label={formatRelativeDay(sentAt, language)} />
        </Row>
      )}
      <Row gap={0} justify={justify}>
        {status === 'failed' && <FailureActions threadId={threadId} clientId={message.clientId} />}
        <MessageBubble message={message} />
        {onReport && id && !isOutgoing && (
          <IconButton
            icon="flag-outline"
            color="error"
            label={t('report.choose')}
            onPress={() => onReport(id)}
          />
        )}
      </Row>
      <Row gap="xs" justify={justify}>
        <MessageCaption message={message} />
        {isOutgoing && <DeliveryMark status={status} />}
      </Row>
    </Stack>
  );
}

function MessageCaption({ message }: { message: ChatMessage }) {
  const { t } = useTranslation('messages');
  const language = useLanguage();
  const progress = useUploadProgress(message.clientId);
  const { status, authorName, sentAt } = message;

  function getCaption(): string {
    if (progress !== undefined) return t('uploading', { percent: Math.round(progress * 100) });
    if (status === 'pending' || status === 'failed') return t(`status.${status}`);
    return [authorName, formatTime(sentAt, language)].filter(Boolean).join(' · ');
  }

  return (
    <Text variant="caption" color={status === 'failed' ? 'error' : 'muted'}>
      {getCaption()}
    </Text>
  );
}

function FailureActions({ threadId, clientId }: { threadId: string; clientId: string }) {
  const { t } = useTranslation('messages');
  const { retryMessages, deleteMessage } = useOutboxActions(threadId);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        color="muted"
        label={t('delete')}
        onPress={() => setIsConfirming(true)}
      />
      <IconButton icon="refresh" color="error" label={t('retry')} onPress={retryMessages} />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmLabel={t('delete')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void deleteMessage(clientId)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 10 },
  day: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
