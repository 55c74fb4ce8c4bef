import { useTranslation } from 'react-i18next';

import { EmergencyBanner } from '@/components/emergency/EmergencyBanner';
import { ComplaintQuote } from '@/components/requests/ComplaintQuote';
import {
  Button,
  Notice,
  QueryView,
  ScrollContent,
  SkeletonList,
  StepHeading,
} from '@/components/ui';
import { useAreas } from '@/hooks/useAreas';
import { useCentreSearch } from '@/hooks/useCentreSearch';
import { useDraftActions, useRequestDraft } from '@/hooks/useRequestDraft';
import { getRecipients } from '@/utils/requestDraft';

import { AreaOptions } from './AreaOptions';
import { StepFrame } from './StepFrame';

export function AreaStep() {
  const { t } = useTranslation(['newRequest', 'common']);
  const draft = useRequestDraft();
  const { setStep } = useDraftActions();
  const areas = useAreas();
  // The centres step runs the same search, so it opens with its list loaded.
  const centres = useCentreSearch({ areaId: draft.areaId });
  const hasNoCentres = draft.areaId !== null && centres.data?.pages[0]?.items.length === 0;
  const recipients = getRecipients(draft);
  const excludedCentre =
    draft.areaId && draft.centres.find((centre) => !recipients.includes(centre));

  const footer = (
    <>
      {hasNoCentres && <Notice tone="error" message={t('area.noCentres')} />}
      {!hasNoCentres && excludedCentre ? (
        <Notice message={t('area.centreExcluded', { name: excludedCentre.name })} />
      ) : null}
      <Button
        label={t('common:continue')}
        trailingIcon="arrow-forward"
        disabled={draft.areaId === null || hasNoCentres}
        onPress={() => setStep('files')}
      />
    </>
  );

  return (
    <StepFrame footer={footer}>
      <ScrollContent>
        <StepHeading title={t('area.heading')} />
        <EmergencyBanner text={draft.complaint} />
        <ComplaintQuote complaint={draft.complaint} />
        <QueryView inline query={areas} skeleton={<SkeletonList count={2} lineCount={0} />}>
          {(areaList) => <AreaOptions areas={areaList} />}
        </QueryView>
      </ScrollContent>
    </StepFrame>
  );
}
