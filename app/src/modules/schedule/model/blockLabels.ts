import { joinDetails } from '@domkrat/core/common/joinDetails';
import type { TimeRange } from '@domkrat/core/schedule/schemas';
import { compact } from 'es-toolkit';
import type { BookingDescription } from './describeBooking';
import { formatTimeRange } from './scheduleLabels';

/** The accessibility label of a block. */
export function formatBlockDescription(
  columnTitle: string,
  range: TimeRange,
  description: BookingDescription,
): string {
  const { vehicle, vehicleName, clientName, workText, partText, state } = description;

  return compact([
    columnTitle,
    formatTimeRange(range),
    vehicle?.plate,
    vehicleName || clientName,
    workText,
    partText,
    state.label,
  ]).join(', ');
}

/** Returns ever shorter names of the car, such as `А123 Camry`, `А123` and `123`. */
function listCarNames({ vehicle, vehicleName, clientName }: BookingDescription): string[] {
  if (!vehicle?.plate) {
    const name = vehicleName || clientName;
    return [name, ...name.split(' ').slice(0, 2).reverse()];
  }

  const model = vehicle.model || vehicle.make;
  const { plate, plate_format } = vehicle;
  return plate_format === 'ru'
    ? [`${plate.slice(0, 4)} ${model}`.trim(), plate.slice(0, 4), plate.slice(1, 4)]
    : [`${plate} ${model}`.trim(), plate];
}

/** Returns the most detailed label of at most `maxLength` characters; empty when none is legible. */
export function formatBlockLabel(description: BookingDescription, maxLength: number): string {
  const { workText, partText, isRequest } = description;
  const names = isRequest ? ['Заявка'] : listCarNames(description);
  const [fullName = ''] = names;
  const labels = [joinDetails([fullName, partText || workText]), ...names];

  const abbreviation = maxLength >= 3 ? fullName.slice(0, maxLength) : '';
  return labels.find((label) => label.length <= maxLength) ?? abbreviation;
}
