import { Dimensions } from 'react-native';

/**
 * A browser always reports a font scale of 1. On each resize event, this overwrites
 * it with the value of `<html data-font-scale>`, so large-text layouts can be seen.
 */
export function reportFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
