const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const {AndroidConfig, XML, compileModsAsync} = require('expo/config-plugins');
const withLoopbackCleartext = require('../../plugins/withLoopbackCleartext');
const withUsbMidiLaunch = require('../../plugins/withUsbMidiLaunch');

const ATTACH_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const MINIMAL_MANIFEST = `
<manifest xmlns:android="http://schemas.android.com/apk/res/android">
  <application android:name=".MainApplication">
    <activity android:name=".MainActivity" />
  </application>
</manifest>`;

let projectRoot;

const getSourcePath = file => path.join(projectRoot, 'android/app/src', file);
const readXml = file => XML.readXMLAsync({path: getSourcePath(file)});

async function applyPlugin(plugin) {
  await compileModsAsync(plugin({name: 'Test', slug: 'test'}), {
    projectRoot,
    platforms: ['android'],
  });
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    getSourcePath('main/AndroidManifest.xml'),
  );
}

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'longthrow-plugins-'));
  fs.mkdirSync(getSourcePath('main'), {recursive: true});
  fs.writeFileSync(getSourcePath('main/AndroidManifest.xml'), MINIMAL_MANIFEST);
});

afterEach(() => fs.rmSync(projectRoot, {recursive: true}));

describe('withUsbMidiLaunch', () => {
  test('adds one attach filter, however often it runs', async () => {
    await applyPlugin(withUsbMidiLaunch);
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      await applyPlugin(withUsbMidiLaunch),
    );
    expect(activity['intent-filter']).toEqual([
      {action: [{$: {'android:name': ATTACH_ACTION}}]},
    ]);
  });

  test('refers to a filter for MIDI and Roland devices', async () => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(
      await applyPlugin(withUsbMidiLaunch),
    );
    const resource = activity['meta-data'][0].$['android:resource'].slice(1);
    const {resources} = await readXml(`main/res/${resource}.xml`);
    expect(resources['usb-device'].map(device => device.$)).toEqual([
      {class: '1', subclass: '3'},
      {'vendor-id': String(0x0582), class: '255'},
    ]);
  });
});

describe('withLoopbackCleartext', () => {
  async function readPolicy(sourceSet) {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      await applyPlugin(withLoopbackCleartext),
    );
    const resource = application.$['android:networkSecurityConfig'].slice(1);
    const document = await readXml(`${sourceSet}/res/${resource}.xml`);
    return document['network-security-config'];
  }

  test('allows cleartext only to loopback in a release build', async () => {
    expect(await readPolicy('main')).toEqual({
      'base-config': [{$: {cleartextTrafficPermitted: 'false'}}],
      'domain-config': [
        {
          $: {cleartextTrafficPermitted: 'true'},
          domain: [{$: {includeSubdomains: 'false'}, _: '127.0.0.1'}],
        },
      ],
    });
  });

  test('allows cleartext to any host in a debug build', async () => {
    expect(await readPolicy('debug')).toEqual({
      'base-config': [{$: {cleartextTrafficPermitted: 'true'}}],
    });
  });
});
