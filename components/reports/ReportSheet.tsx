import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Button,
  FieldError,
  FormTextField,
  ListRow,
  SelectionMark,
  Text,
} from '@/components/ui';
import { MAX_REPORT_LENGTH, REPORT_REASONS } from '@/constants/reports';
import { showToast } from '@/context/toast';
import { useCreateReport } from '@/hooks/useReports';
import type { ReportTargetKind } from '@/types/generated';
import { createReportSchema } from '@/utils/schemas/reports';

export interface ReportTarget {
  kind: ReportTargetKind;
  id: string;
}

interface ReportSheetProps {
  /** The sheet is open while this is set. */
  target: ReportTarget | null;
  onClose: () => void;
}

export function ReportSheet({ target, onClose }: ReportSheetProps) {
  return target && <ReportForm key={target.id} target={target} onClose={onClose} />;
}

function ReportForm({ target, onClose }: ReportSheetProps & { target: ReportTarget }) {
  const { t } = useTranslation('reports');
  const report = useCreateReport();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createReportSchema(t)),
    defaultValues: { text: '' },
  });

  const submitReport = handleSubmit((values) =>
    report.mutate(
      { body: { targetKind: target.kind, targetId: target.id, ...values } },
      {
        onSuccess() {
          onClose();
          showToast(t('sent'), { tone: 'success' });
        },
      },
    ),
  );

  return (
    <BottomSheet
      visible
      title={t(`titles.${target.kind}`)}
      onClose={onClose}
      footer={<Button label={t('submit')} loading={report.isPending} onPress={submitReport} />}
    >
      <Text color="secondary">
        {t(target.kind === 'message' ? 'messageExplanation' : 'explanation')}
      </Text>
      <Controller
        control={control}
        name="reason"
        render={({ field, fieldState }) => (
          <View>
            {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
            <View role="radiogroup" aria-label={t('reason')}>
              {REPORT_REASONS.map((reason) => (
                <ListRow
                  key={reason}
                  title={t(`reasons.${reason}`)}
                  selected={field.value === reason}
                  trailing={field.value === reason ? null : <SelectionMark selected={false} />}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </View>
          </View>
        )}
      />
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('details')}
        characterLimit={MAX_REPORT_LENGTH}
      />
    </BottomSheet>
  );
}
