const {TEST_PIN} = require('../../dev/testPin');
const {expect, test} = require('../fixtures');
const {getButton, getSlider} = require('../support/mixer');
const {captureState} = require('./captureState');

const MAX_MUSICIAN_COUNT = 56;
const RESERVED_ENGINEER_COUNT = 8;

test('Mixer', async ({page, bridge, simulator}) => {
  await page.goto('/mixer');
  await getButton(page, 'Mute Keys').click();
  await getButton(page, 'Solo Lead vox').click();
  await expect(getButton(page, 'Undo')).toBeEnabled();
  await captureState(page, 'mixer');

  await page.getByRole('button', {name: 'Type Kick fader'}).click();
  await page.keyboard.type('+12\n');
  await captureState(page, 'mixer-keypad');

  await page.goto('/mixer/inputs/1?bus=5');
  await expect(getSlider(page, 'Kick send to AUX 5')).toBeEnabled();
  await captureState(page, 'mixer-sends');
  await page.getByRole('button', {name: 'Bus:'}).click();
  await captureState(page, 'mixer-bus-picker');

  for (const section of ['tracks', 'fxReturns', 'aux', 'dcas']) {
    await page.goto(`/mixer/${section}`);
    await expect(getSlider(page, 'Master fader')).toBeEnabled();
    await captureState(page, `mixer-${section}`);
  }

  await page.goto('/mixer');
  await getButton(page, 'Mute group Drums').click();
  simulator.panel.setValue('input', 5, 'group', 1);
  simulator.setSignal('input', 6, {levelDb: 0, isSteady: true});
  simulator.panel.play();
  await bridge.owner.put('/battery', {level: 14, isCharging: false});
  await expect(
    page.getByRole('button', {name: 'Guitar clipped'}),
  ).toBeVisible();
  await captureState(page, 'mixer-warnings');
  await getButton(page, 'Dismiss').click();
  await page.getByRole('button', {name: 'All mute groups'}).click();
  await captureState(page, 'mixer-mute-groups');
  await page.keyboard.press('Escape');

  simulator.unplug();
  await expect(page.getByText('Console disconnected')).toBeVisible();
  await captureState(page, 'mixer-console-disconnected');
  await bridge.kill();
  await expect(page.getByText('Reconnecting')).toBeVisible();
  await captureState(page, 'mixer-reconnecting');
});

test('Mixer during a take', async ({page, bridge, simulator}) => {
  simulator.setValue('automix_status', 1, 'input', 1);
  simulator.setValue('automix_status', 8, 'input', 2);
  simulator.setValue('input', 1, 'group', 12);
  simulator.setValue('track', 1, 'track_status', 2);
  simulator.setValue('track', 8, 'track_status', 2);
  await bridge.owner.post('/console/resync');
  await page.goto('/mixer');
  await expect(page.getByRole('img', {name: /Automix/})).toHaveCount(2);
  await expect(page.getByRole('img', {name: /armed track/})).toHaveCount(2);
  await bridge.waitForSync();
  simulator.panel.record();
  await expect(getButton(page, 'Stop recording')).toBeVisible();
  await captureState(page, 'mixer-recording');
});

test('A full bridge', async ({page, bridge}) => {
  const connectClients = (length, role) =>
    Promise.all(Array.from({length}, () => bridge.connectClient({role})));
  await connectClients(MAX_MUSICIAN_COUNT, 'musician');
  await page.goto('/monitor');
  await expect(page.getByText('Too many devices')).toBeVisible();
  await captureState(page, 'join-refused');

  await page.goto('about:blank');
  await connectClients(RESERVED_ENGINEER_COUNT, 'engineer');
  await page.goto('/mixer');
  await expect(page.getByText('Too many connections').first()).toBeVisible();
  await captureState(page, 'join-bridge-full');
});

const OTHER_CONSOLES = [
  {
    name: 'mixer-unknown-values',
    simulatorOptions: {model: 'vs-1680'},
    text: 'Input 1',
  },
  {
    name: 'mixer-unsupported',
    simulatorOptions: {model: 'vs-2000'},
    text: 'does not have it',
  },
];

for (const {name, simulatorOptions, text} of OTHER_CONSOLES) {
  test.describe(name, () => {
    test.use({bridgeOptions: {simulatorOptions}});

    test('Mixer', async ({page}) => {
      await page.goto('/mixer');
      await expect(page.getByText(text, {exact: false}).first()).toBeVisible();
      await captureState(page, name);
    });
  });
}

test.describe('without a console', () => {
  test.use({
    bridgeOptions: {prepareSimulator: simulator => simulator.unplug()},
  });

  test('Mixer', async ({page}) => {
    await page.goto('/mixer');
    await expect(page.getByText('Waiting for the console')).toBeVisible();
    await captureState(page, 'mixer-no-console');
  });
});

test.describe('with a PIN', () => {
  test.use({bridgeOptions: {pin: TEST_PIN}});

  test('Join', async ({page, bridge}) => {
    await page.goto('/');
    await expect(page.getByText('VS-2480 connected')).toBeVisible();
    await captureState(page, 'join');

    await page.getByRole('link', {name: 'Engineer'}).click();
    await page.getByLabel('PIN', {exact: true}).fill('0000');
    await captureState(page, 'join-pin');

    const client = await bridge.connectClient({role: null});
    for (let attempt = 0; attempt < 4; attempt++) {
      await client.request('auth', {role: 'engineer', pin: '0000'});
    }
    await getButton(page, 'Unlock').click();
    await expect(page.getByText('Entry is locked')).toBeVisible();
    await captureState(page, 'join-pin-locked');
  });
});
