import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from '@/components/auth/AuthLayout';
import { Button, IconTile, OptionCard, Stack, Text, TextLink } from '@/components/ui';
import { useCurrentUser, useSignOut } from '@/hooks/useSession';
import type { ScreenProps } from '@/types/navigation';

const ROLES = [
  { key: 'patient', icon: 'heart-outline', tone: 'accent', nextRoute: 'Onboarding' },
  { key: 'staff', icon: 'business-outline', tone: 'violet', nextRoute: 'Invite' },
] as const;

export function RoleScreen({ navigation }: ScreenProps<'Role'>) {
  const { t } = useTranslation(['auth', 'common']);
  const { email } = useCurrentUser();
  const signOut = useSignOut();
  const [selectedRole, setSelectedRole] = useState<(typeof ROLES)[number]>(ROLES[0]);

  const footer = (
    <Button
      label={t('common:continue')}
      trailingIcon="arrow-forward"
      onPress={() => navigation.navigate(selectedRole.nextRoute)}
    />
  );
  return (
    <AuthLayout title={t('role.title')} hasBackButton={false} footer={footer}>
      <Text color="secondary">{t('role.description')}</Text>
      <Stack role="radiogroup" aria-label={t('role.title')}>
        {ROLES.map((role) => (
          <OptionCard
            key={role.key}
            title={t(`role.${role.key}`)}
            description={t(`role.${role.key}Detail`)}
            leading={<IconTile icon={role.icon} tone={role.tone} size={48} />}
            selected={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </Stack>
      <Stack align="center" gap={0}>
        <Text variant="metadata" color="muted" align="center">
          {t('role.signedInAs', { email })}
        </Text>
        <TextLink label={t('role.switchAccount')} onPress={signOut} />
      </Stack>
    </AuthLayout>
  );
}
