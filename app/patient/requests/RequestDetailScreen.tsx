import { useTranslation } from 'react-i18next';

import { RequestSummaryCard } from '@/components/requests/RequestSummaryCard';
import { TargetCentreList } from '@/components/requests/TargetCentreList';
import { BackHeader, Button, Notice, QueryView, Screen, SkeletonList } from '@/components/ui';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useRequest } from '@/hooks/useRequests';
import type { OfferDetail } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { RequestMenu } from './RequestMenu';
import { RequestOffers } from './RequestOffers';

export function RequestDetailScreen({ route, navigation }: ScreenProps<'RequestDetail'>) {
  const { t } = useTranslation('requests');
  const { requestId } = route.params;
  const getName = useLocalizedName();
  const query = useRequest(requestId);
  const area = useArea(query.data?.areaId);
  const openBooking = (offer: OfferDetail) =>
    navigation.navigate('Booking', { centreId: offer.centreId, offerId: offer.id });

  function renderFooter() {
    const request = query.data;
    const acceptedOffer = request?.offers.find(({ status }) => status === 'accepted');
    if (acceptedOffer && request?.allowedActions.includes('book')) {
      const onPress = () => openBooking(acceptedOffer);
      return <Button icon="calendar-outline" label={t('detail.book')} onPress={onPress} />;
    }
    if (request?.status === 'closed' || request?.status === 'expired') {
      const onPress = () => navigation.navigate('NewRequest', { sourceRequestId: requestId });
      return <Button icon="refresh" label={t('detail.requestAgain')} onPress={onPress} />;
    }
    return null;
  }

  const header = (
    <BackHeader
      title={area ? t('detail.title', { area: getName(area) }) : t('detail.genericTitle')}
      actions={query.data && <RequestMenu request={query.data} />}
    />
  );

  return (
    <Screen header={header} footer={renderFooter()}>
      <QueryView query={query} skeleton={<SkeletonList count={3} lineCount={3} />}>
        {(request) => (
          <>
            <RequestSummaryCard request={request} />
            {(request.status === 'closed' || request.status === 'expired') && (
              <Notice tone="neutral" message={t(`detail.${request.status}Notice`)} />
            )}
            <RequestOffers request={request} onAccepted={openBooking} />
            <TargetCentreList request={request} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
