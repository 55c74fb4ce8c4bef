import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ErrorNotice,
  FormTextField,
  RatingStars,
  Stack,
  Text,
} from '@/components/ui';
import { MAX_REPLY_LENGTH } from '@/constants/centres';
import { showToast } from '@/context/toast';
import { useReplyToReview } from '@/hooks/useOwnCentre';
import type { CentreReview } from '@/types/generated';
import { createReplySchema } from '@/utils/schemas/centres';

interface ReplySheetProps {
  review: CentreReview;
  visible: boolean;
  onClose: () => void;
}

/** Stays mounted while it is closed, so that a dismissed draft is kept. */
export function ReplySheet({ review, visible, onClose }: ReplySheetProps) {
  const { t } = useTranslation('centres');
  const reply = useReplyToReview(review.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createReplySchema(t)),
    defaultValues: { text: '' },
  });
  const submit = handleSubmit((body) =>
    reply.mutate(body, {
      onSuccess() {
        showToast(t('reviews.replySent'), { tone: 'success' });
        onClose();
      },
    }),
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('reviews.replyTitle')}
      footer={<Button label={t('reviews.sendReply')} loading={reply.isPending} onPress={submit} />}
      onClose={onClose}
    >
      <Stack gap="xs">
        <RatingStars rating={review.rating} />
        {review.text ? (
          <Text variant="metadata" color="secondary" numberOfLines={3}>
            {review.text}
          </Text>
        ) : null}
      </Stack>
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t('reviews.replyLabel')}
        hint={t('reviews.replyHint')}
        characterLimit={MAX_REPLY_LENGTH}
      />
      <ErrorNotice error={reply.error} />
    </BottomSheet>
  );
}
