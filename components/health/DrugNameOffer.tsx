import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, IconTile, Row, Stack, Text } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/useAccount';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useHealthState } from '@/hooks/useHealthRecords';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useCurrentUser } from '@/hooks/useSession';

/** Shown from the first saved medication until the patient answers. */
export function DrugNameOffer(): ReactElement | null {
  const { t } = useTranslation('health');
  const { reminderDrugNamesEnabled } = useCurrentUser();
  const { status } = useNotificationPermission();
  const isPending = useHealthState(({ data }) => data.isDrugNameOfferPending);
  const update = useHealthState((state) => state.update);
  const updateProfile = useUpdateProfile();
  const onError = useErrorToast();
  if (!isPending || reminderDrugNamesEnabled || status !== 'granted') return null;

  const dismissOffer = (): void =>
    void update((data) => ({ ...data, isDrugNameOfferPending: false }));
  const acceptOffer = (): void =>
    void updateProfile
      .mutateAsync({ body: { reminderDrugNamesEnabled: true } })
      .then(dismissOffer, onError);

  return (
    <Card>
      <Row align="flex-start">
        <IconTile icon="notifications-outline" />
        <Stack fill gap="xxs">
          <Text variant="cardTitle">{t('nameOffer.title')}</Text>
          <Text variant="metadata" color="secondary">
            {t('nameOffer.message')}
          </Text>
        </Stack>
      </Row>
      <Row gap="sm">
        <Button
          fill
          size="small"
          variant="tonal"
          label={t('nameOffer.decline')}
          onPress={dismissOffer}
        />
        <Button
          fill
          size="small"
          variant="tonal"
          label={t('nameOffer.accept')}
          loading={updateProfile.isPending}
          onPress={acceptOffer}
        />
      </Row>
    </Card>
  );
}
