import type { ServicePackage } from '@domkrat/core/catalogue/schemas';
import { joinDetails } from '@domkrat/core/common/joinDetails';
import { formatMoney } from '@domkrat/core/common/numberFormat';
import { useNavigation } from '@react-navigation/native';
import { StackIcon } from 'phosphor-react-native/src/icons/Stack';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui';
import { useCatalogueTables } from '../hooks/useCatalogueTables';
import { calculatePackageTotal, findLineEntry } from '../model/packageLines';

interface Props {
  servicePackage: ServicePackage;
  canEdit: boolean;
}

export function PackageRow({ servicePackage: { id, name, lines }, canEdit }: Props): ReactNode {
  const navigation = useNavigation();
  const tables = useCatalogueTables();

  return (
    <ListCard>
      <ListRow
        icon={StackIcon}
        title={name}
        subtitle={joinDetails(lines.map((line) => findLineEntry(line, tables)?.name))}
        value={formatMoney(calculatePackageTotal(lines, tables))}
        onPress={canEdit ? () => navigation.navigate('PackageForm', { packageId: id }) : undefined}
      />
    </ListCard>
  );
}
