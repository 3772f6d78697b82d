const {expect, test} = require('../fixtures');
const {getButton, getSlider} = require('../support/mixer');
const {captureState} = require('./captureState');

const VOCAL_VALUES = {
  'eq.bypass': false,
  'eq.filter.type': 'hpf',
  'eq.filter.freqHz': 50,
  'eq.bands.1.gainDb': -3,
  'eq.bands.1.freqHz': 120,
  'eq.bands.2.gainDb': -4,
  'eq.bands.2.freqHz': 400,
  'eq.bands.2.q': 2,
  'eq.bands.3.gainDb': 6,
  'eq.bands.3.freqHz': 3000,
  'eq.bands.3.q': 1.2,
  'eq.bands.4.gainDb': 3,
  'eq.bands.4.freqHz': 10000,
  'dyn.on': true,
  'dyn.comp.thresholdDb': -20,
  'dyn.comp.ratio': 4,
  'dyn.comp.gainDb': 4,
};

async function shapeVocal(bridge) {
  const client = await bridge.connectClient();
  await client.call('mixer', {
    action: 'paste',
    channelId: 'inputs.8',
    values: VOCAL_VALUES,
  });
}

test('Channel and Sends', async ({page}) => {
  await page.goto('/channel/inputs.3');
  await expect(getSlider(page, 'Attenuator')).toBeEnabled();
  await captureState(page, 'channel');

  await getButton(page, 'Name all').click();
  await captureState(page, 'channel-names');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', {name: 'choose another channel'}).click();
  await captureState(page, 'channel-picker');

  await page.goto('/channel/inputs.8/sends');
  await expect(getSlider(page, 'Send to AUX 5')).toBeEnabled();
  await captureState(page, 'channel-sends');
});

test('AUX, DCA, master and a missing channel', async ({page}) => {
  for (const channelId of ['aux.5', 'dcas.1', 'master']) {
    await page.goto(`/channel/${channelId}`);
    await expect(getButton(page, 'Red')).toBeEnabled();
    await captureState(page, `channel-${channelId.split('.')[0]}`);
  }
  await page.goto('/channel/inputs.99');
  await expect(page.getByText('No such channel')).toBeVisible();
  await captureState(page, 'channel-missing');
});

test('EQ', async ({page, bridge, simulator}) => {
  await shapeVocal(bridge);
  await page.goto('/channel/inputs.8/eq');
  await getButton(page, 'High mid point').click();
  await captureState(page, 'channel-eq');

  await page.getByRole('switch', {name: 'Low mid band on'}).click();
  await getButton(page, 'Bypass').click();
  await captureState(page, 'channel-eq-bypassed');

  simulator.unplug();
  await expect(getButton(page, 'Bypass')).toBeDisabled();
  await captureState(page, 'channel-eq-disconnected');
});

test('Dynamics', async ({page, bridge, simulator}) => {
  await shapeVocal(bridge);
  simulator.setSignal('input', 8, {levelDb: -12, isSteady: true});
  await page.goto('/channel/inputs.8/dynamics');
  await expect(page.getByTestId('live-level')).toBeVisible();
  await captureState(page, 'channel-dynamics');

  await page.getByRole('tab', {name: 'Both'}).click();
  await getButton(page, 'Use both').click();
  await expect(getButton(page, 'Use both')).toBeHidden();
  await captureState(page, 'channel-dynamics-both');

  await page.goto('/channel/tracks.1/dynamics');
  await expect(page.getByText('has switched off')).toBeVisible();
  await captureState(page, 'channel-dynamics-unavailable');
});

test.describe('VS-1680', () => {
  test.use({bridgeOptions: {simulatorOptions: {model: 'vs-1680'}}});

  test('EQ and Sends', async ({page}) => {
    await page.goto('/channel/tracks.1/eq');
    await expect(getSlider(page, 'Mid gain')).toBeEnabled();
    await captureState(page, 'channel-eq-positions');

    await page.getByRole('tab', {name: 'Sends'}).click();
    await captureState(page, 'channel-sends-stereo');
  });
});
