import type { QueryClient } from '@tanstack/react-query';

import type * as sdk from '@/types/generated/sdk.gen';

type OperationName = keyof typeof sdk;

/** Invalidates every query of the named operations, whatever its parameters. */
export async function invalidateOperations(
  queryClient: QueryClient,
  ...operationNames: OperationName[]
): Promise<void> {
  await Promise.all(
    operationNames.map((_id) => queryClient.invalidateQueries({ queryKey: [{ _id }] })),
  );
}
