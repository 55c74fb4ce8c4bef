import { useTranslation } from 'react-i18next';

import { ComplaintQuote } from '@/components/requests/ComplaintQuote';
import {
  BackHeader,
  Button,
  DiscardGuard,
  FormTextField,
  Notice,
  QueryView,
  Screen,
  ScrollContent,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { MAX_OFFER_NOTE_LENGTH } from '@/constants/requests';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useInboxRequest } from '@/hooks/useInbox';
import { useOfferForm } from '@/hooks/useOfferForm';
import type { InboxDetail } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { InclusionsField, PriceFields, ValidityField } from './OfferFields';

export function OfferFormScreen({ route }: ScreenProps<'OfferForm'>) {
  const { t } = useTranslation('inbox');
  const query = useInboxRequest(route.params.requestId);
  if (query.data) return <OfferForm request={query.data} />;
  return (
    <Screen header={<BackHeader title={t('form.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function OfferForm({ request }: { request: InboxDetail }) {
  const { t } = useTranslation(['inbox', 'errors']);
  const { control, isDirty, isSending, isSent, submit } = useOfferForm(request);
  // A colleague can answer, or the request can close, while the form is open.
  const isBlocked = !request.allowedActions.includes('send_offer') && !isSending && !isSent;
  useGoBackWhen(isSent);

  const footer = (
    <>
      {isBlocked && (
        <Notice
          tone="error"
          message={t(
            request.offerStatus === 'active' ? 'errors:offer_exists' : 'errors:request_not_active',
          )}
        />
      )}
      <Button label={t('form.send')} disabled={isBlocked} loading={isSending} onPress={submit} />
    </>
  );

  return (
    <Screen header={<BackHeader title={t('form.title')} />} footer={footer}>
      <DiscardGuard active={isDirty && !isSent} />
      <ScrollContent contentStyle={{ gap: spacing.xl }}>
        {request.complaint !== null && <ComplaintQuote complaint={request.complaint} />}
        <PriceFields control={control} />
        <InclusionsField control={control} areaId={request.areaId} />
        <ValidityField control={control} request={request} />
        <FormTextField
          multiline
          control={control}
          name="note"
          label={t('form.note')}
          placeholder={t('form.notePlaceholder')}
          characterLimit={MAX_OFFER_NOTE_LENGTH}
        />
      </ScrollContent>
    </Screen>
  );
}
