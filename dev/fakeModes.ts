/** The behaviors that each fake can be switched to. */
export const FAKE_MODES = {
  health: ['granted', 'denied', 'unavailable', 'steps-only', 'slow', 'error'],
  billing: ['purchased', 'pending', 'cancelled', 'failed', 'timeout', 'slow'],
  currency: ['USD', 'IDR'],
  notifications: ['granted', 'denied'],
  storage: ['working', 'slow', 'error', 'newer-version'],
} as const;

type FakeName = keyof typeof FAKE_MODES;
export type FakeModes = {
  [Name in FakeName]: (typeof FAKE_MODES)[Name][number];
};

export const FAKE_NAMES = Object.keys(FAKE_MODES) as FakeName[];
