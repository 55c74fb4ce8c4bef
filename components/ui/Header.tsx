import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/dimensions';
import { maxFontScales } from '@/constants/typography';

import { IconButton } from './IconButton';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface HeaderProps extends PropsWithChildren {
  title: string;
  actions?: ReactNode;
}

/** The header of a tab. `children` stay fixed below the title. */
export function LargeHeader({
  title,
  eyebrow,
  actions,
  children,
}: HeaderProps & { eyebrow?: string }) {
  return (
    <Stack style={styles.largeHeader}>
      <Row gap="xs" style={styles.largeTitleRow}>
        <Stack fill gap={0}>
          {eyebrow ? (
            <Text variant="metadata" color="muted" numberOfLines={1}>
              {eyebrow}
            </Text>
          ) : null}
          <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
            {title}
          </Text>
        </Stack>
        {actions}
      </Row>
      {children}
    </Stack>
  );
}

interface BackHeaderProps extends Partial<HeaderProps> {
  /** Replaces the centred title. */
  titleContent?: ReactNode;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

/** The header of a pushed screen. `children` stay fixed below the title. */
export function BackHeader({ title, titleContent, actions, onBack, children }: BackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <Row gap="xs" style={styles.bar}>
        <IconButton
          icon="chevron-back"
          label={t('back')}
          onPress={onBack ?? (() => navigation.goBack())}
        />
        <Stack fill>
          {title ? (
            <Text
              role="heading"
              variant="navigation"
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.largeText}
            >
              {title}
            </Text>
          ) : (
            titleContent
          )}
        </Stack>
        <Row gap={0} justify="flex-end" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      {children ? <Stack style={styles.below}>{children}</Stack> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  largeHeader: {
    paddingHorizontal: sizes.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  largeTitleRow: { minHeight: sizes.touchTarget },
  bar: { minHeight: sizes.header, paddingHorizontal: spacing.sm },
  actions: { minWidth: sizes.touchTarget },
  below: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
});
