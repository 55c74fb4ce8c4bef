import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteAccountRow } from '@/components/account/DeleteAccountRow';
import { IdentityCard } from '@/components/account/IdentityCard';
import { LanguageRow } from '@/components/account/LanguageRow';
import { NotificationSettings } from '@/components/account/NotificationSettings';
import { SignOutRow } from '@/components/account/SignOutRow';
import { StaffNameSheet } from '@/components/account/StaffNameSheet';
import { WaterGoalRow } from '@/components/account/WaterGoalRow';
import { PrivacySettings } from '@/components/privacy/PrivacySettings';
import { BackHeader, ListGroup, Screen, ScrollContent } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

export function AccountScreen({ navigation }: ScreenProps<'Account'>) {
  const { t } = useTranslation('account');
  const isPatient = useCurrentUser().role === 'patient';
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen header={<BackHeader title={t(isPatient ? 'title' : 'account')} />}>
      <ScrollContent>
        <IdentityCard
          onEdit={() =>
            isPatient ? navigation.navigate('PersonalDetails') : setIsEditingName(true)
          }
        />
        <ListGroup title={t('preferences')}>
          {isPatient && <WaterGoalRow />}
          <LanguageRow />
        </ListGroup>
        <NotificationSettings />
        {isPatient && <PrivacySettings />}
        <ListGroup title={t('account')}>
          <SignOutRow />
          <DeleteAccountRow />
        </ListGroup>
      </ScrollContent>
      {isEditingName && <StaffNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
