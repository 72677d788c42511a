import { toInstant } from '../../src/domain/calendar';
import { updateDevState } from '../devState';
import { FAKE_MODES, FAKE_NAMES, type FakeModes } from '../fakeModes';
import { getDevToday, setDevClock } from '../fakes/devClock';
import { loadScenario } from '../scenarios/loadScenario';
import { SCENARIO_NAMES } from '../scenarios/scenarios';

/** Adds a phone's status bar and safe-area insets. It is the only one to stay in the URL. */
export const FRAMED_PARAMETER = 'framed';

/** Removes the parameters from the URL, so that a reload keeps the current state. */
export function takeQueryParameters(): URLSearchParams {
  const parameters = new URLSearchParams(window.location.search);
  const query = parameters.has(FRAMED_PARAMETER) ? `?${FRAMED_PARAMETER}` : '';
  window.history.replaceState(null, '', window.location.pathname + query);
  return parameters;
}

function readOption<Value extends string>(
  parameters: URLSearchParams,
  name: string,
  options: readonly Value[]
): Value | undefined {
  const text = parameters.get(name);
  const value = options.find(option => option === text);
  if (text !== null && value === undefined) {
    throw new RangeError(
      `${name}=${text} must be one of: ${options.join(', ')}`
    );
  }
  return value;
}

export async function applyQueryParameters(
  parameters: URLSearchParams
): Promise<void> {
  const modeEntries = FAKE_NAMES.filter(name => parameters.has(name)).map(
    name => [name, readOption(parameters, name, FAKE_MODES[name])]
  );
  const modes = Object.fromEntries(modeEntries) as Partial<FakeModes>;
  const scenarioName = readOption(parameters, 'scenario', SCENARIO_NAMES);
  if (scenarioName) await loadScenario(scenarioName, modes);
  if (modeEntries.length > 0) await updateDevState(modes);

  const time = parameters.get('time');
  if (time) await setDevClock(toInstant(getDevToday(), time));
}
