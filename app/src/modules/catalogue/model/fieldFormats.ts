import { commonFieldFormats, formatDecimal, type FieldFormats } from '../../../sync/fieldFormats';

export const catalogueFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  labour_hours: ['Нормо-часы', formatDecimal],
  interval_months: ['Повторять через, мес.', formatDecimal],
  interval_km: ['Повторять через, км', formatDecimal],
};
