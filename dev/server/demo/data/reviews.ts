import type { ReviewSource } from '@domkrat/core/marketing/schemas';

interface DemoReview {
  rating: number;
  source: ReviewSource;
  text: string;
  handlingNote?: string;
}

/** Newest first. */
export const REVIEWS: DemoReview[] = [
  {
    rating: 2,
    source: 'client_page',
    text: 'Машину отдали на два часа позже, чем обещали, и никто не позвонил.',
  },
  { rating: 5, source: 'client_page', text: 'Показали старые детали и всё объяснили.' },
  { rating: 5, source: 'yandex', text: 'Цена совпала с той, что назвали по телефону.' },
  { rating: 4, source: 'client_page', text: 'Сделали хорошо, но с парковкой тесно.' },
  { rating: 5, source: 'client_page', text: '' },
  {
    rating: 5,
    source: 'two_gis',
    text: 'В двух сервисах причину не нашли, а здесь разобрались за полчаса. Спасибо!',
  },
  { rating: 5, source: 'client_page', text: 'Удобно, что статус заказа видно по ссылке.' },
  {
    rating: 3,
    source: 'client_page',
    text: 'К ремонту вопросов нет, но на сиденье осталось пятно.',
    handlingNote: 'Извинились и оплатили химчистку. Механикам напомнили про чехлы.',
  },
  { rating: 5, source: 'yandex', text: 'Лишнего не навязывают. Ездим сюда всей семьёй.' },
  { rating: 5, source: 'in_person', text: 'Приняли точно по записи.' },
  { rating: 4, source: 'two_gis', text: 'Недёшево, зато с гарантией и чеком.' },
  { rating: 5, source: 'client_page', text: 'Все запчасти были в наличии.' },
  { rating: 5, source: 'client_page', text: '' },
  { rating: 5, source: 'yandex', text: 'Быстро и аккуратно. Рекомендую.' },
];
