import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionHeader } from '@/components/ui';

const STEPS = [
  { key: 'describe', icon: 'create-outline', tone: 'accent' },
  { key: 'compare', icon: 'pricetags-outline', tone: 'violet' },
  { key: 'book', icon: 'calendar-outline', tone: 'teal' },
] as const;

export function HowItWorks() {
  const { t } = useTranslation('home');
  return (
    <>
      <SectionHeader title={t('steps.title')} />
      <ListGroup>
        {STEPS.map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`steps.${key}.title`)}
            description={t(`steps.${key}.description`)}
          />
        ))}
      </ListGroup>
    </>
  );
}
