const {expect, test} = require('../fixtures');
const {getButton} = require('../support/mixer');
const {captureState} = require('./captureState');

const GUITAR_MULTI = 8;
const MASTERING_TOOL_KIT = 35;

test('Effects', async ({page, bridge, simulator}) => {
  const engineer = await bridge.connectClient();
  const selectAlgorithm = number =>
    engineer.call('effect', {action: 'selectAlgorithm', processor: 3, number});

  await page.goto('/effects');
  await expect(page.getByRole('region', {name: 'EQ'})).toBeVisible();
  await captureState(page, 'effects');

  await page.goto('/effects/2');
  await getButton(page, 'Change effect').click();
  await page.getByRole('button', {name: 'P003'}).click();
  await captureState(page, 'effects-picker');
  await page.getByRole('tab', {name: 'User patches'}).click();
  await page.getByLabel('Patch number').fill('240');
  await captureState(page, 'effects-patch-number');

  await selectAlgorithm(GUITAR_MULTI);
  await page.goto('/effects/3');
  await expect(page.getByRole('region', {name: 'Auto Wah'})).toBeVisible();
  await captureState(page, 'effects-many-blocks');

  await selectAlgorithm(MASTERING_TOOL_KIT);
  await page.getByRole('link', {name: 'FX 4'}).click();
  await captureState(page, 'effects-disabled');

  await bridge.owner.put('/console/effect-count', {count: 0});
  await expect(page.getByText('No effect board found')).toBeVisible();
  await captureState(page, 'effects-none');

  await bridge.owner.put('/console/effect-count', {count: null});
  simulator.swapConsole({model: 'vs-2000'});
  await expect(page.getByText('Its settings cannot be read')).toBeVisible();
  await captureState(page, 'effects-by-number');
});
