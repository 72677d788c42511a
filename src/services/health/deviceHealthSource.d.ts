import type { Clock } from '../clock/Clock';
import type { HealthSource } from './HealthSource';

/** Implemented in the adjacent .ios.ts and .android.ts files. */
export function createDeviceHealthSource(clock: Clock): HealthSource;
