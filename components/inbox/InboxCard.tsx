import { Card, Text } from '@/components/ui';
import type { InboxItem } from '@/types/generated';

import { InboxBadges } from './InboxBadges';
import { PatientRow } from './PatientRow';

export function InboxCard({ request, onPress }: { request: InboxItem; onPress: () => void }) {
  return (
    <Card onPress={onPress}>
      <PatientRow request={request} />
      {request.complaint !== null && (
        <Text color="secondary" numberOfLines={2}>
          {request.complaint}
        </Text>
      )}
      <InboxBadges request={request} />
    </Card>
  );
}
