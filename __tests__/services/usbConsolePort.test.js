import {createUsbConsolePort} from '../../services/usbConsolePort';
import createFakeNativeModule from './createFakeNativeModule';
import {buildUsbDevice} from './usbDeviceFixtures';

const device = buildUsbDevice();
const unpermittedDevice = buildUsbDevice({hasPermission: false});

function createFixture(devices) {
  const usbMidi = createFakeNativeModule({
    listDevices: jest.fn(() => devices),
    requestPermission: jest.fn(async () => {}),
    open: jest.fn(async () => {}),
    write: jest.fn(async () => {}),
    close: jest.fn(async () => {}),
  });
  const port = createUsbConsolePort(usbMidi);
  const onDetach = jest.fn();
  port.onDetach(onDetach);

  function setDevices(newDevices) {
    usbMidi.listDevices.mockReturnValue(newDevices);
    usbMidi.emit('onDevicesChange');
  }

  return {usbMidi, port, onDetach, setDevices};
}

async function createOpenFixture() {
  const fixture = createFixture([device]);
  await fixture.port.open();
  return fixture;
}

describe('state', () => {
  test.each([
    ['none', []],
    ['permissionNeeded', [unpermittedDevice]],
    ['found', [device]],
  ])('starts as %s', (status, devices) => {
    expect(createFixture(devices).port.getState().status).toBe(status);
  });

  test('is connected, with the device name, once open', async () => {
    const {port} = await createOpenFixture();
    expect(port.getState()).toEqual({
      status: 'connected',
      deviceName: 'USB MIDI Interface',
      errorMessage: null,
    });
  });

  test('is published only when it changes', () => {
    const {port, setDevices} = createFixture([]);
    const listener = jest.fn();
    port.onStateChange(listener);
    setDevices([device]);
    setDevices([device]);
    expect(listener.mock.calls).toEqual([[port.getState()]]);
  });
});

describe('permission', () => {
  test('is requested for the attached device', async () => {
    const {port, usbMidi} = createFixture([unpermittedDevice]);
    await port.requestPermission();
    expect(usbMidi.requestPermission).toHaveBeenCalledWith(device.id);
  });

  test('leads to found when granted', () => {
    const {port, usbMidi} = createFixture([unpermittedDevice]);
    usbMidi.listDevices.mockReturnValue([device]);
    usbMidi.emit('onPermissionResult', {deviceId: device.id, isGranted: true});
    expect(port.getState().status).toBe('found');
  });

  test('leads to denied when refused', () => {
    const {port, usbMidi} = createFixture([unpermittedDevice]);
    usbMidi.emit('onPermissionResult', {deviceId: device.id, isGranted: false});
    expect(port.getState().status).toBe('denied');
  });

  test('is needed again when a denied device is reattached', () => {
    const {port, usbMidi, setDevices} = createFixture([unpermittedDevice]);
    usbMidi.emit('onPermissionResult', {deviceId: device.id, isGranted: false});
    setDevices([{...unpermittedDevice, id: 'reattached'}]);
    expect(port.getState().status).toBe('permissionNeeded');
  });
});

describe('open', () => {
  test('rejects without permission', async () => {
    const {port} = createFixture([unpermittedDevice]);
    await expect(port.open()).rejects.toThrow('status is permissionNeeded');
  });

  test('reports a native failure in the state', async () => {
    const {port, usbMidi} = createFixture([device]);
    usbMidi.open.mockRejectedValue(new Error('cannot claim'));
    await expect(port.open()).rejects.toThrow('cannot claim');
    expect(port.getState()).toMatchObject({
      status: 'found',
      errorMessage: 'cannot claim',
    });
  });

  test('rejects when the device is detached meanwhile', async () => {
    const {port, setDevices} = createFixture([device]);
    const opening = port.open();
    setDevices([]);
    await expect(opening).rejects.toThrow('closed while opening');
  });
});

describe('transfer', () => {
  test('send writes packets', async () => {
    const {port, usbMidi} = await createOpenFixture();
    await port.send(Uint8Array.of(0xc0, 5));
    expect(usbMidi.write).toHaveBeenCalledWith(Uint8Array.of(0xc, 0xc0, 5, 0));
  });

  test('send rejects when the write fails', async () => {
    const {port, usbMidi} = await createOpenFixture();
    usbMidi.write.mockRejectedValue(new Error('USB write returned -1'));
    await expect(port.send(Uint8Array.of(0xc0, 5))).rejects.toThrow('-1');
  });

  test('onMessage delivers MIDI bytes, and nothing for padding', async () => {
    const {port, usbMidi} = await createOpenFixture();
    const listener = jest.fn();
    port.onMessage(listener);
    usbMidi.emit('onPackets', {packets: new Uint8Array(4)});
    usbMidi.emit('onPackets', {packets: Uint8Array.of(0xc, 0xc0, 5, 0)});
    expect(listener.mock.calls).toEqual([[Uint8Array.of(0xc0, 5)]]);
  });
});

describe('detach', () => {
  const emitReadError = usbMidi =>
    usbMidi.emit('onReadError', {deviceId: device.id, message: 'read failed'});

  test('is reported once for a read error followed by removal', async () => {
    const {usbMidi, onDetach, setDevices} = await createOpenFixture();
    emitReadError(usbMidi);
    setDevices([]);
    expect(onDetach).toHaveBeenCalledTimes(1);
  });

  test('releases the native connection', async () => {
    const {usbMidi, setDevices} = await createOpenFixture();
    setDevices([]);
    expect(usbMidi.close).toHaveBeenCalledTimes(1);
  });

  test('is reported before the next device becomes available', async () => {
    const {port, onDetach, setDevices} = await createOpenFixture();
    const onStateChange = jest.fn();
    port.onStateChange(onStateChange);
    setDevices([buildUsbDevice({id: 'reattached'})]);
    expect(onDetach.mock.invocationCallOrder[0]).toBeLessThan(
      onStateChange.mock.invocationCallOrder[0],
    );
  });

  test('is not reported for close', async () => {
    const {port, onDetach} = await createOpenFixture();
    port.close();
    expect(onDetach).not.toHaveBeenCalled();
  });

  test('is not reported when a second device is attached', async () => {
    const {onDetach, setDevices} = await createOpenFixture();
    setDevices([buildUsbDevice({id: 'second'}), device]);
    expect(onDetach).not.toHaveBeenCalled();
  });

  test('reattaching clears a read error', async () => {
    const {port, usbMidi, setDevices} = await createOpenFixture();
    emitReadError(usbMidi);
    setDevices([buildUsbDevice({id: 'reattached'})]);
    expect(port.getState().errorMessage).toBeNull();
  });

  test('requestPermission clears a read error', async () => {
    const {port, usbMidi} = await createOpenFixture();
    emitReadError(usbMidi);
    expect(port.getState().errorMessage).toBe('read failed');
    await port.requestPermission();
    expect(port.getState().errorMessage).toBeNull();
  });
});
