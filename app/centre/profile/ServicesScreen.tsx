import { useTranslation } from 'react-i18next';

import { ServiceGroups } from '@/components/centres/ServiceGroups';
import { Button, EmptyState, ListGroup, ListRow } from '@/components/ui';
import { useCentreFormat } from '@/hooks/useCentreFormat';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useOwnCentre, useRestoreService } from '@/hooks/useOwnCentre';
import type { CentreService } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { EditorList } from './EditorLayout';

export function ServicesScreen({ navigation }: ScreenProps<'CentreServices'>) {
  const { t } = useTranslation('centreEditor');
  const { services = [], archivedServices = [] } = useOwnCentre().data ?? {};
  const openForm = (serviceId?: string) => navigation.navigate('CentreServiceForm', { serviceId });

  return (
    <EditorList
      title={t('services.title')}
      addAction={{ label: t('services.add'), onPress: openForm }}
    >
      {services.length === 0 && (
        <EmptyState
          compact={archivedServices.length > 0}
          icon="pricetags-outline"
          title={t('services.emptyTitle')}
          message={t('services.emptyMessage')}
        />
      )}
      <ServiceGroups
        showsChevrons
        services={services}
        onPress={(service) => openForm(service.id)}
      />
      {archivedServices.length > 0 && (
        <ListGroup title={t('services.archivedTitle')}>
          {archivedServices.map((service) => (
            <ArchivedServiceRow key={service.id} service={service} />
          ))}
        </ListGroup>
      )}
    </EditorList>
  );
}

function ArchivedServiceRow({ service }: { service: CentreService }) {
  const { t } = useTranslation('centreEditor');
  const { formatServicePrice } = useCentreFormat();
  const restore = useRestoreService();
  const onError = useErrorToast();
  return (
    <ListRow
      title={service.name}
      description={formatServicePrice(service)}
      trailing={
        <Button
          variant="tonal"
          size="small"
          label={t('services.restore')}
          accessibilityLabel={t('services.restoreLabel', { name: service.name })}
          loading={restore.isPending}
          onPress={() => restore.mutate(service.id, { onError })}
        />
      }
    />
  );
}
