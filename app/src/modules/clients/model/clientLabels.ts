import type { Client, ClientKind, Messenger, Vehicle } from '@domkrat/core/clients/schemas';
import { formatCount, formatNumber } from '@domkrat/core/common/numberFormat';
import { formatPhone } from '@domkrat/core/common/phone';

export const CLIENT_KIND_LABELS: Record<ClientKind, string> = {
  person: 'Частное лицо',
  company: 'Компания или ИП',
};

export const MESSENGER_LABELS: Record<Messenger, string> = {
  whatsapp: 'WhatsApp',
  telegram: 'Telegram',
  none: 'Не писать',
};

/** Formats as `Toyota Camry`. */
export function formatVehicleName({ make, model }: Pick<Vehicle, 'make' | 'model'>): string {
  return `${make} ${model}`.trim() || 'Автомобиль';
}

/** For a text without a plate badge: a vehicle with no make or model is named by its plate. */
export function formatVehicleNameOrPlate(
  vehicle: Pick<Vehicle, 'plate' | 'make' | 'model'>,
): string {
  const hasOnlyPlate = vehicle.plate && !vehicle.make && !vehicle.model;
  return hasOnlyPlate ? vehicle.plate : formatVehicleName(vehicle);
}

/** Names a vehicle by its plate, or else its make and model, or else its VIN. */
export function formatVehicleLabel(
  vehicle: Pick<Vehicle, 'plate' | 'make' | 'model' | 'vin'> | null | undefined,
): string | undefined {
  if (!vehicle) {
    return undefined;
  }
  return vehicle.plate || (vehicle.make ? formatVehicleName(vehicle) : vehicle.vin);
}

/** Formats as `Toyota Camry, 2019`. */
export function formatVehicleWithYear(vehicle: Pick<Vehicle, 'make' | 'model' | 'year'>): string {
  return vehicle.year
    ? `${formatVehicleName(vehicle)}, ${vehicle.year}`
    : formatVehicleName(vehicle);
}

/** Shows only the last digits of a phone that the employee may not see. */
export function formatClientPhone({
  phone,
  phone_suffix,
}: Pick<Client, 'phone' | 'phone_suffix'>): string {
  if (phone) {
    return formatPhone(phone);
  }
  return phone_suffix
    ? `Телефон •••-${phone_suffix.slice(0, 2)}-${phone_suffix.slice(2)}`
    : 'Без телефона';
}

export function formatMileage(mileage: number): string {
  return `${formatNumber(mileage)} км`;
}

export function formatPoints(pointCount: number): string {
  return formatCount(pointCount, ['балл', 'балла', 'баллов']);
}

export function formatPaymentTerm(dayCount: number): string {
  return `Отсрочка ${formatCount(dayCount, ['день', 'дня', 'дней'])}`;
}
