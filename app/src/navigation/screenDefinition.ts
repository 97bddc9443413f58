import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import type { Organisation } from '@domkrat/core/organisations/schemas';
import type { ComponentType } from 'react';
import type { IconComponent } from '../ui';
import type { MenuGroupName } from './menuGroups';
import type { RouteParams } from './routeParams';

interface ScreenMenuEntry {
  group: MenuGroupName;
  /** The sort key within the group. */
  position: number;
  title: string;
  subtitle?: string;
  icon: IconComponent;
  /** For a feature that the organisation enables. */
  isVisible?: (organisation: Organisation) => boolean;
}

export interface ScreenDefinition {
  name: keyof RouteParams;
  component: ComponentType;
  /** The screen's `domkrat://` link. */
  path: string;
  /** The default is every employee. */
  permission?: PermissionRequirement;
  /** Lists the screen in a menu, for employees who have `permission`. */
  menuEntry?: ScreenMenuEntry;
}
