import {screen} from '@testing-library/react-native';
import {getTimeAgo} from '../../dev/phone/sampleData';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {changeHardware, pressTexts, renderApp} from './renderApp';

const CRASHED = {status: 'crashed', errorMessage: 'signal: killed'};

test('clients show with their role and bus', async () => {
  await renderApp(SCENARIOS.ready, 'Status');
  expect(screen.getByText('3 connected')).toBeOnTheScreen();
  expect(screen.getAllByText('Musician')).toHaveLength(2);
  expect(screen.getByText('AUX 5 · for 18 min')).toBeOnTheScreen();
});

test('the message rate is that of the latest second', async () => {
  await renderApp({status: {console: {messageRates: [5, 9, 38]}}}, 'Status');
  expect(screen.getByText('38')).toBeOnTheScreen();
});

test.each([
  [0, 'now'],
  [0.5, '30 s ago'],
  [125, '2 h 5 min ago'],
])('a contact %d minutes ago reads "%s"', async (minutes, expected) => {
  const lastContactAt = getTimeAgo(minutes);
  await renderApp({status: {console: {lastContactAt}}}, 'Status');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['ready', 'No errors'],
  ['errors', 'Damaged MIDI message'],
  ['errors', 'Meters paused'],
  ['usbNone', 'Nobody has joined yet'],
  ['usbNone', 'never'],
  ['starting', 'Starting the bridge'],
  ['stopped', 'The bridge is stopped'],
  ['crashed', 'The server stopped unexpectedly'],
  ['portInUse', 'Port 8080 is in use'],
  ['storageFailed', 'The bridge can’t use its storage'],
  ['secretsUnavailable', 'Secure storage is unavailable'],
  ['serviceRefused', 'Android didn’t start the bridge'],
  ['unreachable', 'The server isn’t responding'],
  ['versionMismatch', 'App and server don’t match'],
])('scenario %s shows "%s"', async (name, expected) => {
  await renderApp(SCENARIOS[name], 'Status');
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a resync shows its progress', async () => {
  await renderApp(SCENARIOS.ready, 'Status', 'Resync from console');
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('resync is disabled without a console', async () => {
  await renderApp(SCENARIOS.usbNone, 'Status');
  expect(screen.getByLabelText('Resync from console')).toBeDisabled();
});

test('a refused resync is explained', async () => {
  const failures = {'post /console/resync': 'console_disconnected'};
  await renderApp({failures}, 'Status', 'Resync from console');
  expect(screen.getByRole('alert')).toHaveTextContent(/Console disconnected/);
});

test('the server restarts only after a confirmation', async () => {
  const {bridgeProcess} = await renderApp(SCENARIOS.ready, 'Status');
  const start = jest.spyOn(bridgeProcess, 'start');
  await pressTexts('Restart server');
  expect(start).not.toHaveBeenCalled();
  await pressTexts('Restart now');
  expect(start).toHaveBeenCalledTimes(1);
});

test('a crash stays in the error list after the automatic restart', async () => {
  const platform = await renderApp(SCENARIOS.ready, 'Status');
  await changeHardware(platform, {server: CRASHED});
  await changeHardware(platform, {server: {status: 'listening'}});
  expect(screen.getByText('The server restarted by itself')).toBeOnTheScreen();
});

test('a failure stays on screen during an automatic retry', async () => {
  const platform = await renderApp(SCENARIOS.portInUse, 'Status');
  await changeHardware(platform, {server: {status: 'starting'}});
  expect(screen.getByText('Choose another port')).toBeOnTheScreen();
});

test('a stopped bridge can be started', async () => {
  const platform = await renderApp(SCENARIOS.ready, 'Status');
  await changeHardware(platform, {server: {status: 'stopped'}});
  await pressTexts('Start the bridge');
  expect(screen.getByText('Running')).toBeOnTheScreen();
});

test('a screen that fails to render leaves the bridge running', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const {hardware} = await renderApp(SCENARIOS.screenError, 'Status');
  logError.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(hardware.getState().server.status).toBe('listening');
});
