import type { StyleProp, ViewStyle } from 'react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useAttachmentLink } from '@/hooks/useAttachments';
import type { AttachmentSummary } from '@/types/generated';

import { AttachmentImage } from './AttachmentImage';

interface PhotoThumbnailProps {
  photo: Pick<AttachmentSummary, 'id' | 'fileName'>;
  /** Sets the size. */
  style: StyleProp<ViewStyle>;
}

export function PhotoThumbnail({ photo, style }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { url, hasFailed, onLoadError } = useAttachmentLink(photo.id);
  return (
    <View style={[styles.frame, style]}>
      <Icon name={hasFailed ? 'cloud-offline-outline' : 'image-outline'} size={24} color="muted" />
      {url && (
        <AttachmentImage
          cacheKey={photo.id}
          uri={url}
          fileName={photo.fileName}
          onError={onLoadError}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: palette.recessed,
  },
}));
