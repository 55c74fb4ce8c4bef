import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessGrantList } from '@/components/privacy/AccessGrantList';
import { AccessHistoryList } from '@/components/privacy/AccessHistoryList';
import { BackHeader, Screen, SegmentedControl } from '@/components/ui';

const SEGMENTS = ['history', 'current'] as const;

export function AccessLogScreen() {
  const { t } = useTranslation('privacy');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('history');
  const header = (
    <BackHeader title={t('access.title')}>
      <SegmentedControl
        options={SEGMENTS.map((value) => ({ value, label: t(`access.${value}`) }))}
        value={segment}
        onChange={setSegment}
      />
    </BackHeader>
  );
  return (
    <Screen header={header}>
      {segment === 'history' ? <AccessHistoryList /> : <AccessGrantList />}
    </Screen>
  );
}
