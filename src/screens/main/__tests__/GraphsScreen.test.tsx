import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { VictoryArea, VictoryScatter } from 'victory-native';

import { launchChallenge } from '../../../../test/journeys';
import { getHeading, getRadio, pressControl } from '../../../../test/renderApp';

const DAY_20 = { dayIndex: 20, weights: { 7: 69.5, 8: 69.3, 20: 68.2 } };
/** Horizontal positions beyond the ends of the graph. */
const LEFT_EDGE_X = 0;
const RIGHT_EDGE_X = 2000;

async function openGraphs(options) {
  const device = await launchChallenge(options);
  await pressControl('Graphs');
  return device;
}

const getGraph = () => screen.getByRole('img', { name: /^\w+ graph\./ });
const getReadout = () => screen.getByTestId('chart-readout');
const getUserLineProps = () => screen.UNSAFE_getByType(VictoryArea).props;

async function dragGraph(fromX, toX) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId('chart-pan'), [
      { state: State.BEGAN, x: fromX },
      { state: State.ACTIVE, x: fromX },
      { state: State.ACTIVE, x: toX },
      { state: State.END, x: toX },
    ])
  );
}

describe('the period', () => {
  test('is the last 14 days for a free user', async () => {
    await openGraphs(DAY_20);

    expect(getGraph()).toHaveAccessibleName(
      'Weight graph. You: 69.5 kg on Jan 15 to 68.2 kg on Jan 28. Mochi: 69.8 kg on Jan 15 to 68.5 kg on Jan 28. Goal: 65.0 kg.'
    );
  });

  test('is the whole challenge for a premium user', async () => {
    await openGraphs({ ...DAY_20, ownedPlan: 'lifetime' });

    expect(getGraph()).toHaveAccessibleName(/You: 70\.0 kg on Jan 8/);
  });

  test('becomes the whole challenge after a purchase on the Paywall', async () => {
    await openGraphs(DAY_20);

    await pressControl('Whole challenge', 'radio');
    await pressControl('Continue');

    expect(getGraph()).toHaveAccessibleName(/You: 70\.0 kg on Jan 8/);
  });

  test('stays at 14 days when the Paywall is closed', async () => {
    await openGraphs(DAY_20);

    await pressControl('Whole challenge', 'radio');
    await pressControl('Close');

    expect(getRadio('14 days')).toBeChecked();
  });
});

describe('dragging', () => {
  test('reads out the day under the finger', async () => {
    await openGraphs(DAY_20);

    await dragGraph(RIGHT_EDGE_X, LEFT_EDGE_X);

    expect(getReadout()).toHaveTextContent(/Fri, Jan 15.*69\.5 kg.*69\.8 kg/);
  });

  test('ends at today, with no value for a day that is not logged', async () => {
    await openGraphs({ dayIndex: 5 });

    await dragGraph(LEFT_EDGE_X, RIGHT_EDGE_X);

    expect(getReadout()).toHaveTextContent(/Wed, Jan 13.*Not logged.*69\.8 kg/);
  });

  test('does not re-render the series', async () => {
    await openGraphs(DAY_20);
    // A render gives an element a new props object.
    const initialProps = getUserLineProps();

    await dragGraph(RIGHT_EDGE_X, LEFT_EDGE_X);

    expect(getUserLineProps()).toBe(initialProps);
  });
});

