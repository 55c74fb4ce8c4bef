import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { IconTile, Stack, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { usePalette } from '@/context/theme';
import { useOpenDocument } from '@/hooks/useAttachments';
import { useLanguage } from '@/hooks/useLanguage';
import type { ChatFile } from '@/types/messages';
import { formatFileSize } from '@/utils/fileSize';

const TILE_SIZE = 40;

export function DocumentContent({ file, isOutgoing }: { file: ChatFile; isOutgoing: boolean }) {
  const { t } = useTranslation('attachments');
  const language = useLanguage();
  const palette = usePalette();
  const openDocument = useOpenDocument();
  return (
    <Touchable
      aria-label={t('openFile', { name: file.fileName })}
      disabled={file.id === undefined || openDocument.isPending}
      onPress={() => file.id !== undefined && openDocument.mutate(file)}
      style={styles.content}
    >
      {openDocument.isPending ? (
        <ActivityIndicator
          aria-hidden
          color={palette[isOutgoing ? 'onAccent' : 'accent']}
          style={styles.spinner}
        />
      ) : (
        <IconTile icon="document-text" size={TILE_SIZE} />
      )}
      <Stack gap={0} style={styles.details}>
        <Text variant="cardTitle" color={isOutgoing ? 'onAccent' : 'text'} numberOfLines={2}>
          {file.fileName}
        </Text>
        <Text variant="caption" color={isOutgoing ? 'onAccent' : 'muted'}>
          PDF · {formatFileSize(file.sizeBytes, language)}
        </Text>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.lg,
  },
  details: { flexShrink: 1 },
  spinner: { width: TILE_SIZE, height: TILE_SIZE },
});
