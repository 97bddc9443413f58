import type { Client, Messenger, Vehicle } from '@domkrat/core/clients/schemas';
import { formatCount, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';

export const MESSENGER_LABELS: Record<Messenger, string> = {
  whatsapp: 'WhatsApp',
  telegram: 'Telegram',
  none: 'Не писать',
};

/** Formats as `Toyota Camry`. */
export function formatVehicleName({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`.trim() || 'Автомобиль';
}

/** Formats as `Toyota Camry, 2019`. */
export function formatVehicleWithYear(vehicle: Vehicle): string {
  return vehicle.year
    ? `${formatVehicleName(vehicle)}, ${vehicle.year}`
    : formatVehicleName(vehicle);
}

export function formatClientPhone({ phone }: Pick<Client, 'phone'>): string {
  return phone ? formatPhone(phone) : 'Без телефона';
}

export function formatMileage(mileage: number): string {
  return `${formatNumber(mileage)} км`;
}

export function formatPoints(pointCount: number): string {
  return formatCount(pointCount, ['балл', 'балла', 'баллов']);
}
