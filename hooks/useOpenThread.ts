import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { flattenPages } from '@/services/api/pagination';
import { openThread, type ThreadOpening } from '@/types/generated';
import {
  getThreadQueryKey,
  listThreadsInfiniteOptions,
} from '@/types/generated/@tanstack/react-query.gen';

import { useErrorToast } from './useErrorToast';

/** Opens the thread with a centre or, for staff, with the patient of a request or appointment. */
export function useOpenThread() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    async mutationFn(body: ThreadOpening) {
      // A thread that is already listed opens at once, and offline too.
      const list = queryClient.getQueryData(listThreadsInfiniteOptions().queryKey);
      const listedThread =
        list && flattenPages(list).find((item) => item.centreId === body.centreId);
      if (listedThread) return listedThread.id;

      const { data: thread } = await openThread({ body });
      queryClient.setQueryData(getThreadQueryKey({ path: { thread_id: thread.id } }), thread);
      return thread.id;
    },
    onError: useErrorToast(),
  });
  return {
    isPending,
    openThread: (opening: ThreadOpening) =>
      mutate(opening, { onSuccess: (threadId) => navigation.navigate('Thread', { threadId }) }),
  };
}
