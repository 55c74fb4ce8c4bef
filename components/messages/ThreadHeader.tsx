import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Avatar, BackHeader, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import type { ThreadSummary } from '@/types/generated';

import { ThreadMenu } from './ThreadMenu';

interface ThreadHeaderProps {
  thread?: ThreadSummary;
  onReport?: () => void;
}

export function ThreadHeader({ thread, onReport }: ThreadHeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    // The negative margin extends the surface under the status bar.
    <View style={[styles.header, { marginTop: -top, paddingTop: top + spacing.xs }]}>
      <BackHeader
        actions={thread && <ThreadMenu thread={thread} onReport={onReport} />}
        titleContent={
          thread && (
            <Row gap={10}>
              <Avatar name={thread.title} size={40} />
              <Stack fill gap={0}>
                <Text
                  role="heading"
                  variant="cardTitle"
                  numberOfLines={1}
                  maxFontSizeMultiplier={maxFontScales.largeText}
                >
                  {thread.title}
                </Text>
                <Text
                  variant="metadata"
                  color="muted"
                  numberOfLines={1}
                  maxFontSizeMultiplier={maxFontScales.largeText}
                >
                  {thread.city}
                </Text>
              </Stack>
            </Row>
          )
        }
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: {
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
