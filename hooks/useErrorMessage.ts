import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { toApiError } from '@/services/api/errors';

/** Returns a function that puts any query, mutation or upload error in the user's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation('errors');
  // A newer server may send a code that this release does not know.
  return useCallback((error) => t([toApiError(error).code, 'unexpected']), [t]);
}
