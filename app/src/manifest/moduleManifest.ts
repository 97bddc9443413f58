import type { ComponentType } from 'react';
import type { CodeMessages } from '../api/codeMessage';
import type { ActionDescriptions } from '../common/actionDescriptions';
import type { ScreenDefinition } from '../navigation/screenDefinition';
import type { OperationDefinition } from '../sync/operation';

/** A component that stays mounted above every screen while an employee is signed in. */
interface OverlayDefinition {
  component: ComponentType;
  /** Covers sheets and the other overlays. Such an overlay cannot open a sheet itself. */
  isAboveSheets?: boolean;
}

/** What a module adds to the app. Use it with `satisfies`, which keeps the codes as types. */
export interface ModuleManifest {
  /** The screens that open above the tabs. */
  screens?: ScreenDefinition[];
  overlays?: OverlayDefinition[];
  operations?: OperationDefinition<unknown>[];
  codeMessages?: CodeMessages<string>;
  /** For the audit log and an order's history. */
  actionDescriptions?: ActionDescriptions;
}
