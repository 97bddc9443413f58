import type { WidgetKind } from '../../../device/widgetAdapter';

export const WIDGET_TITLES: Record<WidgetKind, string> = {
  revenue: 'Выручка',
  orders: 'Открытые заказы',
  till: 'Касса',
};

/** The phrases of ios/Domkrat/ru.lproj/AppShortcuts.strings. */
export const VOICE_SHORTCUTS = [
  { phrase: 'Домкрат, какая выручка', result: 'Назовёт выручку за сегодня' },
  { phrase: 'Домкрат, сколько заказов', result: 'Назовёт число открытых и готовых' },
  { phrase: 'Домкрат, что с кассой', result: 'Скажет, открыта ли смена' },
  { phrase: 'Домкрат, новый заказ', result: 'Откроет приём автомобиля' },
];
