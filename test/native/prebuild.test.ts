import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { runPrebuild } from './run-prebuild';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
const bundleTypeIdentifier = 'app.safetyaudit.auditbundle';

beforeAll(() => runPrebuild(outputDirectory));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readOutput(relativePath: string) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

describe('Android project', () => {
  function readManifest(sourceSet: 'main' | 'release') {
    return AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(outputDirectory, `android/app/src/${sourceSet}/AndroidManifest.xml`),
    );
  }

  async function listPermissions(sourceSet: 'main' | 'release', action: 'add' | 'remove') {
    const { manifest } = await readManifest(sourceSet);
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === (action === 'remove'))
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  async function readMainActivity() {
    return AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest('main'));
  }

  async function listViewFilterData() {
    const filters = (await readMainActivity())['intent-filter'] ?? [];
    return filters
      .filter(({ action }) => action?.[0]?.$['android:name'] === 'android.intent.action.VIEW')
      .flatMap(({ data = [] }) => data.map(({ $ }) => $));
  }

  function readMainActivitySource() {
    return readOutput('android/app/src/main/java/app/safetyaudit/mobile/MainActivity.kt');
  }

  it('names the app Safety Audit', () => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="app_name">Safety Audit</string>',
    );
  });

  it('locks the orientation to portrait', async () => {
    expect((await readMainActivity()).$['android:screenOrientation']).toBe('portrait');
  });

  it('follows the system theme', () => {
    expect(readOutput('android/app/src/main/res/values/strings.xml')).toMatch(
      /user_interface_style"[^>]*>automatic</,
    );
  });

  it('removes INTERNET from the release build', async () => {
    expect(await listPermissions('release', 'remove')).toContain('INTERNET');
  });

  it('keeps INTERNET in debug builds, which load from Metro', async () => {
    expect(await listPermissions('main', 'add')).toContain('INTERNET');
  });

  it('adds only the vibration and legacy camera storage permissions to a release', async () => {
    const removedPermissions = await listPermissions('release', 'remove');
    const addedPermissions = await listPermissions('main', 'add');

    expect(addedPermissions.filter((name) => !removedPermissions.includes(name))).toEqual([
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'com.google.android.c2dm.permission.RECEIVE'])(
    'blocks %s when a library declares it',
    async (permission) => {
      expect(await listPermissions('main', 'remove')).toContain(permission);
    },
  );

  it('disables the operating system backup', async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await readManifest('main'),
    );

    expect(application.$['android:allowBackup']).toBe('false');
  });

  it.each(['application/octet-stream', 'application/x-auditbundle'])(
    'opens a content URI of type %s',
    async (mimeType) => {
      expect(await listViewFilterData()).toContainEqual({
        'android:scheme': 'content',
        'android:mimeType': mimeType,
      });
    },
  );

  it('opens a content URI of any type that ends in .auditbundle', async () => {
    expect(await listViewFilterData()).toContainEqual({
      'android:scheme': 'content',
      'android:host': '*',
      'android:mimeType': '*/*',
      'android:pathPattern': '.*\\\\.auditbundle',
    });
  });

  it('registers no deep link scheme', async () => {
    const schemes = (await listViewFilterData()).map((data) => data['android:scheme']);

    expect(new Set(schemes)).toEqual(new Set(['content']));
  });

  it('stores an intent that arrives before JavaScript has loaded', () => {
    expect(readMainActivitySource()).toMatch(/fun onNewIntent\(.*\{\s+setIntent\(intent\)/);
  });

  it('clears the launch URL of a restored activity', () => {
    expect(readMainActivitySource()).toMatch(/savedInstanceState != null.*intent\.data = null/);
  });

  it.each([
    'mipmap-xxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxhdpi/notification_icon.png',
    'drawable-xxhdpi/splashscreen_logo.png',
    'drawable-night-xxhdpi/splashscreen_logo.png',
  ])('generates %s', (resourcePath) => {
    expect(existsSync(path.join(outputDirectory, 'android/app/src/main/res', resourcePath))).toBe(
      true,
    );
  });
});

describe('iOS project', () => {
  function readInfoPlist() {
    return plist.parse(readOutput('ios/SafetyAudit/Info.plist'));
  }

  it('names the app Safety Audit', () => {
    expect(readInfoPlist().CFBundleDisplayName).toBe('Safety Audit');
  });

  it('locks the orientation to portrait', () => {
    expect(readOutput('ios/SafetyAudit/Info.plist')).not.toContain('Landscape');
  });

  it('targets iPhone and iPad', () => {
    expect(readOutput('ios/SafetyAudit.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });

  it('follows the system theme', () => {
    expect(readInfoPlist().UIUserInterfaceStyle).toBe('Automatic');
  });

  it('declares no permission besides camera, photos and the debug-only local network', () => {
    const usageKeys = Object.keys(readInfoPlist()).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'])(
    'states the purpose in %s',
    (key) => {
      expect(readInfoPlist()[key]).toContain('findings');
    },
  );

  it('has no push entitlement', () => {
    expect(readOutput('ios/SafetyAudit/SafetyAudit.entitlements')).not.toContain('aps-environment');
  });

  it('exports a type for the .auditbundle extension', () => {
    expect(readInfoPlist().UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: bundleTypeIdentifier,
        UTTypeTagSpecification: { 'public.filename-extension': ['auditbundle'] },
      },
    ]);
  });

  it('owns the audit bundle document type', () => {
    expect(readInfoPlist().CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Owner', LSItemContentTypes: [bundleTypeIdentifier] },
    ]);
  });

  it('receives a copy of an opened document', () => {
    expect(readInfoPlist().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  it('omits the scheme that the development client would generate', () => {
    expect(readOutput('ios/SafetyAudit/Info.plist')).not.toContain('exp+');
  });

  it('adopts the scene lifecycle', () => {
    expect(readInfoPlist()).toHaveProperty('UIApplicationSceneManifest');
  });
});
