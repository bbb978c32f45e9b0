import { execFileSync } from 'node:child_process';

import englishTexts from '../locales/en.json';
import japaneseTexts from '../locales/ja.json';

function runExpoTool(toolArguments) {
  return JSON.parse(
    execFileSync('npx', [...toolArguments, '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }),
  );
}

const config = runExpoTool(['expo', 'config', '--type', 'introspect']);
const { ios, android } = config._internal.modResults;

describe('Android', () => {
  function getPermissions(isBlocked) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  }

  it.each([
    'RECEIVE_BOOT_COMPLETED',
    'POST_NOTIFICATIONS',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'VIBRATE',
  ])('declares %s', (permission) => {
    expect(getPermissions(false)).toContain(permission);
  });

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_SETTINGS', 'SYSTEM_ALERT_WINDOW'])(
    'blocks %s',
    (permission) => {
      expect(getPermissions(true)).toContain(permission);
    },
  );

  it('declares WRITE_EXTERNAL_STORAGE only up to API level 28', () => {
    expect(android.manifest.manifest['uses-permission']).toContainEqual({
      $: expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    });
  });

  it('does not declare background location', () => {
    expect(getPermissions(false)).not.toContain('ACCESS_BACKGROUND_LOCATION');
  });

  it('raises the database cap to 64 MB', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });

  it('includes the data in the backup of the phone', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  });
});

describe('iOS', () => {
  it('runs only audio and location in the background', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  it('has a motion usage text', () => {
    expect(ios.infoPlist.NSMotionUsageDescription).toBe(englishTexts.ios.NSMotionUsageDescription);
  });

  it('has no microphone usage text', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  it('has every permission text in Japanese', () => {
    expect(Object.keys(japaneseTexts.ios)).toEqual(Object.keys(englishTexts.ios));
  });

  it('includes the data in the backup of the phone', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });
});

it('has no sitemap route', () => {
  expect(config.extra.router.sitemap).toBe(false);
});

it.each([
  ['apple', ['thermal-state']],
  ['android', ['thermal-state', 'background-timer']],
])('links the local modules on %s', (platform, moduleNames) => {
  const { modules } = runExpoTool(['expo-modules-autolinking', 'resolve', '--platform', platform]);

  expect(modules.map((module) => module.packageName)).toEqual(expect.arrayContaining(moduleNames));
});
