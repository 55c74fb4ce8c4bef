import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useLanguage } from '@/hooks/useLanguage';
import type { DateTimePickerProps } from '@/types/device';

import { PickerSheet } from './PickerSheet';

const VALUE_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** Both locales show a 24-hour wheel. */
const IOS_LOCALES = { en: 'en-GB', tr: 'tr-TR' };
/** A day without a daylight saving transition, on which every time exists. */
const REFERENCE_DATE = '2020-01-15';

function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? value : `${REFERENCE_DATE}T${value}`);
}

function parseMinimumDate({ minimumDate }: DateTimePickerProps): Date | undefined {
  return minimumDate === undefined ? undefined : parseISO(minimumDate);
}

/** The library's component resets the open dialog whenever a callback's identity changes. */
function AndroidPicker(props: DateTimePickerProps): null {
  const { mode, onConfirm, onDismiss } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      minimumDate: parseMinimumDate(props),
      is24Hour: true,
      onValueChange: (_event, date) => onConfirm(format(date, VALUE_FORMATS[mode])),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, onConfirm, onDismiss } = props;
  const language = useLanguage();
  const [selection, setSelection] = useState(parseValue(props));
  const confirmSelection = (): void => onConfirm(format(selection, VALUE_FORMATS[mode]));
  return (
    <PickerSheet onConfirm={confirmSelection} onDismiss={onDismiss} title={title}>
      <NativePicker
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={IOS_LOCALES[language]}
        minimumDate={parseMinimumDate(props)}
        mode={mode}
        onValueChange={(_event, date) => setSelection(date)}
        style={styles.picker}
        value={selection}
      />
    </PickerSheet>
  );
}

export const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
