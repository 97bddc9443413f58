import { useNavigation } from '@react-navigation/native';
import { useHasPermission } from '../../../sync/useCache';
import { selectReportPeriod } from './useReportPeriod';

/** Returns a handler that opens Finance on today's revenue, or undefined without `finance.view`. */
export function useOpenTodayRevenue(): (() => void) | undefined {
  const navigation = useNavigation();
  const canViewFinance = useHasPermission('finance.view');

  function openTodayRevenue(): void {
    selectReportPeriod('day');
    navigation.navigate('Finance', { metric: 'revenue' });
  }

  return canViewFinance ? openTodayRevenue : undefined;
}
