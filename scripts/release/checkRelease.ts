import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { CAN_COMPILE_BYTECODE, exportBundle, type Bundle } from './exportBundle';
import { mergeAndroidPermissions } from './mergeAndroidPermissions';
import {
  listAndroidLibraryDirectories,
  listLinkedExpoModules,
  prebuildNativeProjects,
} from './nativeProjects';

const MAX_BUNDLE_BYTE_COUNT = 7_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|\.test\.tsx?$/;
const EXPECTED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
  'SpaceMono_400Regular',
];
/** docs/release.md gives the reason for each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.VIBRATE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.android.vending.BILLING',
];
const EXPECTED_IOS_PERMISSIONS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
/** expo-dev-launcher adds this key, and an Xcode build phase that removes it from releases. */
const DEVELOPMENT_IOS_PERMISSION = 'NSLocalNetworkUsageDescription';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'signover-release-'));

after(() => rmSync(temporaryDirectory, { recursive: true }));

for (const platform of ['ios', 'android'] as const) {
  void describe(`${platform} bundle`, () => {
    let bundle: Bundle;

    before(() => {
      bundle = exportBundle(platform, path.join(temporaryDirectory, platform));
    });

    void it('contains the app and no development or test file', () => {
      assert.ok(bundle.sourcePaths.includes('/src/App.tsx'), 'The source map lacks /src/App.tsx');
      assert.deepEqual(
        bundle.sourcePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath)),
        [],
      );
    });

    void it('ships only the fonts in use', () => {
      assert.deepEqual(bundle.fontNames.sort(), EXPECTED_FONT_NAMES);
    });

    void it('is at most 7 MB of Hermes bytecode', (test) => {
      if (!CAN_COMPILE_BYTECODE) return test.skip(`hermesc does not run on Linux ${process.arch}`);
      const sizeMessage = `The ${platform} bundle is ${bundle.byteCount.toLocaleString('en-US')} bytes`;
      test.diagnostic(sizeMessage);
      assert.ok(bundle.byteCount <= MAX_BUNDLE_BYTE_COUNT, sizeMessage);
    });
  });
}

void describe('native projects', () => {
  const prebuildDirectory = path.join(temporaryDirectory, 'prebuild');

  function readGeneratedFile(relativePath: string): string {
    return readFileSync(path.join(prebuildDirectory, relativePath), 'utf8');
  }

  function listAndroidPermissions(buildType: 'debug' | 'release'): Promise<string[]> {
    const appDirectory = path.join(prebuildDirectory, 'android/app');
    return mergeAndroidPermissions([appDirectory, ...listAndroidLibraryDirectories()], buildType);
  }

  function listIosPermissions(relativePath: string): string[] {
    const keys = readGeneratedFile(relativePath).match(/NS\w+UsageDescription/g) ?? [];
    return keys.filter((key) => key !== DEVELOPMENT_IOS_PERMISSION).sort();
  }

  before(() => prebuildNativeProjects(prebuildDirectory));

  void it('bundles the text recognition model on Android', () => {
    assert.match(
      readGeneratedFile('android/app/build.gradle'),
      /com\.google\.mlkit:text-recognition:/,
    );
  });

  void it('has no INTERNET, microphone or other unexpected permission in an Android release', async () => {
    assert.deepEqual(await listAndroidPermissions('release'), EXPECTED_ANDROID_PERMISSIONS);
  });

  void it('keeps INTERNET in an Android debug build, for Metro', async () => {
    assert.ok((await listAndroidPermissions('debug')).includes('android.permission.INTERNET'));
  });

  void it('turns Android backup off', () => {
    assert.match(
      readGeneratedFile('android/app/src/main/AndroidManifest.xml'),
      /android:allowBackup="false"/,
    );
  });

  void it('declares only the camera and photo library permissions on iOS', () => {
    assert.deepEqual(listIosPermissions('ios/Signover/Info.plist'), EXPECTED_IOS_PERMISSIONS);
  });

  void it('translates each iOS permission text into Spanish', () => {
    assert.deepEqual(
      listIosPermissions('ios/Signover/Supporting/es.lproj/InfoPlist.strings'),
      EXPECTED_IOS_PERMISSIONS,
    );
  });

  for (const platform of ['apple', 'android'] as const) {
    void it(`autolinks store-billing on ${platform}`, () => {
      const packageNames = listLinkedExpoModules(platform).map(({ packageName }) => packageName);
      assert.ok(packageNames.includes('store-billing'), `Linked: ${packageNames.join(', ')}`);
    });
  }
});
