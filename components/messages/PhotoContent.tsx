import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AttachmentImage } from '@/components/attachments/AttachmentImage';
import { PhotoThumbnail } from '@/components/attachments/PhotoThumbnail';
import { PhotoViewer } from '@/components/attachments/PhotoViewer';
import { Touchable } from '@/components/ui';
import { useStoredPhotoUri } from '@/hooks/useStoredPhotoUri';
import type { StoredFile } from '@/types/media';
import type { ChatFile } from '@/types/messages';

export function PhotoContent({ file }: { file: ChatFile }) {
  const { t } = useTranslation('attachments');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (file.storedFile) return <QueuedPhoto file={file.storedFile} />;
  return (
    <>
      <Touchable
        aria-label={t('openFile', { name: file.fileName })}
        onPress={() => setIsViewerOpen(true)}
      >
        <PhotoThumbnail photo={file} style={styles.photo} />
      </Touchable>
      {isViewerOpen && <PhotoViewer photos={[file]} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}

function QueuedPhoto({ file }: { file: StoredFile }) {
  const uri = useStoredPhotoUri(file);
  return (
    <View style={styles.photo}>
      {uri && <AttachmentImage cacheKey={file.id} uri={uri} fileName={file.name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The bubble rounds the corners.
  photo: { width: 228, height: 172, borderRadius: 0 },
});
