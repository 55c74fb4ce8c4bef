import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { createStyleHook } from '@/context/theme';
import { resolveApiUrl } from '@/services/api/client';

export function ArticleVideo({ url, title }: { url: string; title: string }) {
  const { t } = useTranslation(['articles', 'common']);
  const styles = useStyles();
  const { VideoPlayer } = useDeviceServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Notice
        tone="error"
        icon="videocam-off"
        title={t('videoFailedTitle')}
        message={t('videoFailedMessage')}
        action={{ label: t('common:retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <VideoPlayer
        uri={resolveApiUrl(url)}
        accessibilityLabel={title}
        onError={() => setHasFailed(true)}
      />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palette.black,
  },
}));
