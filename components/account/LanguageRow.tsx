import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow } from '@/components/ui';
import { useLanguagePreference } from '@/hooks/useLanguage';

const PREFERENCES = ['device', 'tr', 'en'] as const;

export function LanguageRow() {
  const { t } = useTranslation('account');
  const { preference, setPreference } = useLanguagePreference();
  const [isOpen, setIsOpen] = useState(false);
  const actions = PREFERENCES.map((value) => ({
    label: t(`language.${value}`),
    selected: value === preference,
    onPress: () => setPreference(value),
  }));
  return (
    <>
      <ListRow
        icon="language-outline"
        tone="violet"
        title={t('language.title')}
        value={t(`language.${preference}`)}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={t('language.title')}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
