import type { MediaResponseCode } from '@domkrat/core/media/contract';
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import type { CodeMessages } from '../../../api/codeMessage';

export const mediaCodeMessages: CodeMessages<MediaResponseCode> = {
  unsupported_photo: ({ max_value }) =>
    max_value
      ? `В снимке больше ${Number(max_value)} Мп. Уменьшите его или снимите заново.`
      : 'Не удалось прочитать фото. Выберите снимок в формате JPEG, PNG или WebP.',
  unsupported_video: 'Не удалось прочитать видео. Выберите файл в формате MP4, MOV или WebM.',
  media_too_large: ({ max_megabytes }) =>
    `Файл больше ${Number(max_megabytes)} МБ. Выберите файл поменьше.`,
  media_quota_exceeded:
    'Место для фото и видео закончилось. Чтобы увеличить его, напишите в поддержку «Домкрата».',
  media_storage_full:
    'На сервере нет места для фото и видео. Повторите позже или напишите в поддержку «Домкрата».',
  photo_limit_exceeded: `Можно добавить не больше ${MAX_PHOTO_COUNT} фото. Удалите лишние.`,
};
