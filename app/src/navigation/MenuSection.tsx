import type { ReactNode } from 'react';
import type { Tone } from '../theme';
import { ListCard, ListRow, Section, type IconComponent } from '../ui';
import { useMenuItems, type MenuTarget } from './useMenuItems';

export interface MenuEntry extends MenuTarget {
  title: string;
  subtitle?: string;
  icon: IconComponent;
  iconTone?: Tone;
}

export interface MenuGroup {
  title: string;
  entries: MenuEntry[];
}

/** Omits the entries that the employee may not open, and itself when none is left. */
export function MenuSection({ group }: { group: MenuGroup }): ReactNode {
  const items = useMenuItems(group.entries);
  if (items.length === 0) {
    return null;
  }

  return (
    <Section title={group.title}>
      <ListCard>
        {items.map((item) => (
          <ListRow key={item.title} {...item} />
        ))}
      </ListCard>
    </Section>
  );
}
