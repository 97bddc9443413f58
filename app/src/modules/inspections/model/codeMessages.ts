import type { InspectionResponseCode } from '@domkrat/core/inspections/contract';
import { MAX_CHECK_COUNT } from '@domkrat/core/inspections/schemas';
import { MAX_PHOTO_COUNT } from '@domkrat/core/media/schemas';
import type { CodeMessages } from '../../../api/codeMessage';

export const inspectionCodeMessages: CodeMessages<InspectionResponseCode> = {
  check_without_finding:
    'По этому пункту больше нет замечания. Отметьте его в осмотре и повторите.',
  check_without_service: 'К пункту не привязана работа. Выберите, что предложить клиенту.',
  finding_already_recommended: ({ name }) =>
    `По пункту «${String(name)}» уже есть другая рекомендация. Проверьте её в заказе.`,
  too_many_check_photos: `У пункта может быть не больше ${MAX_PHOTO_COUNT} фото. Удалите лишние.`,
  too_many_checks: `В осмотре может быть не больше ${MAX_CHECK_COUNT} пунктов. Откройте уже начатый.`,
};
