import { getLocalMonth } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Payslip } from '@domkrat/core/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { HandCoinsIcon } from 'phosphor-react-native/src/icons/HandCoins';
import type { ReactNode } from 'react';
import { useNow } from '../../../common/useNow';
import { useOrganisation } from '../../../sync/useCache';
import { ListCard, ListRow, QueryContent } from '../../../ui';
import { usePayslip } from '../../payroll/hooks/usePayslip';
import { getBalanceLabel } from '../../payroll/model/payLabels';

/** The pay balance over all periods. It needs `payroll.manage`. */
export function FinalPayCard({ employeeId }: { employeeId: string }): ReactNode {
  const navigation = useNavigation();
  const period = getLocalMonth(useNow(), useOrganisation().time_zone);
  const payslipQuery = usePayslip(employeeId, period);

  function renderBalance({ total_balance }: Payslip): ReactNode {
    return (
      <ListCard>
        <ListRow
          icon={HandCoinsIcon}
          iconTone={total_balance === 0 ? 'brand' : 'warning'}
          title={getBalanceLabel(total_balance)}
          subtitle="За все месяцы"
          value={formatMoney(Math.abs(total_balance))}
          onPress={() => navigation.navigate('EmployeePay', { employeeId })}
        />
      </ListCard>
    );
  }

  return <QueryContent query={payslipQuery}>{renderBalance}</QueryContent>;
}
