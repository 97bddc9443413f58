import type { TyreStorageResponseCode } from '@domkrat/core/tyreStorage/contract';
import type { CodeMessages } from '../../../api/codeMessage';

export const tyreSetCodeMessages: CodeMessages<TyreStorageResponseCode> = {
  tyre_storage_disabled: 'Хранение шин выключено. Попросите директора включить его в настройках.',
  tyre_set_without_client: 'В заказе нет клиента. Примите шины из заказа их владельца.',
};
