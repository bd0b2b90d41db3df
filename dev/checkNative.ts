// Checks as much of the iOS and Android builds as can be done without their SDKs.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdirSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/client');
const MODULE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
const PLATFORMS = ['ios', 'android'];
// React Native is the host itself, and burnt uses React Native's own toast on Android.
const UNLINKED_PACKAGES: Record<string, string[]> = { ios: ['react-native'], android: ['react-native', 'burnt'] };
const BLOCKED_PERMISSIONS = ['READ_MEDIA_IMAGES', 'READ_MEDIA_VIDEO', 'SYSTEM_ALERT_WINDOW'];
const REQUIRED_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'childcare-native-'));
const projectDirectory = path.join(temporaryDirectory, 'project');

function runScript(scriptPath: string, args: string[], cwd = projectDirectory): string {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://api.example.com' };
  return execFileSync(process.execPath, [path.join(MODULE_DIRECTORY, scriptPath), ...args], {
    cwd,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function findFile(pattern: string): string {
  const [filePath] = globSync(path.join(temporaryDirectory, pattern));
  assert.ok(filePath, `no generated file matches ${pattern}`);
  return filePath;
}

function checkBundles(): void {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runScript(
    'expo/bin/cli',
    ['export', ...platformArgs, '--output-dir', path.join(temporaryDirectory, 'export')],
    CLIENT_DIRECTORY,
  );
  for (const platform of PLATFORMS) {
    const { size } = statSync(findFile(`export/_expo/static/js/${platform}/*.hbc`));
    console.log(`${platform}: Hermes bundle of ${(size / 1e6).toFixed(2)} MB`);
  }
}

function runPrebuild(): void {
  mkdirSync(projectDirectory);
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(CLIENT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(MODULE_DIRECTORY, path.join(projectDirectory, 'node_modules'), 'junction');
  runScript('expo/bin/cli', [
    'prebuild',
    '--no-install',
    '--template',
    path.join(MODULE_DIRECTORY, 'expo/template.tgz'),
  ]);
}

/** The client's dependencies that have native code for `platform`. */
function listNativeDependencies(platform: string): string[] {
  const { dependencies } = JSON.parse(readFileSync(path.join(CLIENT_DIRECTORY, 'package.json'), 'utf8')) as {
    dependencies: object;
  };
  const pattern = platform === 'ios' ? '{.,ios}/*.podspec' : 'android/build.gradle*';
  return Object.keys(dependencies).filter(
    (name) =>
      !UNLINKED_PACKAGES[platform]?.includes(name) &&
      globSync(pattern, { cwd: path.join(MODULE_DIRECTORY, name) }).length > 0,
  );
}

function checkAutolinking(platform: string): void {
  const runAutolinking = (command: string, target: string): unknown =>
    JSON.parse(runScript('expo/bin/autolinking', [command, '--platform', target, '--json']));
  const { modules } = runAutolinking('resolve', platform === 'ios' ? 'apple' : platform) as {
    modules: { packageName: string }[];
  };
  const { dependencies } = runAutolinking('react-native-config', platform) as { dependencies: object };
  const linkedNames = [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
  const unlinkedNames = listNativeDependencies(platform).filter((name) => !linkedNames.includes(name));
  assert.deepEqual(unlinkedNames, [], `${platform} autolinking misses native dependencies`);
  console.log(`${platform}: ${new Set(linkedNames).size} native modules linked`);
}

function checkCodegen(platform: string): void {
  const outputDirectory = path.join(temporaryDirectory, 'codegen', platform);
  runScript('react-native/scripts/generate-codegen-artifacts.js', [
    '-p',
    projectDirectory,
    '-t',
    platform,
    '-o',
    outputDirectory,
  ]);
  findFile(`codegen/${platform}/**/rnscreens/Props.h`);
  console.log(`${platform}: codegen succeeded`);
}

function checkAndroidManifest(): void {
  const manifest = readFileSync(findFile('project/android/app/src/main/AndroidManifest.xml'), 'utf8');
  assert.match(manifest, /android:allowBackup="false"/);
  for (const permission of BLOCKED_PERMISSIONS) {
    assert.match(manifest, new RegExp(`android.permission.${permission}"[^>]*tools:node="remove"`));
  }
  console.log(`android: backup is off, and ${BLOCKED_PERMISSIONS.join(', ')} are blocked`);
}

function checkIosPermissionTexts(): void {
  const propertyList = readFileSync(findFile('project/ios/*/Info.plist'), 'utf8');
  const usages = [...propertyList.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/g)];
  assert.deepEqual(
    REQUIRED_USAGE_KEYS.filter((key) => !usages.some((usage) => usage[1] === key)),
    [],
    'Info.plist lacks usage descriptions',
  );
  for (const [, key, text = ''] of usages) {
    assert.doesNotMatch(text, /^Allow |PRODUCT_NAME/, `${key} has a library's default text, which gives no reason`);
  }
  console.log(`ios: ${usages.length} permission texts give a reason`);
}

try {
  runPrebuild();
  checkAndroidManifest();
  checkIosPermissionTexts();
  PLATFORMS.forEach(checkAutolinking);
  PLATFORMS.forEach(checkCodegen);
  checkBundles();
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
