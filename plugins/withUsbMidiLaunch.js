const {AndroidConfig, withAndroidManifest} = require('expo/config-plugins');
const withXmlResource = require('./withXmlResource');

const ATTACH_ACTION = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';
const RESOURCE_NAME = 'usb_midi_device_filter';

// Matches the devices that services/usbMidiDevices.js accepts.
const DEVICE_FILTER = `<?xml version="1.0" encoding="utf-8"?>
<resources>
  <!-- Audio class, MIDI streaming subclass. -->
  <usb-device class="1" subclass="3" />
  <!-- Roland (0x0582), vendor-specific class. -->
  <usb-device vendor-id="1410" class="255" />
</resources>
`;

/**
 * Makes Android offer the app when a USB-MIDI interface is attached. This is
 * also the only way to a USB permission that lasts after the cable is pulled.
 */
module.exports = function withUsbMidiLaunch(config) {
  config = withXmlResource(config, {
    name: RESOURCE_NAME,
    contents: DEVICE_FILTER,
  });
  return withAndroidManifest(config, modConfig => {
    addAttachFilter(
      AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults),
    );
    return modConfig;
  });
};

function addAttachFilter(activity) {
  const metaData = activity['meta-data'] ?? [];
  if (metaData.some(entry => entry.$['android:name'] === ATTACH_ACTION)) {
    return;
  }
  activity['intent-filter'] = [
    ...(activity['intent-filter'] ?? []),
    {action: [{$: {'android:name': ATTACH_ACTION}}]},
  ];
  activity['meta-data'] = [
    ...metaData,
    {
      $: {
        'android:name': ATTACH_ACTION,
        'android:resource': `@xml/${RESOURCE_NAME}`,
      },
    },
  ];
}
