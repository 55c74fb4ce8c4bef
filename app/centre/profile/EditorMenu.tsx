import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '@/components/ui';
import { useAreas, useLocalizedName } from '@/hooks/useAreas';
import { useLanguage } from '@/hooks/useLanguage';
import type { ManagedCentre } from '@/types/generated';
import { formatDateRange, groupConsecutiveDates } from '@/utils/openingHours';

export function EditorMenu({ centre }: { centre: ManagedCentre }) {
  const { t } = useTranslation(['centreEditor', 'centres']);
  const navigation = useNavigation();
  const language = useLanguage();
  const getName = useLocalizedName();
  const areas = useAreas().data?.filter(({ id }) => centre.areaIds.includes(id));
  const openDayCount = Object.keys(centre.hours).length;
  const [nextClosure] = groupConsecutiveDates(centre.closedDates);
  const describeCount = (count: number) => (count > 0 ? String(count) : t('overview.none'));

  return (
    <>
      <ListGroup title={t('overview.offering')}>
        <ListRow
          icon="pricetags-outline"
          title={t('services.title')}
          value={describeCount(centre.services.length)}
          onPress={() => navigation.navigate('CentreServices')}
        />
        <ListRow
          icon="people-outline"
          tone="violet"
          title={t('staff.title')}
          value={describeCount(centre.staff.length)}
          onPress={() => navigation.navigate('CentreStaff')}
        />
        <ListRow
          icon="medkit-outline"
          tone="teal"
          title={t('areas.title')}
          description={areas?.map(getName).join(', ')}
          onPress={() => navigation.navigate('CentreAreas')}
        />
        <ListRow
          icon="images-outline"
          tone="rose"
          title={t('photos.title')}
          value={describeCount(centre.photos.length)}
          onPress={() => navigation.navigate('CentrePhotos')}
        />
        <ListRow
          icon="star-outline"
          tone="warning"
          title={t('centres:reviews.title')}
          value={describeCount(centre.reviewCount)}
          onPress={() => navigation.navigate('CentreReviews', { centreId: centre.id })}
        />
      </ListGroup>
      <ListGroup title={t('overview.visiting')}>
        <ListRow
          icon="time-outline"
          title={t('hours.title')}
          description={
            openDayCount > 0 ? t('overview.openDays', { count: openDayCount }) : t('overview.none')
          }
          onPress={() => navigation.navigate('CentreHours')}
        />
        <ListRow
          icon="calendar-clear-outline"
          tone="violet"
          title={t('closedDates.title')}
          description={nextClosure ? formatDateRange(nextClosure, language) : t('overview.none')}
          onPress={() => navigation.navigate('CentreClosedDates')}
        />
        <ListRow
          icon="location-outline"
          tone="teal"
          title={t('location.title')}
          description={`${centre.address}, ${centre.city}`}
          onPress={() => navigation.navigate('CentreLocation')}
        />
      </ListGroup>
    </>
  );
}
