import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  IconText,
  IconTile,
  ListGroup,
  Row,
  ScrollContent,
  StepHeading,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { MAX_REQUEST_FILE_COUNT } from '@/constants/requests';
import { maxFontScales } from '@/constants/typography';
import { createStyleHook } from '@/context/theme';
import { type DraftUploads, useAddDraftFiles } from '@/hooks/useDraftFiles';
import { useDraftActions, useRequestDraft } from '@/hooks/useRequestDraft';

import { DraftFileRow } from './DraftFileRow';
import { StepFrame } from './StepFrame';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline', tone: 'accent' },
  { source: 'library', icon: 'images-outline', tone: 'violet' },
  { source: 'document', icon: 'document-text-outline', tone: 'teal' },
] as const;

export function FilesStep({ uploads }: { uploads: DraftUploads }) {
  const { t } = useTranslation(['newRequest', 'attachments', 'common']);
  const styles = useStyles();
  const { files } = useRequestDraft();
  const { setStep } = useDraftActions();
  const { addFiles, isAdding, startUpload } = useAddDraftFiles(uploads);

  return (
    <StepFrame
      footer={
        <Button
          label={t(files.length > 0 ? 'common:continue' : 'files.skip')}
          trailingIcon="arrow-forward"
          loading={isAdding}
          onPress={() => setStep('centres')}
        />
      }
    >
      <ScrollContent contentStyle={styles.content}>
        <StepHeading title={t('files.heading')} description={t('files.description')} />
        <Row gap="sm" align="stretch">
          {SOURCES.map(({ source, icon, tone }) => (
            <Card key={source} onPress={() => addFiles(source)} style={styles.source}>
              <IconTile icon={icon} tone={tone} />
              <Text
                variant="metadataStrong"
                align="center"
                maxFontSizeMultiplier={maxFontScales.largeText}
              >
                {t(`attachments:sources.${source}`)}
              </Text>
            </Card>
          ))}
        </Row>
        {files.length > 0 && (
          <ListGroup
            title={t('files.count', { fileCount: files.length, limit: MAX_REQUEST_FILE_COUNT })}
          >
            {files.map((file) => (
              <DraftFileRow
                key={file.id}
                file={file}
                progress={uploads.progressById[file.id]}
                onRetry={() => startUpload(file)}
                onRemove={() => void uploads.removeFile(file)}
              />
            ))}
          </ListGroup>
        )}
        <IconText icon="lock-closed-outline" text={t('files.privacy')} />
      </ScrollContent>
    </StepFrame>
  );
}

const useStyles = createStyleHook(() => ({
  content: { gap: spacing.lg },
  source: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
}));
