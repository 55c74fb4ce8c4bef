import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';
import { playOutcomeHaptic } from '@/services/haptics';

import { type Action, Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';
import { Text } from './Text';

interface SuccessViewProps extends PropsWithChildren {
  title: string;
  message: string;
  action: Action;
  secondaryAction?: Action;
}

/** The whole last screen of a wizard. `children` summarise what was sent. */
export function SuccessView({
  title,
  message,
  action,
  secondaryAction,
  children,
}: SuccessViewProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useEffect(() => playOutcomeHaptic('success'), []);
  const footer = (
    <>
      <Button {...action} />
      {secondaryAction && <Button {...secondaryAction} variant="text" />}
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent contentStyle={[styles.content, { paddingTop: insets.top + spacing.xxl }]}>
        <FadeIn style={styles.summary}>
          <View style={styles.halo}>
            <View style={styles.disc}>
              <Icon name={{ community: 'check-bold' }} size={44} color="surface" />
            </View>
          </View>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          <Text color="secondary" align="center">
            {message}
          </Text>
        </FadeIn>
        {children}
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  content: { justifyContent: 'center' },
  summary: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: palette.successTint,
  },
  disc: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.success,
  },
}));
