import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/dimensions';
import type { Tone } from '@/constants/palette';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Divider, Stack } from './Layout';
import { Switch, type SwitchProps } from './Switch';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A card of rows with dividers between them. */
export function ListGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Stack gap="sm">
      {title ? (
        <Text
          role="heading"
          aria-level={2}
          variant="metadataStrong"
          color="muted"
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <Card padded={false} style={styles.group}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Stack>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  destructive?: boolean;
  /** When defined, the row is a radio button. */
  selected?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  tone,
  leading,
  value,
  trailing,
  destructive,
  selected,
  onPress,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'error' : tone} size={36} /> : leading}
      <Stack fill gap={0}>
        <Text variant="cardTitle" color={destructive ? 'error' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="metadata" color="muted">
            {description}
          </Text>
        ) : null}
        {value && hasLargeText ? (
          <Text variant="label" color="secondary">
            {value}
          </Text>
        ) : null}
      </Stack>
      {value && !hasLargeText ? (
        <Text variant="label" color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {selected && <Icon name="checkmark-circle" size={24} color="accent" />}
      {trailing === undefined && selected === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} color="outline" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

type SwitchRowProps = Pick<ListRowProps, 'title' | 'description' | 'icon' | 'tone'> &
  Omit<SwitchProps, 'label'>;

export function SwitchRow({ value, onChange, disabled, ...rowProps }: SwitchRowProps) {
  const control = (
    <Switch label={rowProps.title} value={value} onChange={onChange} disabled={disabled} />
  );
  return <ListRow {...rowProps} trailing={control} />;
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, marginLeft: spacing.xs },
  group: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xxs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  value: { maxWidth: '50%' },
});
