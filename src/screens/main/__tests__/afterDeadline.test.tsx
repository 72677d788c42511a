import { screen, userEvent } from '@testing-library/react-native';

import { launchChallenge } from '../../../../test/journeys';
import {
  advanceTimers,
  getButton,
  pressControl,
} from '../../../../test/renderApp';

const WITHOUT_HEALTH_ACCESS = { dayIndex: 63, healthPermission: 'denied' };

test('the final weigh-in offers to connect health data before matches are frozen', async () => {
  await launchChallenge(WITHOUT_HEALTH_ACCESS);

  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

test('Home keeps the health banner', async () => {
  await launchChallenge(WITHOUT_HEALTH_ACCESS);

  await pressControl('Close');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /We can’t read your steps/
  );
});

test('the weight graph has no forecast', async () => {
  const weights = {
    54: 66.6,
    55: 66.5,
    56: 66.4,
    57: 66.3,
    58: 66.2,
    59: 66.1,
  };
  await launchChallenge({ dayIndex: 63, weights });
  await pressControl('Close');

  await pressControl('Graphs');

  expect(screen.getByLabelText('3.9 kg lost so far')).toBeOnTheScreen();
  expect(screen.queryByText(/your deadline/)).toBeNull();
});

test('a bout shows a gain as an increase, not as a negative loss', async () => {
  await launchChallenge({ dayIndex: 60, weights: { 60: 72 } });

  await pressControl('Reveal the result');

  expect(screen.getByText('2.9% up')).toBeOnTheScreen();
});

test('a double tap on the way to the final match does not reveal it', async () => {
  await launchChallenge({ dayIndex: 60 });
  await pressControl('Close');

  await userEvent.press(getButton('Go to the final match'));
  await advanceTimers(250);
  await pressControl('Reveal the result');

  expect(getButton('Reveal the result')).toBeEnabled();
});
