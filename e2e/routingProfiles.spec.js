const {expect, test} = require('./fixtures');
const {getButton} = require('./support/mixer');
const {saveProfile} = require('./support/routing');

const PATH = '/routing/profiles';

/** One panel change for each kind of patch. */
const PANEL_PATCHES = [
  ['input', 1, 'input_select', 9],
  ['input', 2, 'input_select', 9],
  ['input', 24, 'assign_track_select', 23],
  ['track', 3, 'mix_send_switch', 0],
  ['track', 3, 'dir8_select_switch', 1],
  ['track', 4, 'fx3_insert_switch', 2],
  ['fx_return', 2, 'input_select', 12],
  ['master', 1, 'master_fx1_insert_switch', 1],
  ['master', 1, 'dir2_assign_track_select', 5],
  ['master', 1, 'monitor_source', 1],
  ['master', 1, 'optical_l_r_source', 9],
];

async function chooseMenuItem(page, profileName, item) {
  await getButton(page, `More for ${profileName}`).click();
  await getButton(page, item).click();
}

test('a profile brings back identical console bytes, and writes only what it listed', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: PATH});
  const snapshot = simulator.takeSnapshot();
  await saveProfile(page, 'Tracking');
  await getButton(page, 'Load Tracking').click();
  PANEL_PATCHES.forEach(patch => simulator.panel.setValue(...patch));
  await expect(
    page.getByRole('list', {name: `${PANEL_PATCHES.length} changes`}),
  ).toBeVisible();

  await getButton(page, 'Load').click();

  await expect(page.getByText('“Tracking” is loaded.')).toBeVisible();
  expect(simulator.diffSnapshot(snapshot)).toEqual({});
  expect(simulator.getMixerWrites()).toHaveLength(PANEL_PATCHES.length);
});

test('a profile that matches the console says so', async ({openEngineer}) => {
  const page = await openEngineer({path: PATH});
  await saveProfile(page, 'Tracking');

  await getButton(page, 'Load Tracking').click();

  await expect(page.getByText('already patched this way')).toBeVisible();
  await expect(getButton(page, 'Load')).toBeDisabled();
});

test('a renamed profile shows on another client', async ({openEngineer}) => {
  const page = await openEngineer({path: PATH});
  const otherPage = await openEngineer({path: PATH});
  await saveProfile(page, 'Tracking');

  await chooseMenuItem(page, 'Tracking', 'Rename');
  await page.getByRole('textbox', {name: 'Name'}).fill('<b>Overdubs</b>');
  await page.keyboard.press('Enter');

  await expect(getButton(otherPage, 'Load <b>Overdubs</b>')).toBeVisible();
});

test('deleting the last profile shows the empty state', async ({
  openEngineer,
}) => {
  const page = await openEngineer({path: PATH});
  await saveProfile(page, 'Tracking');

  await chooseMenuItem(page, 'Tracking', 'Delete');
  await getButton(page.getByRole('alertdialog'), 'Delete').click();

  await expect(page.getByText('No routing profiles yet')).toBeVisible();
});
