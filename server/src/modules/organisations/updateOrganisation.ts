import { listMismatchedAccounts } from '@domkrat/core/organisations/identifiers';
import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';
import { isVatRateAllowed } from '@domkrat/core/organisations/taxes';
import { eq } from 'drizzle-orm';
import { isEqual, pickBy } from 'es-toolkit';
import type { TenantWriteContext } from '../../context';
import { organisations } from '../../database/schema/organisations';
import { ValidationError } from '../../errors';

export async function updateOrganisation(
  context: TenantWriteContext,
  settings: Partial<OrganisationSettings>,
): Promise<string> {
  const { organisation } = context;
  const changes = pickBy(settings, (value, field) => !isEqual(value, organisation[field]));
  if (Object.keys(changes).length === 0) {
    return organisation.id;
  }

  const { tax_system, vat_rate } = { ...organisation, ...changes };
  if ((changes.tax_system || changes.vat_rate) && !isVatRateAllowed({ tax_system, vat_rate })) {
    throw new ValidationError(
      'patent_with_vat',
      `tax_system ${tax_system} does not allow vat_rate ${vat_rate}`,
    );
  }

  const [field] = listMismatchedAccounts({ ...organisation, ...changes });
  if (field) {
    throw new ValidationError(
      'bank_account_mismatch',
      `The check digit of ${field} does not match bank_bic`,
      { field },
    );
  }

  await context.database
    .update(organisations)
    .set(changes)
    .where(eq(organisations.id, organisation.id));

  context.auditEvents.push({
    action: 'organisation.updated',
    entity_id: organisation.id,
    details: { before: pickBy(organisation, (_value, field) => field in changes), after: changes },
  });
  return organisation.id;
}
