/**
 * Converts kg or cm to an integer count of tenths. Rules compare tenths because
 * floating-point error moves their boundaries: 70 − 67.4 is 2.5999….
 */
export function toTenths(value: number): number {
  return Math.round(value * 10);
}

export function fromTenths(tenths: number): number {
  return tenths / 10;
}

export function roundToTenth(value: number): number {
  return fromTenths(toTenths(value));
}

/** Subtracts two one-decimal values without floating-point error. */
export function subtractExactly(minuend: number, subtrahend: number): number {
  return fromTenths(toTenths(minuend) - toTenths(subtrahend));
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null for an empty array. */
export function calculateMean(values: number[]): number | null {
  return values.length === 0 ? null : sumValues(values) / values.length;
}
