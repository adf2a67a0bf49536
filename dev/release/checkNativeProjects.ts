/** Generates ios/ and android/, and asserts what the stores and the privacy promise rely on. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_MICROPHONE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
  'com.android.vending.BILLING',
];

/** The dev client removes its local network key from release builds. */
const EXPECTED_IOS_USAGE_KEYS = ['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription'];

function readPropertyList(filePath: string): string {
  return readFileSync(filePath, 'utf8').replace(/>\s+</g, '><');
}

function checkIosProject(): void {
  const info = readPropertyList('ios/Howlscout/Info.plist');
  assert.match(info, /NSMicrophoneUsageDescription<\/key><string>Howlscout listens/);
  assert.match(info, /UIBackgroundModes<\/key><array><string>audio<\/string><\/array>/);
  assert.deepEqual(info.match(/\w+UsageDescription/g)?.sort(), EXPECTED_IOS_USAGE_KEYS);

  const privacyManifest = readPropertyList('ios/Howlscout/PrivacyInfo.xcprivacy');
  assert.match(privacyManifest, /NSPrivacyTracking<\/key><false\/>/);
  assert.match(privacyManifest, /NSPrivacyCollectedDataTypes<\/key><array\/>/);
  assert.match(privacyManifest, /NSPrivacyAccessedAPICategoryDiskSpace/);
}

async function checkAndroidProject(): Promise<void> {
  const { Manifest } = AndroidConfig;
  const document = await Manifest.readAndroidManifestAsync(
    'android/app/src/main/AndroidManifest.xml',
  );
  const permissions = document.manifest['uses-permission']
    ?.filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  assert.deepEqual(permissions?.sort(), EXPECTED_ANDROID_PERMISSIONS);

  assert.match(readFileSync('android/gradle.properties', 'utf8'), /AsyncStorage_db_size_in_MB=/);

  const application = Manifest.getMainApplicationOrThrow(document);
  assert.equal(application.$['android:allowBackup'], 'false');
  assert.deepEqual(
    application.service?.map(({ $ }) => ({ ...$ })),
    [
      {
        'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
        'android:foregroundServiceType': 'microphone',
        'android:stopWithTask': 'false',
      },
    ],
  );
}

execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
checkIosProject();
void checkAndroidProject().then(() => console.log('The native projects are as expected.'));
