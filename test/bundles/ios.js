import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import plist from 'plist';
import { MOBILE, ROOT, readText } from './tools.js';

const APP = 'ios/Kettlehour';
const info = plist.parse(readText(APP, 'Info.plist'));
const project = readText('ios/Kettlehour.xcodeproj/project.pbxproj');
const appDelegate = readText(APP, 'AppDelegate.swift');

test('the Xcode target compiles every Swift file', () => {
  const sources = readdirSync(path.join(MOBILE, APP)).filter((file) => file.endsWith('.swift'));
  assert.deepEqual(project.match(/\w+\.swift(?= in Sources \*\/,)/g), sources);
});

test('the Xcode project defines each object that it names, once', () => {
  const defined = project.match(/(?<=^\t\t)[\dA-F]{24}/gm);
  const named = new Set(project.match(/\b[\dA-F]{24}\b/g));
  assert.deepEqual(defined.toSorted(), [...named].toSorted());
});

test('iOS has one scene, whose delegate makes the window and starts the app in it', () => {
  const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } = info.UIApplicationSceneManifest;
  const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  const [module, name] = scene.UISceneDelegateClassName.split('.');
  const delegate = readText(APP, `${name}.swift`);

  assert.equal(UIApplicationSupportsMultipleScenes, false);
  assert.equal(module, '$(PRODUCT_MODULE_NAME)');
  for (const step of [
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
    'window = UIWindow(windowScene:',
    'app.window = window',
    `startReactNative(withModuleName: "${JSON.parse(readText('app.json')).name}", in: window`,
  ]) {
    assert.ok(delegate.includes(step), step);
  }
});

test('the app delegate holds the window for libraries, and nothing that a scene takes over', () => {
  assert.match(appDelegate, /var window: UIWindow\?/);
  assert.doesNotMatch(appDelegate, /UIWindow\(|startReactNative|open url:|continue userActivity:/);
  assert.doesNotMatch(appDelegate, /func application\w+(Active|Background|Foreground)/);
});

test('the Podfile raises every pod target to the oldest iOS that React Native supports', () => {
  const [, afterInstall] = readText('ios/Podfile').split('react_native_post_install');
  assert.match(afterInstall, /pods_project\.targets\.each.+min_ios_version_supported.+_DEPLOYMENT_TARGET'\] = /s);
});

test('the privacy manifest declares what the manual tells an operator to declare', () => {
  const [table] = readText(ROOT, 'docs/phones.md').match(/^\| Collected.+?(?=\n\n)/ms);
  const rows = table.split('\n').slice(2);
  const inManual = rows.flatMap((row) => {
    const labels = row.split('|')[2].replaceAll(' ', '').toLowerCase().split(',');
    return labels.map((label) => ({ label, isLinked: row !== rows.at(-1), tracks: false }));
  });
  const declared = plist.parse(readText(APP, 'PrivacyInfo.xcprivacy')).NSPrivacyCollectedDataTypes.map((type) => ({
    label: type.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', '').toLowerCase(),
    isLinked: type.NSPrivacyCollectedDataTypeLinked,
    tracks: type.NSPrivacyCollectedDataTypeTracking,
  }));
  assert.deepEqual(declared, inManual);
});
