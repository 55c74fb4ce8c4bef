import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, IconTile, Row, Stack, Text } from '@/components/ui';
import { radius } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { InboxItem } from '@/types/generated';
import { formatElapsed } from '@/utils/dates';

/** Who sent a request, and when. A closed request no longer has a patient. */
export function PatientRow({ request }: { request: InboxItem }) {
  const { t } = useTranslation('inbox');
  const language = useLanguage();
  const styles = useStyles();
  const { patientName, patientAge: age, patientCity } = request;
  const details = [age !== null && t('age', { age }), patientCity].filter(Boolean).join(' · ');
  return (
    <Row>
      {patientName === null ? (
        <IconTile icon="lock-closed-outline" tone="neutral" />
      ) : (
        <Avatar name={patientName} />
      )}
      <Stack fill gap={0}>
        <Text variant="cardTitle">{patientName ?? t('closedRequest')}</Text>
        <Text variant="metadata" color="muted">
          {request.hasAccess ? details : t('detailsHidden')}
        </Text>
      </Stack>
      <Text variant="metadata" color="muted">
        {formatElapsed(request.createdAt, language)}
      </Text>
      {request.hasAccess && request.status === 'sent' && request.seenAt === null && (
        <View accessible role="img" aria-label={t('unread')} style={styles.unreadDot} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook((palette) => ({
  unreadDot: { width: 9, height: 9, borderRadius: radius.pill, backgroundColor: palette.accent },
}));
