import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar, Badge, ListGroup, ListRow, SectionHeader } from '@/components/ui';
import type { Tone } from '@/constants/palette';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import type { RequestDetail } from '@/types/generated';
import { type CentreState, getCentreState } from '@/utils/requests';

const TONES: Record<CentreState, Tone> = {
  sent: 'neutral',
  seen: 'accent',
  offered: 'success',
  declined: 'error',
  revoked: 'neutral',
};

/** The centres that received a request, each with its state. */
export function TargetCentreList({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const { formatLocality } = useCentreFormat();
  const addAction = {
    icon: 'add' as const,
    label: t('centres.add'),
    onPress: () => navigation.navigate('AddCentres', { requestId: request.id }),
  };
  return (
    <>
      <SectionHeader
        title={t('centres.title')}
        action={request.allowedActions.includes('add_centres') ? addAction : undefined}
      />
      <ListGroup>
        {request.centres.map((centre) => {
          const state = getCentreState(centre);
          return (
            <ListRow
              key={centre.id}
              title={centre.name}
              description={formatLocality(centre)}
              leading={<Avatar name={centre.name} size={36} />}
              trailing={<Badge tone={TONES[state]} label={t(`centres.state.${state}`)} />}
              onPress={() => navigation.navigate('CentreProfile', { centreId: centre.id })}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
