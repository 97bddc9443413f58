import {
  MAX_SHARE_COUNT,
  mechanicSharesSchema,
  type MechanicShare,
} from '@domkrat/core/orders/mechanicShares';
import { compact, without } from 'es-toolkit';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTable } from '../../../sync/useCache';
import {
  Button,
  Column,
  IconButton,
  NumberField,
  OptionSheet,
  Row,
  SelectField,
} from '../../../ui';
import { useMechanicOptions } from '../hooks/useMechanicOptions';
import { buildEqualShares, changeShare } from '../model/shareEdits';

interface ShareListProps {
  value: MechanicShare[];
  /** True once the form has rejected `value`. */
  isInvalid: boolean;
  onChange: (shares: MechanicShare[]) => void;
}

function ShareList({ value, isInvalid, onChange }: ShareListProps): ReactNode {
  const employees = useTable('employees');
  const employeeIds = value.map((share) => share.employee_id);
  const issue = isInvalid ? mechanicSharesSchema.safeParse(value).error?.issues[0] : undefined;
  // An error of the whole list is shown under its first field.
  const errorIndex = issue?.path[0] ?? 0;

  return value.map(({ employee_id, share_pct }, index) => {
    const name = employees.get(employee_id)?.name ?? 'Сотрудник';

    return (
      <Row key={employee_id} align="flex-start">
        <NumberField
          fill
          label={`Доля: ${name}`}
          suffix="%"
          value={share_pct}
          error={index === errorIndex ? issue?.message : undefined}
          onChange={(percent) => onChange(changeShare(value, employee_id, percent ?? NaN))}
        />
        <View style={styles.removeButton}>
          <IconButton
            icon={XIcon}
            label={`Убрать механика: ${name}`}
            onPress={() => onChange(buildEqualShares(without(employeeIds, employee_id)))}
          />
        </View>
      </Row>
    );
  });
}

/** Selects one mechanic or, if `isShareable`, several with their shares. */
export function MechanicSharesField({
  isShareable,
  ...listProps
}: ShareListProps & { isShareable: boolean }): ReactNode {
  const { value, onChange } = listProps;
  const employeeIds = value.map((share) => share.employee_id);
  const options = useMechanicOptions(employeeIds[0]);
  const [isAdding, setIsAdding] = useState(false);

  const otherOptions = options.filter(
    (option) => option.value && !employeeIds.includes(option.value),
  );
  const canAdd =
    isShareable && value.length > 0 && value.length < MAX_SHARE_COUNT && otherOptions.length > 0;

  return (
    <Column gap={8}>
      {value.length > 1 ? (
        <ShareList {...listProps} />
      ) : (
        <SelectField
          label="Механик"
          options={options}
          value={employeeIds[0] ?? null}
          onChange={(id) => onChange(buildEqualShares(compact([id])))}
        />
      )}
      {canAdd && (
        <Row>
          <Button
            label="+ Ещё механик"
            variant="text"
            size="small"
            onPress={() => setIsAdding(true)}
          />
        </Row>
      )}
      {isAdding && (
        <OptionSheet
          title="С кем разделить работу"
          options={otherOptions}
          onSelect={(id) => onChange(buildEqualShares(compact([...employeeIds, id])))}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ removeButton: { marginTop: 27 } });
