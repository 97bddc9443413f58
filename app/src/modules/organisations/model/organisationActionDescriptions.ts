import type { ActionDescriptions } from '../../../common/actionDescriptions';
import { describeSettingChanges } from './describeSettingChanges';

export const organisationActionDescriptions: ActionDescriptions = {
  'organisation.updated': ['Изменены настройки', describeSettingChanges],
};
