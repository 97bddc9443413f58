const DESCRIPTIONS = {
  2: 'Нет связи',
  16: 'Неверная цена (сумма)',
  44: 'Нет бумаги',
  52: 'Сумма не наличных платежей превышает сумму чека',
  66: 'Чек оплачен не полностью',
  68: 'Смена превысила 24 часа',
  73: 'Смена закрыта - операция невозможна',
  80: 'В ККТ нет денег для выплаты',
  83: 'Смена открыта, операция невозможна',
  143: 'Некорректная СНО',
  271: 'Недопустимый символ',
  501: 'Ошибка парсинга запроса',
};

/** An error of the ATOL driver. */
export class DeviceError extends Error {
  readonly body: { code: number; description: string };

  constructor(code: keyof typeof DESCRIPTIONS) {
    super(`Driver error ${code}`);
    this.body = { code, description: DESCRIPTIONS[code] };
  }
}
