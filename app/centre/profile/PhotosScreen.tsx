import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, EmptyState, IconText, Row } from '@/components/ui';
import { MAX_CENTRE_PHOTO_COUNT } from '@/constants/centres';
import { useErrorToast } from '@/hooks/useErrorToast';
import { type FileSource, useFilePicker } from '@/hooks/useFilePicker';
import { useOwnCentre, useUploadCentrePhoto } from '@/hooks/useOwnCentre';

import { EditorList } from './EditorLayout';
import { PhotoTile } from './PhotoTile';

export function PhotosScreen() {
  const { t } = useTranslation(['centreEditor', 'centres', 'attachments']);
  const photos = useOwnCentre().data?.photos ?? [];
  const pickFiles = useFilePicker();
  const upload = useUploadCentrePhoto();
  const showError = useErrorToast();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const remainingCount = MAX_CENTRE_PHOTO_COUNT - photos.length;

  async function addPhotos(source: FileSource) {
    // One at a time, so that they keep the order in which they were picked.
    for (const file of await pickFiles(source, remainingCount)) {
      await upload.mutateAsync(file).catch(showError);
    }
  }

  return (
    <EditorList
      title={t('photos.title')}
      addAction={{
        label: t('photos.add'),
        loading: upload.isPending,
        disabled: remainingCount <= 0,
        onPress: () => setIsChoosingSource(true),
      }}
    >
      <IconText icon="globe-outline" text={t('photos.note', { count: MAX_CENTRE_PHOTO_COUNT })} />
      {photos.length > 0 ? (
        <Row wrap justify="space-between" gap="sm">
          {photos.map((photo, index) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              isCover={index === 0}
              label={t('centres:profile.photo', { position: index + 1, total: photos.length })}
            />
          ))}
        </Row>
      ) : (
        <EmptyState
          icon="images-outline"
          title={t('photos.emptyTitle')}
          message={t('photos.emptyMessage')}
        />
      )}
      <ActionSheet
        visible={isChoosingSource}
        title={t('photos.add')}
        actions={[
          {
            icon: 'camera-outline',
            label: t('attachments:sources.camera'),
            onPress: () => void addPhotos('camera'),
          },
          {
            icon: 'images-outline',
            label: t('attachments:sources.library'),
            onPress: () => void addPhotos('library'),
          },
        ]}
        onClose={() => setIsChoosingSource(false)}
      />
    </EditorList>
  );
}
