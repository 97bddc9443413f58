import { searchDocs } from './docSearch';

const docs = [
  { section: 'Цех', title: 'Подъёмник', body: 'Проверьте **стопоры**' },
  { section: 'Приёмка', title: 'Осмотр', body: 'Проверьте кузов' },
  { section: 'Приёмка', title: 'Выдача', body: 'Верните ключи' },
];

function searchTitles(query: string) {
  return searchDocs(docs, query).map(({ title }) => title);
}

describe('searchDocs', () => {
  it('orders by section, then by title', () => {
    expect(searchTitles('')).toEqual(['Выдача', 'Осмотр', 'Подъёмник']);
  });

  it('matches words of the title and the text together', () => {
    expect(searchTitles('подъемник стопор')).toEqual(['Подъёмник']);
  });
});
