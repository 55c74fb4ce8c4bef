import { useQuery } from '@tanstack/react-query';

import type { StoredFile } from '@/types/media';

import { useAccountStorage } from './useSession';

/** An encrypted photo, decrypted into memory for as long as it is on screen. */
export function useStoredPhotoUri(file: StoredFile): string | undefined {
  const { files } = useAccountStorage();
  return useQuery({
    queryKey: ['storedPhoto', file.id],
    queryFn: () => files.readDataUri(file),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
    meta: { persist: false },
  }).data;
}
