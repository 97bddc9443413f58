import { randomUUID } from 'node:crypto';
import { normalizePlate } from '@domkrat/core/clients/plates';
import type { CreateVehicleInput } from '@domkrat/core/clients/schemas';
import { omit } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { vehicles } from '../../database/schema/clients';
import { warnAboutDuplicatePlate, warnAboutUnusualVin } from './warnings';

export async function createVehicle(
  context: TenantWriteContext,
  input: CreateVehicleInput,
): Promise<string> {
  const id = input.id ?? randomUUID();
  const plateFields = normalizePlate(input.plate, input.plate_format);

  await warnAboutDuplicatePlate(context, id, plateFields.plate);
  warnAboutUnusualVin(context, input.vin);

  await context.database
    .insert(vehicles)
    .values({ ...omit(input, ['edited_at']), ...plateFields, org_id: context.organisation.id, id });

  return id;
}
