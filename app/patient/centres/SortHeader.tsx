import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type IconName, SectionHeader } from '@/components/ui';
import type { CentreSort } from '@/types/generated';

const SORT_OPTIONS: { value: CentreSort; icon: IconName }[] = [
  { value: 'distance', icon: 'navigate-outline' },
  { value: 'city', icon: 'business-outline' },
  { value: 'rating', icon: 'star-outline' },
];

interface SortHeaderProps {
  sort: CentreSort;
  onChange: (sort: CentreSort) => void;
}

export function SortHeader({ sort, onChange }: SortHeaderProps) {
  const { t } = useTranslation('centres');
  const [isOpen, setIsOpen] = useState(false);
  const order = t(`search.sort.${sort}`);
  return (
    <>
      <SectionHeader
        title={t('search.heading')}
        action={{
          label: order,
          accessibilityLabel: t('search.sortLabel', { order }),
          icon: 'swap-vertical',
          onPress: () => setIsOpen(true),
        }}
      />
      <ActionSheet
        visible={isOpen}
        title={t('search.sortTitle')}
        actions={SORT_OPTIONS.map(({ value, icon }) => ({
          icon,
          label: t(`search.sort.${value}`),
          description: t(`search.sortDescription.${value}`),
          selected: value === sort,
          onPress: () => onChange(value),
        }))}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
