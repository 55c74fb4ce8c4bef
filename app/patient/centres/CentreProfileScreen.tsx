import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LocationCard } from '@/components/centres/LocationCard';
import { ReportSheet, type ReportTarget } from '@/components/reports/ReportSheet';
import {
  BackHeader,
  Button,
  IconButton,
  Notice,
  QueryFallback,
  Row,
  Screen,
  ScrollContent,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { RefreshErrorNotice } from '@/components/ui/QueryView';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';
import { useCentre } from '@/hooks/useCentres';
import { useOpenThread } from '@/hooks/useOpenThread';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

import { CoverScrollView } from './CoverScrollView';
import { ProfileSummary } from './ProfileSummary';
import { ProfileTabs } from './ProfileTabs';

export function CentreProfileScreen({ navigation, route }: ScreenProps<'CentreProfile'>) {
  const { centreId } = route.params;
  const { t } = useTranslation('centres');
  const query = useCentre(centreId);
  const isPatient = useCurrentUser().role === 'patient';
  const { openThread, isPending: isOpeningThread } = useOpenThread();
  const [reportTarget, setReportTarget] = useState<ReportTarget | null>(null);
  const centre = query.data;

  if (!centre) {
    return (
      <Screen header={<BackHeader />}>
        <ScrollContent>
          <QueryFallback query={query} skeleton={<ProfileSkeleton />} />
        </ScrollContent>
      </Screen>
    );
  }

  const hasActions = isPatient && centre.isListed;
  const openBooking = (serviceId?: string) =>
    navigation.navigate('Booking', { centreId, serviceId });
  const footer = hasActions && (
    <Row gap="sm">
      <IconButton
        variant="tonal"
        shape="square"
        icon="chatbubble-outline"
        label={t('profile.message')}
        disabled={isOpeningThread}
        onPress={() => openThread({ centreId })}
      />
      <Button
        maxFontScale={maxFontScales.largeText}
        variant="tonal"
        label={t('profile.requestQuote')}
        style={styles.action}
        onPress={() => navigation.navigate('NewRequest', { centreId })}
      />
      <Button
        maxFontScale={maxFontScales.largeText}
        label={t('profile.book')}
        style={styles.action}
        onPress={openBooking}
      />
    </Row>
  );

  return (
    <Screen footer={footer}>
      <CoverScrollView centre={centre} onRefresh={query.refetch}>
        <ProfileSummary centre={centre} />
        <RefreshErrorNotice query={query} />
        {!centre.isListed && <Notice tone="warning" message={t('profile.unlisted')} />}
        <ProfileTabs
          centre={centre}
          onBookService={hasActions ? (service) => openBooking(service.id) : undefined}
          onReportReview={(id) => setReportTarget({ kind: 'review', id })}
        />
        <SectionHeader title={t('profile.location')} />
        <LocationCard centre={centre} />
        {isPatient && (
          <Button
            variant="text"
            size="small"
            icon="flag-outline"
            label={t('profile.report')}
            onPress={() => setReportTarget({ kind: 'centre', id: centreId })}
          />
        )}
      </CoverScrollView>
      <ReportSheet target={reportTarget} onClose={() => setReportTarget(null)} />
    </Screen>
  );
}

function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={120} borderRadius={radius.card} />
      <Skeleton width="55%" height={24} />
      <Skeleton width="75%" />
      <Skeleton height={66} borderRadius={radius.card} />
      <Skeleton height={sizes.touchTarget} borderRadius={radius.control} />
      <Skeleton height={220} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
});
