import type { PropsWithChildren } from 'react';

import { Card, Stack, Text } from '@/components/ui';

export function TitledCard({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Card>
      <Stack gap="sm">
        <Text role="heading" aria-level={2} variant="metadataStrong" color="muted">
          {title}
        </Text>
        {children}
      </Stack>
    </Card>
  );
}
