import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  BackHeader,
  Button,
  Card,
  DiscardGuard,
  EmptyState,
  FormTextField,
  Notice,
  QueryView,
  RatingInput,
  Screen,
  SkeletonList,
  Stack,
  Text,
} from '@/components/ui';
import { MAX_TEXT_LENGTHS } from '@/constants/appointments';
import { showToast } from '@/context/toast';
import { useAppointment, useCreateReview } from '@/hooks/useAppointments';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useGoBackWhen } from '@/hooks/useGoBackWhen';
import { useLanguage } from '@/hooks/useLanguage';
import type { AppointmentView, ReviewCreation } from '@/types/generated';
import type { ScreenProps } from '@/types/navigation';
import { createReviewSchema } from '@/utils/schemas/appointments';
import { formatDate } from '@/utils/dates';

const RATING_NAMES = ['prompt', 'poor', 'fair', 'good', 'veryGood', 'excellent'] as const;

export function VisitReviewScreen({ route, navigation }: ScreenProps<'VisitReview'>) {
  const { t } = useTranslation(['appointments', 'common']);
  const { appointmentId } = route.params;
  const query = useAppointment(appointmentId);
  const review = useCreateReview();
  const onError = useErrorToast();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createReviewSchema(t)),
    defaultValues: { rating: 0, text: '' },
  });
  const isFormShown = !review.isIdle || query.data?.allowedActions.includes('review');
  useGoBackWhen(review.isSuccess);

  const submitReview = handleSubmit((body) =>
    review.mutate(
      { path: { appointment_id: appointmentId }, body },
      { onSuccess: () => showToast(t('review.thanks'), { tone: 'success' }), onError },
    ),
  );
  const footer = isFormShown && (
    <Button
      label={t('review.submit')}
      loading={review.isPending || review.isSuccess}
      onPress={() => void submitReview()}
    />
  );
  return (
    <Screen header={<BackHeader title={t('review.title')} />} footer={footer}>
      <QueryView query={query} skeleton={<SkeletonList count={2} />}>
        {(appointment) =>
          isFormShown ? (
            <ReviewFields appointment={appointment} control={control} />
          ) : (
            <EmptyState
              icon="star-outline"
              title={t('review.unavailableTitle')}
              message={t('review.unavailableMessage')}
              action={{ label: t('common:back'), onPress: () => navigation.goBack() }}
            />
          )
        }
      </QueryView>
      <DiscardGuard active={formState.isDirty && !review.isSuccess} />
    </Screen>
  );
}

interface ReviewFieldsProps {
  appointment: AppointmentView;
  control: Control<Required<ReviewCreation>>;
}

function ReviewFields({ appointment, control }: ReviewFieldsProps) {
  const { t } = useTranslation('appointments');
  const language = useLanguage();
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <>
      <Card>
        <Stack gap="xs" align="center">
          <Avatar name={appointment.centreName} size={56} />
          <Text role="heading" aria-level={2} variant="heading" align="center">
            {t('review.heading')}
          </Text>
          <Text variant="metadata" color="muted" align="center">
            {`${appointment.centreName} · ${formatDate(appointment.localDate, language)}`}
          </Text>
        </Stack>
        <RatingInput value={field.value} onChange={field.onChange} />
        <Text
          aria-live="polite"
          variant="cardTitle"
          color={fieldState.error ? 'error' : 'secondary'}
          align="center"
        >
          {fieldState.error?.message ??
            t(`review.ratings.${RATING_NAMES[field.value] ?? 'prompt'}`)}
        </Text>
      </Card>
      <FormTextField
        control={control}
        name="text"
        label={t('review.textLabel')}
        placeholder={t('review.textPlaceholder')}
        characterLimit={MAX_TEXT_LENGTHS.review}
        multiline
      />
      <Notice icon="shield-checkmark" message={t('review.privacy')} />
    </>
  );
}
