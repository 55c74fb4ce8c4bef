import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { CentreIllustration } from './CentreIllustration';
import { CentrePhoto } from './CentrePhoto';

interface CentreCoverProps {
  name: string;
  photoUrls: string[];
  height: number;
}

/** Swipeable photos, over the drawing that a centre without photos gets. */
export function CentreCover({ name, photoUrls, height }: CentreCoverProps) {
  const { t } = useTranslation('centres');
  const styles = useStyles();
  const listRef = useRef<FlatList<string>>(null);
  const [width, setWidth] = useState(0);
  const [photoIndex, setPhotoIndex] = useState(0);
  const total = photoUrls.length;

  return (
    <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <CentreIllustration name={name} />
      {total > 0 && width > 0 && (
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          initialNumToRender={1}
          windowSize={3}
          data={photoUrls}
          keyExtractor={(url) => url}
          getItemLayout={(_, index) => ({ index, length: width, offset: index * width })}
          renderItem={({ item: url, index }) => (
            <View style={{ width, height }}>
              <CentrePhoto url={url} label={t('profile.photo', { position: index + 1, total })} />
            </View>
          )}
          onScroll={(event) => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
          style={StyleSheet.absoluteFill}
        />
      )}
      {total > 1 && (
        <Touchable
          aria-label={t('profile.nextPhoto')}
          onPress={() => listRef.current?.scrollToIndex({ index: (photoIndex + 1) % total })}
          style={styles.pager}
        >
          <Row gap="xs" style={styles.counter}>
            <Text variant="badge" color="onInverse">{`${photoIndex + 1} / ${total}`}</Text>
            <Icon name="chevron-forward" size={13} color="onInverse" />
          </Row>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  pager: { position: 'absolute', right: spacing.sm, bottom: radius.sheet, padding: spacing.md },
  counter: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: palette.inverse,
  },
}));
