import * as z from 'zod/mini';

export const MEASUREMENT_LIMITS = {
  height: { min: 100, max: 250, unit: 'cm', example: '170' },
  weight: { min: 30, max: 300, unit: 'kg', example: '70.5' },
  waist: { min: 40, max: 200, unit: 'cm', example: '84.5' },
};

type MeasurementKind = keyof typeof MEASUREMENT_LIMITS;

const NUMBER_PATTERN = /^\d+(\.\d*)?$/;
const ONE_DECIMAL_PATTERN = /^\d+(\.\d?0*)?$/;
const DECIMAL_SEPARATOR_PATTERN = /[,\u066b]/g;
// NFKC leaves Arabic and Persian keypad digits unchanged. In both ranges, the
// last hexadecimal digit of the code point is the digit's value.
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

function normalizeNumberText(text: string, unit: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGIT_PATTERN, digit => String(digit.charCodeAt(0) % 16))
    .replace(DECIMAL_SEPARATOR_PATTERN, '.')
    .replace(new RegExp(`(\\d) ?${unit}$`, 'i'), '$1');
}

/** Parses typed text to a number with one decimal, without a range check. */
export function createDecimalSchema(kind: MeasurementKind, label: string) {
  const { unit, example } = MEASUREMENT_LIMITS[kind];
  return z.pipe(
    z.string().check(
      z.overwrite(text => normalizeNumberText(text, unit)),
      z.minLength(1, `Enter your ${label.toLowerCase()}.`),
      z.regex(NUMBER_PATTERN, `${label} must be a number, like ${example}.`),
      z.regex(ONE_DECIMAL_PATTERN, `${label} can have only one decimal place.`)
    ),
    z.transform((text: string) => Number(text))
  );
}

/** `label` is the field's name in error messages. */
export function createMeasurementSchema(kind: MeasurementKind, label: string) {
  const { min, max, unit } = MEASUREMENT_LIMITS[kind];
  const rangeMessage = `${label} must be between ${min} and ${max} ${unit}.`;
  return z.pipe(
    createDecimalSchema(kind, label),
    z
      .number(rangeMessage)
      .check(z.gte(min, rangeMessage), z.lte(max, rangeMessage))
  );
}
