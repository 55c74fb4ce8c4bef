import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectField } from '@/components/ui';

import { CitySheet } from './CitySheet';

interface CityFieldProps {
  label: string;
  value: string;
  onChange: (city: string) => void;
  error?: string;
  allowAbroad?: boolean;
}

export function CityField({ value, onChange, allowAbroad, ...fieldProps }: CityFieldProps) {
  const { t } = useTranslation('cities');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="location-outline"
        value={value}
        placeholder={t('title')}
        onPress={() => setIsOpen(true)}
      />
      <CitySheet
        visible={isOpen}
        value={value}
        allowAbroad={allowAbroad}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
