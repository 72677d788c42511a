import { screen } from '@testing-library/react-native';

import { launchChallenge, logWeight } from '../../../../test/journeys';
import {
  fillField,
  getHeading,
  pressControl,
} from '../../../../test/renderApp';

test('correcting a typo is not questioned as an implausible change', async () => {
  await launchChallenge({ dayIndex: 20, weights: { 19: 67.5, 20: 76.4 } });

  await logWeight('67.4');

  expect(getHeading('Replace this entry?')).toBeOnTheScreen();
});

test('adding a waist to a logged day says that the weight stays', async () => {
  await launchChallenge({ dayIndex: 1, weights: { 1: 69.8 } });
  await pressControl('Log weight');
  await fillField('Waist', '84');

  await pressControl('Save');

  expect(
    screen.getByText(
      'Your weight for Jan 9 stays 69.8 kg. A waist of 84.0 cm is added.'
    )
  ).toBeOnTheScreen();
});
