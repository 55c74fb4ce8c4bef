import { useMutation } from '@tanstack/react-query';

import { matchComplaintMutation } from '@/types/generated/@tanstack/react-query.gen';

const MATCH_TIMEOUT_MS = 8000;

export function useMatchComplaint() {
  return useMutation(matchComplaintMutation({ timeout: MATCH_TIMEOUT_MS }));
}
