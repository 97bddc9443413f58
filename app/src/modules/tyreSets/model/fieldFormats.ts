import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import {
  createLabelFormatter,
  formatDecimal,
  formatFlag,
  formatText,
  type FieldFormats,
} from '../../../sync/fieldFormats';
import { formatTreadDepths, SEASON_LABELS, STATUS_LABELS } from './tyreSetLabels';

export const tyreSetFieldFormats: FieldFormats = {
  status: ['Статус', createLabelFormatter(STATUS_LABELS)],
  season: ['Сезон', createLabelFormatter(SEASON_LABELS)],
  size: ['Размер', formatText],
  brand: ['Марка и модель', formatText],
  tyre_count: ['Количество', formatDecimal],
  has_rims: ['На дисках', formatFlag],
  tread_depths: ['Протектор', formatTreadDepths],
  photos: ['Фото', (ids) => (Array.isArray(ids) ? String(ids.length) : 'снимок')],
  location: ['Место', formatText],
  end_date: ['Хранить до', (date) => formatNumericDate(String(date))],
  notes: ['Повреждения и заметки', formatText],
};
