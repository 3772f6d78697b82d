const {expect, test} = require('./fixtures');
const {expectConsoleValue, getButton} = require('./support/mixer');
const {
  chooseMenuItem,
  confirmWith,
  getRowTitles,
  storeScene,
  submitName,
} = require('./support/projects');

const SYNC_TIMEOUT_MS = 30_000;
const FADER = ['input', 1, 'fader_level'];
const MUTE = ['input', 2, 'mute'];

/** Stores "Verse" with input 1 at -12.3 dB, then lowers it and mutes input 2. */
async function storeAndChange(bridge) {
  const client = await bridge.connectClient();
  await client.set('inputs.1.faderDb', -12.3);
  await storeScene(client, 'Verse');
  await client.set('inputs.1.faderDb', -30);
  await client.set('inputs.2.mute', true);
  await expectConsoleValue(bridge.simulator, MUTE, 1);
  await expectConsoleValue(bridge.simulator, FADER, -300);
}

test('a recall shows what will change, and is undone in one tap', async ({
  page,
  bridge,
  simulator,
}) => {
  await storeAndChange(bridge);
  await page.goto('/projects');

  await getButton(page, 'Recall Verse').click();
  await getButton(page, 'Changes to Faders and pans').click();
  await expect(page.getByText('−30.0 dB to −12.3 dB')).toBeVisible();
  await confirmWith(page, 'Recall');
  await expectConsoleValue(simulator, FADER, -123);
  await getButton(page, 'Undo recall of Verse').click();

  await expectConsoleValue(simulator, FADER, -300);
  await expectConsoleValue(simulator, MUTE, 1);
});

test('a scope that is switched off is left alone', async ({
  page,
  bridge,
  simulator,
}) => {
  await storeAndChange(bridge);
  await page.goto('/projects');

  await getButton(page, 'Recall Verse').click();
  await page.getByRole('switch', {name: 'Mutes'}).click();
  await confirmWith(page, 'Recall');

  await expect(page.getByText('Recalled Verse')).toBeVisible();
  await expectConsoleValue(simulator, FADER, -123);
  await expectConsoleValue(simulator, MUTE, 1);
});

test('marking a channel safe updates the preview', async ({page, bridge}) => {
  await storeAndChange(bridge);
  await page.goto('/projects');
  await getButton(page, 'Recall Verse').click();

  await confirmWith(page, 'Safe channels');
  await getButton(page, 'Input 1').click();
  await getButton(page, 'Done').click();

  await expect(page.getByText('1 setting of a safe channel')).toBeVisible();
});

test('a long recall shows progress and can be cancelled', async ({
  page,
  bridge,
  simulator,
}) => {
  const client = await bridge.connectClient();
  await storeScene(client, 'Verse');
  for (let number = 1; number <= 24; number++) {
    for (const section of ['input', 'track']) {
      for (const name of [
        'fader_level',
        'att',
        'eq_low_gain',
        'eq_high_gain',
      ]) {
        simulator.setValue(section, number, name, -100);
      }
    }
  }
  await bridge.owner.post('/console/resync');
  await bridge.waitForSync();
  await page.goto('/projects');

  await getButton(page, 'Recall Verse').click();
  await confirmWith(page, 'Recall');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await getButton(page.getByRole('status'), 'Cancel').click();

  await expect(page.getByText('Stopped partway through Verse')).toBeVisible();
  expect(simulator.getValue('track', 24, 'att')).toBe(-100);
});

test('the list follows a move, a rename and a delete', async ({
  page,
  bridge,
}) => {
  const client = await bridge.connectClient();
  for (const name of ['Intro', 'Verse', 'Chorus']) {
    await storeScene(client, name);
  }
  await page.goto('/projects');

  await chooseMenuItem(page, 'Chorus', 'Move to the top');
  await chooseMenuItem(page, 'Intro', 'Rename');
  await submitName(page, 'Opening');
  await chooseMenuItem(page, 'Verse', 'Delete');
  await confirmWith(page, 'Delete');

  await expect(getRowTitles(page, 'Scenes')).toHaveText(['Chorus', 'Opening']);
});

test('a scene from another model says what it will skip', async ({
  page,
  bridge,
  simulator,
}) => {
  await storeScene(await bridge.connectClient(), 'Verse');
  simulator.swapConsole({model: 'vs-1680'});
  await page.goto('/projects');
  await expect(page.getByText('from a VS-2480').first()).toBeVisible({
    timeout: SYNC_TIMEOUT_MS,
  });

  await getButton(page, 'Recall Verse').click();

  await expect(
    page.getByText(/stored on a VS-2480.*this console lacks, under.*Dynamics/),
  ).toBeVisible({timeout: SYNC_TIMEOUT_MS});
});

test('a console scene names the musicians, and then offers their mixes back', async ({
  page,
  bridge,
  simulator,
}) => {
  simulator.panel.storeScene(1);
  const client = await bridge.connectClient();
  await client.set('inputs.1.sendOn.5', true);
  await client.set('inputs.1.sendsDb.5', -10);
  await expectConsoleValue(simulator, ['input', 1, 'aux5_send_level'], -100);
  const musician = await bridge.connectClient({role: 'musician'});
  await musician.call('monitor', {
    action: 'claim',
    auxBusId: 5,
    name: 'Drummer',
    meChannelIds: ['inputs.1'],
  });
  await page.goto('/projects/console');

  await getButton(page, 'Scene 01').click();
  await getButton(page, 'Recall').click();
  await expect(page.getByText('headphone mix of Drummer')).toBeVisible();
  await confirmWith(page, 'Recall');
  await page
    .getByRole('button', {name: /^Restore/})
    .click({timeout: SYNC_TIMEOUT_MS});

  await expectConsoleValue(simulator, ['input', 1, 'aux5_send_level'], -100);
});

test('the guided store ends with a label on that console scene', async ({
  page,
}) => {
  await page.goto('/projects/console');

  await getButton(page, 'Scene 07').click();
  await getButton(page, 'Store here').click();
  await expect(page.getByText('Choose scene 07')).toBeVisible();
  await confirmWith(page, 'Stored. Add a label');
  await submitName(page, 'Encore');

  await expect(getButton(page, 'Scene 07: Encore')).toBeVisible();
});
