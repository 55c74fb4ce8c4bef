import type { CentreService } from '@/types/generated';

import { foldText } from './text';

interface ServiceComparison {
  /** Services that at least two centres list. `services` has one entry for each centre. */
  shared: { name: string; services: (CentreService | undefined)[] }[];
  /** The remaining services of each centre. */
  remaining: CentreService[][];
}

/** Matches services by name, ignoring case, spacing and Turkish letters. */
export function compareServices(servicesByCentre: CentreService[][]): ServiceComparison {
  const getKey = ({ name }: CentreService) => foldText(name).replace(/\s+/g, '');
  const shared = [...new Set(servicesByCentre.flat().map(getKey))].flatMap((key) => {
    const services = servicesByCentre.map((list) => list.find((item) => getKey(item) === key));
    const [first, second] = services.filter((service) => service !== undefined);
    return first && second ? [{ name: first.name, services }] : [];
  });
  const sharedServices = new Set(shared.flatMap((row) => row.services));
  const remaining = servicesByCentre.map((list) =>
    list.filter((item) => !sharedServices.has(item)),
  );
  return { shared, remaining };
}
