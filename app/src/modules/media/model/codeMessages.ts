import type { MediaResponseCode } from '@domkrat/core/media/contract';
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import type { CodeMessages } from '../../../api/codeMessage';

export const mediaCodeMessages: CodeMessages<MediaResponseCode> = {
  unsupported_photo: 'Не удалось прочитать фото. Выберите снимок в формате JPEG, PNG или WebP.',
  unsupported_video: 'Не удалось прочитать видео. Выберите файл в формате MP4, MOV или WebM.',
  media_too_large: ({ max_megabytes }) =>
    `Файл больше ${Number(max_megabytes)} МБ. Выберите файл поменьше.`,
  photo_limit_exceeded: `Можно добавить не больше ${MAX_PHOTO_COUNT} фото. Удалите лишние.`,
};
