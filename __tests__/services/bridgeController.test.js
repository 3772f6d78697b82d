import {createScenarioPlatform} from '../../dev/phone/scenarioPlatform';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {createBridgeController} from '../../services/bridgeController';

const USB_FOUND = {status: 'found', deviceName: 'UM-ONE', errorMessage: null};
const LISTENING = {status: 'listening', errorMessage: null};
const CRASHED = {status: 'crashed', errorMessage: 'signal: killed'};

// No test advances the timers, as on a phone whose screen is off.
beforeEach(() => jest.useFakeTimers());

async function startController(scenario) {
  const platform = createScenarioPlatform(scenario);
  const relays = [];
  platform.startRelay = options => {
    relays.push({...options, stop: jest.fn()});
    return relays.at(-1);
  };
  const start = jest.spyOn(platform.bridgeProcess, 'start');
  const update = jest.spyOn(platform.bridgeProcess, 'updateParameters');
  const bridge = createBridgeController(platform);
  await bridge.start();
  await bridge.refreshStatus();

  async function changeHardware(changes) {
    platform.hardware.setState(changes);
    await bridge.refreshStatus();
  }

  return {...platform, bridge, relays, start, update, changeHardware};
}

const containing = expect.objectContaining;

describe('secrets', () => {
  test('the server starts with the stored PIN hash', async () => {
    const {start} = await startController({pinHash: 'stored'});
    expect(start).toHaveBeenCalledWith(containing({pinHash: 'stored'}));
  });

  test('the server does not start while secure storage fails', async () => {
    const {bridge, start} = await startController(SCENARIOS.secretsUnavailable);
    await bridge.restartServer();
    await bridge.setPort(9000);
    expect(start).not.toHaveBeenCalled();
  });

  test('nothing is sent before the server listens', async () => {
    const {server, relays} = await startController({
      ...SCENARIOS.portInUse,
      usb: USB_FOUND,
    });
    expect([...server.requests, ...relays]).toEqual([]);
  });

  test('a PIN that secure storage refuses still guards a restart', async () => {
    const {bridge, secureStore, start} = await startController();
    jest.spyOn(secureStore, 'setItemAsync').mockRejectedValue(new Error('io'));
    await expect(bridge.setPin('2468')).rejects.toMatchObject({
      code: 'pin_not_saved',
    });
    await bridge.restartServer();
    expect(start).toHaveBeenLastCalledWith(
      containing({pinHash: 'hash-of-2468'}),
    );
  });
});

describe('start parameters', () => {
  test('follow the PIN', async () => {
    const {bridge, update} = await startController(SCENARIOS.pinSet);
    await bridge.clearPin();
    expect(update).toHaveBeenLastCalledWith(containing({pinHash: null}));
  });

  test('follow the port', async () => {
    const {bridge, update} = await startController();
    await bridge.setPort(9000);
    expect(update).toHaveBeenLastCalledWith(containing({port: 9000}));
  });

  test('follow the address while the server is down', async () => {
    const {changeHardware, update} = await startController(SCENARIOS.crashed);
    await changeHardware({network: null});
    expect(update).toHaveBeenLastCalledWith(containing({lanAddress: ''}));
  });

  test('a new port does not start a bridge that was stopped', async () => {
    const {bridge, start} = await startController();
    await bridge.stopServer();
    await bridge.setPort(9000);
    expect(start).toHaveBeenCalledTimes(1);
  });
});

test('a battery change reaches the server', async () => {
  const {changeHardware, server} = await startController();
  const battery = {level: 19, isCharging: false};
  await changeHardware({battery});
  expect(server.requests).toContainEqual({
    route: 'put /battery',
    body: battery,
  });
});

describe('the relay', () => {
  const failRepeatedly = relays => {
    // The array grows with each reconnect, until the supervisor gives up.
    for (const relay of relays) {
      relay.onClose();
    }
  };

  test('starts when an interface is found', async () => {
    const {changeHardware, relays} = await startController(SCENARIOS.usbNone);
    await changeHardware({usb: USB_FOUND});
    expect(relays).toEqual([
      containing({url: 'ws://127.0.0.1:8080/api/v1/console/midi'}),
    ]);
  });

  test('does not reopen an interface that failed', async () => {
    const {relays} = await startController(SCENARIOS.usbFailed);
    expect(relays).toEqual([]);
  });

  test('reconnects when its socket closes', async () => {
    const {relays} = await startController(SCENARIOS.usbFound);
    relays[0].onClose();
    expect(relays).toHaveLength(2);
  });

  test('stops when the server exits', async () => {
    const {changeHardware, relays} = await startController(SCENARIOS.usbFound);
    await changeHardware({server: CRASHED});
    expect(relays[0].stop).toHaveBeenCalledTimes(1);
  });

  test('gives up after five failures in a row', async () => {
    const {bridge, relays} = await startController(SCENARIOS.usbFound);
    failRepeatedly(relays);
    expect(relays).toHaveLength(5);
    expect(bridge.store.getState().hasRelayFailed).toBe(true);
  });

  test('resumes when the server listens again', async () => {
    const {changeHardware, relays} = await startController(SCENARIOS.usbFound);
    failRepeatedly(relays);
    await changeHardware({server: CRASHED});
    await changeHardware({server: LISTENING});
    expect(relays).toHaveLength(6);
  });
});
