import type { Details } from '@domkrat/core/api/envelope';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';
import { VAT_RATES } from '@domkrat/core/organisations/schemas';
import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';
import { formatVatRate } from '@domkrat/core/organisations/taxes';
import { getLabel, readObject } from '../../../common/detailValues';
import { TAX_SYSTEM_LABELS, TILL_MODE_LABELS } from './organisationLabels';

type SettingFormat = [label: string, formatValue?: (value: unknown) => string];

const VAT_RATE_LABELS = Object.fromEntries(VAT_RATES.map((rate) => [rate, formatVatRate(rate)]));

function formatPercent(value: unknown): string {
  return `${formatNumber(Number(value))}%`;
}

/** A setting without a formatter is too long to quote, so only its label is shown. */
const SETTING_FORMATS: Record<keyof OrganisationSettings, SettingFormat> = {
  name: ['Название', String],
  legal_name: ['Юридическое название', String],
  tax_id: ['ИНН', String],
  registration_number: ['ОГРН', String],
  address: ['Адрес', String],
  phone: ['Телефон', (value) => formatPhone(String(value))],
  till_mode: ['Режим кассы', (value) => getLabel(TILL_MODE_LABELS, value)],
  tax_system: ['Налогообложение', (value) => getLabel(TAX_SYSTEM_LABELS, value)],
  vat_rate: ['Ставка НДС', (value) => getLabel(VAT_RATE_LABELS, value)],
  loyalty_earn_pct: ['Начисление баллов', formatPercent],
  loyalty_max_pay_pct: ['Оплата баллами', formatPercent],
  winback_days: ['Дней без визита', String],
  markup_tiers: ['Наценка на запчасти'],
  warranty_text: ['Условия гарантии'],
  is_tyre_storage_enabled: ['Хранение шин', (value) => (value ? 'включено' : 'выключено')],
  sbp_link: ['QR-код СБП', String],
  kpp: ['КПП', String],
  bank_name: ['Банк', String],
  bank_bic: ['БИК', String],
  bank_account: ['Расчётный счёт', String],
  correspondent_account: ['Корр. счёт', String],
};

export function describeSettingChanges(details: Details): string[] {
  const before = readObject(details.before);
  const after = readObject(details.after);

  return Object.entries(SETTING_FORMATS)
    .filter(([field]) => field in after)
    .map(([field, [label, formatValue]]) => {
      if (!formatValue) return label;

      const valueTexts = [before[field], after[field]].map((value) =>
        value === null || value === '' ? 'не указано' : formatValue(value),
      );
      return `${label}: ${valueTexts.join(' → ')}`;
    });
}
