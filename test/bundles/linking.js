import assert from 'node:assert/strict';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { MOBILE, PACKAGES, SCRATCH, reactNative, readText, run } from './tools.js';

const { project, dependencies: linked } = JSON.parse(await reactNative(['config']));

const nativeLibraries = Object.keys(JSON.parse(readText('package.json')).dependencies).filter((name) =>
  existsSync(path.join(PACKAGES, name, 'android')),
);
const hasFirebaseFile = existsSync(path.join(MOBILE, 'ios/GoogleService-Info.plist'));
const belongsOn = (platform, name) => platform === 'android' || hasFirebaseFile || !name.includes('firebase');

test('autolinking finds both projects', () => {
  assert.equal(project.android.applicationId, 'app.kettlehour');
  assert.match(project.ios.xcodeProject.name, /^Kettlehour\./);
});

test('autolinking keeps notifee out of release builds', () => {
  const { android, ios } = linked['@notifee/react-native'].platforms;
  assert.equal(android, null);
  assert.deepEqual(ios.configurations, ['Debug']);
});

for (const platform of ['android', 'ios']) {
  const expected = nativeLibraries.filter((name) => belongsOn(platform, name));

  test(`autolinking links the native libraries on ${platform}`, () => {
    const found = nativeLibraries.filter((name) => linked[name]?.platforms[platform]);
    assert.deepEqual(found, expected);
  });

  test(`codegen writes each library's interface on ${platform}`, async () => {
    const output = path.join(SCRATCH, `codegen-${platform}`);
    const codegen = path.join(PACKAGES, 'react-native/scripts/generate-codegen-artifacts.js');
    await run(process.execPath, [codegen, '--path', '.', '--targetPlatform', platform, '--outputPath', output]);

    const written = readdirSync(output, { recursive: true }).join();
    const specs = expected
      .map((name) => JSON.parse(readText(PACKAGES, name, 'package.json')).codegenConfig)
      .filter((config) => config && !config.includesGeneratedCode)
      .map((config) => config.name);
    const missing = specs.filter((spec) => !written.includes(spec));
    assert.ok(specs.includes('RNSoundSpec'));
    assert.deepEqual(missing, []);
  });
}
