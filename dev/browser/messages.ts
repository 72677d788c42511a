// The dev panel runs in the outer page and the app in its iframe.
import type { DevCommand } from '../commands';
import type { DevState } from '../devState';

interface DevMessage {
  devCommand?: DevCommand;
  devState?: DevState;
}

export function sendDevMessage(target: Window, message: DevMessage): void {
  target.postMessage(message, window.location.origin);
}

/** Returns a function that removes the listener. */
export function addDevMessageListener(
  listener: (message: DevMessage) => void
): () => void {
  function handleMessage({ origin, data }: MessageEvent<DevMessage | null>) {
    if (origin === window.location.origin && data) listener(data);
  }
  window.addEventListener('message', handleMessage);
  return () => window.removeEventListener('message', handleMessage);
}
