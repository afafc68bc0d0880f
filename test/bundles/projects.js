import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MOBILE, PACKAGES, readText } from './tools.js';

const filesIn = (folder) => readdirSync(path.join(MOBILE, folder));
const bytesOf = (folder, file) => readFileSync(path.join(MOBILE, folder, file));

for (const [kind, androidFolder] of Object.entries({ fonts: 'assets/fonts', sounds: 'res/raw' })) {
  const source = `assets/${kind}`;

  test(`Android has today's ${kind}`, () => {
    const copy = `android/app/src/main/${androidFolder}`;
    assert.deepEqual(filesIn(copy), filesIn(source));
    for (const file of filesIn(source)) {
      assert.ok(bytesOf(copy, file).equals(bytesOf(source, file)), `${file} differs: run npm run assets`);
    }
  });

  test(`the Xcode target copies the ${kind}`, () => {
    const project = readText('ios/Kettlehour.xcodeproj/project.pbxproj');
    const missing = filesIn(source).filter((file) => !project.includes(`/* ${file} in Resources */,`));
    assert.deepEqual(missing, []);
  });
}

test('iOS registers every font', () => {
  const fonts = [...filesIn('assets/fonts').filter((file) => file.endsWith('.ttf')), 'MaterialDesignIcons.ttf'];
  assert.deepEqual(readText('ios/Kettlehour/Info.plist').match(/[\w-]+\.ttf/g), fonts);
});

test('both projects declare what cues need on a locked phone', () => {
  assert.match(readText('ios/Kettlehour/Info.plist'), /UIBackgroundModes<\/key>\s*<array>\s*<string>audio</);

  const library = readText(PACKAGES, 'react-native-background-actions/android/src/main/AndroidManifest.xml');
  const service = library.match(/package="(.+?)"/)[1] + library.match(/<service android:name="(.+?)"/)[1];
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  assert.match(manifest, new RegExp(`"${service}"\\s+android:foregroundServiceType="mediaPlayback"`));
  for (const permission of ['FOREGROUND_SERVICE_MEDIA_PLAYBACK', 'MODIFY_AUDIO_SETTINGS']) {
    assert.ok(manifest.includes(`"android.permission.${permission}"`), permission);
  }
});

test('every package path in the Gradle files exists', () => {
  const scripts = ['settings.gradle', 'build.gradle', 'app/build.gradle'].map((file) => readText('android', file));
  const paths = scripts.join().match(/(?<=node_modules\/)[^"%]+/g);
  const missing = paths.filter((inPackages) => !existsSync(path.join(PACKAGES, inPackages)));
  assert.deepEqual(missing, []);
});
