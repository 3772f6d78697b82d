const {expect, test, VIEWPORTS} = require('./fixtures');
const {expectConsoleValue, getButton} = require('./support/mixer');
const {claimBus, getNode, getOffers, patchNodes} = require('./support/routing');

const RAW_OFF = 127;
const RAW_AUX_5_6 = 4;
const PHONES_1 = ['master', 1, 'phones1_source'];

const getSourceList = page => page.getByRole('list', {name: 'From'});

test('tapping an output, then a source, patches the console', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/routing'});

  await patchNodes(page, 'outputs.phones1', 'aux.6');

  await expectConsoleValue(simulator, PHONES_1, RAW_AUX_5_6);
  expect(simulator.getMixerWrites()).toHaveLength(1);
});

test('a patch made on the panel appears on every client', async ({
  openEngineer,
  simulator,
}) => {
  const path = '/routing/patch/tracks.9';
  const pages = [await openEngineer({path}), await openEngineer({path})];

  simulator.panel.setValue('input', 3, 'assign_track_select', 8);

  for (const page of pages) {
    await expect(getSourceList(page)).toHaveText('Input 3');
  }
});

test('a tablet shows every node of the largest console without scrolling', async ({
  openEngineer,
}) => {
  const page = await openEngineer({
    path: '/routing',
    viewport: VIEWPORTS.tabletLandscape,
  });

  for (const nodeId of ['analog.1', 'tracks.24', 'outputs.rbus2Pair4']) {
    await expect(getNode(page, nodeId)).toBeInViewport({ratio: 1});
  }
});

test('Trace highlights the whole path and offers no patch', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/routing/trace'});

  await getNode(page, 'inputs.3').click();

  for (const nodeId of ['analog.2', 'master', 'outputs.phones1']) {
    await expect(getNode(page, nodeId)).toHaveAccessibleName(/on the path/);
  }
  await expect(getNode(page, 'inputs.4')).toHaveAccessibleName('Input 4');
  await expect(getOffers(page)).toHaveCount(0);
});

test('an effect is offered only the buses that it does not have', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/routing/patch/fxReturns.1'});

  await expect(getOffers(page)).toHaveText([
    ...[2, 3, 4, 5, 6, 7, 8].map(number => `AUX ${number}`),
    ...[1, 2, 3, 4, 5, 6, 7, 8].map(number => `DIR ${number}`),
  ]);
});

test('unpatching one of two channels leaves the other on the track', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/routing'});
  await patchNodes(page, 'tracks.5', 'inputs.1');
  await getNode(page, 'inputs.2').click();

  await getButton(page, 'Unpatch Input 1 from Track 5').click();

  await expect(getSourceList(page)).toHaveText('Input 2');
  await expectConsoleValue(simulator, ['input', 2, 'assign_track_select'], 4);
  await expectConsoleValue(
    simulator,
    ['input', 1, 'assign_track_select'],
    RAW_OFF,
  );
});

test('the keyboard alone patches a pair of jacks', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/routing'});
  await getNode(page, 'analog.1').focus();

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(getOffers(page).first()).toBeVisible();
  for (const key of ['ArrowLeft', 'ArrowDown', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expectConsoleValue(simulator, ['input', 1, 'input_select'], 1);
  await expectConsoleValue(simulator, ['input', 2, 'input_select'], 1);
});

test('a phone patches from the list of sources', async ({
  openEngineer,
  simulator,
}) => {
  const viewport = {width: 390, height: 844};
  const page = await openEngineer({path: '/routing', viewport, hasTouch: true});

  await getNode(page, 'outputs.phones1').tap();
  await getButton(page, 'Sources').tap();
  await getButton(page, 'AUX 5/6').tap();

  await expectConsoleValue(simulator, PHONES_1, RAW_AUX_5_6);
});

test('patching a jack names both inputs of its pair', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: '/routing'});
  await getNode(page, 'inputs.2').click();
  await getOffers(page).first().click();

  await expect(page.getByText('now feeds Input 1 and Input 2.')).toBeVisible();
});

test('inserting an effect that is in use moves it after a question', async ({
  openEngineer,
  simulator,
}) => {
  simulator.panel.setValue('input', 4, 'fx2_insert_switch', 1);
  const page = await openEngineer({path: '/routing/patch/tracks.1'});
  await getButton(page, 'Inserts').click();

  await getButton(page.getByRole('group', {name: 'FX 2'}), 'Series').click();
  await expect(page.getByRole('alertdialog')).toContainText('Input 4');
  await getButton(page, 'Move effect').click();

  await expectConsoleValue(simulator, ['track', 1, 'fx2_insert_switch'], 4);
  expect(simulator.getValue('input', 4, 'fx2_insert_switch')).toBe(0);
});

test('repatching a claimed bus names the musician, and Cancel keeps it', async ({
  openEngineer,
  bridge,
  simulator,
}) => {
  simulator.panel.setValue(...PHONES_1, RAW_AUX_5_6);
  await claimBus(bridge, 'Drummer', 5);
  const page = await openEngineer({path: '/routing'});

  await patchNodes(page, 'outputs.phones1', 'master');
  await expect(page.getByRole('alertdialog')).toContainText('Drummer');
  await getButton(page, 'Cancel').click();

  await expect(getSourceList(page)).toHaveText('AUX 5AUX 6');
  expect(simulator.getMixerWrites()).toEqual([]);
});

test('track direct out withdraws the sources of an output', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/routing/patch/outputs.phones1'});
  await expect(getOffers(page).first()).toBeVisible();

  simulator.panel.setValue('master', 1, 'track_direct_out', 1);

  await expect(getSourceList(page)).toHaveText('Track direct');
  await expect(getOffers(page)).toHaveCount(0);
});

test('sources are withdrawn while the console is away, and come back', async ({
  openEngineer,
  bridge,
  simulator,
}) => {
  const page = await openEngineer({path: '/routing/patch/tracks.1'});
  await expect(getOffers(page).first()).toBeVisible();

  simulator.unplug();
  await expect(getOffers(page)).toHaveCount(0);
  simulator.replug();
  await bridge.waitForSync();

  await expect(getOffers(page).first()).toBeVisible();
});

test.describe('VS-2400CD', () => {
  test.use({bridgeOptions: {simulatorOptions: {model: 'vs-2400cd'}}});

  test('patches tracks, and shows no jacks or outputs', async ({
    openEngineer,
    simulator,
  }) => {
    const page = await openEngineer({path: '/routing'});

    await patchNodes(page, 'tracks.2', 'inputs.7');

    await expectConsoleValue(simulator, ['input', 7, 'assign_track_select'], 1);
    await expect(getNode(page, 'analog.1')).toHaveCount(0);
    await expect(getNode(page, 'outputs.phones1')).toHaveCount(0);
  });
});
