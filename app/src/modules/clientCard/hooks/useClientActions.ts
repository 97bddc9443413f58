import type { Client } from '@domkrat/core/clients/schemas';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { ArrowsMergeIcon } from 'phosphor-react-native/src/icons/ArrowsMerge';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { buildArchiveAction } from '../../../common/buildArchiveAction';
import { requestConfirmation } from '../../../stores/confirmationStore';
import type { MenuAction } from '../../../ui';
import { useUpdateClientWrite } from '../../clients/hooks/useClientWrites';
import { useClientDebt } from '../../orders/hooks/useClientDebt';
import type { ClientDebt } from '../../orders/model/clientDebt';

function confirmDebtorArchiving({ amount, overdueAmount }: ClientDebt): Promise<boolean> {
  const overdueText = overdueAmount > 0 ? `, из них просрочено ${formatMoney(overdueAmount)}` : '';

  return requestConfirmation({
    title: 'У клиента есть долг',
    message: `Долг — ${formatMoney(amount)}${overdueText}. В архиве он не спишется и останется в списке долгов.`,
    confirmLabel: 'Убрать в архив',
  });
}

export function useClientActions(client: Client): MenuAction[] {
  const navigation = useNavigation();
  const updateClient = useUpdateClientWrite();
  const debt = useClientDebt(client.id);
  const params = { clientId: client.id };

  return [
    {
      label: 'Изменить данные',
      icon: PencilSimpleIcon,
      onPress: () => navigation.navigate('ClientForm', params),
    },
    {
      label: 'Объединить с дублем',
      icon: ArrowsMergeIcon,
      onPress: () => navigation.navigate('ClientMerge', params),
    },
    buildArchiveAction(client, async (patch) => {
      if (client.archived || debt.amount === 0 || (await confirmDebtorArchiving(debt))) {
        await updateClient(patch);
      }
    }),
  ];
}
