import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui';
import { radius } from '@/constants/dimensions';

import { CentrePhoto } from './CentrePhoto';

interface CentreAvatarProps {
  name: string;
  photoUrl?: string | null;
  size?: number;
}

/** The cover photo as a tile, or the centre's initials. */
export function CentreAvatar({ name, photoUrl, size }: CentreAvatarProps) {
  return (
    <View aria-hidden style={styles.frame}>
      <Avatar name={name} size={size} />
      {photoUrl ? <CentrePhoto url={photoUrl} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.tile },
});
