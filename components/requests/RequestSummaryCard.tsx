import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGallery } from '@/components/attachments/AttachmentGallery';
import { Card, IconText, Row, Text, TextLink } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { RequestDetail } from '@/types/generated';
import { formatDayMonth } from '@/utils/dates';
import { isActiveRequest } from '@/utils/requests';

import { DaysLeftBadge } from './DaysLeftBadge';
import { RequestStatusBadge } from './RequestStatusBadge';

const COLLAPSED_LINE_COUNT = 4;
/** About `COLLAPSED_LINE_COUNT` lines on a narrow phone. */
const COLLAPSED_LENGTH = 160;

/** Once offers arrive they are the subject, so the files and a long complaint are collapsed. */
export function RequestSummaryCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('requests');
  const language = useLanguage();
  const styles = useStyles();
  const { attachments, centres, complaint } = request;
  const [isExpanded, setIsExpanded] = useState(request.offers.length === 0);
  const isLong = complaint.length > COLLAPSED_LENGTH;
  const seenCount = centres.filter(({ seenAt, status }) => seenAt || status !== 'sent').length;
  const expandLabel =
    attachments.length > 0 && !isLong
      ? t('fileCount', { count: attachments.length })
      : t(isExpanded ? 'detail.showLess' : 'detail.showMore');

  return (
    <Card>
      <Row wrap justify="space-between">
        <RequestStatusBadge status={request.status} />
        {isActiveRequest(request) ? (
          <DaysLeftBadge expiresAt={request.expiresAt} />
        ) : (
          <Text variant="metadata" color="muted">
            {t('sentOn', { date: formatDayMonth(request.createdAt, language) })}
          </Text>
        )}
      </Row>
      <Text numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {complaint}
      </Text>
      {isExpanded && <AttachmentGallery attachments={attachments} />}
      <Row wrap justify="space-between">
        <IconText
          icon="eye-outline"
          text={t('detail.seenBy', { seenCount, count: centres.length })}
        />
        {(isLong || attachments.length > 0) && (
          <TextLink
            label={expandLabel}
            icon={attachments.length > 0 ? 'attach' : undefined}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
            style={styles.toggle}
          />
        )}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(() => ({
  toggle: { marginVertical: -spacing.md },
}));
