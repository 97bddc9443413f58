import type { Html } from '@domkrat/core/common/html';
import type { Services } from '@domkrat/server/services';
import type { Router } from 'express';

/** A local stand-in that implements the protocol of an external system. */
export interface Emulator {
  /** Saves the emulator's address and credentials as the organisation's integration settings. */
  connectOrganisation(services: Services, orgId: string): Promise<{ fiscal_register_url?: string }>;
  /** The emulator's routes of the control API. */
  controlRouter: Router;
  /** The emulator's part of the control page for one organisation. */
  renderControlSection(orgId: string): Html;
  stop(): Promise<void>;
}
