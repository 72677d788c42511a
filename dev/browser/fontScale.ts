import { Dimensions } from 'react-native';

/**
 * A browser always reports a font scale of 1. This reports the value of
 * `<html data-font-scale>` on each resize event, so large-text layouts can be seen.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
