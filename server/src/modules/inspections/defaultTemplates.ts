import type { TemplateFields, TemplateSection } from '@domkrat/core/inspections/templateSchemas';

type CheckDefinition = [name: string, measurementUnit?: string];

function defineSection(name: string, checks: CheckDefinition[]): TemplateSection {
  return {
    name,
    checks: checks.map(([checkName, measurement_unit = '']) => ({
      name: checkName,
      measurement_unit,
      service_id: null,
    })),
  };
}

// Both templates use these sections, so a measurement of one is the previous value in the other.
const BRAKES = defineSection('Тормоза', [
  ['Колодки передние', 'мм'],
  ['Диски передние', 'мм'],
  ['Колодки задние', 'мм'],
  ['Тормозная жидкость', '% воды'],
  ['Тормозные шланги'],
]);
const SUSPENSION = defineSection('Подвеска и рулевое', [
  ['Амортизаторы'],
  ['Сайлентблоки'],
  ['Шаровые опоры'],
  ['Стойки стабилизатора'],
  ['Рулевые наконечники'],
  ['Подшипники ступиц'],
  ['ШРУСы и пыльники'],
]);
const TYRES = defineSection('Шины', [
  ['Протектор спереди', 'мм'],
  ['Протектор сзади', 'мм'],
  ['Давление в шинах', 'бар'],
]);

export const DEFAULT_TEMPLATES: TemplateFields[] = [
  {
    name: 'Осмотр при ТО',
    sections: [
      BRAKES,
      SUSPENSION,
      defineSection('Под капотом', [
        ['Течи масла'],
        ['Антифриз'],
        ['Приводной ремень'],
        ['Воздушный фильтр'],
        ['Аккумулятор', 'В'],
      ]),
      TYRES,
      defineSection('Свет и салон', [
        ['Фары и фонари'],
        ['Щётки и омыватель'],
        ['Салонный фильтр'],
        ['Индикаторы на панели'],
      ]),
    ],
  },
  {
    name: 'Осмотр перед покупкой',
    sections: [
      defineSection('Документы и электроника', [
        ['VIN и номер двигателя'],
        ['Пробег по блокам', 'км'],
        ['Ошибки в блоках'],
      ]),
      defineSection('Кузов', [
        ['Толщина краски', 'мкм'],
        ['Зазоры панелей'],
        ['Лонжероны и стойки'],
        ['Пороги, арки и днище'],
        ['Стёкла'],
        ['Фары и фонари'],
      ]),
      defineSection('Двигатель и коробка', [
        ['Запуск и холостой ход'],
        ['Компрессия', 'бар'],
        ['Течи масла'],
        ['Антифриз'],
        ['Выхлопная система'],
        ['Коробка и сцепление'],
        ['Аккумулятор', 'В'],
      ]),
      BRAKES,
      SUSPENSION,
      TYRES,
      defineSection('Салон', [
        ['Подушки и ремни'],
        ['Печка и кондиционер'],
        ['Электрика салона'],
        ['Следы затопления'],
      ]),
    ],
  },
];
