import { formatPhone } from '@domkrat/core/common/phone';
import {
  commonFieldFormats,
  createLabelFormatter,
  formatDecimal,
  formatInstant,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';
import { CLIENT_KIND_LABELS, formatMileage, MESSENGER_LABELS } from './clientLabels';

export const clientFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  name: ['Клиент', formatText],
  kind: ['Тип клиента', createLabelFormatter(CLIENT_KIND_LABELS)],
  extra_phones: ['Другие телефоны', (phone) => formatPhone(String(phone))],
  tax_id: ['ИНН', formatText],
  kpp: ['КПП', formatText],
  payment_term_days: ['Отсрочка, дней', formatDecimal],
  service_discount_pct: ['Скидка на работы, %', formatDecimal],
  goods_discount_pct: ['Скидка на запчасти, %', formatDecimal],
  messenger: ['Мессенджер', createLabelFormatter(MESSENGER_LABELS)],
  marketing_consent_at: ['Согласие на рассылку', formatInstant],
  plate: ['Госномер', formatText],
  make: ['Марка', formatText],
  model: ['Модель', formatText],
  year: ['Год выпуска', formatText],
  vin: ['VIN', formatText],
  mileage: ['Пробег', (mileage) => formatMileage(Number(mileage))],
  client_id: ['Владелец', (id, tables) => tables.clients.get(String(id))?.name],
};
