import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { TPP_MIME_TYPE, TPP_UTI } from '../src/services/presetFiles/presetFiles';

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const [application] = manifest.application;

function readPermissionText(language) {
  return JSON.parse(readFileSync(config.locales[language], 'utf8')).ios
    .NSLocationWhenInUseUsageDescription;
}

describe('iOS', () => {
  test('exports the .tpp type that the app shares', () => {
    expect(infoPlist.UTExportedTypeDeclarations).toMatchObject([
      {
        UTTypeIdentifier: TPP_UTI,
        UTTypeConformsTo: ['public.data', 'public.content'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['tpp'],
          'public.mime-type': [TPP_MIME_TYPE],
        },
      },
    ]);
  });

  test('opens .tpp files as copies', () => {
    expect(infoPlist).toMatchObject({
      CFBundleDocumentTypes: [{ LSItemContentTypes: [TPP_UTI] }],
      LSSupportsOpeningDocumentsInPlace: false,
    });
  });

  test('asks for foreground location and nothing else', () => {
    // expo-dev-client adds the local network text, and a build phase strips it from a release.
    const usageKeys = Object.keys(infoPlist).filter(
      (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );

    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('asks for approximate location', () => {
    expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('has no background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('has the permission text in English and Japanese', () => {
    expect(readPermissionText('en')).toBe(infoPlist.NSLocationWhenInUseUsageDescription);
    expect(readPermissionText('ja')).toContain('位置情報');
  });

  test('includes presets in backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('declares English and Japanese', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
  });
});

describe('Android', () => {
  const getPermissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  test('opens .tpp files by MIME type and by path', () => {
    const viewData = application.activity[0]['intent-filter']
      .filter(({ action }) => action[0].$['android:name'] === 'android.intent.action.VIEW')
      .flatMap(({ data }) =>
        data.map(({ $ }) => $['android:pathPattern'] ?? $['android:mimeType']),
      );

    expect(viewData).toEqual(
      expect.arrayContaining([TPP_MIME_TYPE, 'application/octet-stream', '.*\\\\.tpp']),
    );
  });

  test('requests only approximate location, the network and vibration', () => {
    expect(getPermissions(false)).toEqual(['ACCESS_COARSE_LOCATION', 'INTERNET', 'VIBRATE']);
  });

  test('removes the needless permissions that libraries add', () => {
    expect(getPermissions(true)).toEqual(
      expect.arrayContaining([
        'ACCESS_FINE_LOCATION',
        'READ_EXTERNAL_STORAGE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('includes presets in backups', () => {
    expect(application.$['android:allowBackup']).toBe('true');
  });

  test('declares its languages', () => {
    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
  });
});
