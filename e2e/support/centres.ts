import { searchCentres } from '@/types/generated';

import type { Account } from './accounts';

export async function findCentreId(account: Account, query: string): Promise<string> {
  const { data } = await searchCentres({ client: account.client, body: { query } });
  const [centre] = data.items;
  if (!centre) throw new Error(`No listed centre matches query "${query}"`);
  return centre.id;
}
