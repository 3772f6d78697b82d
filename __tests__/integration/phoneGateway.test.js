import {findFreePort, startBridge, waitUntil} from '../../dev/harness';
import {startPhoneGateway} from '../../dev/phone/gateway';
import {createGatewayStandIns} from '../../dev/phone/gatewayStandIns';
import {createMemoryAsyncStorage} from '../../dev/phone/standIns';
import {TEST_PIN} from '../../dev/testPin';
import {createBridgeController} from '../../services/bridgeController';

let devBridge;
let gateway;
let standIns;
let app;
let initialServerPid;

async function waitForStatus() {
  await waitUntil(async () => {
    await app.refreshStatus();
    return app.store.getState().status;
  });
  return app.store.getState().status;
}

beforeEach(async () => {
  devBridge = await startBridge({pin: TEST_PIN, waitsForSync: false});
  initialServerPid = devBridge.server.pid;
  gateway = await startPhoneGateway(devBridge);
  standIns = createGatewayStandIns({
    origin: gateway.environment.EXPO_PUBLIC_GATEWAY_ORIGIN,
    ownerToken: gateway.environment.EXPO_PUBLIC_OWNER_TOKEN,
    asyncStorage: createMemoryAsyncStorage(),
  });
  app = createBridgeController({...standIns, files: {dataDirectory: ''}});
  await app.start();
});

afterEach(async () => {
  await app.refreshStatus();
  gateway.stop();
  await devBridge.stop();
});

test('the dev app adopts the running server', async () => {
  const {port} = devBridge;
  expect(await waitForStatus()).toMatchObject({port, pinRequired: true});
  expect(devBridge.server.pid).toBe(initialServerPid);
});

test('the dev app shows the simulator’s cable', async () => {
  devBridge.simulator.unplug();
  await standIns.refresh();
  expect(app.store.getState().usb.status).toBe('none');
});

test('the dev app’s new port survives its restart', async () => {
  const port = await findFreePort();
  await waitForStatus();
  await app.setPort(port);
  await app.restartServer();
  expect(await waitForStatus()).toMatchObject({port});
});
