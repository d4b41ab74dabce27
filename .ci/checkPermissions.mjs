// Generates the native projects in a temporary directory, and fails unless they and the libraries'
// manifests request exactly the permissions that docs/building.md explains.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECORD_AUDIO',
  'VIBRATE',
].map((name) => `android.permission.${name}`);
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const PREBUILD_INPUT_PATHS = ['app.config.js', 'app.json', 'assets', 'package.json', 'plugins'];

function generateNativeProjects(projectDirectory, apiUrl) {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(inputPath, path.join(projectDirectory, inputPath), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
    stdio: 'pipe',
  });
}

/** Merges the manifests as Gradle does: the union of their permissions, less the removed ones. */
async function listAndroidPermissions(projectDirectory) {
  const packageDirectories = Object.keys(JSON.parse(readFileSync('package-lock.json')).packages);
  const manifestPaths = [
    'android/app',
    ...packageDirectories.map((directory) => path.join(directory, 'android')),
  ]
    .map((directory) => path.join(projectDirectory, directory, 'src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map(configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync)
  );
  const entries = manifests
    .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
    .map(({ $: attributes }) => ({
      name: attributes['android:name'],
      isRemoved: attributes['tools:node'] === 'remove',
    }));
  const names = new Set(entries.map(({ name }) => name));
  entries.filter(({ isRemoved }) => isRemoved).forEach(({ name }) => names.delete(name));
  return [...names].sort();
}

async function checkNativeProjects(projectDirectory, apiUrl) {
  const readText = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

  assert.deepEqual(await listAndroidPermissions(projectDirectory), EXPECTED_ANDROID_PERMISSIONS);

  const infoPlist = readText('ios/Roomtone/Info.plist');
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g).sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.ok(!infoPlist.includes('Allow $(PRODUCT_NAME)'), 'A usage description is a default');

  const hasServerDomain = apiUrl !== '';
  const entitlements = readText('ios/Roomtone/Roomtone.entitlements');
  const androidManifest = readText('android/app/src/main/AndroidManifest.xml');
  assert.equal(entitlements.includes('applinks:roomtone.example'), hasServerDomain);
  assert.equal(androidManifest.includes('android:host="roomtone.example"'), hasServerDomain);
}

for (const apiUrl of ['', 'https://roomtone.example']) {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'roomtone-prebuild-'));
  try {
    generateNativeProjects(projectDirectory, apiUrl);
    await checkNativeProjects(projectDirectory, apiUrl);
    console.log(`The permissions are as expected with EXPO_PUBLIC_API_URL=${apiUrl}`);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}
