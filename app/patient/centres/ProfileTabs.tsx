import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ServiceGroups } from '@/components/centres/ServiceGroups';
import { StaffList } from '@/components/centres/StaffList';
import { EmptyState, IconText, SegmentedControl } from '@/components/ui';
import type { CentreProfile, CentreService } from '@/types/generated';

import { HoursTab } from './HoursTab';
import { ReviewsTab } from './ReviewsTab';

const TABS = ['services', 'staff', 'hours', 'reviews'] as const;

interface ProfileTabsProps {
  centre: CentreProfile;
  onBookService?: (service: CentreService) => void;
  onReportReview: (reviewId: string) => void;
}

export function ProfileTabs({ centre, onBookService, onReportReview }: ProfileTabsProps) {
  const { t } = useTranslation('centres');
  const [tab, setTab] = useState<(typeof TABS)[number]>('services');

  const contentByTab = {
    services:
      centre.services.length > 0 ? (
        <>
          <ServiceGroups services={centre.services} onPress={onBookService} />
          <IconText icon="information-circle-outline" text={t('profile.priceNote')} />
        </>
      ) : (
        <EmptyState
          compact
          icon="pricetags-outline"
          title={t('profile.noServicesTitle')}
          message={t('profile.noServicesMessage')}
        />
      ),
    staff:
      centre.staff.length > 0 ? (
        <StaffList staff={centre.staff} />
      ) : (
        <EmptyState
          compact
          icon="people-outline"
          title={t('profile.noStaffTitle')}
          message={t('profile.noStaffMessage')}
        />
      ),
    hours: <HoursTab centre={centre} />,
    reviews: <ReviewsTab centre={centre} onReport={onReportReview} />,
  };

  return (
    <>
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`profile.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {contentByTab[tab]}
    </>
  );
}
