import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/dimensions';

import { useFieldStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextField, type TextFieldProps } from './TextField';
import { Touchable } from './Touchable';

interface SearchFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessible name. */
  placeholder: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        icon="close-circle"
        color="muted"
        label={t('clearSearch')}
        onPress={() => props.onChangeText('')}
      />
    </View>
  );
  return (
    <TextField
      hideLabel
      label={props.placeholder}
      role="searchbox"
      icon="search-outline"
      returnKeyType="search"
      autoCorrect={false}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}

/** Looks like a SearchField and opens a search screen. */
export function SearchButton({ label, onPress }: { label: string; onPress: () => void }) {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={fieldStyles.box}>
      <Icon name="search-outline" color="secondary" />
      <Text color="muted" style={fieldStyles.value}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
