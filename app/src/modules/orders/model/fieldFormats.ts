import {
  commonFieldFormats,
  formatDecimal,
  formatInstant,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';

export const orderFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  client_id: ['Клиент', (id, tables) => tables.clients.get(String(id))?.name],
  vehicle_id: ['Автомобиль', (id, tables) => tables.vehicles.get(String(id))?.plate],
  column_id: ['Этап', (id, tables) => tables.board_columns.get(String(id))?.title],
  mechanic_id: ['Механик', (id, tables) => tables.employees.get(String(id))?.name],
  complaint: ['Причина обращения', formatText],
  visible_damage: ['Повреждения', formatText],
  mileage: ['Пробег', formatDecimal],
  promised_at: ['Срок готовности', formatInstant],
  discount_pct: ['Скидка, %', formatDecimal],
};
