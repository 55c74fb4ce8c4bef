import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CentrePicker } from '@/components/requests/CentrePicker';
import { BackHeader, Button, IconText, QueryView, Screen, Text } from '@/components/ui';
import { MAX_REQUEST_CENTRE_COUNT } from '@/constants/requests';
import { showToast } from '@/context/toast';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useAddRequestCentres, useRequest } from '@/hooks/useRequests';
import type { ScreenProps } from '@/types/navigation';
import type { CentreChoice } from '@/types/requestDraft';

export function AddCentresScreen({ route }: ScreenProps<'AddCentres'>) {
  const { t } = useTranslation(['requests', 'newRequest']);
  const { requestId } = route.params;
  const query = useRequest(requestId);
  const addition = useAddRequestCentres();
  const [selection, setSelection] = useState<CentreChoice[]>([]);
  const request = query.data;
  useGoBackWhen(addition.isSuccess);

  function addCentres() {
    addition.mutate(
      { path: { request_id: requestId }, body: { centreIds: selection.map(({ id }) => id) } },
      { onSuccess: () => showToast(t('centres.added'), { tone: 'success' }) },
    );
  }

  const footer = (
    <>
      <IconText icon="lock-closed-outline" text={t('centres.addPrivacy')} />
      <Button
        label={
          selection.length > 0
            ? t('newRequest:review.send', { count: selection.length })
            : t('newRequest:centres.selectOne')
        }
        disabled={selection.length === 0}
        loading={addition.isPending}
        onPress={addCentres}
      />
    </>
  );

  return (
    <Screen header={<BackHeader title={t('centres.add')} />} footer={request && footer}>
      {request ? (
        <CentrePicker
          areaId={request.areaId}
          heading={
            <Text color="secondary">
              {t('centres.addDescription', {
                count: MAX_REQUEST_CENTRE_COUNT - request.centres.length,
              })}
            </Text>
          }
          selection={selection}
          sentCentreIds={request.centres.map(({ id }) => id)}
          onChange={setSelection}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
