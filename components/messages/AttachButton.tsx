import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AttachmentImage } from '@/components/attachments/AttachmentImage';
import { ActionSheet, ConfirmSheet, IconButton, ListRow, Row } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { MAX_PHOTOS_PER_PICK } from '@/constants/messages';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { type FileSource, useFilePicker } from '@/hooks/useFilePicker';
import { useLanguage } from '@/hooks/useLanguage';
import type { LocalFile } from '@/types/media';
import { getFileKind } from '@/utils/chatMessages';
import { formatFileSize } from '@/utils/fileSize';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'document', icon: 'document-text-outline' },
] as const;

interface AttachButtonProps {
  /** Returns false to keep the sheet closed. */
  onRequestOpen: () => boolean;
  onSend: (files: LocalFile[]) => void;
}

/** Picks files and shows them before sending, because a sent message cannot be taken back. */
export function AttachButton({ onRequestOpen, onSend }: AttachButtonProps) {
  const { t } = useTranslation(['messages', 'attachments']);
  const { fileSystem } = useDeviceServices();
  const pickFiles = useFilePicker();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [files, setFiles] = useState<LocalFile[]>([]);

  async function pickFrom(source: FileSource) {
    setFiles(await pickFiles(source, source === 'library' ? MAX_PHOTOS_PER_PICK : 1));
  }

  function discardFiles() {
    for (const { uri } of files) void fileSystem.deleteTemporaryFile(uri);
    setFiles([]);
  }

  return (
    <>
      <IconButton
        icon="add-circle-outline"
        color="accent"
        label={t('composer.attach')}
        onPress={() => {
          Keyboard.dismiss();
          setIsChoosingSource(onRequestOpen());
        }}
      />
      <ActionSheet
        title={t('composer.attach')}
        visible={isChoosingSource}
        onClose={() => setIsChoosingSource(false)}
        actions={SOURCES.map(({ source, icon }) => ({
          icon,
          label: t(`attachments:sources.${source}`),
          onPress: () => void pickFrom(source),
        }))}
      />
      <ConfirmSheet
        visible={files.length > 0}
        title={t('composer.confirmTitle', { count: files.length })}
        confirmLabel={t('composer.send')}
        onClose={discardFiles}
        onConfirm={() => {
          setFiles([]);
          onSend(files);
        }}
      >
        <Row wrap gap="sm">
          {files.map((file) => (
            <FilePreview key={file.uri} file={file} />
          ))}
        </Row>
      </ConfirmSheet>
    </>
  );
}

function FilePreview({ file: { uri, name, mime, sizeBytes } }: { file: LocalFile }) {
  const size = formatFileSize(sizeBytes, useLanguage());
  return getFileKind(mime) === 'image' ? (
    <View style={styles.photo}>
      <AttachmentImage cacheKey={uri} uri={uri} fileName={name} contentFit="contain" />
    </View>
  ) : (
    <View style={styles.document}>
      <ListRow icon="document-text" title={name} description={`PDF · ${size}`} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: {
    flexGrow: 1,
    flexBasis: '30%',
    height: 160,
    overflow: 'hidden',
    borderRadius: radius.tile,
  },
  document: { width: '100%' },
});
