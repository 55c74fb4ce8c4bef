import { useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import { MAX_REQUEST_CENTRE_COUNT } from '@/constants/requests';
import { useCentre } from '@/hooks/useCentres';
import { useDraftActions } from '@/hooks/useRequestDraft';
import { useRequest } from '@/hooks/useRequests';
import type { RootRoutes } from '@/types/navigation';
import { copyToDraft, hasDraftContent } from '@/utils/requestDraft';

/** Applies the route's parameters to the draft, without losing what the patient has written. */
export function DraftPrefill({ params = {} }: { params: RootRoutes['NewRequest'] }) {
  const { areaId, centreId, sourceRequestId } = params;
  const { getDraft, editDraft, resetDraft } = useDraftActions();

  // A layout effect, so that it runs before the effects of the components below.
  useLayoutEffect(() => {
    if (!hasDraftContent(getDraft())) void resetDraft({ areaId: areaId ?? null });
    else if (areaId || centreId) editDraft({ step: 'complaint', ...(areaId && { areaId }) });
  }, [areaId, centreId, editDraft, getDraft, resetDraft]);

  if (sourceRequestId) return <SourceRequestPrefill requestId={sourceRequestId} />;
  return centreId ? <CentrePrefill centreId={centreId} /> : null;
}

function CentrePrefill({ centreId }: { centreId: string }) {
  const { getDraft, editDraft } = useDraftActions();
  const { data: centre } = useCentre(centreId);
  const selectCentre = useEffectEvent(() => {
    if (!centre) return;
    const { id, name, areaIds } = centre;
    const others = getDraft().centres.filter((other) => other.id !== id);
    editDraft({ centres: [{ id, name, areaIds }, ...others].slice(0, MAX_REQUEST_CENTRE_COUNT) });
  });
  useEffect(() => selectCentre(), [centre?.id]);
  return null;
}

function SourceRequestPrefill({ requestId }: { requestId: string }) {
  const { t } = useTranslation('newRequest');
  const { getDraft, resetDraft } = useDraftActions();
  const { data: request } = useRequest(requestId);
  const [decision, setDecision] = useState<'undecided' | 'keep' | 'replace'>(() =>
    hasDraftContent(getDraft()) ? 'undecided' : 'replace',
  );
  const replaceDraft = useEffectEvent(() => request && resetDraft(copyToDraft(request)));

  useEffect(() => {
    if (decision === 'replace') void replaceDraft();
  }, [decision, request?.id]);

  return (
    <ConfirmSheet
      destructive
      visible={decision === 'undecided'}
      title={t('draft.replaceTitle')}
      message={t('draft.replaceMessage')}
      confirmLabel={t('draft.replace')}
      cancelLabel={t('draft.keep')}
      onClose={() => setDecision('keep')}
      onConfirm={() => setDecision('replace')}
    />
  );
}
