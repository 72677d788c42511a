import { XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listAppleModules } from './expoCommands';
import type { Checks } from './runChecks';

async function readPlistKeys(filePath: string): Promise<string[]> {
  const { plist } = await XML.parseXMLAsync(readFileSync(filePath, 'utf8'));
  return (plist as { dict: [{ key: string[] }] }).dict[0].key.sort();
}

export function createIosChecks(projectDirectory: string): Checks {
  const infoPath = path.join(projectDirectory, 'Weighmate/Info.plist');
  const entitlementsPath = path.join(
    projectDirectory,
    'Weighmate/Weighmate.entitlements'
  );
  const projectPath = path.join(
    projectDirectory,
    'Weighmate.xcodeproj/project.pbxproj'
  );

  function assertProjectIncludes(text: string): void {
    assert.ok(
      readFileSync(projectPath, 'utf8').includes(text),
      `project.pbxproj lacks ${text}`
    );
  }

  return {
    'ios: HealthKit is the only entitlement': async () => {
      assert.deepEqual(await readPlistKeys(entitlementsPath), [
        'com.apple.developer.healthkit',
      ]);
    },
    'ios: there is no unexpected usage string': async () => {
      const keys = await readPlistKeys(infoPath);
      assert.deepEqual(
        keys.filter(key => key.endsWith('UsageDescription')),
        [
          'NSHealthShareUsageDescription',
          'NSHealthUpdateUsageDescription',
          'NSLocalNetworkUsageDescription',
        ]
      );
    },
    "ios: release builds drop the dev client's local network usage string":
      () => {
        assertProjectIncludes('Delete :NSLocalNetworkUsageDescription');
      },
    'ios: background modes and file sharing are off': async () => {
      const keys = await readPlistKeys(infoPath);
      assert.deepEqual(
        ['UIBackgroundModes', 'UIFileSharingEnabled'].filter(key =>
          keys.includes(key)
        ),
        []
      );
    },
    'ios: the app targets only iPhone': () => {
      assertProjectIncludes('TARGETED_DEVICE_FAMILY = "1";');
    },
    'ios: the billing module is linked': () => {
      const modules = listAppleModules().flatMap(({ modules }) => modules);
      assert.ok(
        modules.some(module => module.class === 'StoreBillingModule'),
        'Autolinking omits StoreBillingModule'
      );
    },
    'ios: backup exclusion runs at launch': () => {
      const subscribers = listAppleModules().flatMap(
        module => module.appDelegateSubscribers
      );
      assert.ok(
        subscribers.includes('BackupExclusionSubscriber'),
        'Autolinking omits BackupExclusionSubscriber'
      );
    },
  };
}
