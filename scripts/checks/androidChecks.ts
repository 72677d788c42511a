import { AndroidConfig, XML } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  listAndroidLibraryDirectories,
  listAndroidProjects,
} from './expoCommands';
import type { Checks } from './runChecks';

type Manifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** docs/device-services.md gives the reason for each. */
const RELEASE_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
  'android.permission.health.READ_DISTANCE',
  'android.permission.health.READ_STEPS',
  'com.android.vending.BILLING',
];
const RATIONALE_ACTIONS = [
  'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
  'android.intent.action.VIEW_PERMISSION_USAGE',
];
const MAIN_MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const EXTRACTION_RULES_PATH =
  'modules/device-privacy/android/src/main/res/xml/data_extraction_rules.xml';

/** Reads what Gradle merges for a release, except for Maven dependencies. */
function readReleaseManifests(appDirectory: string): Promise<Manifest[]> {
  const manifestPaths = [
    path.join(appDirectory, 'src/release/AndroidManifest.xml'),
    ...[appDirectory, ...listAndroidLibraryDirectories()].map(directory =>
      path.join(directory, MAIN_MANIFEST_PATH)
    ),
  ];
  return Promise.all(
    manifestPaths.filter(existsSync).map(readAndroidManifestAsync)
  );
}

function listPermissions(manifests: Manifest[]): string[] {
  const elements = manifests.flatMap(
    ({ manifest }) => manifest['uses-permission'] ?? []
  );
  const names = new Set(elements.map(({ $ }) => $['android:name']));
  for (const { $ } of elements) {
    if ($['tools:node'] === 'remove') names.delete($['android:name']);
  }
  return [...names].sort();
}

/** Returns the activities that handle `actionName`, directly or by an alias. */
function listIntentTargets(manifests: Manifest[], actionName: string) {
  return manifests
    .flatMap(({ manifest }) => manifest.application ?? [])
    .flatMap(application => [
      ...(application.activity ?? []),
      ...(application['activity-alias'] ?? []),
    ])
    .filter(component =>
      component['intent-filter']
        ?.flatMap(({ action }) => action ?? [])
        .some(({ $ }) => $['android:name'] === actionName)
    )
    .map(component => {
      const attributes: Partial<Record<string, string>> = { ...component.$ };
      return attributes['android:targetActivity'] ?? attributes['android:name'];
    });
}

export async function createAndroidChecks(
  projectDirectory: string
): Promise<Checks> {
  const appDirectory = path.join(projectDirectory, 'app');
  const manifests = await readReleaseManifests(appDirectory);
  const application = getMainApplicationOrThrow(
    await readAndroidManifestAsync(path.join(appDirectory, MAIN_MANIFEST_PATH))
  );

  return {
    'android: release builds have only the expected permissions': () => {
      assert.deepEqual(listPermissions(manifests), RELEASE_PERMISSIONS);
    },
    'android: debug builds keep INTERNET for Metro': async () => {
      const manifest = await readAndroidManifestAsync(
        path.join(appDirectory, MAIN_MANIFEST_PATH)
      );
      assert.ok(
        listPermissions([manifest]).includes('android.permission.INTERNET'),
        'The main manifest lacks INTERNET'
      );
    },
    'android: the manifest turns backup off': () => {
      assert.equal(application.$['android:allowBackup'], 'false');
      assert.equal(
        application.$['android:dataExtractionRules'],
        '@xml/data_extraction_rules'
      );
    },
    'android: cloud backup and device transfer exclude all storage':
      async () => {
        const rules = await XML.parseXMLAsync(
          readFileSync(EXTRACTION_RULES_PATH, 'utf8')
        );
        const exclude = ['root', 'file', 'database', 'sharedpref'].map(
          domain => ({ $: { domain, path: '.' } })
        );
        // structuredClone() gives the parser's null-prototype objects a prototype.
        assert.deepEqual(structuredClone(rules['data-extraction-rules']), {
          'cloud-backup': [{ exclude }],
          'device-transfer': [{ exclude }],
        });
      },
    "android: Health Connect's privacy links open the policy activity": () => {
      for (const actionName of RATIONALE_ACTIONS) {
        assert.deepEqual(listIntentTargets(manifests, actionName), [
          'com.weighmate.deviceprivacy.PrivacyPolicyActivity',
        ]);
      }
    },
    'android: the policy activity has the in-app text': () => {
      assert.equal(
        readFileSync(
          path.join(appDirectory, 'src/main/assets/privacyPolicy.json'),
          'utf8'
        ),
        readFileSync('src/content/privacyPolicy.json', 'utf8')
      );
    },
    "android: minSdkVersion meets Health Connect's minimum": () => {
      const properties = readFileSync(
        path.join(projectDirectory, 'gradle.properties'),
        'utf8'
      );
      const version = /^android\.minSdkVersion=(\d+)$/m.exec(properties)?.[1];
      assert.ok(
        Number(version) >= 26,
        `minSdkVersion is ${version}, not 26 or higher`
      );
    },
    'android: the billing module is linked': () => {
      const project = listAndroidProjects().find(
        ({ name }) => name === 'store-billing'
      );
      assert.deepEqual(
        project?.modules.map(({ classifier }) => classifier),
        ['com.weighmate.storebilling.StoreBillingModule']
      );
    },
  };
}
