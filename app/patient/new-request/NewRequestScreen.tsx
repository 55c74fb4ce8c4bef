import { useState } from 'react';

import { useDraftUploads } from '@/hooks/useDraftFiles';
import { useDraftValue, useIsDraftRestored } from '@/hooks/useRequestDraft';
import { useSendRequest } from '@/hooks/useSendRequest';
import type { RequestDetail } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';

import { AreaStep } from './AreaStep';
import { CentresStep } from './CentresStep';
import { ComplaintStep } from './ComplaintStep';
import { DraftPrefill } from './DraftPrefill';
import { FilesStep } from './FilesStep';
import { RequestSentView } from './RequestSentView';
import { ReviewStep } from './ReviewStep';

export function NewRequestScreen({ route, navigation }: ScreenProps<'NewRequest'>) {
  const isDraftRestored = useIsDraftRestored();
  const [sentRequest, setSentRequest] = useState<RequestDetail>();

  if (sentRequest) {
    return (
      <RequestSentView
        request={sentRequest}
        onView={() => navigation.replace('RequestDetail', { requestId: sentRequest.id })}
        onDone={() => navigation.popTo('PatientTabs', { screen: 'Requests' })}
      />
    );
  }
  return (
    isDraftRestored && (
      <>
        <DraftPrefill params={route.params} />
        <CurrentStep onSent={setSentRequest} />
      </>
    )
  );
}

function CurrentStep({ onSent }: { onSent: (request: RequestDetail) => void }) {
  const step = useDraftValue((draft) => draft.step);
  const areaId = useDraftValue((draft) => draft.areaId);
  const uploads = useDraftUploads();
  const sending = useSendRequest(uploads, onSent);

  if (step === 'complaint') return <ComplaintStep />;
  if (step === 'area' || areaId === null) return <AreaStep />;
  if (step === 'files') return <FilesStep uploads={uploads} />;
  if (step === 'centres') return <CentresStep areaId={areaId} />;
  return <ReviewStep isSending={sending.isPending} onSend={sending.mutate} />;
}
