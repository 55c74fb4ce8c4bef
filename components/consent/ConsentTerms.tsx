import { useTranslation } from 'react-i18next';

import { IconTile, Row, Stack, Text } from '@/components/ui';

const TERMS = [
  { key: 'shared', icon: 'eye-outline', tone: 'accent' },
  { key: 'neverShared', icon: 'eye-off-outline', tone: 'violet' },
  { key: 'stored', icon: 'lock-closed-outline', tone: 'success' },
] as const;

export function ConsentTerms() {
  const { t } = useTranslation('consent');
  return (
    <Stack>
      {TERMS.map(({ key, icon, tone }) => (
        <Row key={key}>
          <IconTile icon={icon} tone={tone} size={36} />
          <Text variant="metadata" color="secondary">
            {t(key)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
