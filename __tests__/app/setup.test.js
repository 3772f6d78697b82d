import {fireEvent, screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {
  advanceTime,
  changeHardware,
  getRequestBodies,
  pressTexts,
  renderApp,
} from './renderApp';

test.each([
  ['ready', 'Ready to mix', 'All 7 are right'],
  ['usbNone', 'Plug in the MIDI interface', 'None plugged in'],
  ['usbPermissionNeeded', 'Allow USB access', 'UM-ONE needs permission'],
  ['usbDenied', 'USB access was denied', /If no question appears/],
  ['usbFound', 'Interface found', 'Connecting to UM-ONE…'],
  ['usbFailed', 'The interface won’t open', /device is busy/],
  ['searching', 'Looking for the console', 'UM-ONE connected'],
  ['unresponsive', 'The console isn’t answering', 'MIXER CONTROL TYPE'],
  ['thru', 'The console is set to Thru', 'MIDI OUT/THRU'],
  ['damaged', 'Replies arrive damaged', 'another interface'],
  ['damaged', 'Replies arrive damaged', /12 messages were damaged/],
  ['unknownModel', 'Which console is this?', 'Choose the model myself'],
  ['syncing', 'Almost ready', 'Reading the console'],
  ['wrongSettings', 'Almost ready', '4 need changing'],
  ['noNetwork', 'No WiFi', 'Open WiFi settings'],
  ['addressFailed', 'Not reachable on this WiFi', /Reconnect to the WiFi/],
  ['lowBattery', 'Ready to mix', /Battery at 14%/],
  ['pinLost', 'Ready to mix', /no longer has the PIN/],
  ['starting', 'Starting the bridge', 'This takes a few seconds.'],
])('scenario %s shows "%s" and its advice', async (name, title, advice) => {
  await renderApp(SCENARIOS[name]);
  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText(advice)).toBeOnTheScreen();
});

describe('the QR code', () => {
  const queryCode = url => screen.queryByLabelText(`QR code for ${url}`);

  test('holds the address and the port', async () => {
    await renderApp({settings: {port: 9000}});
    expect(queryCode('http://192.168.1.42:9000')).toBeOnTheScreen();
  });

  test('follows an address change', async () => {
    const platform = await renderApp();
    const network = {address: '192.168.43.1', kind: 'hotspot'};
    await changeHardware(platform, {network});
    expect(queryCode('http://192.168.43.1:8080')).toBeOnTheScreen();
  });

  test('disappears with the WiFi', async () => {
    const platform = await renderApp();
    await changeHardware(platform, {network: null});
    expect(screen.queryByLabelText(/QR code/)).toBeNull();
  });

  test('comes with advice for WiFi without internet', async () => {
    await renderApp();
    expect(screen.getByText(/Turn mobile data off/)).toBeOnTheScreen();
  });

  test('is available before the console is', async () => {
    await renderApp(SCENARIOS.usbNone, 'Show code');
    expect(queryCode('http://192.168.1.42:8080')).toBeOnTheScreen();
  });

  test('has an address that can be copied', async () => {
    const {device} = await renderApp();
    const copyText = jest.spyOn(device, 'copyText');
    fireEvent.press(screen.getByLabelText('Copy the address'));
    await advanceTime();
    expect(copyText).toHaveBeenCalledWith('http://192.168.1.42:8080');
  });
});

test.each([
  ['usbPermissionNeeded', 'Allow access'],
  ['usbDenied', 'Ask again'],
  ['usbFailed', 'Try again'],
])('in scenario %s, "%s" connects the interface', async (name, action) => {
  await renderApp(SCENARIOS[name], action);
  expect(screen.getByText('UM-ONE connected')).toBeOnTheScreen();
});

test('"Set up the console for me" sends one request and says so', async () => {
  const platform = await renderApp(SCENARIOS.unresponsive);
  await pressTexts('Set up the console for me');
  expect(getRequestBodies(platform, 'post /console/setup')).toHaveLength(1);
  expect(screen.getByText(/is asking the console/)).toBeOnTheScreen();
});

test('Setup follows the console without a tap', async () => {
  const {server} = await renderApp();
  server.status.console.linkState = 'unresponsive';
  await advanceTime(1000);
  expect(screen.getByText('The console isn’t answering')).toBeOnTheScreen();
});

describe('model choice', () => {
  test('a chosen model shows as chosen', async () => {
    await renderApp(SCENARIOS.unknownModel, 'Choose the model myself');
    await pressTexts('VS-1680');
    expect(screen.getByText('VS-1680, chosen by you')).toBeOnTheScreen();
  });

  test('detection clears the override', async () => {
    const platform = await renderApp({}, 'Change', 'Detect automatically');
    expect(getRequestBodies(platform, 'put /console/model')).toEqual([
      {modelId: ''},
    ]);
  });

  test('a refused choice is explained', async () => {
    const failures = {'put /console/model': 'storage_failed'};
    await renderApp({failures}, 'Change', 'VS-1680');
    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save it/);
  });

  test('a model list that fails to load can be retried', async () => {
    const failures = {'get /console/models': 'internal_error'};
    const {server} = await renderApp({failures}, 'Change');
    server.failures = {};
    await pressTexts('Try again');
    expect(screen.getByText('VS-1680')).toBeOnTheScreen();
  });
});

describe('the effect count question', () => {
  test.each([
    [8, ['Yes, it has 8']],
    [4, ['It has fewer', '4 processors']],
  ])('stores the answer %i', async (count, texts) => {
    const platform = await renderApp(SCENARIOS.effectQuestion, ...texts);
    expect(getRequestBodies(platform, 'put /console/effect-count')).toEqual([
      {count},
    ]);
  });

  test('disappears once it is answered', async () => {
    await renderApp(SCENARIOS.effectQuestion, 'Yes, it has 8');
    expect(screen.queryByText(/Does this console have/)).toBeNull();
  });
});
