import { useFonts } from 'expo-font';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '../../src/components/ui/Card';
import { Text } from '../../src/components/ui/Text';
import { FONT_ASSETS } from '../../src/theme/fontAssets';
import { SPACING } from '../../src/theme/tokens';
import { useColors } from '../../src/theme/useColors';
import type { DevCommand } from '../commands';
import { DEFAULT_DEV_STATE } from '../devState';
import { DevPanel } from '../panel/DevPanel';
import { addDevMessageListener, sendDevMessage } from './messages';
import { FRAMED_PARAMETER, takeQueryParameters } from './queryParameters';

const FRAME_STYLE = {
  flexShrink: 0,
  width: 390,
  height: 844,
  maxHeight: 'calc(100% - 20px)',
  border: '10px solid black',
  borderRadius: 46,
};

/** The app in a phone-sized iframe, with the dev panel beside it. */
export function DesktopPreview() {
  const colors = useColors();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [query] = useState(() => takeQueryParameters().toString());
  const [state, setState] = useState(DEFAULT_DEV_STATE);
  useFonts(FONT_ASSETS);

  useEffect(
    () =>
      addDevMessageListener(({ devState }) => {
        if (devState) setState(devState);
      }),
    []
  );

  function handleCommand(devCommand: DevCommand) {
    const appWindow = frameRef.current?.contentWindow;
    if (appWindow) sendDevMessage(appWindow, { devCommand });
  }

  return (
    <View style={[styles.page, { backgroundColor: colors.border }]}>
      <iframe
        ref={frameRef}
        title="Weighmate"
        src={`?${FRAMED_PARAMETER}&${query}`}
        style={FRAME_STYLE}
      />
      <Card style={styles.panel}>
        <Text role="heading" variant="heading">
          Dev panel
        </Text>
        <ScrollView>
          <DevPanel state={state} onCommand={handleCommand} />
        </ScrollView>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxxl,
    padding: SPACING.md,
  },
  panel: { flexShrink: 1, width: 560, maxHeight: '100%' },
});
