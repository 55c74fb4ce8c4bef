import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ActivityIndicator } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { createStyleHook, usePalette } from '@/context/theme';
import { useAttachmentLink } from '@/hooks/useAttachments';
import type { AttachmentSummary } from '@/types/generated';

import { AttachmentImage } from './AttachmentImage';
import { ZoomView } from './ZoomView';

type Photo = Pick<AttachmentSummary, 'id' | 'fileName'>;

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex?: number;
  onClose: () => void;
}

/** A full-screen modal that is open while it is mounted. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['attachments', 'common']);
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const photo = photos[index];
  if (!photo) return null;

  function changePhoto(direction: number) {
    if (!photos[index + direction]) return;
    setIndex(index + direction);
    setIsZoomed(false);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      aria-label={photo.fileName}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <StatusBar style="light" />
        <Row justify="space-between" style={styles.bar}>
          <IconButton icon="close" color="white" label={t('common:close')} onPress={onClose} />
          <Text variant="cardTitle" color="white" numberOfLines={1}>
            {photo.fileName}
          </Text>
          <IconButton
            icon={{ community: isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline' }}
            color="white"
            label={t(isZoomed ? 'zoomOut' : 'zoomIn')}
            onPress={() => setIsZoomed(!isZoomed)}
          />
        </Row>
        <ZoomView
          key={photo.id}
          isZoomed={isZoomed}
          onZoomChange={setIsZoomed}
          onSwipe={changePhoto}
        >
          <FullPhoto photo={photo} />
        </ZoomView>
        {photos.length > 1 && (
          <Row justify="center" style={styles.bar}>
            <IconButton
              icon="chevron-back"
              color="white"
              label={t('previousPhoto')}
              disabled={index === 0}
              onPress={() => changePhoto(-1)}
            />
            <Text variant="label" color="white">
              {t('photoPosition', { position: index + 1, total: photos.length })}
            </Text>
            <IconButton
              icon="chevron-forward"
              color="white"
              label={t('nextPhoto')}
              disabled={index === photos.length - 1}
              onPress={() => changePhoto(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

function FullPhoto({ photo }: { photo: Photo }) {
  const { t } = useTranslation(['attachments', 'common']);
  const palette = usePalette();
  const { url, hasFailed, onLoadError, retry } = useAttachmentLink(photo.id);
  if (url) {
    return (
      <AttachmentImage
        cacheKey={photo.id}
        uri={url}
        fileName={photo.fileName}
        contentFit="contain"
        onError={onLoadError}
      />
    );
  }
  return (
    <Stack fill align="center" justify="center">
      {hasFailed ? (
        <>
          <Text color="white">{t('photoFailed')}</Text>
          <Button size="small" icon="refresh" label={t('common:retry')} onPress={retry} />
        </>
      ) : (
        <ActivityIndicator color={palette.white} aria-label={t('common:loading')} />
      )}
    </Stack>
  );
}

const useStyles = createStyleHook((palette) => ({
  viewer: { flex: 1, backgroundColor: palette.black },
  bar: { padding: spacing.sm },
}));
