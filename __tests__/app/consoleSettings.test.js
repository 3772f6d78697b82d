import {screen} from '@testing-library/react-native';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {getRequestBodies, renderApp} from './renderApp';

const FIX_ROUTE = 'post /console/settings/fix';

function openWrongSettings(...texts) {
  return renderApp(
    SCENARIOS.wrongSettings,
    'Review 4 console settings',
    ...texts,
  );
}

test('a wrong setting shows both values and its menu path', async () => {
  await openWrongSettings();
  expect(
    screen.getByText(/Is Off, should be Excl\s+UTILITY > F5/),
  ).toBeOnTheScreen();
});

test('a setting without an address is left to the owner', async () => {
  await openWrongSettings();
  expect(screen.getByText('Check on the console')).toBeOnTheScreen();
});

test('the one-tap fix consents to the MIDI settings only', async () => {
  const platform = await openWrongSettings('Fix 2 MIDI settings');
  expect(getRequestBodies(platform, FIX_ROUTE)).toEqual([{consents: ['midi']}]);
});

test.each([
  ['transport', 'Transport and time code', 'Change these settings'],
  ['syncMode', 'Sync mode', 'Switch to internal'],
])('consent %s is sent once it is confirmed', async (consent, ...texts) => {
  const platform = await openWrongSettings(...texts);
  expect(getRequestBodies(platform, FIX_ROUTE)).toEqual([
    {consents: [consent]},
  ]);
});

test('a cancelled question changes nothing', async () => {
  const platform = await openWrongSettings('Sync mode', 'Cancel');
  expect(getRequestBodies(platform, FIX_ROUTE)).toEqual([]);
});

test('consents can be withdrawn', async () => {
  const {server} = await openWrongSettings(
    'Fix 2 MIDI settings',
    'Stop changing my settings',
  );
  expect(server.status.console.consents).toEqual([]);
});

test('without a console the list says when it will fill', async () => {
  await renderApp(SCENARIOS.usbNone, 'Settings', 'Console settings');
  expect(screen.getByText(/once the console answers/)).toBeOnTheScreen();
});
