import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PLATFORMS, type Platform } from './bundleFiles';
import { runWithMetro } from './runWithMetro';

const AUTOLINKING_SCRIPT = 'node_modules/expo/bin/autolinking';
const CODEGEN_SCRIPT = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
/** Differs from the port of `npm run dev`, so that both can run at once. */
const METRO_PORT = 8091;
const NATIVE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-camera-roll/camera-roll',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-linear-gradient',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-vision-camera-face-detector',
];

function runScript(...scriptArguments: string[]): string {
  return execFileSync(process.execPath, scriptArguments, { encoding: 'utf8' });
}

function checkAutolinking(platform: Platform): void {
  const { dependencies } = JSON.parse(
    runScript(AUTOLINKING_SCRIPT, 'react-native-config', '--json', '--platform', platform),
  );
  for (const library of NATIVE_LIBRARIES) {
    assert(dependencies[library]?.platforms[platform], `${library} is not linked on ${platform}`);
  }
  const expoModules = runScript(
    AUTOLINKING_SCRIPT,
    'resolve',
    '--json',
    '--platform',
    platform === 'ios' ? 'apple' : platform,
  );
  assert.equal(
    expoModules.includes('BecomingStoreKitModule'),
    platform === 'ios',
    'BecomingStoreKitModule must be linked on iOS only',
  );
  console.log(`${platform}: autolinking passed`);
}

function checkCodegen(platform: Platform): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'becoming-codegen-'));
  try {
    runScript(
      CODEGEN_SCRIPT,
      '--path',
      '.',
      '--targetPlatform',
      platform,
      '--outputPath',
      outputDirectory,
    );
    const fileCount = readdirSync(outputDirectory, { recursive: true }).length;
    assert(fileCount > 0, `Codegen wrote no files for ${platform}`);
    console.log(`${platform}: codegen passed`);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

async function checkDevelopmentBundles(metroUrl: string): Promise<void> {
  for (const platform of PLATFORMS) {
    const response = await fetch(
      `${metroUrl}/dev/phone/index.bundle?platform=${platform}&dev=true`,
    );
    const bundle = await response.text();
    assert(
      response.ok && bundle.includes('createFakeBilling'),
      `Metro did not serve dev/phone for ${platform}: ${bundle.slice(0, 500)}`,
    );
    console.log(`${platform}: Metro serves dev/phone/index`);
  }
}

PLATFORMS.forEach(checkAutolinking);
PLATFORMS.forEach(checkCodegen);
void runWithMetro('.', METRO_PORT, checkDevelopmentBundles);
