import { useNavigation } from '@react-navigation/native';
import { BankIcon } from 'phosphor-react-native/src/icons/Bank';
import type { ReactNode } from 'react';
import { useHasPermission } from '../../../sync/useCache';
import { IconButton, StackScreen } from '../../../ui';
import { DebtList } from '../components/DebtList';

export function DebtsScreen(): ReactNode {
  const navigation = useNavigation();
  const canManage = useHasPermission('invoices.manage');

  return (
    <StackScreen
      title="Долги"
      actions={
        canManage && (
          <IconButton
            icon={BankIcon}
            label="Выписка банка"
            onPress={() => navigation.navigate('BankStatement')}
          />
        )
      }
    >
      <DebtList />
    </StackScreen>
  );
}
