import { useTranslation } from 'react-i18next';

import { CentrePicker } from '@/components/requests/CentrePicker';
import { Button, StepHeading, Text } from '@/components/ui';
import { MAX_REQUEST_CENTRE_COUNT as limit } from '@/constants/requests';
import { useDraftActions, useRequestDraft } from '@/hooks/useRequestDraft';
import { getRecipients } from '@/utils/requestDraft';

import { StepFrame } from './StepFrame';

export function CentresStep({ areaId }: { areaId: string }) {
  const { t } = useTranslation(['newRequest', 'common']);
  const recipients = getRecipients(useRequestDraft());
  const { editDraft, setStep } = useDraftActions();
  const selectedCount = recipients.length;

  const footer = (
    <>
      <Text aria-live="polite" variant="label" color="secondary" align="center">
        {selectedCount > 0
          ? t('centres.selectedCount', { selectedCount, limit })
          : t('centres.selectOne')}
      </Text>
      <Button
        label={t('common:continue')}
        trailingIcon="arrow-forward"
        disabled={selectedCount === 0}
        onPress={() => setStep('review')}
      />
    </>
  );

  return (
    <StepFrame footer={footer}>
      <CentrePicker
        areaId={areaId}
        heading={
          <StepHeading
            title={t('centres.heading')}
            description={t('centres.description', { limit })}
          />
        }
        selection={recipients}
        onChange={(centres) => editDraft({ centres })}
      />
    </StepFrame>
  );
}
