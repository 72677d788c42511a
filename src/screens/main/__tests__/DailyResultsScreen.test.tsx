import { screen } from '@testing-library/react-native';

import { launchChallenge } from '../../../../test/journeys';
import {
  fillField,
  getHeading,
  pressControl,
  returnToForeground,
} from '../../../../test/renderApp';

describe('on day 8', () => {
  beforeEach(async () => {
    await launchChallenge({
      dayIndex: 8,
      weights: { 5: 69.8, 7: 69.4 },
      waists: { 7: 84.2 },
      readings: {
        4: { steps: 1000, activeKcal: 40, distanceKm: 0.7 },
        5: { steps: 9000, activeKcal: 100, distanceKm: 6.3 },
        7: { steps: 9000, activeKcal: 400, distanceKm: 6.4 },
        8: { steps: 9000, activeKcal: 400 },
      },
    });
    await pressControl('Results');
  });

  test('the record leaves out today and days without data', () => {
    expect(screen.getByLabelText('1 Win')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Draw')).toBeOnTheScreen();
    expect(screen.getByLabelText('1 Loss')).toBeOnTheScreen();
  });

  test('rows run back from today, each with its score and result', () => {
    const rows = screen.getAllByRole('button', { name: /steps/ }).slice(0, 5);

    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'Today, 2–0 · Win so far, 9,000 vs 3,159 steps',
      'Fri, Jan 15, 2–0 · Win, 9,000 vs 3,037 steps',
      'Thu, Jan 14, No data, No steps recorded',
      'Wed, Jan 13, 1–1 · Draw, 9,000 vs 3,450 steps',
      'Tue, Jan 12, 0–2 · Loss, 1,000 vs 5,797 steps',
    ]);
  });

  test('a week is headed by its score, days logged and distance', () => {
    expect(getHeading('Week 1')).toBeOnTheScreen();
    expect(screen.getByText('0 wins · 1 draw · 1 loss')).toBeOnTheScreen();
    expect(screen.getByText('2 of 7 logged')).toBeOnTheScreen();
    expect(screen.getByText('7.0 km')).toBeOnTheScreen();
  });

  test('a later week shows the change in average weight', () => {
    expect(screen.getByText('−0.5 kg avg')).toBeOnTheScreen();
  });

  test('details show both sides’ figures and the day’s entries', async () => {
    await pressControl(/^Fri, Jan 15/);

    expect(
      screen.getByLabelText('Steps: you 9,000, Mochi 3,037')
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Active kcal: you 400, Mochi 121')
    ).toBeOnTheScreen();
    expect(screen.getByText('69.4 kg')).toBeOnTheScreen();
    expect(screen.getByText('84.2 cm')).toBeOnTheScreen();
  });

  test('details of a day without data say that it is not a loss', async () => {
    await pressControl(/^Thu, Jan 14/);

    expect(
      screen.getByText('Days without data never count as a loss.')
    ).toBeOnTheScreen();
  });

  test('an entry added from details shows there and in its week', async () => {
    await pressControl(/^Thu, Jan 14/);
    await pressControl('Add entry');
    await fillField('Weight', '69.6');

    await pressControl('Save');
    expect(screen.getByText('69.6 kg')).toBeOnTheScreen();

    await pressControl('Back');
    expect(screen.getByText('3 of 7 logged')).toBeOnTheScreen();
  });

  test('an entry can be corrected from details', async () => {
    await pressControl(/^Wed, Jan 13/);

    await pressControl('Edit entry');
    await pressControl('Decrease by 0.1 kg');
    await pressControl('Save');
    await pressControl('Replace');

    expect(screen.getByText('69.7 kg')).toBeOnTheScreen();
  });
});

test('details keep the mood and the line that Home showed that day', async () => {
  const device = await launchChallenge({ dayIndex: 13 });
  const line = screen.getByTestId('buddy-line').props.children;
  device.setClock(14);
  await returnToForeground();

  await pressControl('Results');
  await pressControl(/^Thu, Jan 21/);

  expect(screen.getByText('Slacking off')).toBeOnTheScreen();
  expect(screen.getByText(line)).toBeOnTheScreen();
});

test('an empty record says when it starts', async () => {
  await launchChallenge();

  await pressControl('Results');

  expect(
    screen.getByText('A day with steps joins the record at midnight.')
  ).toBeOnTheScreen();
});

test('a long challenge mounts only its newest rows', async () => {
  await launchChallenge({ dayIndex: 179, durationDays: 180 });

  await pressControl('Results');

  expect(getHeading('Week 26')).toBeOnTheScreen();
  expect(screen.queryByText('Week 20')).toBeNull();
});
