import { formatNumericDate } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { useState, type ReactNode } from 'react';
import { useToday } from '../../../common/useNow';
import { Button, Chip, DateField, PickerField, Row, Sheet } from '../../../ui';
import { listPresetPeriods, type AuditPeriod } from '../model/auditPeriod';

interface Props {
  period: AuditPeriod;
  onChange: (period: AuditPeriod) => void;
}

/** Formats as `15.01`. */
function formatShortDate(date: LocalDate): string {
  return formatNumericDate(date).slice(0, 5);
}

function PeriodSheet({ period, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const today = useToday();
  const [startDate, setStartDate] = useState(period.startDate ?? today);
  const [endDate, setEndDate] = useState(period.endDate ?? today);
  const rangeLabel = `${formatShortDate(startDate)}–${formatShortDate(endDate)}`;

  function selectPeriod(selectedPeriod: AuditPeriod): void {
    onChange(selectedPeriod);
    onClose();
  }

  return (
    <Sheet
      title="Период"
      onClose={onClose}
      footer={
        <Button
          label="Показать за эти даты"
          size="large"
          onPress={() => selectPeriod({ label: rangeLabel, startDate, endDate })}
        />
      }
    >
      <Row wrap>
        {listPresetPeriods(today).map((preset) => (
          <Chip
            key={preset.label}
            label={preset.label}
            isSelected={preset.label === period.label}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </Row>
      <DateField label="Начало" value={startDate} maxDate={endDate} onChange={setStartDate} />
      <DateField
        label="Конец"
        value={endDate}
        minDate={startDate}
        maxDate={today}
        onChange={setEndDate}
      />
    </Sheet>
  );
}

export function PeriodFilter(props: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerField
        fill
        label="Период"
        valueText={props.period.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PeriodSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
