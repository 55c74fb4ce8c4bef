import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoThumbnail } from '@/components/attachments/PhotoThumbnail';
import { StoredPhoto } from '@/components/attachments/StoredPhoto';
import { IconButton, IconText, IconTile, Row, Stack, Text } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { DraftFile } from '@/types/requestDraft';
import { formatFileSize } from '@/utils/fileSize';
import { isLocalFile } from '@/utils/requestDraft';

interface DraftFileRowProps {
  file: DraftFile;
  /** From 0 to 1 while the file uploads. */
  progress: number | undefined;
  onRetry: () => void;
  onRemove: () => void;
}

export function DraftFileRow({ file, progress, onRetry, onRemove }: DraftFileRowProps) {
  const { t } = useTranslation('newRequest');
  const styles = useStyles();
  const { name } = file;
  return (
    <Row style={styles.row}>
      <FilePreview file={file} />
      <Stack fill gap="xxs">
        <Text variant="cardTitle" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
        <UploadStatus file={file} progress={progress} />
      </Stack>
      <Row gap={0} style={styles.actions}>
        {file.attachmentId === null && progress === undefined && (
          <IconButton
            icon="refresh"
            color="accent"
            label={t('files.retry', { name })}
            onPress={onRetry}
          />
        )}
        <IconButton
          icon="close"
          color="muted"
          label={t('files.remove', { name })}
          onPress={onRemove}
        />
      </Row>
    </Row>
  );
}

function UploadStatus({ file, progress }: Pick<DraftFileRowProps, 'file' | 'progress'>) {
  const { t } = useTranslation('newRequest');
  const styles = useStyles();
  const size = formatFileSize(file.sizeBytes, useLanguage());
  if (progress !== undefined) {
    const percent = Math.round(progress * 100);
    return (
      <>
        <Text variant="metadata" color="muted">
          {t('files.uploading', { percent })}
        </Text>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      </>
    );
  }
  return file.attachmentId === null ? (
    <IconText icon="alert-circle" color="warning" text={t('files.notUploaded')} />
  ) : (
    <IconText icon="checkmark-circle" color="success" text={t('files.uploaded', { size })} />
  );
}

function FilePreview({ file }: { file: DraftFile }) {
  const styles = useStyles();
  if (!file.mime.startsWith('image/')) return <IconTile icon="document-text" tone="teal" />;
  if (isLocalFile(file)) return <StoredPhoto file={file} style={styles.preview} />;
  return <PhotoThumbnail photo={{ id: file.id, fileName: file.name }} style={styles.preview} />;
}

const useStyles = createStyleHook((palette) => ({
  row: { paddingVertical: spacing.md },
  actions: { marginRight: -spacing.sm },
  preview: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: palette.recessed,
  },
  track: {
    height: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: palette.recessed,
  },
  progress: { flex: 1, backgroundColor: palette.accent },
}));
