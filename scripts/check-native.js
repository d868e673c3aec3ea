// Generates the Android and iOS projects in a copy of the app, and checks what they ask of a phone.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { scratchFolder } from './lib/files.js';
import { app, expo, installed, node, root } from './lib/programs.js';

const copy = join(scratchFolder(), 'app');
const local = /^(android|ios|dist|\.env|\.expo)/;
cpSync(app, copy, { recursive: true, filter: (path) => !local.test(relative(app, path)) });
symlinkSync(join(root, 'node_modules'), join(copy, '../node_modules'), 'junction');

const read = (path) => readFileSync(join(copy, path), 'utf8');
const SETTINGS = {
  API_URL: 'https://records.example.org',
  DEPARTMENT_NAME: 'Forest Department',
  DEPARTMENT_NAME_HI: 'वन विभाग',
  HELP_CONTACT: 'room 12',
  HELP_CONTACT_HI: 'कमरा 12',
  APP_LANGUAGE: 'hi',
};
const unset = Object.fromEntries(Object.keys(SETTINGS).map((name) => [name, '']));
const expoSays = (args, env, nodeOptions = []) =>
  node([...nodeOptions, installed('expo/bin/cli'), ...args], {
    cwd: copy,
    stdio: 'pipe',
    encoding: 'utf8',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...unset, ...env },
  });

/** What the app's manifest and those of its linked libraries ask for, less what the app's removes. */
function androidPermissions(manifest) {
  const linking = installed('expo/bin/autolinking');
  const ask = (command) =>
    JSON.parse(
      node([linking, command, '--platform', 'android', '--json'], { stdio: 'pipe', cwd: app }).stdout,
    );
  const libraries = [
    ...ask('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(ask('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ];
  const manifests = libraries
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((file) => readFileSync(file, 'utf8'));
  const tags = [manifest, ...manifests].join().match(/<uses-permission[^>]*>/g);
  const name = (tag) => /android:name="([^"]*)"/.exec(tag)[1];
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(name);
  return [...new Set(tags.map(name))].filter((permission) => !removed.includes(permission)).sort();
}

function checkAndroid() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  assert.deepEqual(androidPermissions(manifest), [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
  ]);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.match(manifest, /android:configChanges="[^"]*locale/, 'A change of language restarts nothing');
  assert.match(manifest, /@drawable\/notification_icon/);
  assert.match(read('android/app/build.gradle'), /applicationId 'org\.example\.forests'/);
  assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /<monochrome/);
  assert.match(read('android/app/src/main/res/values/colors.xml'), /"splashscreen_background">#002957/);
  assert.match(read('android/app/src/main/res/values/strings.xml'), /user_interface_style"[^>]*>light/);
  assert.ok(!existsSync(join(copy, 'android/app/google-services.json')), 'Firebase stays unconfigured');
}

function checkIos() {
  const info = read('ios/EmployeeRecords/Info.plist');
  assert.doesNotMatch(info, /UsageDescription|UIBackgroundModes/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
  assert.match(info, /UIUserInterfaceStyle<\/key>\s*<string>Light/);
  assert.doesNotMatch(read('ios/EmployeeRecords/EmployeeRecords.entitlements'), /<key>/);
}

function checkSettings() {
  const extra = (env) => JSON.parse(expoSays(['config', '--type', 'public', '--json'], env).stdout).extra;
  assert.deepEqual(extra({}), {});
  assert.deepEqual(extra({ ...SETTINGS, CONFIGURATION: 'Release' }), {
    apiUrl: SETTINGS.API_URL,
    departmentName: SETTINGS.DEPARTMENT_NAME,
    departmentNameHi: SETTINGS.DEPARTMENT_NAME_HI,
    helpContact: SETTINGS.HELP_CONTACT,
    helpContactHi: SETTINGS.HELP_CONTACT_HI,
    language: SETTINGS.APP_LANGUAGE,
  });
}

/** `export:embed` is the step that Gradle and Xcode run to put the JavaScript into a release. */
function checkReleaseNeedsHttps() {
  const embed = ['export:embed', '--platform', 'android', '--dev', 'false', '--entry-file', 'index.ts'];
  embed.push('--bundle-output', join(copy, 'bundle'));
  const [, envFile] = /"--env-file=" \+ rootProject\.file\("(.*)"\)/.exec(read('android/app/build.gradle'));
  const asGradle = expoSays(embed, {}, [`--env-file=${join(copy, 'android', envFile)}`]);
  const asXcode = expoSays(embed, { CONFIGURATION: 'Release', API_URL: 'http://records.example.org' });
  for (const { status, stderr } of [asGradle, asXcode]) {
    assert.equal(status, 1);
    assert.match(stderr, /A release build needs an https:\/\/ address/);
  }
}

expo('generate the native projects', ['prebuild', '--no-install'], {
  cwd: copy,
  env: { APP_ID: 'org.example.forests' },
});
checkAndroid();
checkIos();
checkSettings();
checkReleaseNeedsHttps();
console.log('The Android and iOS projects have the intended permissions and settings.');
