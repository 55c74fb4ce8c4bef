import { type ReactElement, useState } from 'react';

import { SelectField } from '@/components/ui';
import { useDeviceServices } from '@/context/DeviceServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { DateTimePickerProps } from '@/types/device';
import { formatDate } from '@/utils/dates';

interface DateTimeFieldProps extends Pick<DateTimePickerProps, 'mode' | 'minimumDate' | 'value'> {
  label: string;
  hideLabel?: boolean;
  error?: string;
  onChange: (value: string) => void;
}

/** `value` is `yyyy-MM-dd` in date mode and `HH:mm` in time mode. */
export function DateTimeField({
  mode,
  value,
  minimumDate,
  onChange,
  ...fieldProps
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useDeviceServices();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        value={mode === 'date' ? formatDate(value, language) : value}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode={mode}
          title={fieldProps.label}
          value={value}
          minimumDate={minimumDate}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(selectedValue) => {
            setIsOpen(false);
            onChange(selectedValue);
          }}
        />
      )}
    </>
  );
}
