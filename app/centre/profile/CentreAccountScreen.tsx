import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  LargeHeader,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { RefreshErrorNotice } from '@/components/ui/QueryView';
import { useOwnCentre } from '@/hooks/useOwnCentre';
import { useCurrentUser } from '@/hooks/useSession';

import { EditorMenu } from './EditorMenu';
import { ListingCard } from './ListingCard';

export function CentreAccountScreen() {
  const { t } = useTranslation('centreEditor');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const query = useOwnCentre();

  return (
    <Screen
      header={<LargeHeader eyebrow={user.centreName ?? undefined} title={t('overview.title')} />}
    >
      <ScrollContent onRefresh={query.refetch}>
        <RefreshErrorNotice query={query} />
        {/* Outside the query's states, so that signing out never depends on it. */}
        <ListGroup>
          <ListRow
            leading={<Avatar round tone="accent" name={user.displayName} />}
            title={t('overview.account')}
            description={user.displayName}
            onPress={() => navigation.navigate('Account')}
          />
        </ListGroup>
        <QueryView inline query={query}>
          {(centre) => (
            <>
              <ListingCard centre={centre} />
              <EditorMenu centre={centre} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
