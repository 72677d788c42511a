// renderApp() preloads the chart library, so this file renders App directly.
import { render, screen, userEvent } from '@testing-library/react-native';

import { createDeviceWithChallenge } from '../../../test/device';
import { App } from '../../App';
import { WindowProviders } from '../../WindowProviders';

const mockRecordEvaluation = jest.fn();

jest.mock('victory-native', () => {
  mockRecordEvaluation();
  return jest.requireActual('victory-native');
});

test('the chart library is evaluated when Graphs opens, not at launch', async () => {
  jest.useFakeTimers();
  const device = await createDeviceWithChallenge();

  render(<App services={device} />, { wrapper: WindowProviders });
  const graphsButton = await screen.findByRole('button', { name: 'Graphs' });
  expect(mockRecordEvaluation).not.toHaveBeenCalled();

  await userEvent.press(graphsButton);
  expect(mockRecordEvaluation).toHaveBeenCalledTimes(1);
});
