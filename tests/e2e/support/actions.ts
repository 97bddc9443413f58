import type { Locator, Page } from '@playwright/test';

/** A string must equal the whole label. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function tapButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).tap();
}

export function getField(scope: Page | Locator, label: string) {
  return scope.getByRole('textbox', { name: label, exact: true });
}

export function fillField(scope: Page | Locator, label: string, text: string) {
  return getField(scope, label).fill(text);
}

/** Skips the screens that stay mounted below the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *)')).first();
}

export function getSheet(page: Page, title: string | RegExp) {
  return page.getByRole('dialog', { name: title });
}

/** Taps the last radio button named `name`, which belongs to the group that was added last. */
export function selectOption(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).last().tap();
}

export function openTab(page: Page, label: string) {
  return page.getByRole('tab', { name: label }).tap();
}

/** Confirms `value`, as `2027-01-15` or `14:30`, in the open date or time picker. */
export async function confirmPickerValue(page: Page, value: string) {
  const picker = getSheet(page, /Выбор (даты|времени)/);
  await picker.getByLabel('Значение').fill(value);
  await tapButton(picker, 'Готово');
  await picker.waitFor({ state: 'detached' });
}
