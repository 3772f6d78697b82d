const {expect, test} = require('../fixtures');
const {getButton} = require('../support/mixer');
const {
  chooseMenuItem,
  confirmWith,
  createProject,
  storeScene,
} = require('../support/projects');
const {captureState} = require('./captureState');

const LONG_NAME = 'Encore with the brass section and everybody singing along';

async function changeMix(client, levelDb) {
  for (let number = 1; number <= 24; number++) {
    await client.set(`inputs.${number}.faderDb`, levelDb - number / 2);
    await client.set(`inputs.${number}.sendsDb.5`, levelDb - number);
  }
  await client.set('inputs.8.eq.bands.2.gainDb', levelDb / 2);
  await client.set('inputs.7.mute', levelDb > -5);
}

test('Scenes', async ({page, bridge}) => {
  const client = await bridge.connectClient();
  await page.goto('/projects');
  await expect(page.getByText('Create your first project')).toBeVisible();
  await captureState(page, 'projects-empty');

  await createProject(client, 'Rehearsal');
  await createProject(client, 'Friday gig');
  for (const name of ['Soundcheck', 'Verse', 'Chorus', 'Ballad', LONG_NAME]) {
    await storeScene(client, name);
  }
  await expect(getButton(page, 'Recall Ballad')).toBeVisible();
  await captureState(page, 'projects');
  await getButton(page, 'More for Verse').click();
  await captureState(page, 'projects-scene-menu');
  await page.keyboard.press('Escape');

  const musician = await bridge.connectClient({role: 'musician'});
  await musician.call('monitor', {
    action: 'claim',
    auxBusId: 5,
    name: 'Drummer',
    meChannelIds: ['inputs.1'],
  });
  await changeMix(client, -6);
  await getButton(page, 'Safe channels').click();
  await getButton(page, 'Lead vox In 8').click();
  await expect(getButton(page, 'Clear all')).toBeEnabled();
  await captureState(page, 'projects-safe-channels');
  await getButton(page, 'Done').click();

  await getButton(page, 'Recall Verse').click();
  await getButton(page, 'Changes to Mutes').click();
  await captureState(page, 'projects-recall');
  await confirmWith(page, 'Recall');
  await expect(page.getByText('Recalled Verse')).toBeVisible();
  await captureState(page, 'projects-recalled');
});

test('Projects', async ({page, bridge, simulator}) => {
  const client = await bridge.connectClient();
  await createProject(client, 'Friday gig');
  await storeScene(client, 'Verse');
  await page.goto('/projects/all');
  await chooseMenuItem(page, 'Friday gig', 'Duplicate');
  await captureState(page, 'projects-duplicate');
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'More for Friday gig copy')).toBeVisible();
  await captureState(page, 'projects-list');

  simulator.panel.loadSong({songName: 'Demo tape'});
  simulator.setValue('input', 1, 'fader_level', -200);
  simulator.setValue('input', 3, 'mix_send_switch', 0);
  await page.goto('/mixer');
  await expect(getButton(page, 'Review')).toBeVisible({timeout: 20_000});
  await captureState(page, 'projects-notice');
  await getButton(page, 'Review').click();
  await expect(getButton(page, 'Send to console')).toBeVisible();
  await captureState(page, 'projects-other-song');
  await getButton(page, 'Send to console').click();
  await expect(page.getByText('Add missing markers')).toBeVisible();
  await getButton(page, 'Changes to Routing').click();
  await captureState(page, 'projects-send');
  await page.keyboard.press('Escape');

  simulator.unplug();
  await expect(page.getByText('Console disconnected')).toBeVisible();
  await captureState(page, 'projects-console-disconnected');
});

test('Console scenes', async ({page, bridge}) => {
  const client = await bridge.connectClient();
  await client.set('consoleScenes.1.label', 'Full band');
  await client.set('consoleScenes.2.label', 'No drums');
  await page.goto('/projects/console');
  await expect(getButton(page, 'Scene 01: No drums')).toBeVisible();
  await captureState(page, 'projects-console');
  await getButton(page, 'Scene 02').click();
  await getButton(page, 'Store here').click();
  await captureState(page, 'projects-console-store');
  await page.keyboard.press('Escape');
  await getButton(page, 'Scene 01: No drums').click();
  await getButton(page, 'Recall').click();
  await expect(page.getByText('Recall console scene 01?')).toBeVisible();
  await captureState(page, 'projects-console-recall');
});
