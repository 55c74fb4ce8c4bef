import { useTranslation } from 'react-i18next';

import { StaffList } from '@/components/centres/StaffList';
import { EmptyState } from '@/components/ui';
import { useOwnCentre } from '@/hooks/useOwnCentre';
import type { ScreenProps } from '@/types/navigation';

import { EditorList } from './EditorLayout';

export function StaffScreen({ navigation }: ScreenProps<'CentreStaff'>) {
  const { t } = useTranslation('centreEditor');
  const staff = useOwnCentre().data?.staff ?? [];
  const openForm = (staffId?: string) => navigation.navigate('CentreStaffForm', { staffId });

  return (
    <EditorList title={t('staff.title')} addAction={{ label: t('staff.add'), onPress: openForm }}>
      {staff.length > 0 ? (
        <StaffList staff={staff} onPress={(member) => openForm(member.id)} />
      ) : (
        <EmptyState
          icon="people-outline"
          title={t('staff.emptyTitle')}
          message={t('staff.emptyMessage')}
        />
      )}
    </EditorList>
  );
}
