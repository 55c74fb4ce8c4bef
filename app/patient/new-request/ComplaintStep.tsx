import { useTranslation } from 'react-i18next';

import { EmergencyBanner } from '@/components/emergency/EmergencyBanner';
import {
  Button,
  Card,
  IconTile,
  Row,
  ScrollContent,
  StepHeading,
  Text,
  TextField,
} from '@/components/ui';
import { MAX_COMPLAINT_LENGTH, MIN_COMPLAINT_LENGTH } from '@/constants/requests';
import { useConsentCheck } from '@/hooks/useConsentCheck';
import { useMatchComplaint } from '@/hooks/useMatch';
import { useDraftActions, useDraftValue } from '@/hooks/useRequestDraft';
import { toApiError } from '@/services/api/errors';
import type { SuggestedArea } from '@/types/generated';
import { isValidComplaint } from '@/utils/requestDraft';
import { countCodePoints } from '@/utils/text';

import { StepFrame } from './StepFrame';

const TIPS = [
  { key: 'tipSymptoms', icon: 'body-outline', tone: 'accent' },
  { key: 'tipDuration', icon: 'time-outline', tone: 'violet' },
  { key: 'tipHistory', icon: 'medkit-outline', tone: 'teal' },
] as const;

export function ComplaintStep() {
  const { t } = useTranslation('newRequest');
  const isValid = useDraftValue((draft) => isValidComplaint(draft.complaint));
  const { getDraft, editDraft } = useDraftActions();
  const checkConsent = useConsentCheck();
  const match = useMatchComplaint();

  function showAreas(newSuggestions: SuggestedArea[]) {
    const { areaId, suggestions } = getDraft();
    // An area that the previous match preselected is replaced; the patient's own choice is kept.
    const isOwnChoice = areaId !== null && areaId !== suggestions[0]?.areaId;
    editDraft({
      step: 'area',
      suggestions: newSuggestions,
      areaId: isOwnChoice ? areaId : (newSuggestions[0]?.areaId ?? null),
    });
  }

  function matchComplaint() {
    if (!checkConsent()) return;
    match.mutate(
      { body: { text: getDraft().complaint } },
      {
        onSuccess: showAreas,
        onError(error) {
          if (toApiError(error).code !== 'consent_required') showAreas([]);
        },
      },
    );
  }

  return (
    <StepFrame
      footer={
        <Button
          icon="sparkles"
          label={t('complaint.match')}
          disabled={!isValid}
          loading={match.isPending}
          onPress={matchComplaint}
        />
      }
    >
      <ScrollContent>
        <StepHeading title={t('complaint.heading')} description={t('complaint.description')} />
        <ComplaintField readOnly={match.isPending} />
        <Card>
          <Text variant="cardTitle">{t('complaint.tipsTitle')}</Text>
          {TIPS.map(({ key, icon, tone }) => (
            <Row key={key}>
              <IconTile icon={icon} tone={tone} size={32} />
              <Text variant="label" color="secondary">
                {t(`complaint.${key}`)}
              </Text>
            </Row>
          ))}
        </Card>
      </ScrollContent>
    </StepFrame>
  );
}

function ComplaintField({ readOnly }: { readOnly: boolean }) {
  const { t } = useTranslation('newRequest');
  const complaint = useDraftValue((draft) => draft.complaint);
  const { editDraft } = useDraftActions();
  const length = countCodePoints(complaint);
  return (
    <>
      <EmergencyBanner compact text={complaint} />
      <TextField
        multiline
        hideLabel
        autoFocus={length < MIN_COMPLAINT_LENGTH}
        readOnly={readOnly}
        label={t('complaint.label')}
        placeholder={t('complaint.placeholder')}
        value={complaint}
        onChangeText={(text) => editDraft({ complaint: text })}
        characterLimit={MAX_COMPLAINT_LENGTH}
        hint={
          length > 0 && length < MIN_COMPLAINT_LENGTH
            ? t('complaint.remaining', { count: MIN_COMPLAINT_LENGTH - length })
            : undefined
        }
        error={
          length > MAX_COMPLAINT_LENGTH
            ? t('complaint.tooLong', { limit: MAX_COMPLAINT_LENGTH })
            : undefined
        }
      />
    </>
  );
}
