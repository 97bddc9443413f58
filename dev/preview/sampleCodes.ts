import { GROUP_SEPARATOR } from '@domkrat/core/marking/markingCode';

/** The tyre and the oil of the demo shop. */
const TYRE_GTIN = '04601234567893';
const OIL_GTIN = '04607654321091';

function generateIdentity(gtin: string): string {
  return `01${gtin}21${Date.now()}`;
}

function generateMarkingCode(gtin: string): string {
  return [generateIdentity(gtin), '91EE10', `92${'dGVz'.repeat(11)}`].join(GROUP_SEPARATOR);
}

/** Each marking code has a new serial, as another unit would. */
export const SAMPLE_CODES = [
  { label: 'Штрихкод лампы', generateCode: () => '12342PR' },
  { label: 'Маркировка шины', generateCode: () => generateMarkingCode(TYRE_GTIN) },
  { label: 'Маркировка бочки', generateCode: () => generateMarkingCode(OIL_GTIN) },
  { label: 'Повреждённая маркировка', generateCode: () => generateIdentity(TYRE_GTIN) },
];
