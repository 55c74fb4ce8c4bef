import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AttachmentGallery } from '@/components/attachments/AttachmentGallery';
import { InboxBadges } from '@/components/inbox/InboxBadges';
import { PatientRow } from '@/components/inbox/PatientRow';
import { OfferStatusBadge } from '@/components/offers/OfferStatusBadge';
import { OfferTerms } from '@/components/offers/OfferTerms';
import {
  BackHeader,
  Card,
  Divider,
  EmptyState,
  IconText,
  Notice,
  QueryView,
  Row,
  Screen,
  ScrollContent,
  SkeletonList,
  Text,
} from '@/components/ui';
import { useInboxRequest, useListedInboxRequest } from '@/hooks/useInbox';
import type { InboxItem } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { InboxRequestActions } from './InboxRequestActions';

export function InboxRequestScreen({ route }: ScreenProps<'InboxRequest'>) {
  const { t } = useTranslation('inbox');
  const query = useInboxRequest(route.params.requestId);
  const listedRequest = useListedInboxRequest(route.params.requestId);
  const header = <BackHeader title={t('detail.title')} />;

  // Files and actions wait for the server, which checks the centre's access and logs the opening.
  if (query.isPending && listedRequest?.hasAccess) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <PatientContent request={listedRequest} />
          {query.isPaused && <Notice tone="neutral" message={t('detail.offlineNotice')} />}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={header}
      footer={query.data?.hasAccess && <InboxRequestActions request={query.data} />}
    >
      <QueryView query={query} skeleton={<SkeletonList count={1} lineCount={5} />}>
        {(request) => (
          <>
            {request.offer?.status === 'accepted' && request.hasAccess && (
              <Notice tone="success" message={t('detail.acceptedNotice')} />
            )}
            {request.hasAccess ? (
              <PatientContent request={request}>
                <AttachmentGallery attachments={request.attachments} />
              </PatientContent>
            ) : (
              <EmptyState
                tone="neutral"
                icon="lock-closed-outline"
                secondaryIcon="eye-off-outline"
                title={t('detail.closedTitle')}
                message={t('detail.closedMessage')}
              />
            )}
            {request.offer && (
              <Card accessibilityLabel={t('detail.yourOffer')}>
                <Row justify="space-between">
                  <Text role="heading" aria-level={2} variant="cardTitle">
                    {t('detail.yourOffer')}
                  </Text>
                  <OfferStatusBadge status={request.offer.status} />
                </Row>
                <OfferTerms offer={request.offer} areaId={request.areaId} />
              </Card>
            )}
            {request.hasAccess && <IconText icon="eye-outline" text={t('detail.accessNotice')} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function PatientContent({ request, children }: PropsWithChildren<{ request: InboxItem }>) {
  const { t } = useTranslation('inbox');
  return (
    <Card>
      <PatientRow request={request} />
      <InboxBadges request={request} />
      <Divider />
      <Text role="heading" aria-level={2} variant="metadataStrong" color="muted">
        {t('detail.complaint')}
      </Text>
      <Text>{request.complaint}</Text>
      {children}
    </Card>
  );
}
