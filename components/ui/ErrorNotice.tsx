import { useErrorMessage } from '@/hooks/useErrorMessage';

import type { Action } from './Button';
import { Notice } from './Notice';

/** A mutation's error in the user's words. Renders nothing while `error` is null. */
export function ErrorNotice({ error, action }: { error: unknown; action?: Action }) {
  const getErrorMessage = useErrorMessage();
  return error ? <Notice tone="error" message={getErrorMessage(error)} action={action} /> : null;
}
