const {expect, test} = require('../fixtures');
const {dragSlider, getButton, getSlider} = require('../support/mixer');
const {
  connectMusician,
  saveMix,
  startListening,
} = require('../support/monitor');
const {captureState} = require('./captureState');

test('Musician', async ({bridge, openMusician}) => {
  const engineer = await bridge.connectClient();
  await connectMusician(bridge, 'Drummer', 6);
  const page = await openMusician();
  await getButton(page, 'Start listening').click();
  await captureState(page, 'musician-select-error');
  await page.getByLabel('Your name').fill('Singer');
  await page.getByRole('button', {name: 'Lead vox'}).click();
  await captureState(page, 'musician-select');
  await getButton(page, 'Change').click();
  await captureState(page, 'musician-buses');
  await getButton(page, 'Close').click();
  await getButton(page, 'Start listening').click();
  await expect(getSlider(page, 'Me')).toBeEnabled();
  await captureState(page, 'musician-first');

  await getButton(page, 'Got it').click();
  await getButton(page, 'Add my track').click();
  await expect(page.getByText('Fading in')).toBeVisible();
  await expect(page.getByText('Fading in')).toBeHidden();
  await dragSlider(getSlider(page, 'Band'), {y: 140});
  for (const name of ['Rehearsal', 'Loud', 'Ballad']) {
    await saveMix(page, name);
  }
  await page.reload();
  await expect(getSlider(page, 'Me')).toBeEnabled();
  await captureState(page, 'musician-monitor');
  await getButton(page, 'Edit saved mixes').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureState(page, 'musician-mixes');
  await getButton(page, 'Close').click();
  await dragSlider(getSlider(page, 'Me'), {y: -200});
  await captureState(page, 'musician-maximum');

  await engineer.call('monitor', {action: 'release', auxBusId: 6});
  await engineer.set('auxPairs.3.linked', true);
  await getButton(page, 'Trims').click();
  await dragSlider(getSlider(page, 'Kick (In 1) trim'), {x: -30});
  await captureState(page, 'musician-trims');
  await getButton(page, 'Close').click();

  await engineer.call('monitor', {
    action: 'configure',
    auxBusId: 5,
    isLocked: true,
  });
  await captureState(page, 'musician-locked');
  await connectMusician(bridge, 'Bassist', 7);
  await connectMusician(bridge, 'Guitarist', 8);
  await engineer.call('monitor', {action: 'release', auxBusId: 5});
  await expect(page.getByText('No headphone mix is free')).toBeVisible();
  await captureState(page, 'musician-released');
  await getButton(page, 'Bassist').click();
  await expect(page.getByText('Waiting for the engineer')).toBeVisible();
  await captureState(page, 'musician-approval');
});

test('Musician after a console scene', async ({
  bridge,
  simulator,
  openMusician,
}) => {
  const page = await openMusician();
  await startListening(page, 'Singer with a very long stage name', 'Lead vox');
  simulator.setValue('input', 1, 'aux5_send_level', -400);
  await bridge.owner.post('/console/resync');
  await expect(getButton(page, 'Restore my mix')).toBeEnabled({timeout: 20000});
  await captureState(page, 'musician-restore');
  simulator.unplug();
  await expect(getSlider(page, 'Me')).toBeDisabled();
  await captureState(page, 'musician-disconnected');
});

test('Monitors', async ({bridge, openEngineer}) => {
  await connectMusician(bridge, 'Singer', 5);
  (await connectMusician(bridge, 'Drummer', 6)).close();
  const page = await openEngineer({path: '/monitors'});
  await expect(getButton(page, 'Release AUX 5')).toBeVisible();
  await captureState(page, 'monitors');
  await getButton(page, 'QR code for AUX 7').click();
  await captureState(page, 'monitors-qr');
  await getButton(page, 'Close').click();
  await getButton(page, 'Assign AUX 7').click();
  await captureState(page, 'monitors-assign');
  await getButton(page, 'Close').click();
  await getButton(page, 'More for AUX 5').click();
  await getButton(page, 'Set the maximum send level').click();
  await captureState(page, 'monitors-maximum');
  await getButton(page, 'Close').click();
  await getButton(page, 'Mute all headphones').click();
  const newPhone = await bridge.connectClient({role: 'musician'});
  await newPhone.request('monitor', {action: 'claim', name: 'Singer'});
  await expect(getButton(page, 'Move it')).toBeVisible();
  await captureState(page, 'monitors-muted');
});

test.describe('with factory routing', () => {
  test.use({bridgeOptions: {withDemo: false}});

  test('Set up headphones', async ({openEngineer}) => {
    const page = await openEngineer({path: '/monitors'});
    await getButton(page, 'Set up headphones').click();
    await expect(getButton(page, 'Set up')).toBeEnabled();
    await captureState(page, 'monitors-setup');
  });
});

test.describe('on a VS-1680', () => {
  test.use({
    bridgeOptions: {withDemo: false, simulatorOptions: {model: 'vs-1680'}},
  });

  test('Unknown sends', async ({openEngineer, openMusician}) => {
    const phone = await openMusician();
    await startListening(phone, 'Singer');
    await captureState(phone, 'musician-unknown');
    const page = await openEngineer({path: '/monitors'});
    await expect(page.getByText('Singer')).toBeVisible();
    await captureState(page, 'monitors-unknown');
  });
});
