import {findFreePort, waitUntil} from '../../dev/harness';
import {TEST_PIN} from '../../dev/testPin';
import {version} from '../../package.json';
import {selectPinState, selectServerStage} from '../../store/selectors';
import {launchPhone, occupyPort, startPhone} from './phone/startPhone';

/** Passes once a panel move has travelled through the relay to `client`. */
async function expectPanelMove(phone, client) {
  await client.waitForValue('tracks.3.faderDb');
  phone.simulator.panel.setValue('track', 3, 'fader_level', -123);
  await client.waitForValue('tracks.3.faderDb', -12.3);
  expect(phone.bridge.store.getState().usb.status).toBe('connected');
}

async function crashServer(phone) {
  await phone.bridgeService.killServer();
  await phone.waitForServer();
}

test('the app and the server that it ships have matching versions', async () => {
  const {bridge} = await startPhone();
  expect(selectServerStage(bridge.store.getState(), version)).toBe('running');
});

test('a browser’s fader move reaches the console through the app', async () => {
  const phone = await startPhone();
  const client = await phone.connectClient();
  await client.waitForValue('tracks.3.faderDb');
  await client.set('tracks.3.faderDb', -6);
  await waitUntil(
    () => phone.simulator.getValue('track', 3, 'fader_level') === -60,
  );
  expect(phone.simulator.getViolations()).toEqual([]);
});

test('a battery change reaches the engineer', async () => {
  const phone = await startPhone();
  const client = await phone.connectClient();
  const battery = {level: 18, isCharging: false};
  phone.bridgeService.emit('onBatteryChange', battery);
  await waitUntil(() => client.status.battery?.level === 18);
  expect(client.status.battery).toEqual(battery);
});

describe('the PIN', () => {
  test('keeps out an engineer who lacks it', async () => {
    const phone = await startPhone();
    await phone.bridge.setPin(TEST_PIN);
    await expect(phone.connectClient()).rejects.toThrow('pin_required');
  });

  test('still holds after a server crash', async () => {
    const phone = await startPhone();
    await phone.bridge.setPin(TEST_PIN);
    await crashServer(phone);
    await expect(phone.connectClient()).rejects.toThrow('pin_required');
    await expect(phone.connectClient({pin: TEST_PIN})).resolves.toBeDefined();
  });

  test('stays removed after a server crash', async () => {
    const phone = await startPhone();
    await phone.bridge.setPin(TEST_PIN);
    await phone.bridge.clearPin();
    await crashServer(phone);
    await expect(phone.connectClient()).resolves.toBeDefined();
  });

  test('locks engineers out when secure storage has lost it', async () => {
    const firstRun = await startPhone();
    await firstRun.bridge.setPin(TEST_PIN);
    await firstRun.bridge.stopServer();
    const phone = await startPhone({directory: firstRun.directory});
    expect(selectPinState(phone.bridge.store.getState())).toBe('lost');
    await expect(phone.connectClient()).rejects.toThrow(/pin/);
  });
});

describe('the port', () => {
  test('changes while the console stays linked', async () => {
    const phone = await startPhone();
    await phone.bridge.setPort(await findFreePort());
    await expectPanelMove(phone, await phone.connectClient());
  });

  test('stays changed after a server crash', async () => {
    const phone = await startPhone();
    const port = await findFreePort();
    await phone.bridge.setPort(port);
    await crashServer(phone);
    expect(phone.bridge.store.getState().status.port).toBe(port);
  });

  test('keeps working when the new one is in use', async () => {
    const phone = await startPhone();
    await expect(
      phone.bridge.setPort(await occupyPort()),
    ).rejects.toMatchObject({code: 'port_in_use'});
    await expectPanelMove(phone, await phone.connectClient());
  });

  test('can be replaced when it is in use at the start', async () => {
    const phone = await launchPhone({port: await occupyPort()});
    await phone.waitForState(({server}) => server.status === 'portInUse');
    const port = await findFreePort();
    await phone.bridge.setPort(port);
    await phone.waitForServer();
    expect(phone.bridge.store.getState().status.port).toBe(port);
  });
});

describe('the relay', () => {
  test('resyncs after the interface is unplugged and plugged back in', async () => {
    const phone = await startPhone();
    const client = await phone.connectClient();
    await client.waitForConsoleState('connected');
    phone.simulator.unplug();
    await client.waitForConsoleState('disconnected');
    phone.simulator.setValue('track', 3, 'fader_level', -200);
    phone.simulator.replug();
    await client.waitForConsoleState('connected');
    expect(client.state['tracks.3.faderDb']).toBe(-20);
  });

  test('reconnects after a server crash', async () => {
    const phone = await startPhone();
    await crashServer(phone);
    await expectPanelMove(phone, await phone.connectClient());
  });

  test('reconnects after "Restart server"', async () => {
    const phone = await startPhone();
    await phone.bridge.restartServer();
    await phone.waitForServer();
    await expectPanelMove(phone, await phone.connectClient());
  });
});
