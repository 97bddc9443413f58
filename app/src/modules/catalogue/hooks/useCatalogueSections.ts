import type { Service, ServicePackage } from '@domkrat/core/catalogue/schemas';
import { useMemo } from 'react';
import { useRows } from '../../../sync/useCache';
import { searchCatalogue } from '../model/catalogueSearch';

export const SECTION_NAMES = ['services', 'packages', 'archive'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** Returns the services and packages that match `query`, grouped by section. */
export function useCatalogueSections(
  query: string,
): Record<SectionName, (Service | ServicePackage)[]> {
  const services = useRows('services');
  const packages = useRows('service_packages');

  return useMemo(() => {
    const matchingServices = searchCatalogue(services, query);
    const matchingPackages = searchCatalogue(packages, query);

    return {
      services: matchingServices.filter((entry) => !entry.archived),
      packages: matchingPackages.filter((entry) => !entry.archived),
      archive: [...matchingServices, ...matchingPackages].filter((entry) => entry.archived),
    };
  }, [services, packages, query]);
}
