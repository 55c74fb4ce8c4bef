import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/context/DeviceServicesContext';
import { assertOnline, getRequestHeaders, resolveApiUrl } from '@/services/api/client';
import { invalidateOperations } from '@/services/api/invalidation';
import { cursorPagination } from '@/services/api/pagination';
import type { ExportMyDataData } from '@/types/generated';
import {
  listAccessGrantsInfiniteOptions,
  listAccessLogInfiniteOptions,
  revokeCentreAccessMutation,
  withdrawConsentMutation,
} from '@/types/generated/@tanstack/react-query.gen';
import { formatDate } from '@/utils/dates';

import { useLanguage } from './useLanguage';
import { useCurrentUser, useSetCurrentUser } from './useSession';

const EXPORT_PATH: ExportMyDataData['url'] = '/me/export';

export function useConsentStatus() {
  const { t } = useTranslation('privacy');
  const language = useLanguage();
  const { consentAt } = useCurrentUser();
  return {
    hasConsent: consentAt !== null,
    statusText: consentAt
      ? t('consent.given', { date: formatDate(consentAt, language) })
      : t('consent.missing'),
  };
}

export function useWithdrawConsent() {
  const queryClient = useQueryClient();
  const setCurrentUser = useSetCurrentUser();
  return useMutation({
    ...withdrawConsentMutation(),
    async onSuccess(user) {
      await setCurrentUser(user);
      // Requests, appointments and threads have all changed.
      void queryClient.invalidateQueries();
    },
  });
}

export function useAccessLog() {
  return useInfiniteQuery({ ...listAccessLogInfiniteOptions(), ...cursorPagination, staleTime: 0 });
}

export function useAccessGrants() {
  return useInfiniteQuery({
    ...listAccessGrantsInfiniteOptions(),
    ...cursorPagination,
    staleTime: 0,
  });
}

export function useRevokeAccess() {
  const queryClient = useQueryClient();
  return useMutation({
    ...revokeCentreAccessMutation(),
    onSuccess: () =>
      invalidateOperations(
        queryClient,
        'listAccessGrants',
        'listRequests',
        'countRequests',
        'getRequest',
      ),
  });
}

/** Downloads the archive and offers it through the system's share sheet. */
export function useExportData() {
  const { fileViewer } = useDeviceServices();
  return useMutation({
    async mutationFn(name: string) {
      assertOnline();
      const url = resolveApiUrl(EXPORT_PATH);
      await fileViewer.openRemoteFile({
        url,
        headers: getRequestHeaders(),
        name,
        mime: 'application/zip',
      });
    },
  });
}
