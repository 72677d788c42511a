import { execSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets/identity',
  'modules',
  'plugins',
  'src/content',
];

interface AppleModule {
  modules: { class: string }[];
  appDelegateSubscribers: string[];
}

interface AndroidProject {
  name: string;
  sourceDir: string;
  modules: { classifier: string }[];
}

interface ReactNativeConfig {
  dependencies: Record<
    string,
    { platforms: { android?: { sourceDir: string } } }
  >;
}

function runCommand(command: string, workingDirectory = '.'): string {
  return execSync(`npx --no -- ${command}`, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function runAutolinking<Output>(subcommand: string): Output {
  return JSON.parse(
    runCommand(`expo-modules-autolinking ${subcommand} --json`)
  ) as Output;
}

/** Generates ios/ and android/ in the empty `outputDirectory`. */
export function prebuildProjects(outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(outputDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve('node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction'
  );
  runCommand('expo prebuild --no-install', outputDirectory);
}

export function listAppleModules(): AppleModule[] {
  return runAutolinking<{ modules: AppleModule[] }>('resolve --platform apple')
    .modules;
}

export function listAndroidProjects(): AndroidProject[] {
  const { modules } = runAutolinking<{
    modules: { projects?: AndroidProject[] }[];
  }>('resolve --platform android');
  return modules.flatMap(({ projects }) => projects ?? []);
}

/** Covers both Expo modules and React Native libraries. */
export function listAndroidLibraryDirectories(): string[] {
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    'react-native-config --platform android'
  );
  return [
    ...listAndroidProjects(),
    ...Object.values(dependencies).flatMap(
      ({ platforms }) => platforms.android ?? []
    ),
  ].map(({ sourceDir }) => sourceDir);
}
