import type { KnowledgeResponseCode } from '@domkrat/core/knowledge/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const knowledgeCodeMessages: CodeMessages<KnowledgeResponseCode> = {
  doc_changed: 'Пока вы писали, этот текст изменили с другого устройства.',
};
