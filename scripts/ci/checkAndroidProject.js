/**
 * Checks the project that `expo prebuild` generated in the working directory.
 * Gradle merges the manifests of the app and its libraries; without the Android
 * SDK, this script takes their union instead. It cannot see the manifests of
 * libraries that Gradle downloads.
 */
const assert = require('node:assert/strict');
const {execSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {AndroidConfig, XML} = require('expo/config-plugins');

const USB_ATTACH_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

const EXPECTED_MODULE_CLASSES = [
  'app.longthrow.bridgeservice.BridgeServiceModule',
  'app.longthrow.usbmidi.UsbMidiModule',
];

const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CHANGE_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WAKE_LOCK',
].map(name => `android.permission.${name}`);

const getName = element => element.$['android:name'];

const listElements = (parents, tagName) =>
  parents.flatMap(parent => parent[tagName] ?? []);

function runAutolinking(command) {
  return JSON.parse(
    execSync(`npx expo-modules-autolinking ${command} -p android --json`),
  );
}

function readManifests(sourceDirectories) {
  return Promise.all(
    sourceDirectories
      .map(directory => path.join(directory, 'src/main/AndroidManifest.xml'))
      .filter(filePath => fs.existsSync(filePath))
      .map(
        async filePath => (await XML.readXMLAsync({path: filePath})).manifest,
      ),
  );
}

function checkAutolinking(expoProjects) {
  const classNames = listElements(expoProjects, 'modules').map(
    ({classifier}) => classifier,
  );
  for (const className of EXPECTED_MODULE_CLASSES) {
    assert.ok(classNames.includes(className), `${className} is not autolinked`);
  }
}

function checkPermissions(manifests) {
  const permissions = listElements(manifests, 'uses-permission');
  const removedNames = permissions
    .filter(permission => permission.$['tools:node'] === 'remove')
    .map(getName);
  const names = permissions
    .map(getName)
    .filter(name => !removedNames.includes(name));
  assert.deepEqual([...new Set(names)].sort(), EXPECTED_PERMISSIONS);
}

function checkService(manifests) {
  const service = listElements(
    listElements(manifests, 'application'),
    'service',
  ).find(element => getName(element).endsWith('.BridgeService'));
  assert.ok(service, 'BridgeService is not declared');
  assert.equal(service.$['android:foregroundServiceType'], 'connectedDevice');
  assert.equal(service.$['android:exported'], 'false');
}

function checkUsb(manifests, appManifest) {
  const features = listElements(manifests, 'uses-feature').map(getName);
  assert.ok(features.includes('android.hardware.usb.host'), 'no USB host');

  const activity = AndroidConfig.Manifest.getMainActivityOrThrow({
    manifest: appManifest,
  });
  const actions = listElements(activity['intent-filter'], 'action');
  assert.ok(actions.map(getName).includes(USB_ATTACH_ACTION), 'no USB filter');
  const metaData = activity['meta-data'].find(
    element => getName(element) === USB_ATTACH_ACTION,
  );
  checkResourceExists(metaData.$['android:resource']);
}

function checkApplication(appManifest) {
  const attributes = appManifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'false');
  checkResourceExists(attributes['android:networkSecurityConfig']);
}

function checkResourceExists(reference) {
  const filePath = `android/app/src/main/res/${reference.slice(1)}.xml`;
  assert.ok(fs.existsSync(filePath), `${filePath} does not exist`);
}

function checkPackaging() {
  const properties = fs.readFileSync('android/gradle.properties', 'utf8');
  assert.match(properties, /^expo\.useLegacyPackaging=true$/m);
  assert.match(properties, /^reactNativeArchitectures=arm64-v8a,armeabi-v7a$/m);
}

async function checkProject() {
  const expoProjects = listElements(
    runAutolinking('resolve').modules,
    'projects',
  );
  const {dependencies} = runAutolinking('react-native-config');
  const [appManifest] = await readManifests(['android/app']);
  const libraryManifests = await readManifests([
    ...expoProjects.map(({sourceDir}) => sourceDir),
    ...Object.values(dependencies).map(
      ({platforms}) => platforms.android.sourceDir,
    ),
  ]);
  const manifests = [appManifest, ...libraryManifests];

  checkAutolinking(expoProjects);
  checkPermissions(manifests);
  checkService(manifests);
  checkUsb(manifests, appManifest);
  checkApplication(appManifest);
  checkPackaging();
  console.log(`Checked autolinking and ${manifests.length} manifests.`);
}

checkProject();
