import { formatCount } from '@domkrat/core/common/numberFormat';
import type { DateRange } from '@domkrat/core/finance/dateRanges';
import { useNavigation } from '@react-navigation/native';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { useUnassignedLineCount } from '../hooks/useUnassignedLines';

interface Props {
  range: DateRange;
  /** What the missing mechanics do to the figure beside the notice. */
  title: string;
}

/** Says that a figure rests on lines without a mechanic, and opens them. */
export function UnassignedLinesNotice({ range, title }: Props): ReactNode {
  const navigation = useNavigation();
  const lineCount = useUnassignedLineCount(range);
  if (lineCount === 0) {
    return null;
  }

  return (
    <ListCard>
      <ListRow
        icon={WarningIcon}
        iconTone="warning"
        title={title}
        subtitle={`Не указан механик у ${formatCount(lineCount, ['позиции', 'позиций', 'позиций'])}`}
        onPress={() => navigation.navigate('UnassignedLines', range)}
      />
    </ListCard>
  );
}
