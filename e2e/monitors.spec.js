const {expect, test} = require('./fixtures');
const {expectConsoleValue, getButton, getSlider} = require('./support/mixer');
const {
  connectMusician,
  prepareHeadphoneSends,
  startListening,
} = require('./support/monitor');

test.use({bridgeOptions: {prepareSimulator: prepareHeadphoneSends}});

function getBusCard(page, label) {
  return page.getByRole('region', {
    name: `Headphones on ${label}`,
    exact: true,
  });
}

function confirmSheet(page, name) {
  return page
    .getByRole('alertdialog')
    .getByRole('button', {name, exact: true})
    .click();
}

test('a bus shows its musician and whether they are connected', async ({
  bridge,
  openEngineer,
}) => {
  const singer = await connectMusician(bridge, 'Singer', 5);
  const card = getBusCard(await openEngineer({path: '/monitors'}), 'AUX 5');
  await expect(card).toContainText('SingerConnected');
  singer.close();
  await expect(card).toContainText('Not connected');
});

test('a released musician is told, and returns to Monitor when assigned another bus', async ({
  openEngineer,
  openMusician,
}) => {
  const phone = await openMusician();
  await startListening(phone, 'Singer');
  const page = await openEngineer({path: '/monitors'});
  await getButton(page, 'Release AUX 5').click();
  await confirmSheet(page, 'Release');
  await expect(phone.getByText('The engineer released')).toBeVisible();

  await getButton(page, 'Assign AUX 1').click();
  await getButton(page, 'Singer').click();

  await expect(phone.getByText('Your headphones · AUX 1')).toBeVisible();
});

test('locking a bus disables the musician’s faders', async ({
  openEngineer,
  openMusician,
}) => {
  const phone = await openMusician();
  await startListening(phone, 'Singer');
  await getButton(
    await openEngineer({path: '/monitors'}),
    'Lock AUX 5',
  ).click();
  await expect(getSlider(phone, 'Me')).toBeDisabled();
  await expect(phone.getByText('locked your mix')).toBeVisible();
});

test('the engineer moves a mix whose holder is online to a new phone', async ({
  bridge,
  openEngineer,
  openMusician,
}) => {
  await connectMusician(bridge, 'Singer', 6);
  const page = await openEngineer();
  const phone = await openMusician();
  await getButton(phone, 'Singer').click();
  await expect(phone.getByText('Waiting for the engineer')).toBeVisible();
  await getButton(page, 'Move it').click();
  await expect(phone.getByText('Your headphones · AUX 6')).toBeVisible();
});

test('a bus opens in Sends on Fader', async ({openEngineer}) => {
  const page = await openEngineer({path: '/monitors'});
  await page.getByRole('link', {name: 'Open AUX 6 in Sends on Fader'}).click();
  await expect(getSlider(page, 'Input 1 send to AUX 6')).toBeVisible();
});

test('Set up headphones previews, then writes link, pre-fader, outputs and solo type', async ({
  openEngineer,
  simulator,
}) => {
  const page = await openEngineer({path: '/monitors'});
  await getButton(page, 'Set up headphones').click();
  await page.getByRole('tab', {name: 'Stereo'}).click();
  await expect(page.getByText('Link AUX 7/8 as a stereo pair')).toBeVisible();
  expect(simulator.getMixerWrites()).toEqual([]);

  await getButton(page, 'Set up').click();

  await expectConsoleValue(simulator, ['master', 1, 'aux7_8_bus_link'], 1);
  await expectConsoleValue(simulator, ['master', 1, 'aux8_master_position'], 0);
  await expectConsoleValue(simulator, ['master', 1, 'aux_b_source'], 5);
  await expectConsoleValue(simulator, ['play_record', 1, 'solo_mute_type'], 1);
  await expect(getBusCard(page, 'AUX 7/8')).toContainText('AUX B stereo');
});

test('Mute all headphones is one tap from the Mixer, and unmuting restores the level', async ({
  bridge,
  openEngineer,
  simulator,
}) => {
  await connectMusician(bridge, 'Singer', 5);
  const page = await openEngineer();
  await getButton(page, 'Mute all headphones').click();
  await expectConsoleValue(simulator, ['master', 1, 'aux5_master_level'], -906);
  await getButton(page, 'Mute all headphones').click();
  await confirmSheet(page, 'Unmute');
  await expectConsoleValue(simulator, ['master', 1, 'aux5_master_level'], 0);
});

test('solo warns while it also silences the headphones', async ({
  bridge,
  openEngineer,
}) => {
  await connectMusician(bridge, 'Singer', 5);
  const page = await openEngineer();
  const warning = page.getByText('Solo is also silencing the headphones');
  await getButton(page, 'Solo Input 1').click();
  await expect(warning).toBeVisible();
  await getButton(page, 'Fix').click();
  await confirmSheet(page, 'Main mix only');
  await expect(warning).toBeHidden();
});
