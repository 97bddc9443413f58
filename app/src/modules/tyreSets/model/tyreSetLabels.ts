import { formatDate } from '@domkrat/core/common/dateFormat';
import type { LocalDate } from '@domkrat/core/common/localTime';
import { formatNumber } from '@domkrat/core/common/numberFormat';
import type { TyreSeason, TyreSet, TyreSetStatus } from '@domkrat/core/tyreStorage/schemas';
import { getEnumEntry } from '../../../common/getEnumEntry';
import type { Tone } from '../../../theme';

export const SEASON_LABELS: Record<TyreSeason, string> = {
  summer: 'Летние',
  winter: 'Зимние',
  all_season: 'Всесезонные',
};

export const STATUS_LABELS: Record<TyreSetStatus, string> = {
  stored: 'На хранении',
  released: 'Выдан',
  cancelled: 'Приём отменён',
};

export function formatSetNumber({ number }: Pick<TyreSet, 'number'>): string {
  return number === null ? 'без номера' : `№\u00A0${number}`;
}

/** Formats as `Зимние 205/55 R16`. */
export function formatSetName({ season, size }: TyreSet): string {
  return `${getEnumEntry(SEASON_LABELS, season, 'Шины')} ${size}`;
}

export function formatTyreCount({ tyre_count, has_rims }: TyreSet): string {
  return `${tyre_count}\u00A0шт. ${has_rims ? 'на дисках' : 'без дисков'}`;
}

export function formatLocation({ location }: TyreSet): string {
  return location ? `Место ${location}` : 'Место не указано';
}

/** Formats as `6,5 / 6 / — / 5 мм`. Undefined when nothing was measured. */
export function formatTreadDepths(depths: unknown): string | undefined {
  if (!Array.isArray(depths) || depths.every((depth) => depth === null)) {
    return undefined;
  }
  const texts = depths.map((depth) => (depth === null ? '—' : formatNumber(Number(depth))));
  return `${texts.join(' / ')}\u00A0мм`;
}

export function isSetOverdue({ status, end_date }: TyreSet, today: LocalDate): boolean {
  return status === 'stored' && end_date < today;
}

export function getSetBadge(tyreSet: TyreSet, today: LocalDate): { label: string; tone: Tone } {
  if (tyreSet.status !== 'stored') {
    return {
      label: getEnumEntry(STATUS_LABELS, tyreSet.status, 'Не на хранении'),
      tone: 'neutral',
    };
  }

  const dateText = formatDate(tyreSet.end_date, today);
  return isSetOverdue(tyreSet, today)
    ? { label: `Срок вышел ${dateText}`, tone: 'error' }
    : { label: `До ${dateText}`, tone: 'brand' };
}
