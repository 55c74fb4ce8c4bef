import { useTranslation } from 'react-i18next';

import { Avatar, Card, ConfirmSheet, IconText, Row, Text } from '@/components/ui';
import { useAcceptOffer } from '@/hooks/useRequests';
import type { RequestDetail } from '@/types/generated';
import type { CentreOffer } from '@/utils/offers';

import { OfferTerms } from './OfferTerms';

interface AcceptOfferSheetProps {
  request: RequestDetail;
  offer: CentreOffer;
  onClose: () => void;
  onAccepted: () => void;
}

export function AcceptOfferSheet({ request, offer, onClose, onAccepted }: AcceptOfferSheetProps) {
  const { t } = useTranslation('offers');
  const acceptance = useAcceptOffer();
  return (
    <ConfirmSheet
      visible
      title={t('confirm.title')}
      confirmLabel={t('confirm.action')}
      loading={acceptance.isPending}
      onClose={onClose}
      onConfirm={() =>
        acceptance.mutate(
          { path: { offer_id: offer.id } },
          { onSuccess: onAccepted, onSettled: onClose },
        )
      }
    >
      <Card>
        <Row>
          <Avatar name={offer.centre.name} size={36} />
          <Text variant="cardTitle">{offer.centre.name}</Text>
        </Row>
        <OfferTerms offer={offer} areaId={request.areaId} />
      </Card>
      {request.centres.length > 1 && (
        <IconText icon="eye-off-outline" color="secondary" text={t('confirm.othersExpire')} />
      )}
      <IconText icon="wallet-outline" color="secondary" text={t('confirm.noPayment')} />
    </ConfirmSheet>
  );
}
