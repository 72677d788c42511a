// Checks the generated native projects and modules/. Needs no native SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAndroidChecks } from './androidChecks';
import { prebuildProjects } from './expoCommands';
import { createIosChecks } from './iosChecks';
import { runChecks } from './runChecks';
import { SYNTAX_CHECKS } from './syntaxChecks';

async function checkNativeProjects(): Promise<void> {
  const outputDirectory = mkdtempSync(
    path.join(tmpdir(), 'weighmate-prebuild-')
  );
  try {
    prebuildProjects(outputDirectory);
    await runChecks({
      ...createIosChecks(path.join(outputDirectory, 'ios')),
      ...(await createAndroidChecks(path.join(outputDirectory, 'android'))),
      ...SYNTAX_CHECKS,
    });
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

void checkNativeProjects();
