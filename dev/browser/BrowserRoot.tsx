import { BrowserApp } from './BrowserApp';
import { DesktopPreview } from './DesktopPreview';

const MIN_DESKTOP_WIDTH = 800;

export function BrowserRoot() {
  return window.innerWidth >= MIN_DESKTOP_WIDTH ? (
    <DesktopPreview />
  ) : (
    <BrowserApp />
  );
}
