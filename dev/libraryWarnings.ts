import { LogBox } from 'react-native';

/** Hides two known library messages whose overlays would cover the app. */
export function hideLibraryWarnings(): void {
  // From React Navigation's stack and react-native-modal.
  LogBox.ignoreLogs(['InteractionManager has been deprecated']);

  // victory-native gives every SVG shape an `accessibilityHint` prop, which React
  // DOM reports as an unknown attribute.
  const printError = console.error;
  console.error = (...details: unknown[]) => {
    if (!details.includes('accessibilityHint')) printError(...details);
  };
}
