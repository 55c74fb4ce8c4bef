import { useTranslation } from 'react-i18next';

import { sizes, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function OfflineBar({ message }: { message?: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="status" aria-live="polite" justify="center" gap={6} style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color="onInverse" />
      <Text variant="metadata" color="onInverse">
        <Text variant="metadataStrong" color="onInverse">
          {t('offline')}
        </Text>
        {` · ${message ?? t('offlineDetail')}`}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  bar: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.sm,
    backgroundColor: palette.inverse,
  },
}));
