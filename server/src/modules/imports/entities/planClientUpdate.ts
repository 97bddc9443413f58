import { listClientPhones } from '@domkrat/core/clients/clientFields';
import type { ClientFields } from '@domkrat/core/clients/schemas';
import { notesSchema } from '@domkrat/core/common/fieldSchemas';
import { parseTextCell } from '@domkrat/core/imports/cells/textCells';
import { compact, difference } from 'es-toolkit';
import { validateValue } from '../table/rowReader';
import { hasMergedName, type ClientIdentity, type StoredClient } from './clientIndex';
import type { ClientValues } from './readClientRow';
import { isCompatible, pickChangedValues } from './recordMatching';

/** True when the row describes a duplicate that was merged into `client`. */
export function isMergedDuplicate(
  client: StoredClient,
  { id = '', name, phone }: ClientIdentity,
): boolean {
  const differs = !isCompatible(name, client.name) || !isCompatible(phone, client.phone);
  return (
    client.merged_ids.includes(id) || (id !== client.id && differs && hasMergedName(client, name))
  );
}

/** Adds the unknown phones. The main phone is replaced only when the row does not list it. */
function planPhones(client: StoredClient, values: ClientValues): Partial<ClientFields> {
  const rowPhones = listClientPhones(values);
  const newPhones = difference(rowPhones, listClientPhones(client));
  const replacesMainPhone =
    newPhones[0] === values.phone && !rowPhones.includes(client.phone ?? '');
  const extraPhones = replacesMainPhone ? newPhones.slice(1) : newPhones;

  return {
    phone: replacesMainPhone ? values.phone : undefined,
    extra_phones: extraPhones.length > 0 ? [...client.extra_phones, ...extraPhones] : undefined,
  };
}

/** The note of a further vehicle is appended. Lines that are stored already change nothing. */
function planNotes(
  client: StoredClient,
  notes: string | undefined,
  isLaterRow: boolean,
): string | undefined {
  const storedLines = client.notes.split('\n').map(parseTextCell);
  if (!notes || difference(notes.split('\n'), storedLines).length === 0) {
    return undefined;
  }
  return isLaterRow ? validateValue(compact([client.notes, notes]).join('\n'), notesSchema) : notes;
}

/** Keeps the time of an existing consent, and never restores one that was withdrawn. */
export function planClientUpdate(
  client: StoredClient,
  values: ClientValues,
  isLaterRow: boolean,
): { changes: Partial<ClientFields>; notice: string | false } {
  const changes = pickChangedValues(
    {
      ...values,
      ...planPhones(client, values),
      name: isLaterRow ? undefined : values.name,
      notes: planNotes(client, values.notes, isLaterRow),
    },
    client,
  );
  const isWithdrawn = !client.marketing_consent_at && !!client.field_edits.marketing_consent_at;
  const grantsConsent = !!changes.marketing_consent_at;

  if (grantsConsent && (client.marketing_consent_at || isWithdrawn)) {
    delete changes.marketing_consent_at;
  }
  return {
    changes,
    notice:
      grantsConsent &&
      isWithdrawn &&
      'Клиент отказался от рассылки. Новое согласие отметьте в его карточке',
  };
}
