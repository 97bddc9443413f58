import type { OrganisationSettings } from '@domkrat/core/organisations/settingsSchemas';

export const SHOP_NAME = 'Автосервис на Репина';

/** The identifiers are made up, with valid check digits. */
export const SHOP_SETTINGS: Partial<OrganisationSettings> = {
  legal_name: 'ООО «Автосервис на Репина»',
  tax_id: '5000214837',
  registration_number: '1195000034712',
  address: 'Московская обл., г. Химки, ул. Репина, д. 34, стр. 2',
  phone: '+79070003434',
  tax_system: 'usn_income',
  vat_rate: 'vat5',
  loyalty_earn_pct: 3,
  loyalty_max_pay_pct: 20,
  warranty_text:
    'Гарантия на работы — 6 месяцев или 10 000 км, на регулировочные работы — 30 дней или 1 000 км. ' +
    'На запчасти действует гарантия изготовителя. За качество запчастей заказчика исполнитель не отвечает.',
  kpp: '500001001',
  bank_name: 'ПАО Сбербанк, г. Москва',
  bank_bic: '044525225',
  bank_account: '40702810138250123017',
  correspondent_account: '30101810400000000225',
  sbp_link: 'https://qr.nspk.ru/AS00000000000000000000000000DEMO?type=01',
};
