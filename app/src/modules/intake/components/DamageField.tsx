import {
  DAMAGE_KINDS,
  type BodyPart,
  type DamageKind,
  type DamageMark,
} from '@domkrat/core/orders/damageMarks';
import { isEqual, xorWith } from 'es-toolkit';
import { CarProfileIcon } from 'phosphor-react-native/src/icons/CarProfile';
import { useState, type ReactNode } from 'react';
import { Button, ChipGroup, Column, ListCard, ListRow, Sheet, Text } from '../../../ui';
import { CarDiagram } from '../../orders/components/CarDiagram';
import { DAMAGE_KIND_LABELS, describeDamage } from '../../orders/model/damageLabels';

const KIND_OPTIONS = DAMAGE_KINDS.map((value) => ({ value, label: DAMAGE_KIND_LABELS[value] }));

interface Props {
  value: DamageMark[];
  onChange: (marks: DamageMark[]) => void;
}

/** Its height is constant, so that a new mark does not move the drawing under the finger. */
export function DamageField({ value, onChange }: Props): ReactNode {
  const [kind, setKind] = useState<DamageKind>('scratch');

  function toggleMark(body_part: BodyPart): void {
    onChange(xorWith(value, [{ body_part, kind }], isEqual));
  }

  return (
    <Column gap={12}>
      <ChipGroup layout="wrap" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <CarDiagram marks={value} onPartPress={toggleMark} />
      <Text variant="detail" color="secondary">
        Нажмите на деталь, чтобы поставить или снять отметку. Капот слева, правый борт сверху.
      </Text>
    </Column>
  );
}

/** One row that opens `DamageField` in a sheet. */
export function DamageRow({ value, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <ListCard>
        <ListRow
          icon={CarProfileIcon}
          title="Повреждения"
          subtitle={describeDamage(value).join('; ') || 'Отметить на схеме'}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet
          title="Повреждения"
          footer={<Button label="Готово" size="large" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <DamageField value={value} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
