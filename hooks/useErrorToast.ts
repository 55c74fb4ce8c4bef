import { useCallback } from 'react';

import { showToast } from '@/context/toast';
import { toApiError } from '@/services/api/errors';

import { useErrorMessage } from './useErrorMessage';

/** Returns a mutation's `onError`. Missing consent opens its sheet, so it needs no toast. */
export function useErrorToast(): (error: unknown) => void {
  const getErrorMessage = useErrorMessage();
  return useCallback(
    (error) => {
      if (toApiError(error).code === 'consent_required') return;
      showToast(getErrorMessage(error), { tone: 'error' });
    },
    [getErrorMessage],
  );
}
