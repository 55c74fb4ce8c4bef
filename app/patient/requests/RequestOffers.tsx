import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AcceptOfferSheet } from '@/components/offers/AcceptOfferSheet';
import { ActiveOffers } from '@/components/offers/ActiveOffers';
import { OfferCard } from '@/components/offers/OfferCard';
import { Card, EmptyState, SectionHeader } from '@/components/ui';
import { useOrigin } from '@/hooks/useOrigin';
import type { OfferDetail, OfferStatus, RequestDetail } from '@/types/generated';
import { getDistanceKm } from '@/utils/geo';
import { type CentreOffer, joinCentres } from '@/utils/offers';
import { isActiveRequest, isActiveTarget } from '@/utils/requests';

interface RequestOffersProps {
  request: RequestDetail;
  onAccepted: (offer: OfferDetail) => void;
}

export function RequestOffers({ request, onAccepted }: RequestOffersProps) {
  const { t } = useTranslation('offers');
  const { origin } = useOrigin();
  const [offerToAccept, setOfferToAccept] = useState<CentreOffer>();
  const { areaId } = request;
  const offers = joinCentres(request, (centre) => origin && getDistanceKm(origin, centre));
  const filterOffers = (status: OfferStatus) => offers.filter((offer) => offer.status === status);
  const activeOffers = filterOffers('active');

  return (
    <>
      <OfferSection title={t('acceptedTitle')} offers={filterOffers('accepted')} areaId={areaId} />
      {activeOffers.length > 0 ? (
        <ActiveOffers offers={activeOffers} areaId={areaId} onAccept={setOfferToAccept} />
      ) : (
        isActiveRequest(request) && <NoOffers request={request} />
      )}
      <OfferSection title={t('endedTitle')} offers={filterOffers('expired')} areaId={areaId} />
      {offerToAccept && (
        <AcceptOfferSheet
          request={request}
          offer={offerToAccept}
          onClose={() => setOfferToAccept(undefined)}
          onAccepted={() => onAccepted(offerToAccept)}
        />
      )}
    </>
  );
}

function OfferSection(props: { title: string; offers: CentreOffer[]; areaId: string }) {
  if (props.offers.length === 0) return null;
  return (
    <>
      <SectionHeader title={props.title} />
      {props.offers.map((offer) => (
        <OfferCard key={offer.id} offer={offer} areaId={props.areaId} />
      ))}
    </>
  );
}

function NoOffers({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('requests');
  const canReceiveOffers = request.centres.some(isActiveTarget);
  return (
    <Card>
      <EmptyState
        compact
        tone={canReceiveOffers ? 'accent' : 'warning'}
        icon={canReceiveOffers ? 'hourglass-outline' : 'business-outline'}
        title={t(canReceiveOffers ? 'awaitingOffers' : 'detail.declinedTitle')}
        message={t(canReceiveOffers ? 'detail.awaitingMessage' : 'detail.declinedMessage')}
      />
    </Card>
  );
}
