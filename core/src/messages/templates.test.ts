import { describe, expect, it } from 'vitest';
import { saveTemplateSchema } from './schemas';
import { TEMPLATES, TEMPLATE_NAMES } from './templateDefinitions';
import { buildWhatsAppBody, listTemplateParameters, renderTemplate } from './templates';

function getTextError(text: string) {
  return saveTemplateSchema.safeParse({ template: 'winback', text }).error?.issues[0]?.message;
}

describe('renderTemplate', () => {
  it('replaces a placeholder in any letter case', () => {
    expect(renderTemplate('winback', '{Клиент}, {клиент}', { client: 'Игорь' })).toBe(
      'Игорь, Игорь',
    );
  });

  it('does not expand a placeholder inside a value', () => {
    expect(
      renderTemplate('winback', '{клиент}', { client: '{автосервис} $&', shop: 'Мотор' }),
    ).toBe('{автосервис} $&');
  });

  it('renders a missing value as empty text', () => {
    expect(renderTemplate('winback', 'Звоните {телефон}', {})).toBe('Звоните ');
  });
});

describe('listTemplateParameters', () => {
  it('follows the order of the default text', () => {
    const values = { time: '14:30', date: '15 января', shop: 'Мотор', client: 'Игорь' };

    expect(listTemplateParameters('booking_reminder', values)).toEqual([
      'Игорь',
      'Мотор',
      '15 января',
      '14:30',
    ]);
  });
});

describe('saveTemplateSchema', () => {
  it.each(TEMPLATE_NAMES)('accepts the default text of %s', (template) => {
    expect(
      saveTemplateSchema.safeParse({ template, text: TEMPLATES[template].defaultText }).success,
    ).toBe(true);
  });

  it('rejects the placeholder of another template', () => {
    expect(getTextError('Долг {сумма}')).toBe('В этом сообщении нет подстановки {сумма}');
  });

  it.each(['review_request', 'order_link'])('rejects %s without the link', (template) => {
    const { error } = saveTemplateSchema.safeParse({ template, text: 'Оцените нас' });

    expect(error?.issues[0]?.message).toContain('Добавьте в текст {ссылка}');
  });

  it('rejects an unpaired brace', () => {
    expect(getTextError('Здравствуйте, {клиент')).toBe(
      'Проверьте фигурные скобки: у одной из них нет пары',
    );
  });
});

it.each(TEMPLATE_NAMES)(
  'the WhatsApp template %s neither starts nor ends with a variable',
  (template) => {
    expect(TEMPLATES[template].defaultText).not.toMatch(/^\{|\}[.!]?$/);
  },
);

describe('buildWhatsAppBody', () => {
  it('numbers the placeholders of the default text', () => {
    expect(buildWhatsAppBody('car_ready')).toBe(
      'Здравствуйте, {{1}}! Это {{2}}. Ваш автомобиль {{3}} готов, к оплате {{4}}. Ждём вас!',
    );
  });
});
