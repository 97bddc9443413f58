import {
  commonFieldFormats,
  formatDecimal,
  formatInstant,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';
import { formatVehicleLabel } from '../../clients/model/clientLabels';

export const orderFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  client_id: ['Клиент', (id, tables) => tables.clients.get(String(id))?.name],
  vehicle_id: ['Автомобиль', (id, tables) => formatVehicleLabel(tables.vehicles.get(String(id)))],
  column_id: ['Этап', (id, tables) => tables.board_columns.get(String(id))?.title],
  mechanic_id: ['Механик', (id, tables) => tables.employees.get(String(id))?.name],
  complaint: ['Причина обращения', formatText],
  visible_damage: ['Повреждения', formatText],
  mileage: ['Пробег', formatDecimal],
  promised_at: ['Срок готовности', formatInstant],
  discount_pct: ['Скидка, %', formatDecimal],
};
