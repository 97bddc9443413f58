import { getLocalMonth } from '@domkrat/core/common/localTime';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import type { Payslip } from '@domkrat/core/payroll/schemas';
import { useNavigation } from '@react-navigation/native';
import { sumBy } from 'es-toolkit';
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

  function renderBalance(payslip: Payslip): ReactNode {
    const totalBalance = payslip.balance + sumBy(payslip.unpaid_periods, ({ balance }) => balance);

    return (
      <ListCard>
        <ListRow
          icon={HandCoinsIcon}
          iconTone={totalBalance === 0 ? 'brand' : 'warning'}
          title={getBalanceLabel(totalBalance)}
          subtitle="За все месяцы"
          value={formatMoney(Math.abs(totalBalance))}
          onPress={() => navigation.navigate('EmployeePay', { employeeId })}
        />
      </ListCard>
    );
  }

  return <QueryContent query={payslipQuery}>{renderBalance}</QueryContent>;
}
