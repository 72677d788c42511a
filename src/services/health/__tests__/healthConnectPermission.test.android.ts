import * as Linking from 'expo-linking';
import { SdkAvailabilityStatus } from 'react-native-health-connect';

import { createDeviceHealthSource } from '../deviceHealthSource';
import {
  healthConnect,
  mockGrantedTypes,
  resetHealthConnect,
} from './healthConnectMock';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect');

const source = createDeviceHealthSource({
  getNow: () => new Date('2026-04-10T12:00Z'),
});

beforeEach(resetHealthConnect);

describe('with Health Connect installed', () => {
  it('reports granted when only steps are granted', async () => {
    mockGrantedTypes(['Steps']);

    expect(await source.getPermissionStatus()).toBe('granted');
  });

  it('reports denied when everything but steps is granted', async () => {
    mockGrantedTypes(['ActiveCaloriesBurned', 'Distance']);

    expect(await source.getPermissionStatus()).toBe('denied');
  });

  it('reports denied after a refusal', async () => {
    mockGrantedTypes([]);

    expect(await source.requestPermission()).toBe('denied');
  });

  it('requests read access only', async () => {
    await source.requestPermission();

    expect(healthConnect.requestPermission).toHaveBeenCalledWith([
      { accessType: 'read', recordType: 'Steps' },
      { accessType: 'read', recordType: 'ActiveCaloriesBurned' },
      { accessType: 'read', recordType: 'Distance' },
    ]);
  });

  it('shows one prompt for overlapping requests', async () => {
    await Promise.all([source.requestPermission(), source.requestPermission()]);

    expect(healthConnect.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts again after a request was rejected', async () => {
    const error = new Error('Service not available');
    healthConnect.initialize.mockRejectedValueOnce(error);
    await expect(source.requestPermission()).rejects.toBe(error);

    expect(await source.requestPermission()).toBe('granted');
  });

  it("opens Health Connect's settings", async () => {
    await source.openSettings();

    expect(healthConnect.openHealthConnectSettings).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['unsupported', SdkAvailabilityStatus.SDK_UNAVAILABLE],
  [
    'missing or outdated',
    SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  ],
])('with Health Connect %s', (_, sdkStatus) => {
  beforeEach(() => healthConnect.getSdkStatus.mockResolvedValue(sdkStatus));

  it('reports unavailable', async () => {
    expect(await source.getPermissionStatus()).toBe('unavailable');
  });

  it('does not prompt', async () => {
    expect(await source.requestPermission()).toBe('unavailable');
    expect(healthConnect.requestPermission).not.toHaveBeenCalled();
  });

  it('opens its Google Play page', async () => {
    await source.openSettings();

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata'
    );
  });
});
