import { sortBy } from 'es-toolkit';
import { useManifests } from '../manifest/ManifestsContext';
import { useOrganisation } from '../sync/useCache';
import type { MenuGroupName } from './menuGroups';
import type { MenuGroup } from './MenuSection';

/** Fills each group of `groupTitles` with the entries that the manifests declare for it. */
export function useMenuGroups(groupTitles: Partial<Record<MenuGroupName, string>>): MenuGroup[] {
  const organisation = useOrganisation();
  const entries = useManifests()
    .flatMap(({ screens = [] }) => screens)
    .flatMap(({ name, permission, menuEntry }) =>
      menuEntry ? { ...menuEntry, screen: name, permission } : [],
    )
    .filter(({ isVisible }) => isVisible?.(organisation) ?? true);
  const sortedEntries = sortBy(entries, ['position']);

  return Object.entries(groupTitles).map(([groupName, title]) => ({
    title,
    entries: sortedEntries.filter(({ group }) => group === groupName),
  }));
}
