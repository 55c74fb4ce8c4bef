import type { PermissionResponse } from 'expo';

import type { PermissionRequester } from '@/types/permissions';

type GetPermissionResponse = () => Promise<PermissionResponse>;

export function createPermissionRequester(
  getResponse: GetPermissionResponse,
  requestResponse: GetPermissionResponse,
): PermissionRequester {
  return {
    async getPermission() {
      // Android reports `status: 'denied'` even while it would still show the prompt.
      const { granted, canAskAgain } = await getResponse();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => ((await requestResponse()).granted ? 'granted' : 'denied'),
  };
}
