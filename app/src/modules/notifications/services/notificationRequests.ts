import type { WriteRequest } from '@domkrat/core/api/buildRequest';
import type { DeviceDetails } from '../../../device/deviceAdapters';
import type { OperationDefinition } from '../../../sync/operation';

export const markNotificationsReadOperation: OperationDefinition<{ ids: string[] }> = {
  type: 'notification.mark_read',
  buildRequest: (body) => ({ method: 'post', path: '/notifications/mark-read', body }),
  describeEdit: () => ({ title: 'Отметка о прочтении уведомлений', values: [] }),
  applyEdit: (draft, { ids }) =>
    ids.forEach((id) => draft.updateRow('notifications', id, { is_read: true })),
};

export function buildPushRegistrationRequest({
  installationId,
  platform,
}: DeviceDetails): WriteRequest {
  return { method: 'post', path: '/push-tokens', body: { value: installationId, platform } };
}
