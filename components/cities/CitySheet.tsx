import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { BottomSheet, ListRow, SearchField, Text, type SheetProps } from '@/components/ui';
import { CITY_LENGTH } from '@/constants/account';
import { findProvince, searchProvinces } from '@/utils/cities';

interface CitySheetProps extends SheetProps {
  value: string;
  onSelect: (city: string) => void;
  /** Also offers the typed text, for a city outside Turkey. */
  allowAbroad?: boolean;
}

export function CitySheet({ visible, ...props }: CitySheetProps) {
  return visible ? <OpenCitySheet {...props} /> : null;
}

function OpenCitySheet({ value, onSelect, allowAbroad, onClose }: Omit<CitySheetProps, 'visible'>) {
  const { t } = useTranslation('cities');
  const [searchText, setSearchText] = useState('');
  const matches = searchProvinces(searchText);
  const typedCity = searchText.trim();
  const offersTypedCity =
    allowAbroad && typedCity.length >= CITY_LENGTH.min && !findProvince(typedCity);

  const selectCity = (city: string) => {
    Keyboard.dismiss();
    onSelect(city);
    onClose();
  };

  const header = (
    <CitySearchField hint={allowAbroad ? t('abroadHint') : undefined} onSearch={setSearchText} />
  );
  return (
    <BottomSheet visible tall title={t('title')} header={header} onClose={onClose}>
      <View>
        {matches.map((province) => (
          <ListRow
            key={province}
            title={province}
            selected={province === value}
            onPress={() => selectCity(province)}
          />
        ))}
        {offersTypedCity && (
          <ListRow
            icon="airplane-outline"
            title={t('useTyped', { city: typedCity })}
            description={t('abroad')}
            onPress={() => selectCity(typedCity)}
          />
        )}
      </View>
      {matches.length === 0 && !offersTypedCity && (
        <Text color="muted" align="center">
          {t('noMatch')}
        </Text>
      )}
    </BottomSheet>
  );
}

/** Holds the input's value inside the portal, where it updates in the same render as a keystroke. */
function CitySearchField({ hint, onSearch }: { hint?: string; onSearch: (text: string) => void }) {
  const { t } = useTranslation('cities');
  const [text, setText] = useState('');
  return (
    <SearchField
      placeholder={t('search')}
      hint={hint}
      autoCapitalize="words"
      maxLength={CITY_LENGTH.max}
      value={text}
      onChangeText={(newText) => {
        setText(newText);
        onSearch(newText);
      }}
    />
  );
}
