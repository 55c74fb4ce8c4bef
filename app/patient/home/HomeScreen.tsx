import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NextAppointmentCard } from '@/components/appointments/NextAppointmentCard';
import { AreaChip } from '@/components/areas';
import { LatestArticles } from '@/components/articles/LatestArticles';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import {
  Avatar,
  ChipGroup,
  LargeHeader,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SearchButton,
  Skeleton,
  SkeletonGroup,
  Touchable,
} from '@/components/ui';
import { radius, sizes } from '@/constants/dimensions';
import { useAreas } from '@/hooks/useAreas';
import { useCurrentUser } from '@/hooks/useSession';

import { ComplaintCard } from './ComplaintCard';
import { HowItWorks } from './HowItWorks';

function getDayPeriod(hour: number) {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function HomeScreen() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const displayName = useCurrentUser().displayName ?? '';

  const header = (
    <LargeHeader
      eyebrow={t(`greeting.${getDayPeriod(new Date().getHours())}`)}
      title={displayName.split(' ')[0] ?? displayName}
      actions={
        <>
          <NotificationBell />
          <Touchable aria-label={t('account')} onPress={() => navigation.navigate('Account')}>
            <Avatar round tone="accent" name={displayName} />
          </Touchable>
        </>
      }
    />
  );

  return (
    <Screen header={header}>
      <ScrollContent onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <ComplaintCard />
        <SearchButton label={t('search')} onPress={() => navigation.navigate('CentreSearch')} />
        <AreaShortcuts />
        <NextAppointmentCard />
        <LatestArticles />
        <HowItWorks />
      </ScrollContent>
    </Screen>
  );
}

function AreaShortcuts() {
  const navigation = useNavigation();
  const skeleton = (
    <SkeletonGroup>
      <Row gap="sm">
        {[96, 112, 84].map((width) => (
          <Skeleton
            key={width}
            width={width}
            height={sizes.touchTarget}
            borderRadius={radius.pill}
          />
        ))}
      </Row>
    </SkeletonGroup>
  );
  return (
    <QueryView inline query={useAreas()} skeleton={skeleton}>
      {(areas) => (
        <ChipGroup scrollable>
          {areas.map((area) => (
            <AreaChip
              key={area.id}
              area={area}
              onPress={() => navigation.navigate('CentreSearch', { areaId: area.id })}
            />
          ))}
        </ChipGroup>
      )}
    </QueryView>
  );
}
