const {expect, test} = require('./fixtures');
const {expectAccessible} = require('./support/accessibility');
const {expectConsoleValue, getButton, getSlider} = require('./support/mixer');

const getRackUnits = page =>
  page.getByRole('list', {name: 'Effect processors'}).getByRole('listitem');

async function chooseEffect(page, kind, name) {
  await getButton(page, 'Change effect').click();
  await page.getByRole('tab', {name: kind}).click();
  await page.getByLabel('Search').fill(name);
  await page.getByRole('dialog').getByRole('listitem').first().click();
}

async function loadEffect(page, kind, name) {
  await chooseEffect(page, kind, name);
  await page.getByRole('button', {name: /^Load /}).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

for (const effectCount of [2, 4]) {
  test.describe(`a console with ${effectCount} effects`, () => {
    test.use({bridgeOptions: {simulatorOptions: {effectCount}}});

    test('lists exactly those', async ({openEngineer}) => {
      const page = await openEngineer({path: '/effects'});

      await expect(getRackUnits(page)).toHaveCount(effectCount);
      await expectAccessible(page);
    });
  });
}

test('a typed parameter reaches the console in its raw unit', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/effects/1'});
  await loadEffect(page, 'Algorithms', 'Reverb');

  await page.getByRole('button', {name: 'Type Reverb: Reverb Time'}).click();
  await page.keyboard.type('2.5\n');

  await expectConsoleValue(simulator, ['effect', 1, 14], 25);
});

test('a preset found by search loads and shows its parameters', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/effects/2'});

  await loadEffect(page, 'Presets', 'P015');

  expect(simulator.getValue('effect', 2, 'patch_number')).toBe(15);
  await expect(page.getByRole('region', {name: 'Rotary'})).toBeVisible();
});

test('a user patch loads by number', async ({openEngineer, simulator}) => {
  const page = await openEngineer({path: '/effects/1'});
  await getButton(page, 'Change effect').click();
  await page.getByRole('tab', {name: 'User patches'}).click();

  await page.getByLabel('Patch number').fill('12');
  await getButton(page, 'Load').click();

  await expectConsoleValue(simulator, ['effect', 1, 'patch_number'], 312);
});

test('an algorithm that the processor cannot run says why', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/effects/2'});
  await getButton(page, 'Change effect').click();

  await expect(
    page.getByRole('button', {name: 'Gate Reverb Only on FX 1, 3, 5 and 7'}),
  ).toBeDisabled();
  await expectAccessible(page);
});

test('an algorithm that takes the whole board warns, then disables the next processor', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/effects/1'});
  await chooseEffect(page, 'Algorithms', 'Mastering');
  await expect(page.getByText('switches FX 2 off')).toBeVisible();

  await page.getByRole('button', {name: /^Load /}).click();

  await expect(getRackUnits(page).nth(1)).toContainText('Used by FX 1');
});

test('channel B is disabled while it follows channel A', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/effects/1'});
  await loadEffect(page, 'Algorithms', 'Graphic');
  const link = page.getByRole('switch', {name: 'Link on'});

  await link.setChecked(true);

  await expect(getSlider(page, 'EQ channel B: Input Gain')).toBeDisabled();
});

test('every algorithm shows a control for each of its parameters', async ({
  openEngineer,
  bridge,
}) => {
  const page = await openEngineer({path: '/effects/1'});
  const engineer = await bridge.connectClient();
  const {algorithms} = await engineer.call('effect', {action: 'getCatalog'});
  const controls = page
    .getByRole('region')
    .locator('[role=slider], [role=switch], [aria-haspopup]');

  for (const {number, parameters} of algorithms) {
    await engineer.call('effect', {
      action: 'selectAlgorithm',
      processor: 1,
      number,
    });
    await expect(controls).toHaveCount(parameters.length);
  }
});
