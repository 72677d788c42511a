import { screen } from '@testing-library/react-native';

import { createDeviceWithHistory } from '../../../../test/device';
import { submitMeasurements } from '../../../../test/journeys';
import {
  fillField,
  getHeading,
  getRadio,
  listAnnouncements,
  pressControl,
  renderApp,
} from '../../../../test/renderApp';

beforeEach(async () => renderApp(await createDeviceWithHistory()));

test('each empty field shows and announces its own message', async () => {
  const messages = [
    'Enter your height.',
    'Enter your start weight.',
    'Enter your start waist.',
  ];

  await pressControl('Continue');

  expect(
    screen.getAllByRole('alert').map(alert => alert.props.children)
  ).toEqual(messages);
  expect(listAnnouncements()).toEqual(messages);
});

test.each([
  ['Height', '99', 'Height must be between 100 and 250 cm.'],
  ['Start weight', '7o', 'Start weight must be a number, like 70.5.'],
  ['Start weight', '70.55', 'Start weight can have only one decimal place.'],
  ['Start waist', '201', 'Start waist must be between 40 and 200 cm.'],
])('%s keeps "%s" and names its problem', async (label, text, message) => {
  await fillField(label, text);

  await pressControl('Continue');

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

test('a message disappears when its field is corrected', async () => {
  await pressControl('Continue');

  await fillField('Height', '170');

  expect(screen.queryByRole('alert', { name: /height/i })).toBeNull();
});

test('54 kg at 170 cm is told that no valid goal exists', async () => {
  await submitMeasurements({ weight: '54' });

  expect(screen.getByRole('alert')).toHaveTextContent(
    /^You’re already light for your height/
  );
  expect(getHeading('Where you start')).toBeOnTheScreen();
});

test('the no-valid-goal message disappears when a mistyped height is corrected', async () => {
  await submitMeasurements({ height: '207' });

  await fillField('Height', '170');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a decimal comma is accepted', async () => {
  await submitMeasurements({ weight: '93,5' });

  expect(screen.getByLabelText('93.5 kg Today')).toBeOnTheScreen();
});

test('a fur color can be chosen', async () => {
  await pressControl('Ginger', 'radio');

  expect(getRadio('Ginger')).toBeChecked();
  expect(getRadio('Gray')).not.toBeChecked();
});

describe('leaving setup', () => {
  test('an untouched form leads to the empty Home without a question', async () => {
    await pressControl('Back');

    expect(
      screen.getByText('Your buddy is ready when you are.')
    ).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed text', async () => {
    await fillField('Height', '170');
    await pressControl('Back');

    await pressControl('Keep editing');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('170');
  });

  test('Discard empties the next setup', async () => {
    await fillField('Height', '170');
    await pressControl('Back');

    await pressControl('Discard');
    await pressControl('Start a new challenge');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('');
  });
});
