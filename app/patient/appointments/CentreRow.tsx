import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, IconButton, ListGroup, ListRow, Row, Stack } from '@/components/ui';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { AppointmentView } from '@/types/generated';

export function CentreRow({ appointment }: { appointment: AppointmentView }) {
  const { t } = useTranslation('appointments');
  const navigation = useNavigation();
  const { formatLocality } = useCentreFormat();
  const { openThread, isPending } = useOpenThread();
  const { centreId, centreName, centreDistrict: district, centreCity: city } = appointment;
  return (
    <ListGroup>
      <Row>
        <Stack fill>
          <ListRow
            leading={<Avatar name={centreName} />}
            title={centreName}
            description={formatLocality({ district, city })}
            trailing={null}
            onPress={() => navigation.navigate('CentreProfile', { centreId })}
          />
        </Stack>
        <IconButton
          variant="tonal"
          icon="chatbubble-outline"
          label={t('actions.messageCentre')}
          disabled={isPending}
          onPress={() => openThread({ centreId })}
        />
      </Row>
    </ListGroup>
  );
}
