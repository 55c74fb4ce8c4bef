import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroGradient, IconButton, Row, Screen, ScrollContent, Text } from '@/components/ui';
import { radius, sizes, spacing } from '@/constants/dimensions';
import { createStyleHook } from '@/context/theme';

import { Wordmark } from './Wordmark';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  footer?: ReactNode;
  hasBackButton?: boolean;
}

/** A sign-in step: its title on the hero gradient, under an overlapping panel. */
export function AuthLayout({ title, footer, hasBackButton = true, children }: AuthLayoutProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Screen footer={footer} offlineMessage={t('offlineConnect')}>
      <StatusBar style="light" />
      <HeroGradient style={[styles.hero, { paddingTop: insets.top + spacing.xs }]}>
        <Row justify="center" style={styles.bar}>
          <Wordmark compact />
          {hasBackButton && (
            <View style={styles.backButton}>
              <IconButton
                icon="chevron-back"
                color="onHero"
                label={t('back')}
                onPress={() => navigation.goBack()}
              />
            </View>
          )}
        </Row>
        <Text role="heading" variant="heading" color="onHero" style={styles.title}>
          {title}
        </Text>
      </HeroGradient>
      <View style={styles.panel}>
        <ScrollContent contentStyle={styles.content}>{children}</ScrollContent>
      </View>
    </Screen>
  );
}

const useStyles = createStyleHook((palette) => ({
  hero: { paddingBottom: radius.sheet + spacing.xl },
  bar: { minHeight: sizes.header },
  backButton: { position: 'absolute', left: spacing.sm },
  title: { marginTop: spacing.md, paddingHorizontal: sizes.gutter },
  panel: {
    flex: 1,
    marginTop: -radius.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.background,
  },
  content: { gap: spacing.lg, paddingTop: spacing.xxl },
}));
