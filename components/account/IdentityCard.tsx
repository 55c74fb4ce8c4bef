import { useTranslation } from 'react-i18next';

import { Avatar, Button, Card, IconText, Row, Stack, Text } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useSession';

export function IdentityCard({ onEdit }: { onEdit: () => void }) {
  const { t } = useTranslation('account');
  const { displayName, email, city, birthYear, centreName } = useCurrentUser();
  return (
    <Card>
      <Row gap="lg">
        <Avatar round name={displayName} tone="accent" size={64} />
        <Stack fill gap="xxs">
          <Text variant="section">{displayName}</Text>
          <Text variant="metadata" color="secondary">
            {email}
          </Text>
          <IconText
            icon={centreName ? 'business-outline' : 'location-outline'}
            text={centreName ?? [city, birthYear].filter(Boolean).join(' · ')}
          />
        </Stack>
      </Row>
      <Button
        variant="tonal"
        size="small"
        icon="create-outline"
        label={t('details.edit')}
        onPress={onEdit}
      />
    </Card>
  );
}
