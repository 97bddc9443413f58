import {
  commonFieldFormats,
  createLabelFormatter,
  formatDecimal,
  formatInstant,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';
import { MESSENGER_LABELS } from './clientLabels';

export const clientFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  messenger: ['Мессенджер', createLabelFormatter(MESSENGER_LABELS)],
  marketing_consent_at: ['Согласие на рассылку', formatInstant],
  plate: ['Госномер', formatText],
  make: ['Марка', formatText],
  model: ['Модель', formatText],
  year: ['Год выпуска', formatText],
  vin: ['VIN', formatText],
  mileage: ['Пробег', formatDecimal],
  client_id: ['Клиент', (id, tables) => tables.clients.get(String(id))?.name],
};
