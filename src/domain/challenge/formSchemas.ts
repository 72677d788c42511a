import * as z from 'zod/mini';

import { formatKg } from '../quantityText';
import {
  type BodySize,
  getGoalRange,
  isUnderweight,
  MIN_HEALTHY_BMI,
} from './goal';
import {
  createDecimalSchema,
  createMeasurementSchema,
  MEASUREMENT_LIMITS,
} from './measurements';

export const weightSchema = createMeasurementSchema('weight', 'Weight');

export const entrySchema = z.object({
  weightKg: weightSchema,
  waistCm: z.pipe(
    z.transform((text: string) => (text.trim() === '' ? null : text)),
    z.nullable(createMeasurementSchema('waist', 'Waist'))
  ),
});

export type EntryTexts = z.input<typeof entrySchema>;
export type EntryValues = z.output<typeof entrySchema>;

export const startMeasurementsSchema = z.pipe(
  z.object({
    heightCm: createMeasurementSchema('height', 'Height'),
    startWeightKg: createMeasurementSchema('weight', 'Start weight'),
    startWaistCm: createMeasurementSchema('waist', 'Start waist'),
  }),
  z.custom<StartMeasurements>().check(
    z.refine(measurements => getGoalRange(measurements) !== null, {
      path: ['startWeightKg'],
      error: `You’re already light for your height. Weighmate doesn’t set goals below a BMI of ${MIN_HEALTHY_BMI}, so there’s no weight to lose here.`,
    })
  )
);

export interface StartMeasurements extends BodySize {
  startWaistCm: number;
}

function findGoalError(body: BodySize, goalWeightKg: number): string | null {
  const range = getGoalRange(body);
  const bmiMessage = `That’s below a BMI of ${MIN_HEALTHY_BMI} for your height.`;
  if (range === null) return bmiMessage;
  if (goalWeightKg > range.maxKg) {
    return `A goal is at least 1% below your start weight. Choose ${formatKg(range.maxKg)} or less.`;
  }
  if (goalWeightKg >= range.minKg) return null;

  const advice = `Choose ${formatKg(range.minKg)} or more.`;
  if (isUnderweight(goalWeightKg, body.heightCm)) {
    return `${bmiMessage} ${advice}`;
  }
  return range.minKg === MEASUREMENT_LIMITS.weight.min
    ? `That’s below the lowest weight you can log. ${advice}`
    : `That’s more than 20% below your start weight. ${advice}`;
}

export function createGoalSchema(body: BodySize) {
  return z.object({
    goalWeightKg: z.pipe(
      createDecimalSchema('weight', 'Goal weight'),
      z.custom<number>().check(
        z.superRefine((goalWeightKg, context) => {
          const message = findGoalError(body, goalWeightKg);
          if (message) context.addIssue(message);
        })
      )
    ),
  });
}
