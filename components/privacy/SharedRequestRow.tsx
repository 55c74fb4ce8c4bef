import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Row, Stack, Text } from '@/components/ui';
import { useArea, useLocalizedName } from '@/hooks/useAreas';

interface SharedRequestRowProps {
  item: { centreName: string; areaId: string };
  /** Follows the request's name. */
  detail: string;
  children?: ReactNode;
}

/** A centre and the request that was shared with it. */
export function SharedRequestRow({ item, detail, children }: SharedRequestRowProps) {
  const { t } = useTranslation('privacy');
  const area = useArea(item.areaId);
  const getName = useLocalizedName();
  return (
    <Row>
      <Avatar name={item.centreName} />
      <Stack fill gap="xxs">
        <Text variant="cardTitle">{item.centreName}</Text>
        {children}
        <Text variant="metadata" color="muted">
          {area ? `${t('access.request', { area: getName(area) })} · ${detail}` : detail}
        </Text>
      </Stack>
    </Row>
  );
}
