import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, ConfirmSheet, Divider } from '@/components/ui';
import { CONSENT_VERSION } from '@/constants/account';
import { useConsentSheet } from '@/context/consentSheetStore';
import { showToast } from '@/context/toast';
import { useGrantConsent } from '@/hooks/useAccount';

import { ConsentTerms } from './ConsentTerms';

/** Mounted once per session. Each opening starts with an unticked box. */
export function ConsentSheet() {
  const { isOpen, close } = useConsentSheet();
  return isOpen ? <OpenConsentSheet onClose={close} /> : null;
}

function OpenConsentSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('consent');
  const grantConsent = useGrantConsent();
  const [isTicked, setIsTicked] = useState(false);

  function finishConsent() {
    onClose();
    showToast(t('saved'), { tone: 'success' });
  }

  return (
    <ConfirmSheet
      visible
      title={t('title')}
      message={t('reason')}
      confirmLabel={t('confirm')}
      cancelLabel={t('later')}
      confirmDisabled={!isTicked}
      loading={grantConsent.isPending}
      error={grantConsent.error}
      onConfirm={() =>
        grantConsent.mutate(
          { body: { consentVersion: CONSENT_VERSION } },
          { onSuccess: finishConsent },
        )
      }
      onClose={onClose}
    >
      <ConsentTerms />
      <Divider />
      <Checkbox label={t('agree')} checked={isTicked} onChange={setIsTicked} />
    </ConfirmSheet>
  );
}
