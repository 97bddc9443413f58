import { applyClientDefaults } from '@domkrat/core/clients/clientFields';
import {
  buildClientFields,
  buildClientFormValues,
  clientFormSchema,
  pickClientChanges,
  resetCompanyValues,
} from './clientFormValues';

/** Opens the form of a client with `storedFields`, enters `typedValues` and returns the patch. */
function submitForm(storedFields, typedValues) {
  const client = applyClientDefaults({ name: 'Орлова Мария', ...storedFields });
  const values = resetCompanyValues({ ...buildClientFormValues(client), ...typedValues }, client);

  return pickClientChanges(buildClientFields(clientFormSchema.parse(values)), client);
}

describe('the client form', () => {
  it('changes nothing when no value is entered', () => {
    expect(submitForm({ tax_id: '123456789047' }, {})).toEqual({});
  });

  it('selects whatsapp with the first phone', () => {
    expect(submitForm({}, { phone: '89001234567' })).toEqual({
      phone: '+79001234567',
      messenger: 'whatsapp',
    });
  });

  it('sends messenger none when it is chosen with the first phone', () => {
    expect(submitForm({}, { phone: '89001234567', messenger: 'none' }).messenger).toBe('none');
  });

  it('replaces a cleared phone with the first extra one', () => {
    const storedFields = { phone: '+79001234567', extra_phones: ['+79005550011'] };

    expect(submitForm(storedFields, { phone: '' })).toEqual({
      phone: '+79005550011',
      extra_phones: [],
    });
  });

  it('clears the details of a company that becomes a person', () => {
    const company = { kind: 'company', tax_id: '1234567894', payment_term_days: 14 };

    expect(submitForm(company, { kind: 'person' })).toEqual({
      kind: 'person',
      tax_id: '',
      payment_term_days: null,
    });
  });
});
