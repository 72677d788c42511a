import { screen } from '@testing-library/react-native';

import { failCommits } from '../../../../test/device';
import { launchChallenge } from '../../../../test/journeys';
import {
  getButton,
  listAnnouncements,
  pressControl,
  queryButton,
  relaunchApp,
} from '../../../../test/renderApp';

describe('a cheer', () => {
  async function sendCheer() {
    await pressControl('Cheer');
    await pressControl('Race you today!');
  }

  const getReply = () => screen.getByTestId('cheer-reply').props.children;

  test('has three options that fit the buddy’s mood', async () => {
    await launchChallenge({ dayIndex: 30 });

    await pressControl('Cheer');

    expect(getButton('Plateaus always end.')).toBeOnTheScreen();
    expect(getButton('Look how far you’ve come.')).toBeOnTheScreen();
    expect(getButton('I’m right here with you.')).toBeOnTheScreen();
  });

  test('gets a reply that is announced', async () => {
    await launchChallenge();

    await sendCheer();

    expect(listAnnouncements()).toEqual([getReply()]);
  });

  test('leaves today’s line unchanged', async () => {
    await launchChallenge();
    const line = screen.getByTestId('buddy-line').props.children;

    await sendCheer();
    await pressControl('Done');

    expect(screen.getByTestId('buddy-line')).toHaveTextContent(line);
  });

  test('survives a relaunch and cannot be sent again that day', async () => {
    const device = await launchChallenge();
    await sendCheer();
    const reply = getReply();

    await relaunchApp(device);
    await pressControl('Sent');

    expect(getReply()).toBe(reply);
    expect(queryButton('Race you today!')).toBeNull();
  });

  test('is offered again the next day', async () => {
    const device = await launchChallenge();
    await sendCheer();

    device.setClock(1);
    await relaunchApp(device);

    expect(getButton('Cheer')).toBeOnTheScreen();
  });

  test('is shown in the day’s details', async () => {
    await launchChallenge();
    await sendCheer();
    await pressControl('Done');

    await pressControl('Results');
    await pressControl(/^Today/);

    expect(screen.getByText('Race you today!')).toBeOnTheScreen();
  });

  test('that cannot be stored is reported and can be sent again', async () => {
    failCommits(await launchChallenge());

    await sendCheer();

    expect(listAnnouncements()).toEqual([
      'Couldn’t send your cheer. Please try again.',
    ]);
    expect(getButton('Race you today!')).toBeEnabled();
  });
});
