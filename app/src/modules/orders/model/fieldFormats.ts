import { damageMarkSchema } from '@domkrat/core/orders/damageMarks';
import { mechanicShareSchema } from '@domkrat/core/orders/mechanicShares';
import {
  commonFieldFormats,
  formatDecimal,
  formatInstant,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';
import { listRows } from '../../../sync/tables';
import { formatVehicleLabel } from '../../clients/model/clientLabels';
import { describeDamage } from './damageLabels';
import { formatMechanicShares } from './mechanicLabels';

export const orderFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  client_id: ['Клиент', (id, tables) => tables.clients.get(String(id))?.name],
  vehicle_id: ['Автомобиль', (id, tables) => formatVehicleLabel(tables.vehicles.get(String(id)))],
  column_id: ['Этап', (id, tables) => tables.board_columns.get(String(id))?.title],
  mechanic_id: ['Механик', (id, tables) => tables.employees.get(String(id))?.name],
  mechanic_shares: [
    'Механики',
    (shares, tables) =>
      formatMechanicShares(
        mechanicShareSchema.array().safeParse(shares).data ?? [],
        listRows(tables.employees),
      ),
  ],
  complaint: ['Причина обращения', formatText],
  visible_damage: ['Повреждения', formatText],
  damage_marks: [
    'Схема повреждений',
    (marks) =>
      describeDamage(damageMarkSchema.array().safeParse(marks).data ?? []).join('; ') ||
      'нет отметок',
  ],
  advisor_id: ['Приёмщик', (id, tables) => tables.employees.get(String(id))?.name],
  is_mechanic_fault: ['По вине механика', (isFault) => (isFault ? 'да' : 'нет')],
  service_discount_pct: ['Скидка на работы, %', formatDecimal],
  goods_discount_pct: ['Скидка на запчасти, %', formatDecimal],
  mileage: ['Пробег', formatDecimal],
  promised_at: ['Срок готовности', formatInstant],
  discount_pct: ['Скидка, %', formatDecimal],
};
