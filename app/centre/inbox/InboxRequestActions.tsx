import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmButton, Row } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useDeclineRequest, useWithdrawOffer } from '@/hooks/useInbox';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { InboxDetail } from '@/types/generated';

export function InboxRequestActions({ request }: { request: InboxDetail }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const { openThread, isPending: isOpeningThread } = useOpenThread();
  const { id: requestId, allowedActions, offer } = request;
  const canOffer = allowedActions.includes('send_offer');
  return (
    <>
      {canOffer && (
        <Button
          icon="pricetag"
          label={t('detail.makeOffer')}
          onPress={() => navigation.navigate('OfferForm', { requestId })}
        />
      )}
      <Row gap="sm" align="stretch">
        {allowedActions.includes('decline') && <DeclineButton requestId={requestId} />}
        {offer?.allowedActions.includes('withdraw') && (
          <WithdrawButton requestId={requestId} offerId={offer.id} />
        )}
        <Button
          fill
          size="small"
          variant="tonal"
          icon="chatbubble-outline"
          label={t(canOffer ? 'detail.ask' : 'detail.message')}
          loading={isOpeningThread}
          onPress={() => openThread({ requestId })}
        />
      </Row>
    </>
  );
}

function DeclineButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const decline = useDeclineRequest(requestId, () => {
    showToast(t('detail.declinedToast'), { tone: 'success' });
    if (navigation.isFocused()) navigation.goBack();
  });
  return (
    <ConfirmButton
      fill
      size="small"
      label={t('detail.decline')}
      confirmation={{
        title: t('detail.declineTitle'),
        message: t('detail.declineMessage'),
        confirmLabel: t('detail.declineAction'),
      }}
      mutation={{ isPending: decline.isPending }}
      onConfirm={() => decline.mutate({ path: { request_id: requestId } })}
    />
  );
}

function WithdrawButton({ requestId, offerId }: { requestId: string; offerId: string }) {
  const { t } = useTranslation('inbox');
  const withdrawal = useWithdrawOffer(requestId, () =>
    showToast(t('detail.withdrawnToast'), { tone: 'success' }),
  );
  return (
    <ConfirmButton
      fill
      size="small"
      label={t('detail.withdraw')}
      confirmation={{
        title: t('detail.withdrawTitle'),
        message: t('detail.withdrawMessage'),
        confirmLabel: t('detail.withdraw'),
      }}
      mutation={{ isPending: withdrawal.isPending }}
      onConfirm={() => withdrawal.mutate({ path: { offer_id: offerId } })}
    />
  );
}
