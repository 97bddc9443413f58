import type { PermissionRequirement } from '@domkrat/core/employees/permissions';
import type { ComponentType } from 'react';
import type { RouteParams } from './routeParams';

export interface ScreenDefinition {
  name: keyof RouteParams;
  component: ComponentType;
  /** The screen's `domkrat://` link. */
  path: string;
  /** The default is every employee. */
  permission?: PermissionRequirement;
}
