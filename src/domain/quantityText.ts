// Number formats shared by validation messages, buddy lines and screens.
import { toTenths } from './numbers';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(Math.round(value));
}

export function formatDecimal(value: number): string {
  return value.toFixed(1);
}

/** Prefixes a plus or a typographic minus sign, except for 0.0. */
export function formatChange(change: number): string {
  const magnitude = formatDecimal(Math.abs(change));
  if (toTenths(Math.abs(change)) === 0) return magnitude;
  return `${change < 0 ? '−' : '+'}${magnitude}`;
}

export function formatKg(weightKg: number): string {
  return `${formatDecimal(weightKg)} kg`;
}

export function formatCm(lengthCm: number): string {
  return `${formatDecimal(lengthCm)} cm`;
}

export function formatKm(distanceKm: number): string {
  const formatNumber = distanceKm < 10 ? formatDecimal : formatInteger;
  return `${formatNumber(distanceKm)} km`;
}

export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatDayCount(dayCount: number): string {
  return formatCount(dayCount, 'day');
}
