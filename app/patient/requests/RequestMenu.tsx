import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/ui';
import { showToast } from '@/context/toast';
import { useCancelRequest } from '@/hooks/useRequests';
import type { RequestDetail } from '@/types/generated';

export function RequestMenu({ request }: { request: RequestDetail }) {
  const { t } = useTranslation('requests');
  const navigation = useNavigation();
  const cancellation = useCancelRequest();
  const [openSheet, setOpenSheet] = useState<'menu' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);

  const actions: (SheetAction & { name: RequestDetail['allowedActions'][number] })[] = [
    {
      name: 'add_centres',
      icon: 'add-circle-outline',
      label: t('centres.add'),
      onPress: () => navigation.navigate('AddCentres', { requestId: request.id }),
    },
    {
      name: 'request_again',
      icon: 'refresh',
      label: t('detail.requestAgain'),
      onPress: () => navigation.navigate('NewRequest', { sourceRequestId: request.id }),
    },
    {
      name: 'cancel',
      icon: 'close-circle-outline',
      label: t('detail.cancel'),
      destructive: true,
      onPress: () => setOpenSheet('cancel'),
    },
  ];

  function cancelRequest() {
    cancellation.mutate(
      { path: { request_id: request.id } },
      {
        onSuccess: () => showToast(t('detail.cancelled'), { tone: 'success' }),
        onSettled: closeSheet,
      },
    );
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.moreActions')}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        title={t('detail.genericTitle')}
        actions={actions.filter(({ name }) => request.allowedActions.includes(name))}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'cancel'}
        onClose={closeSheet}
        title={t('detail.cancelTitle')}
        message={t('detail.cancelMessage')}
        confirmLabel={t('detail.cancel')}
        cancelLabel={t('detail.keep')}
        loading={cancellation.isPending}
        onConfirm={cancelRequest}
      />
    </>
  );
}
