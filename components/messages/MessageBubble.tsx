import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import type { ChatMessage } from '@/types/messages';

import { DocumentContent } from './DocumentContent';
import { PhotoContent } from './PhotoContent';
import { VoiceContent } from './VoiceContent';

export function MessageBubble({ message: { body, file, isOutgoing } }: { message: ChatMessage }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, isOutgoing ? styles.outgoing : styles.incoming]}>
      {file?.kind === 'image' && <PhotoContent file={file} />}
      {file?.kind === 'document' && <DocumentContent file={file} isOutgoing={isOutgoing} />}
      {file?.kind === 'audio' && <VoiceContent file={file} isOutgoing={isOutgoing} />}
      {body !== undefined && (
        <Text selectable color={isOutgoing ? 'onAccent' : 'text'} style={styles.text}>
          {body}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  bubble: { flexShrink: 1, maxWidth: '82%', overflow: 'hidden', borderRadius: radius.card },
  outgoing: { borderBottomRightRadius: radius.small, backgroundColor: palette.accent },
  incoming: {
    borderWidth: 1,
    borderColor: palette.border,
    borderBottomLeftRadius: radius.small,
    backgroundColor: palette.surface,
  },
  text: { paddingHorizontal: 14, paddingVertical: 10 },
}));
