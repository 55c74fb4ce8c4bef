import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaIcon } from '@/components/areas';
import {
  Avatar,
  Button,
  Card,
  Divider,
  IconText,
  Notice,
  Row,
  ScrollContent,
  Stack,
  StepHeading,
  Text,
  TextLink,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { useArea, useLocalizedName } from '@/hooks/useAreas';
import { useDraftActions, useRequestDraft } from '@/hooks/useRequestDraft';
import type { RequestStep } from '@/types/requestDraft';
import { getRecipients } from '@/utils/requestDraft';

import { StepFrame } from './StepFrame';

export function ReviewStep({ isSending, onSend }: { isSending: boolean; onSend: () => void }) {
  const { t } = useTranslation('newRequest');
  const getName = useLocalizedName();
  const draft = useRequestDraft();
  const area = useArea(draft.areaId);
  const recipients = getRecipients(draft);

  return (
    <StepFrame
      footer={
        <Button
          icon="paper-plane"
          label={t('review.send', { count: recipients.length })}
          loading={isSending}
          onPress={onSend}
        />
      }
    >
      <ScrollContent>
        <StepHeading title={t('review.heading')} description={t('review.description')} />
        <Card>
          <Section step="centres" title={t('review.recipients')}>
            {recipients.map(({ id, name }) => (
              <Row key={id}>
                <Avatar name={name} size={36} />
                <Text variant="cardTitle">{name}</Text>
              </Row>
            ))}
          </Section>
          <Notice icon="lock-closed" message={t('review.privacy')} />
        </Card>
        <Card>
          <Section step="complaint" title={t('steps.complaint')}>
            <Text>{draft.complaint.trim()}</Text>
          </Section>
          <Divider />
          <Section step="area" title={t('steps.area')}>
            <Row>
              <AreaIcon area={area} size={36} />
              <Text variant="cardTitle">{getName(area)}</Text>
            </Row>
          </Section>
          <Divider />
          <Section step="files" title={t('steps.files')}>
            {draft.files.map(({ id, name }) => (
              <IconText key={id} icon="attach" color="text" text={name} />
            ))}
            {draft.files.length === 0 && <Text color="secondary">{t('review.noFiles')}</Text>}
          </Section>
        </Card>
      </ScrollContent>
    </StepFrame>
  );
}

function Section({
  step,
  title,
  children,
}: PropsWithChildren<{ step: RequestStep; title: string }>) {
  const { t } = useTranslation('newRequest');
  const styles = useStyles();
  const { setStep } = useDraftActions();
  return (
    <Stack gap="sm">
      <Row justify="space-between">
        <Text role="heading" aria-level={3} variant="metadataStrong" color="muted">
          {title}
        </Text>
        <TextLink
          label={t('review.edit')}
          accessibilityLabel={t('review.editSection', { section: title })}
          onPress={() => setStep(step)}
          style={styles.editLink}
        />
      </Row>
      {children}
    </Stack>
  );
}

const useStyles = createStyleHook(() => ({
  editLink: { marginVertical: -spacing.md },
}));
