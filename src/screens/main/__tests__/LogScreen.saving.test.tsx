import { screen } from '@testing-library/react-native';

import { clearSqlFailures, failCommits } from '../../../../test/device';
import { launchChallenge } from '../../../../test/journeys';
import {
  doubleTapButton,
  fillField,
  getHeading,
  listAnnouncements,
  pressControl,
  queryButton,
} from '../../../../test/renderApp';

let device;

async function openLog(options) {
  device = await launchChallenge({ dayIndex: 3, ...options });
  await pressControl('Log weight');
}

function selectWeights() {
  return device.connection
    .selectRows('SELECT weightKg FROM WeightEntry ORDER BY date')
    .map(row => row.weightKg);
}

function selectWaists() {
  return device.connection
    .selectRows('SELECT waistCm FROM WaistEntry ORDER BY date')
    .map(row => row.waistCm);
}

describe('a new entry', () => {
  test('is confirmed by an announcement and haptics', async () => {
    await openLog();

    await pressControl('Save');

    expect(listAnnouncements()).toEqual([
      expect.stringMatching(/^Saved 70\.0 kg\. \w/),
    ]);
    expect(device.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('with a waist clears the waist badge', async () => {
    await openLog({ dayIndex: 8 });

    await fillField('Waist', '84,2');
    await pressControl('Save');

    expect(selectWaists()).toEqual([85, 84.2]);
    expect(screen.queryByText('Waist due')).toBeNull();
  });

  test('is saved once after a double tap', async () => {
    await openLog();
    device.connection.statements.length = 0;

    await doubleTapButton('Save');

    expect(
      device.connection.statements.filter(sql =>
        sql.includes('INTO WeightEntry')
      )
    ).toHaveLength(1);
    expect(screen.getByText('Logged today')).toBeOnTheScreen();
  });
});

describe('a replacement', () => {
  beforeEach(async () => {
    await openLog({ weights: { 3: 69.6 }, waists: { 3: 84 } });
    await fillField('Weight', '69.4');
  });

  test('names the old and new values', async () => {
    await fillField('Waist', '83.5');

    await pressControl('Save');

    expect(
      screen.getByText(
        'Jan 11 already has 69.6 kg, which will be replaced with 69.4 kg. Your waist changes from 84.0 cm to 83.5 cm.'
      )
    ).toBeOnTheScreen();
  });

  test('with an empty waist field keeps that date’s waist', async () => {
    await pressControl('Save');
    await pressControl('Replace');

    expect(selectWeights()).toEqual([70, 69.4]);
    expect(selectWaists()).toEqual([85, 84]);
  });

  test('that is cancelled keeps the form and the stored weight', async () => {
    await pressControl('Save');
    await pressControl('Cancel');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('69.4');
    expect(selectWeights()).toEqual([70, 69.6]);
  });
});

test('replacing the day-0 entry keeps the start weight', async () => {
  await openLog({ dayIndex: 0 });

  await fillField('Weight', '69.5');
  await pressControl('Save');
  await pressControl('Replace');

  expect(
    screen.getByLabelText('You: 69.5 kg, −0.5 kg since the start')
  ).toBeOnTheScreen();
});

describe('a change of more than 3 kg', () => {
  test('is saved only after a confirmation', async () => {
    await openLog();
    await fillField('Weight', '73.1');

    await pressControl('Save');
    expect(getHeading('Is this right?')).toBeOnTheScreen();
    expect(selectWeights()).toEqual([70]);

    await pressControl('Yes, save it');
    expect(selectWeights()).toEqual([70, 73.1]);
  });

  test('shares one dialog with a replacement', async () => {
    await openLog({ weights: { 3: 69.6 } });
    await fillField('Weight', '79.6');

    await pressControl('Save');
    expect(
      screen.getByText(
        / kg more than you logged.*will be replaced with 79\.6 kg/
      )
    ).toBeOnTheScreen();

    await pressControl('Replace');
    expect(selectWeights()).toEqual([70, 79.6]);
  });
});

describe('a failed save', () => {
  beforeEach(async () => {
    await openLog();
    await fillField('Weight', '69.4');
    await fillField('Waist', '84');
    failCommits(device);
    await pressControl('Save');
  });

  test('is announced and stores neither value', () => {
    expect(listAnnouncements()).toEqual([
      'Couldn’t save your entry. Please try again.',
    ]);
    expect(selectWeights()).toEqual([70]);
    expect(selectWaists()).toEqual([85]);
  });

  test('keeps the form, so that Save can be pressed again', async () => {
    clearSqlFailures(device);

    await pressControl('Save');

    expect(selectWeights()).toEqual([70, 69.4]);
    expect(selectWaists()).toEqual([85, 84]);
  });
});

describe('deleting', () => {
  test('removes both values, and the stage and streak follow', async () => {
    await openLog({ weights: { 3: 68.5 }, waists: { 3: 84 } });

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(selectWaists()).toEqual([85]);
    expect(screen.getByRole('img', { name: 'You, stage 0' })).toBeOnTheScreen();
    expect(screen.getByLabelText('0-day streak')).toBeOnTheScreen();
  });

  test('reports a failure and keeps the entry', async () => {
    await openLog({ weights: { 3: 68.5 } });
    failCommits(device);

    await pressControl('Delete entry');
    await pressControl('Delete');

    expect(screen.getByText('Couldn’t delete your entry')).toBeOnTheScreen();
    expect(selectWeights()).toEqual([70, 68.5]);
  });

  test.each([
    ['day 0', 0],
    ['a date without an entry', 3],
  ])('is not offered for %s', async (_, dayIndex) => {
    await openLog({ dayIndex });

    expect(queryButton('Delete entry')).toBeNull();
  });
});

describe('closing', () => {
  beforeEach(() => openLog());

  test('asks nothing after an edit was reverted', async () => {
    await pressControl('Increase by 0.1 kg');
    await pressControl('Decrease by 0.1 kg');

    await pressControl('Close');

    expect(getHeading('57 days left')).toBeOnTheScreen();
  });

  test('keeps an edit after Keep editing', async () => {
    await fillField('Waist', '84');

    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Waist')).toHaveDisplayValue('84');
  });

  test('stores nothing after Discard', async () => {
    await fillField('Weight', '69.4');

    await pressControl('Close');
    await pressControl('Discard');

    expect(getHeading('57 days left')).toBeOnTheScreen();
    expect(selectWeights()).toEqual([70]);
  });
});
