import { useEffect, useState } from 'react';

import { useErrorToast } from './useErrorToast';
import { useAccountStorage } from './useSession';

/** The composer's text, which survives leaving the thread and restarting the app. */
export function useMessageDraft(threadId: string) {
  const storage = useAccountStorage();
  const showError = useErrorToast();
  const key = `messageDraft.v1.${threadId}`;
  const [text, setText] = useState<string>();

  useEffect(() => {
    storage.getItem(key).then((stored) => setText((typed) => typed ?? stored ?? ''), showError);
  }, [key, showError, storage]);

  function changeText(value: string): void {
    setText(value);
    (value === '' ? storage.removeItem(key) : storage.setItem(key, value)).catch(showError);
  }

  return [text ?? '', changeText] as const;
}
