import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PhotoThumbnail } from '@/components/attachments/PhotoThumbnail';
import { PhotoViewer } from '@/components/attachments/PhotoViewer';
import { StoredPhoto } from '@/components/attachments/StoredPhoto';
import { Touchable } from '@/components/ui';
import type { ChatFile } from '@/types/messages';

export function PhotoContent({ file }: { file: ChatFile }) {
  const { t } = useTranslation('attachments');
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  if (file.storedFile) return <StoredPhoto file={file.storedFile} style={styles.photo} />;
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

const styles = StyleSheet.create({
  // The bubble rounds the corners.
  photo: { width: 228, height: 172, borderRadius: 0 },
});
