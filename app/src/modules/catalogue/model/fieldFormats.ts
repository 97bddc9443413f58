import { commonFieldFormats, formatDecimal, type FieldFormats } from '../../../sync/fieldFormats';

export const catalogueFieldFormats: FieldFormats = {
  ...commonFieldFormats,
  labour_hours: ['Нормо-часы', formatDecimal],
};
