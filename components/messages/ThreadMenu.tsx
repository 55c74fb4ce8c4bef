import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ActionSheet, ConfirmSheet, IconButton, type SheetAction } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useSession';
import { useSetThreadBlock } from '@/hooks/useThreads';
import type { ThreadSummary } from '@/types/generated';

interface ThreadMenuProps {
  thread: ThreadSummary;
  /** Undefined when the other side has sent nothing to report. */
  onReport?: () => void;
}

export function ThreadMenu({ thread, onReport }: ThreadMenuProps) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const isPatient = useCurrentUser().role === 'patient';
  const setBlock = useSetThreadBlock(thread.id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'block'>();
  const closeSheet = () => setOpenSheet(undefined);

  const actions: SheetAction[] = [];
  if (isPatient) {
    const onPress = () => navigation.navigate('CentreProfile', { centreId: thread.centreId });
    actions.push({ label: t('thread.viewCentre'), icon: 'business-outline', onPress });
  }
  if (onReport)
    actions.push({ label: t('report.action'), icon: 'flag-outline', onPress: onReport });
  actions.push(
    thread.allowedActions.includes('unblock')
      ? {
          label: t('block.unblock'),
          icon: 'lock-open-outline',
          onPress: () => setBlock.mutate(false),
        }
      : {
          label: t('block.action'),
          icon: 'ban',
          destructive: true,
          onPress: () => setOpenSheet('block'),
        },
  );

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('thread.options')}
        onPress={() => {
          Keyboard.dismiss();
          setOpenSheet('menu');
        }}
      />
      <ActionSheet
        title={thread.title}
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={actions}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'block'}
        title={t('block.title', { name: thread.title })}
        message={t('block.message')}
        confirmLabel={t('block.confirm')}
        loading={setBlock.isPending}
        onClose={closeSheet}
        onConfirm={() => setBlock.mutate(true, { onSuccess: closeSheet })}
      />
    </>
  );
}
