import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { Icon, IconTile, Row, Stack, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useOpenDocument } from '@/hooks/useAttachments';
import { useLanguage } from '@/hooks/useLanguage';
import type { AttachmentSummary } from '@/types/generated';
import { formatFileSize } from '@/utils/fileSize';

import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

/** Photos as thumbnails that open the viewer, then documents as rows. */
export function AttachmentGallery({ attachments }: { attachments: AttachmentSummary[] }) {
  const { t } = useTranslation('attachments');
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = attachments.filter(({ kind }) => kind === 'image');
  const documents = attachments.filter(({ kind }) => kind === 'document');
  if (attachments.length === 0) return null;
  return (
    <Stack gap="sm">
      {photos.length > 0 && (
        <Row wrap gap="sm">
          {photos.map((photo, index) => (
            <Touchable
              key={photo.id}
              aria-label={t('openFile', { name: photo.fileName })}
              onPress={() => setOpenIndex(index)}
            >
              <PhotoThumbnail photo={photo} style={styles.thumbnail} />
            </Touchable>
          ))}
        </Row>
      )}
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Stack>
  );
}

function DocumentRow({ document }: { document: AttachmentSummary }) {
  const { t } = useTranslation('attachments');
  const language = useLanguage();
  const styles = useStyles();
  const openDocument = useOpenDocument();
  return (
    <Touchable
      aria-label={t('openFile', { name: document.fileName })}
      aria-busy={openDocument.isPending}
      disabled={openDocument.isPending}
      onPress={() => openDocument.mutate(document)}
      style={styles.document}
    >
      <IconTile icon="document-text" size={40} />
      <Stack fill gap={0}>
        <Text variant="label" numberOfLines={1} ellipsizeMode="middle">
          {document.fileName}
        </Text>
        <Text variant="metadata" color="muted">
          {`PDF · ${formatFileSize(document.sizeBytes, language)}`}
        </Text>
      </Stack>
      {openDocument.isPending ? (
        <ActivityIndicator size={18} />
      ) : (
        <Icon name="open-outline" size={18} color="muted" />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  thumbnail: { width: 88, height: 88 },
  document: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.tile,
  },
}));
