import type { DocKind } from '@domkrat/core/knowledge/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';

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

/** A doc of an unknown kind is labelled as an article. */
export function getDocKindLabels(kind: DocKind): (typeof DOC_KIND_LABELS)[DocKind] {
  return getEnumEntry(DOC_KIND_LABELS, kind, DOC_KIND_LABELS.article);
}
