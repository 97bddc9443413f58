import { buildRequest, type ApiRequest } from '@domkrat/core/api/buildRequest';
import { notificationEndpoints } from '@domkrat/core/notifications/endpoints';
import type { DeviceDetails } from '../../../device/deviceAdapters';
import type { OperationDefinition } from '../../../sync/operation';

export const markNotificationsReadOperation: OperationDefinition<{ ids: string[] }> = {
  type: 'notification.mark_read',
  buildRequest: (body) => buildRequest(notificationEndpoints.markNotificationsRead, { body }),
  describeEdit: () => ({ title: 'Отметка о прочтении уведомлений', values: [] }),
  applyEdit: (draft, { ids }) =>
    ids.forEach((id) => draft.updateRow('notifications', id, { is_read: true })),
};

export function buildPushRegistrationRequest({
  installationId,
  platform,
}: DeviceDetails): ApiRequest {
  return buildRequest(notificationEndpoints.registerPushToken, {
    body: { value: installationId, platform },
  });
}