describe('the user’s line', () => {
  test('spaces weights by date', async () => {
    await openGraphs(DAY_20);

    expect(getUserLineProps().data.map(({ x }) => x)).toEqual([0, 1, 13]);
  });

  test('leaves a gap, not a zero, for a day without steps', async () => {
    await openGraphs({
      dayIndex: 2,
      readings: { 0: { steps: 6000 }, 2: { steps: 900 } },
    });

    await pressControl('Steps', 'radio');

    expect(getUserLineProps().data.map(({ y }) => y)).toEqual([
      6000,
      null,
      900,
    ]);
  });

  test('is a visible marker when it has a single point', async () => {
    await openGraphs();

    expect(screen.UNSAFE_getByType(VictoryScatter).props.data).toEqual([
      { x: 0, y: 70 },
    ]);
  });

  test.each([
    ['Waist', 'Add an entry', 'Log weight'],
    ['Steps', 'Check health data', 'Settings'],
  ])(
    'when empty on the %s graph offers "%s"',
    async (tabName, actionName, heading) => {
      await openGraphs(DAY_20);
      await pressControl(tabName, 'radio');

      await pressControl(actionName);

      expect(getHeading(heading)).toBeOnTheScreen();
    }
  );
});

describe('the goal', () => {
  const hasEdgeArrow = () =>
    within(getGraph()).UNSAFE_queryAllByProps({ name: 'arrow-down' }).length >
    0;

  test('far below the readings is marked at the axis edge', async () => {
    await openGraphs({ dayIndex: 5 });

    expect(screen.getByText('Goal 65.0')).toBeOnTheScreen();
    expect(hasEdgeArrow()).toBe(true);
  });

  test('near the readings is drawn in scale', async () => {
    await openGraphs({ dayIndex: 55, weights: { 55: 65.6 } });

    expect(screen.getByText('Goal 65.0')).toBeOnTheScreen();
    expect(hasEdgeArrow()).toBe(false);
  });
});

test.each([
  ['Weight', ['1.8 kg lost so far', '3.2 kg to go', '68.2 kg 7-day average']],
  ['Waist', ['−1.5 cm for you', '−0.8 cm for Mochi', '83.5 cm your latest']],
  ['Steps', ['7,000 you, a day', '8,000 your best day']],
])('the %s graph has summary figures', async (tabName, figures) => {
  await openGraphs({
    ...DAY_20,
    waists: { 14: 83.5 },
    readings: { 18: { steps: 6000 }, 19: { steps: 8000 }, 20: { steps: 100 } },
  });

  await pressControl(tabName, 'radio');

  for (const figure of figures) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
});

describe('the forecast', () => {
  /** Returns weights for days 0 to 13 that start at 70 kg. */
  function buildLinearWeights(dailyChangeKg) {
    return Array.from({ length: 14 }, (_, dayIndex) =>
      Number((70 + dailyChangeKg * dayIndex).toFixed(1))
    );
  }

  test.each([
    [
      -0.1,
      'Losing 0.7 kg a week, you reach 65.0 kg around Feb 27, in time for your deadline.',
    ],
    [-0.04, 'Losing 0.3 kg a week, you’ll be about 67.6 kg at your deadline.'],
    [0, 'Your trend is level at about 70.0 kg, so there’s no goal date yet.'],
    [0.1, 'Your trend is up 0.7 kg a week, so there’s no goal date yet.'],
  ])('describes a daily change of %f kg', async (dailyChangeKg, sentence) => {
    await openGraphs({
      dayIndex: 13,
      weights: buildLinearWeights(dailyChangeKg),
    });

    expect(screen.getByText(sentence)).toBeOnTheScreen();
  });

  test('says how many more days it needs', async () => {
    await openGraphs({ dayIndex: 1, weights: { 1: 69.9 } });

    expect(
      screen.getByText(/^Log your weight on 5 more days/)
    ).toBeOnTheScreen();
  });

  test('asks for a new entry when the last one is old', async () => {
    await openGraphs({ dayIndex: 40, weights: buildLinearWeights(-0.1) });

    expect(
      screen.getByText(/^Your last entry is over two weeks old/)
    ).toBeOnTheScreen();
  });

  test('is replaced by the safety warning after rapid loss', async () => {
    await openGraphs({ dayIndex: 13, weights: buildLinearWeights(-0.35) });

    expect(screen.getByText('Time to ease off')).toBeOnTheScreen();
    expect(screen.queryByText(/^Losing/)).toBeNull();
  });
});
