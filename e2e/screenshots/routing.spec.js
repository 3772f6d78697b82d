const {expect, test} = require('../fixtures');
const {getButton} = require('../support/mixer');
const {
  claimBus,
  getNode,
  getOffers,
  patchNodes,
  saveProfile,
} = require('../support/routing');
const {captureState} = require('./captureState');

test('Routing diagram', async ({page, bridge, simulator}) => {
  await claimBus(bridge, 'Drummer', 5);
  simulator.panel.setValue('input', 8, 'fx4_insert_switch', 1);
  await page.goto('/routing');
  await expect(getNode(page, 'master')).toBeVisible();
  await captureState(page, 'routing');

  await page.goto('/routing/trace/inputs.8');
  await expect(getNode(page, 'master')).toBeVisible();
  await captureState(page, 'routing-trace');
});

test('Routing sources and inserts', async ({page}) => {
  await page.goto('/routing/patch/tracks.5');
  await expect(getOffers(page).first()).toBeVisible();
  await captureState(page, 'routing-patch');
  await getButton(page, 'Sources').click();
  await captureState(page, 'routing-sources');
  await page.keyboard.press('Escape');
  await getButton(page, 'Inserts').click();
  await expect(getButton(page, 'Series').first()).toBeVisible();
  await captureState(page, 'routing-inserts');
});

test('Routing of a claimed bus', async ({page, bridge, simulator}) => {
  await claimBus(bridge, 'Drummer', 5);
  await page.goto('/routing');
  await patchNodes(page, 'outputs.auxA', 'master');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureState(page, 'routing-claimed');
  await getButton(page, 'Repatch').click();
  await captureState(page, 'routing-patched');

  simulator.unplug();
  await expect(getOffers(page)).toHaveCount(0);
  await captureState(page, 'routing-disconnected');
});

test('Routing profiles', async ({page, bridge, simulator}) => {
  await page.goto('/routing/profiles');
  await expect(getButton(page, 'Save this routing')).toBeEnabled();
  await captureState(page, 'routing-profiles-empty');

  await saveProfile(page, 'Tracking the band');
  const engineer = await bridge.connectClient({role: 'engineer'});
  await engineer.set('inputs.1.source', 'rbus1.1');
  await engineer.set('inputs.8.recordTrack', 'tracks.12');
  await engineer.set('inputs.8.inserts.4', 'series');
  await engineer.set('tracks.5.mainSend', false);
  await engineer.set('outputs.phones2.source', 'auxPairs.4');
  await claimBus(bridge, 'Singer', 7);
  await saveProfile(page, 'Vocal overdubs');
  await captureState(page, 'routing-profiles');

  await getButton(page, 'Load Tracking the band').click();
  await expect(page.getByRole('list', {name: '6 changes'})).toBeVisible();
  await captureState(page, 'routing-load');

  simulator.panel.setValue('master', 1, 'track_direct_out', 1);
  await page.goto('/routing');
  await expect(getNode(page, 'trackDirect')).toBeVisible();
  await captureState(page, 'routing-track-direct');
});

test.describe('while syncing', () => {
  test.use({
    bridgeOptions: {prepareSimulator: simulator => simulator.unplug()},
  });

  test('Routing', async ({page, simulator}) => {
    await page.goto('/routing');
    await expect(page.getByText('Waiting for the console')).toBeVisible();
    await captureState(page, 'routing-no-console');
    simulator.replug();
    await expect(page.getByText('Reading the console’s patches')).toBeVisible();
    await captureState(page, 'routing-syncing');
  });
});

for (const model of ['vs-2400cd', 'vs-1680']) {
  test.describe(model, () => {
    test.use({bridgeOptions: {simulatorOptions: {model}}});

    test('Routing', async ({page}) => {
      await page.goto('/routing');
      await expect(page.getByText(/on the console|own panel/)).toBeVisible();
      await captureState(page, `routing-${model}`);
    });
  });
}

test('Routing in surround, with a digital input', async ({page, simulator}) => {
  simulator.panel.setValue('surround', 1, 'surround_mix_switch', 1);
  simulator.panel.setValue('project_settings', 1, 'r_bus2_coaxial_select', 1);
  await page.goto('/routing');
  // The console reports neither setting, so the bridge finds them in its rotation.
  const timeout = 30000;
  await expect(getNode(page, 'outputs.auxA')).toHaveText('Multi 3/4Surround', {
    timeout,
  });
  await expect(getNode(page, 'rbus2.3')).toHaveText('Coaxial', {timeout});
  await captureState(page, 'routing-surround');
});

test('Routing profile with a skipped patch', async ({page, simulator}) => {
  simulator.panel.setValue('input', 1, 'fx1_insert_switch', 2);
  await page.goto('/routing/profiles');
  await saveProfile(page, 'Tracking the band');
  simulator.panel.setValue('input', 1, 'fx1_insert_switch', 0);
  simulator.panel.setValue('input', 1, 'link', 1);
  for (let number = 1; number <= 24; number++) {
    simulator.panel.setValue('input', number, 'dir1_select_switch', 1);
  }
  await getButton(page, 'Load Tracking the band').click();
  await expect(page.getByRole('list', {name: '24 changes'})).toBeVisible();
  await captureState(page, 'routing-load-skipped');

  await getButton(page, 'Load').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'routing-loading');
});
