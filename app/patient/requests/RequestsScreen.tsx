import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { RequestCard } from '@/components/requests/RequestCard';
import { EmptyState, IconButton, LargeHeader, QueryList, Screen } from '@/components/ui';
import { useRequests } from '@/hooks/useRequests';

export function RequestsScreen() {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const requests = useRequests();
  const isEmpty = requests.data?.pages[0]?.items.length === 0;
  const startRequest = () => navigation.navigate('NewRequest');
  const addButton = (
    <IconButton icon="add" variant="primary" label={t('newRequest')} onPress={startRequest} />
  );

  return (
    <Screen header={<LargeHeader title={t('title')} actions={!isEmpty && addButton} />}>
      <QueryList
        query={requests}
        renderItem={(request) => (
          <RequestCard
            request={request}
            onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon={{ community: 'tooth-outline' }}
            secondaryIcon="pricetag"
            title={t('emptyTitle')}
            message={t('emptyMessage')}
            action={{ label: t('start'), icon: 'add', onPress: startRequest }}
          />
        }
      />
    </Screen>
  );
}
