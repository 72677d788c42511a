import { useEffect, useState } from 'react';

import type { Haptics } from '../../src/services/haptics/Haptics';
import { WindowProviders } from '../../src/WindowProviders';
import { runCommand } from '../commands';
import { DevApp } from '../DevApp';
import { devStore, loadDevState } from '../devState';
import { relaunchApp } from '../shellState';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { reportFontScale } from './fontScale';
import { addDevMessageListener, sendDevMessage } from './messages';
import {
  applyQueryParameters,
  FRAMED_PARAMETER,
  takeQueryParameters,
} from './queryParameters';
import { SystemBars } from './SystemBars';

const SILENT_HAPTICS: Haptics = {
  playSelection: () => undefined,
  playImpact: () => undefined,
  playSuccess: () => undefined,
};

// react-native-web ignores `thumbColor` while a Switch is on; a phone does not.
const SWITCH_THUMB_CSS =
  'div:has(+ input[role=switch]) { background-color: white !important }';

export function BrowserApp() {
  const [parameters] = useState(takeQueryParameters);

  useEffect(() => reportFontScale(), []);

  useEffect(
    () =>
      devStore.subscribe(devState =>
        sendDevMessage(window.parent, { devState })
      ),
    []
  );

  useEffect(
    () =>
      addDevMessageListener(({ devCommand }) => {
        if (devCommand) void runCommand(devCommand);
      }),
    []
  );

  useEffect(() => {
    void relaunchApp(async () => {
      await loadDevState();
      await applyQueryParameters(parameters);
    });
  }, [parameters]);

  const app = (
    <DevApp haptics={SILENT_HAPTICS} DateTimePicker={BrowserDateTimePicker} />
  );
  return (
    <WindowProviders>
      <style>{SWITCH_THUMB_CSS}</style>
      {parameters.has(FRAMED_PARAMETER) ? <SystemBars>{app}</SystemBars> : app}
    </WindowProviders>
  );
}
