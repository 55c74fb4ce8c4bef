import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CentrePhoto } from '@/components/centres/CentrePhoto';
import {
  ActionSheet,
  Badge,
  ConfirmSheet,
  Icon,
  type SheetAction,
  Touchable,
} from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useDeleteCentrePhoto, useSetCoverPhoto } from '@/hooks/useOwnCentre';
import type { ManagedPhoto } from '@/types/generated';

interface PhotoTileProps {
  photo: ManagedPhoto;
  label: string;
  isCover: boolean;
}

export function PhotoTile({ photo, label, isCover }: PhotoTileProps) {
  const { t } = useTranslation('centreEditor');
  const styles = useStyles();
  const setCover = useSetCoverPhoto();
  const removal = useDeleteCentrePhoto();
  const onError = useErrorToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'removal' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const coverAction: SheetAction = {
    icon: 'image-outline',
    label: t('photos.makeCover'),
    onPress: () => setCover.mutate(photo.id, { onError }),
  };
  const removeAction: SheetAction = {
    icon: 'trash-outline',
    label: t('photos.remove'),
    destructive: true,
    onPress: () => setOpenSheet('removal'),
  };

  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setOpenSheet('menu')}
        style={[styles.tile, isCover && styles.coverTile]}
      >
        <CentrePhoto url={photo.url} />
        {isCover ? <Badge tone="accent" label={t('photos.cover')} /> : <View />}
        <View style={styles.menuMark}>
          <Icon name="ellipsis-horizontal" size={16} />
        </View>
      </Touchable>
      <ActionSheet
        visible={openSheet === 'menu'}
        title={label}
        actions={isCover ? [removeAction] : [coverAction, removeAction]}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'removal'}
        title={t('photos.removeTitle')}
        message={t('photos.removeMessage')}
        confirmLabel={t('photos.removeConfirm')}
        loading={removal.isPending}
        error={removal.error}
        onConfirm={() => removal.mutate(photo.id)}
        onClose={closeSheet}
      />
    </>
  );
}

const useStyles = createStyleHook((palette) => ({
  tile: {
    width: '48.5%',
    aspectRatio: 4 / 3,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.recessed,
  },
  coverTile: { width: '100%', aspectRatio: 16 / 9 },
  menuMark: { padding: 6, borderRadius: radius.pill, backgroundColor: palette.surface },
}));
