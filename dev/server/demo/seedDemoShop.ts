import { createDevOrganisation, type DevOrganisation } from '../createDevOrganisation';
import type { DevServer } from '../startDevServer';
import { getDemoShopLogins } from '../testLogins';

export function seedDemoShop(server: DevServer): Promise<DevOrganisation> {
  return createDevOrganisation(server, {
    name: 'Автосервис на Репина',
    getLogins: getDemoShopLogins,
  });
}
