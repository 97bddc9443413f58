import type { ReactNode } from 'react';
import type { MenuGroup } from '../../../navigation/MenuSection';
import type { RouteParams } from '../../../navigation/routeParams';
import { useMenuItems } from '../../../navigation/useMenuItems';
import { ActionTile, GridCard, Section } from '../../../ui';

/** Fits «Инвентаризация», the longest word of a title. */
const MIN_TILE_WIDTH = 100;

interface Props {
  group: MenuGroup;
  badgeCounts: Partial<Record<keyof RouteParams, number>>;
}

/** Omits the entries that the employee may not open, and itself when none is left. */
export function MenuGridSection({ group, badgeCounts }: Props): ReactNode {
  const items = useMenuItems(group.entries);
  if (items.length === 0) {
    return null;
  }

  return (
    <Section title={group.title}>
      <GridCard minCellWidth={MIN_TILE_WIDTH} maxColumnCount={3}>
        {items.map(({ screen, title, icon, onPress }) => (
          <ActionTile
            key={screen}
            label={title}
            icon={icon}
            badgeCount={badgeCounts[screen]}
            onPress={onPress}
          />
        ))}
      </GridCard>
    </Section>
  );
}
