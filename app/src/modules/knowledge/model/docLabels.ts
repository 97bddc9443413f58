import type { DocKind } from '@domkrat/core/knowledge/schemas';

export const DOC_KIND_LABELS = {
  procedure: {
    name: 'Регламент',
    listTitle: 'Регламенты',
    createTitle: 'Новый регламент',
    createLabel: 'Добавить регламент',
    emptyTitle: 'Регламентов пока нет',
    emptyHint: 'Здесь будут правила работы: приёмка, выдача, техника безопасности.',
  },
  article: {
    name: 'Статья',
    listTitle: 'Учебный центр',
    createTitle: 'Новая статья',
    createLabel: 'Добавить статью',
    emptyTitle: 'Статей пока нет',
    emptyHint: 'Здесь будут инструкции с фото и видео для обучения сотрудников.',
  },
} satisfies Record<DocKind, Record<string, string>>;

export const DEFAULT_SECTION_TITLE = 'Общее';
