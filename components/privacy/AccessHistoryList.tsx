import { useTranslation } from 'react-i18next';

import {
  Card,
  DayHeading,
  EmptyState,
  type IconName,
  IconText,
  QueryList,
  SkeletonList,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useLanguage } from '@/hooks/useLanguage';
import { useAccessLog } from '@/hooks/usePrivacy';
import type { AccessKind } from '@/types/generated';
import { formatTime } from '@/utils/dates';

import { SharedRequestRow } from './SharedRequestRow';

const KIND_ICONS: Record<AccessKind, IconName> = {
  preview: 'file-tray-outline',
  request: 'eye-outline',
  file: 'attach-outline',
};

export function AccessHistoryList() {
  const { t } = useTranslation('privacy');
  const language = useLanguage();
  return (
    <QueryList
      query={useAccessLog()}
      gap={spacing.sm}
      skeleton={<SkeletonList count={5} lineCount={0} />}
      empty={
        <EmptyState
          icon="eye-off-outline"
          secondaryIcon="lock-closed"
          title={t('access.emptyHistoryTitle')}
          message={t('access.emptyHistory')}
        />
      }
      renderItem={(entry, index, entries) => (
        <>
          <DayHeading date={entry.createdAt} previousDate={entries[index - 1]?.createdAt} />
          <Card>
            <SharedRequestRow item={entry} detail={formatTime(entry.createdAt, language)}>
              <IconText
                icon={KIND_ICONS[entry.kind]}
                color="secondary"
                text={t(`access.kind.${entry.kind}`)}
              />
            </SharedRequestRow>
          </Card>
        </>
      )}
    />
  );
}
