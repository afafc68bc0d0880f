import assert from 'node:assert/strict';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PACKAGES, ROOT, SCRATCH, reactNative, readText, run } from './tools.js';

const SERVER_URL = 'https://bundle-check.example';
const HERMESC = path.join(
  PACKAGES,
  'hermes-compiler/hermesc',
  { linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform],
);

const SEEDS = new URL('../../dev/seeds/', import.meta.url);
const seedFiles = readdirSync(SEEDS).filter((file) => file.endsWith('.js'));
const seeds = await Promise.all(seedFiles.map((file) => import(new URL(file, SEEDS))));
const loginWords = seeds.flatMap(({ logins = [] }) => logins).flatMap(({ email, password }) => [email, password]);

const isTooling = (file) =>
  file.includes('node_modules/')
    ? /\/(@notifee|react-native-web|html2canvas-pro)\//.test(file)
    : /(^|\/)(dev|test|__tests__|bench)\//.test(file);

const [included, excluded] = readText('android/app/build.gradle')
  .match(/bundleSources = fileTree\("..\/..\/.."\) {\s+include (.+)\s+exclude (.+)[^]+inputs.files\(bundleSources\)/)
  .slice(1)
  .map((paths) => JSON.parse(`[${paths}]`));

const isWatchedByGradle = (file) => {
  const input = file.includes('node_modules/') ? 'package-lock.json' : file;
  const isUnder = (start) => input.startsWith(start);
  return included.some(isUnder) && !excluded.some(isUnder);
};

for (const platform of ['android', 'ios']) {
  test(`the ${platform} release bundle`, async (t) => {
    const bundle = path.join(SCRATCH, `${platform}.js`);
    const outputs = ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`];
    // As Gradle and Xcode call it. Metro's cache would keep an earlier run's settings.
    const options = ['--dev', 'false', '--minify', 'false', '--reset-cache', '--entry-file', 'index.js'];
    await reactNative(['bundle', '--platform', platform, ...options, ...outputs], { SERVER_URL });

    const code = readText(bundle);
    const { sources } = JSON.parse(readText(`${bundle}.map`));
    const files = sources.map((source) => path.relative(ROOT, source).replaceAll(path.sep, '/'));

    await t.test('holds the app and the server address from the settings', () => {
      assert.ok(files.includes('mobile/App.js'));
      assert.ok(code.includes(SERVER_URL));
    });

    await t.test('holds no dev or test code and no notifee', () => assert.deepEqual(files.filter(isTooling), []));

    await t.test('is made only of files whose change makes Gradle bundle again', () => {
      const onDisk = files.filter((file) => existsSync(path.join(ROOT, file)));
      const unwatched = [...onDisk, 'mobile/.env'].filter((file) => !isWatchedByGradle(file));
      assert.deepEqual(unwatched, []);
    });

    await t.test('holds no test login', () => {
      const leaked = loginWords.filter((word) => code.includes(word));
      assert.notEqual(loginWords.length, 0);
      assert.deepEqual(leaked, []);
    });

    await t.test('compiles with hermesc', async () => {
      await run(HERMESC, ['-w', '-O', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);
      const { size } = statSync(`${bundle}.hbc`);
      assert.ok(size > 0);
      t.diagnostic(`${files.length} modules, ${(size / 1e6).toFixed(1)} MB of bytecode`);
    });
  });
}
