import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useStoredPhotoUri } from '@/hooks/useStoredPhotoUri';
import type { StoredFile } from '@/types/media';

import { AttachmentImage } from './AttachmentImage';

/** A photo in the account's encrypted storage, such as a draft's or an unsent message's. */
export function StoredPhoto({ file, style }: { file: StoredFile; style: StyleProp<ViewStyle> }) {
  const uri = useStoredPhotoUri(file);
  return (
    <View style={style}>
      {uri && <AttachmentImage cacheKey={file.id} uri={uri} fileName={file.name} />}
    </View>
  );
}
