// Number formats shared by validation messages, buddy lines and screens.
import { roundToTenth, toTenths } from './numbers';

const INTEGER_FORMAT = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return INTEGER_FORMAT.format(Math.round(value));
}

export function formatDecimal(value: number): string {
  return roundToTenth(value).toFixed(1).replace('-', '−');
}

/** Always shows the sign, except for 0.0. */
export function formatChange(change: number): string {
  return `${toTenths(change) > 0 ? '+' : ''}${formatDecimal(change)}`;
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

/** A missing value is shown as a dash, never as zero. */
export function formatOptional(
  value: number | null,
  formatValue: (value: number) => string
): string {
  return value === null ? '–' : formatValue(value);
}
