import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ActionSheet, Button } from '@/components/ui';
import { spacing } from '@/constants/dimensions';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useSessionStage, useSignIn } from '@/hooks/useSession';
import { client } from '@/types/generated/client.gen';

import { signInThroughMailbox, TEST_LOGINS } from './testLogins';

export function TestLoginPicker() {
  const [isOpen, setIsOpen] = useState(false);
  const insets = useSafeAreaInsets();
  const login = useMutation({
    mutationFn: (email: string) => signInThroughMailbox(client, email),
    onSuccess: useSignIn(),
    onError: useErrorToast(),
  });
  if (useSessionStage() !== 'signedOut') return null;

  return (
    <View style={[styles.corner, { top: insets.top + spacing.sm }]}>
      <Button
        label="Test logins"
        variant="tonal"
        size="small"
        loading={login.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        title="Test logins"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={Object.entries(TEST_LOGINS).map(([email, description]) => ({
          label: email,
          description,
          onPress: () => login.mutate(email),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', right: spacing.md },
});
