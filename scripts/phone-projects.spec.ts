import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import config from '../capacitor.config';

const read = (path) => readFileSync(path, 'utf8');

it('Android asks only for the network, and is not backed up', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest.match(/android\.permission\.\w+/g)).toEqual(['android.permission.INTERNET']);
  expect(manifest).toContain('android:allowBackup="false"');
});

it('iOS asks for no permission', () => {
  expect(read('ios/App/App/Info.plist')).not.toContain('UsageDescription');
});

it("both projects carry the app's id", () => {
  expect(read('android/app/build.gradle')).toContain(`applicationId "${config.appId}"`);
  expect(read('ios/App/App.xcodeproj/project.pbxproj')).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${config.appId};`);
});
