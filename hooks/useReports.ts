import { useMutation } from '@tanstack/react-query';

import { createReportMutation } from '@/types/generated/@tanstack/react-query.gen';

import { useErrorToast } from './useErrorToast';

export function useCreateReport() {
  return useMutation({ ...createReportMutation(), onError: useErrorToast() });
}
