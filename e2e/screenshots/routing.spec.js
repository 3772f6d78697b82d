const {expect, test} = require('../fixtures');
const {expectAccessible} = require('../support/accessibility');
const {getButton} = require('../support/mixer');
const {
  claimBus,
  getNode,
  getOffers,
  patchNodes,
  saveProfile,
} = require('../support/routing');
const {captureState} = require('./captureState');

async function captureAccessibleState(page, name) {
  await captureState(page, name);
  await expectAccessible(page);
}

test('Routing diagram', async ({page, bridge, simulator}) => {
  await claimBus(bridge, 'Drummer', 5);
  simulator.panel.setValue('input', 8, 'fx4_insert_switch', 1);
  await page.goto('/routing');
  await expect(getNode(page, 'master')).toBeVisible();
  await captureAccessibleState(page, 'routing');

  await page.goto('/routing/trace/inputs.8');
  await expect(getNode(page, 'master')).toBeVisible();
  await captureAccessibleState(page, 'routing-trace');
});

test('Routing sources and inserts', async ({page}) => {
  await page.goto('/routing/patch/tracks.5');
  await expect(getOffers(page).first()).toBeVisible();
  await captureAccessibleState(page, 'routing-patch');
  await getButton(page, 'Sources').click();
  await captureAccessibleState(page, 'routing-sources');
  await page.keyboard.press('Escape');
  await getButton(page, 'Inserts').click();
  await expect(getButton(page, 'Series').first()).toBeVisible();
  await captureAccessibleState(page, 'routing-inserts');
});

test('Routing of a claimed bus', async ({page, bridge, simulator}) => {
  await claimBus(bridge, 'Drummer', 5);
  await page.goto('/routing');
  await patchNodes(page, 'outputs.auxA', 'master');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureAccessibleState(page, 'routing-claimed');
  await getButton(page, 'Repatch').click();
  await captureAccessibleState(page, 'routing-patched');

  simulator.unplug();
  await expect(getOffers(page)).toHaveCount(0);
  await captureAccessibleState(page, 'routing-disconnected');
});

test('Routing profiles', async ({page, bridge, simulator}) => {
  await page.goto('/routing/profiles');
  await expect(getButton(page, 'Save this routing')).toBeEnabled();
  await captureAccessibleState(page, 'routing-profiles-empty');

  await saveProfile(page, 'Tracking the band');
  const engineer = await bridge.connectClient({role: 'engineer'});
  await engineer.set('inputs.1.source', 'rbus1.1');
  await engineer.set('inputs.8.recordTrack', 'tracks.12');
  await engineer.set('inputs.8.inserts.4', 'series');
  await engineer.set('tracks.5.mainSend', false);
  await engineer.set('outputs.phones2.source', 'auxPairs.4');
  await claimBus(bridge, 'Singer', 7);
  await saveProfile(page, 'Vocal overdubs');
  await captureAccessibleState(page, 'routing-profiles');

  await getButton(page, 'Load Tracking the band').click();
  await expect(page.getByRole('list', {name: '6 changes'})).toBeVisible();
  await captureAccessibleState(page, 'routing-load');

  simulator.panel.setValue('master', 1, 'track_direct_out', 1);
  await page.goto('/routing');
  await expect(getNode(page, 'trackDirect')).toBeVisible();
  await captureAccessibleState(page, 'routing-track-direct');
});

for (const model of ['vs-2400cd', 'vs-1680']) {
  test.describe(model, () => {
    test.use({bridgeOptions: {simulatorOptions: {model}}});

    test('Routing', async ({page}) => {
      await page.goto('/routing');
      await expect(page.getByText(/on the console|own panel/)).toBeVisible();
      await captureAccessibleState(page, `routing-${model}`);
    });
  });
}
