import {
  createGoalSchema,
  entrySchema,
  startMeasurementsSchema,
  weightSchema,
} from '../formSchemas';

const NUMBER_MESSAGE = 'Weight must be a number, like 70.5.';
const DECIMAL_MESSAGE = 'Weight can have only one decimal place.';
const RANGE_MESSAGE = 'Weight must be between 30 and 300 kg.';

/** A field shows its first message. */
function findMessage(schema, input) {
  return schema.safeParse(input).error?.issues[0].message ?? null;
}

describe('a typed weight', () => {
  test.each([
    ['93,5', 93.5],
    ['93.5', 93.5],
    [' 93.5 ', 93.5],
    ['９３．５', 93.5],
    ['９３，５', 93.5],
    ['٩٣٫٥', 93.5],
    ['۹۳٫۵', 93.5],
    ['93.5 kg', 93.5],
    ['93.50', 93.5],
    ['93.', 93],
    ['30', 30],
    ['300', 300],
  ])('%p is %f', (text, expectedKg) => {
    expect(weightSchema.parse(text)).toBe(expectedKg);
  });

  test.each([
    ['', 'Enter your weight.'],
    ['  ', 'Enter your weight.'],
    ['7o', NUMBER_MESSAGE],
    ['1e2', NUMBER_MESSAGE],
    ['0x46', NUMBER_MESSAGE],
    ['-70', NUMBER_MESSAGE],
    ['7 0', NUMBER_MESSAGE],
    ['70.5.1', NUMBER_MESSAGE],
    ['70\n5', NUMBER_MESSAGE],
    ['154 lb', NUMBER_MESSAGE],
    ['Infinity', NUMBER_MESSAGE],
    [',', NUMBER_MESSAGE],
    ['70.55', DECIMAL_MESSAGE],
    ['70,05', DECIMAL_MESSAGE],
    ['29.9', RANGE_MESSAGE],
    ['300.1', RANGE_MESSAGE],
  ])('%p is refused with "%s"', (text, expectedMessage) => {
    expect(findMessage(weightSchema, text)).toBe(expectedMessage);
  });

  test.each([
    ['', '9', '', RANGE_MESSAGE],
    ['', '9', 'x', NUMBER_MESSAGE],
    ['70.', '0', '1', DECIMAL_MESSAGE],
    ['7', ' ', '0', NUMBER_MESSAGE],
    ['', ',', '', NUMBER_MESSAGE],
  ])(
    'a paste of %p, 200,000 × %p and %p is refused within a second',
    (prefix, character, suffix, expectedMessage) => {
      const text = prefix + character.repeat(200_000) + suffix;
      const startedAt = Date.now();

      expect(findMessage(weightSchema, text)).toBe(expectedMessage);
      expect(Date.now() - startedAt).toBeLessThan(1000);
    }
  );
});

describe('the optional waist', () => {
  test.each([
    ['', null],
    [' ', null],
    ['84,5', 84.5],
    ['40', 40],
    ['200', 200],
  ])('%p is %p', (waistCm, expectedCm) => {
    expect(entrySchema.parse({ weightKg: '70', waistCm })).toEqual({
      weightKg: 70,
      waistCm: expectedCm,
    });
  });

  test.each([
    ['39.9', 'Waist must be between 40 and 200 cm.'],
    ['200.1', 'Waist must be between 40 and 200 cm.'],
    ['8o', 'Waist must be a number, like 84.5.'],
  ])('%p is refused with "%s"', (waistCm, expectedMessage) => {
    const texts = { weightKg: '70', waistCm };

    expect(findMessage(entrySchema, texts)).toBe(expectedMessage);
  });
});

describe('start measurements', () => {
  test.each([
    ['99.9', 'Height must be between 100 and 250 cm.'],
    ['100', null],
    ['250', null],
    ['250.1', 'Height must be between 100 and 250 cm.'],
    ['', 'Enter your height.'],
  ])('a height of %p has the message %p', (heightCm, expectedMessage) => {
    const texts = { heightCm, startWeightKg: '130', startWaistCm: '85' };

    expect(findMessage(startMeasurementsSchema, texts)).toBe(expectedMessage);
  });

  test('54 kg at 170 cm is refused because no goal exists', () => {
    const texts = { heightCm: '170', startWeightKg: '54', startWaistCm: '70' };

    expect(startMeasurementsSchema.safeParse(texts).error.issues).toMatchObject(
      [
        {
          path: ['startWeightKg'],
          message: expect.stringContaining('BMI of 18.5'),
        },
      ]
    );
  });
});

describe('a goal at 170 cm', () => {
  function findGoalMessage(startWeightKg, goalWeightKg) {
    const schema = createGoalSchema({ heightCm: 170, startWeightKg });
    return findMessage(schema, { goalWeightKg });
  }

  test.each([
    [70, '69.3'],
    [70, '56.0'],
    [70, '65,5'],
    [60, '53.5'],
  ])('from %i kg, %p is accepted', (startWeightKg, text) => {
    expect(findGoalMessage(startWeightKg, text)).toBeNull();
  });

  test.each([
    [
      70,
      '69.4',
      'at least 1% below your start weight. Choose 69.3 kg or less.',
    ],
    [70, '75', 'at least 1% below your start weight. Choose 69.3 kg or less.'],
    [70, '55.9', '20% below your start weight. Choose 56.0 kg or more.'],
    [60, '53.4', 'BMI of 18.5 for your height. Choose 53.5 kg or more.'],
    [70, '', 'Enter your goal weight.'],
  ])('from %i kg, %p is refused with "%s"', (startKg, text, expectedText) => {
    expect(findGoalMessage(startKg, text)).toContain(expectedText);
  });

  test('the message names BMI when the 20% rule is broken too', () => {
    expect(findGoalMessage(70, '50')).toBe(
      'That’s below a BMI of 18.5 for your height. Choose 56.0 kg or more.'
    );
  });
});
