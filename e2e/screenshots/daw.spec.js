const {expect, test} = require('../fixtures');
const {getButton} = require('../support/mixer');
const {captureState} = require('./captureState');

async function captureSheet(page, opener, name) {
  await opener.click();
  await captureState(page, name);
  await getButton(page, 'Close').click();
}

async function prepareTake(bridge) {
  const client = await bridge.connectClient();
  await client.call('transport', {action: 'stop'});
  await client.waitForValue('transport.state', 'stopped');
  await client.set('tracks.8.status', 'record');
  await client.set('tracks.8.activeVTrack', 4);
  await client.set('transport.loopOn', true);
  await client.set('transport.punchOn', true);
  await client.call('transport', {action: 'locate', seconds: 112});
  await client.waitForValue('markers.status', 'complete');
  return client;
}

test('a take', async ({bridge, openEngineer}) => {
  const client = await prepareTake(bridge);
  const page = await openEngineer({path: '/daw'});
  await expect(getButton(page, 'Go to Outro')).toBeVisible();
  await captureState(page, 'daw');

  await client.call('transport', {action: 'record'});
  await expect(getButton(page, 'Punch out')).toBeVisible();
  await captureState(page, 'daw-recording');

  bridge.simulator.unplug();
  await expect(getButton(page, 'Play')).toBeDisabled();
  await captureState(page, 'daw-disconnected');
});

test('the sheets', async ({bridge, openEngineer}) => {
  await prepareTake(bridge);
  const page = await openEngineer({path: '/daw'});
  await captureSheet(page, getButton(page, 'Record'), 'daw-record');
  await captureSheet(page, getButton(page, 'Markers'), 'daw-markers');
  await captureSheet(page, getButton(page, 'Locators'), 'daw-locators');
  await captureSheet(page, getButton(page, 'Recording options'), 'daw-options');
  await captureSheet(page, page.getByTitle('Edit Loop times'), 'daw-region');
  await captureSheet(
    page,
    page.getByRole('button', {name: /V-Track 4$/}),
    'daw-v-track',
  );
});

for (const model of ['vs-2480', 'vs-1680', 'vs-2000']) {
  test.describe(model, () => {
    test.use({bridgeOptions: {simulatorOptions: {model}}});

    test('an empty song', async ({openEngineer}) => {
      const page = await openEngineer({path: '/daw'});
      await expect(getButton(page, 'Play')).toBeEnabled();
      await captureState(page, `daw-${model}`);
      await captureSheet(
        page,
        getButton(page, 'Record'),
        `daw-${model}-record`,
      );
      await captureSheet(
        page,
        getButton(page, 'Markers'),
        `daw-${model}-markers`,
      );
    });
  });
}
