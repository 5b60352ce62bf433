import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAndroidManifest } from './androidManifest';
import { checkAndroidProject } from './androidProject';
import { checkBundle } from './bundles';
import { checkIosPlists } from './iosPlists';
import { checkIosProject } from './iosProject';
import { checkAutolinking, checkCodegen } from './libraries';
import type { Check } from './project';

const checks: Record<string, Check> = {
  'android-manifest': checkAndroidManifest,
  'android-project': checkAndroidProject,
  'ios-plists': checkIosPlists,
  'ios-project': checkIosProject,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'android-bundle': scratchDir => checkBundle('android', scratchDir),
  'ios-bundle': scratchDir => checkBundle('ios', scratchDir),
};

function faultsOf(name: string): string[] {
  const check = checks[name];
  if (!check) {
    return [`No such check. Choose from: ${Object.keys(checks).join(', ')}`];
  }
  const scratchDir = mkdtempSync(path.join(tmpdir(), 'check-native-'));
  try {
    return [...check(scratchDir)];
  } catch (error) {
    return [String(error)];
  } finally {
    rmSync(scratchDir, { recursive: true, force: true });
  }
}

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(checks)) {
  const faults = faultsOf(name);
  console.log(`${faults.length > 0 ? 'FAILED' : 'ok    '} ${name}`);
  for (const fault of faults) {
    console.log(`       ${fault}`);
    process.exitCode = 1;
  }
}
