// Checks the native projects that `expo prebuild` writes for a release. It works in a temporary copy and needs no SDK.
import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const { readAndroidManifestAsync, getMainApplicationOrThrow, getMainActivityOrThrow } = AndroidConfig.Manifest;

const root = join(__dirname, '..');
const projectDirectory = mkdtempSync(join(tmpdir(), 'prebuild-'));
const readProjectFile = (path: string): string => readFileSync(join(projectDirectory, path), 'utf8');

function runPrebuild(serverUrl: string): SpawnSyncReturns<string> {
  const settings = { APP_VARIANT: 'release', EXPO_PUBLIC_SERVER_URL: serverUrl };
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    encoding: 'utf8',
    env: { ...process.env, ...settings, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** The manifests of all installed packages, scoped ones included. */
function listLibraryManifests(directory: string): string[] {
  return readdirSync(directory).flatMap((name) => {
    if (name.startsWith('@')) return listLibraryManifests(join(directory, name));
    return [join(directory, name, 'android/src/main/AndroidManifest.xml')].filter(existsSync);
  });
}

/** The permissions that remain after Gradle merges the libraries' manifests into the app's. */
async function listMergedPermissions(appManifestPath: string): Promise<string[]> {
  const manifestPaths = [appManifestPath, ...listLibraryManifests(join(root, 'node_modules'))];
  const manifests = await Promise.all(manifestPaths.map(readAndroidManifestAsync));
  const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []).map((entry) => entry.$);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const entry of entries) if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroid(): Promise<void> {
  const path = join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(await listMergedPermissions(path), [
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);

  const manifest = await readAndroidManifestAsync(path);
  const application = getMainApplicationOrThrow(manifest).$;
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true');

  const filters = getMainActivityOrThrow(manifest)['intent-filter'] ?? [];
  assert.deepEqual(
    filters.flatMap((filter) => filter.data ?? []).map((link) => ({ ...link.$ })),
    [
      { 'android:scheme': 'homebasis' },
      { 'android:scheme': 'https', 'android:host': 'basis.example.com', 'android:path': '/mail-link' },
    ],
  );

  const resources = 'android/app/src/main/res';
  assert.match(readProjectFile(`${resources}/mipmap-anydpi-v26/ic_launcher.xml`), /<foreground[^]*<monochrome/);
  assert.match(readProjectFile(`${resources}/values/colors.xml`), /splashscreen_background">#F7F5F0/);
  assert.match(readProjectFile(`${resources}/values-night/colors.xml`), /splashscreen_background">#111614/);
  assert.notEqual(
    readProjectFile(`${resources}/drawable-mdpi/splashscreen_logo.png`),
    readProjectFile(`${resources}/drawable-night-mdpi/splashscreen_logo.png`),
  );
}

function checkIos(): void {
  const info = readProjectFile('ios/HomeBasis/Info.plist');
  // expo-dev-client adds the local network entry, and a build step that takes it out of a release.
  assert.deepEqual(info.match(/(?<=<key>NS)\w+(?=UsageDescription)/g), ['Camera', 'LocalNetwork', 'PhotoLibrary']);
  assert.match(readProjectFile('ios/HomeBasis.xcodeproj/project.pbxproj'), /Delete :NSLocalNetworkUsageDescription/);
  assert.match(info, /NSCameraUsageDescription<\/key>\s*<string>[^<]*receipts/);
  assert.match(info, /NSPhotoLibraryUsageDescription<\/key>\s*<string>[^<]*receipts/);
  assert.doesNotMatch(info, /NSAllows\w+<\/key>\s*<true/);
  assert.match(info, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>homebasis</);
  assert.match(readProjectFile('ios/HomeBasis/HomeBasis.entitlements'), /applinks:basis\.example\.com/);
  assert.match(readProjectFile('ios/HomeBasis/Images.xcassets/AppIcon.appiconset/Contents.json'), /App-Icon-1024x1024/);
  assert.match(readProjectFile('ios/HomeBasis/Images.xcassets/SplashScreenLogo.imageset/Contents.json'), /dark_image/);
}

async function main(): Promise<void> {
  try {
    for (const name of ['app.config.ts', 'package.json', 'assets']) {
      cpSync(join(root, name), join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(join(root, 'node_modules'), join(projectDirectory, 'node_modules'), 'junction');

    assert.match(runPrebuild('http://basis.example.com').stderr, /needs an https:\/\/ address/);
    const { status, stderr } = runPrebuild('https://basis.example.com');
    assert.equal(status, 0, stderr);
    await checkAndroid();
    checkIos();
    console.log('The Android and iOS projects are as expected.');
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void main();
