const fs = require('node:fs');
const axios = require('axios');
const {
  createNodeFiles,
  getFileEntry,
} = require('../__tests__/integration/phone/nodeFiles');
const {startBridge} = require('../dev/harness');
const {getBrowserOrigin} = require('../dev/harness/browser');
const {TEST_PIN} = require('../dev/testPin');
const {createBackups} = require('../services/backups');
const {expect, test} = require('./fixtures');
const {expectConsoleValue, getButton} = require('./support/mixer');
const {
  chooseMenuItem,
  confirmWith,
  createProject,
  getRowTitles,
  submitName,
} = require('./support/projects');

const SYNC_TIMEOUT_MS = 30_000;

/** Restores the file at `uri` as the phone app does. The app's own settings are not under test. */
function restoreFromPhone(bridge, uri) {
  const controller = {
    api: {
      buildRequest: path => ({
        url: `${bridge.url}/api/v1${path}`,
        headers: {Authorization: `Bearer ${bridge.ownerToken}`},
      }),
    },
    setKeepAwake() {},
    setPort() {},
  };
  const http = axios.create({proxy: false});
  const files = createNodeFiles(bridge.dataDirectory, http);
  return createBackups(controller, files).restore(getFileEntry(uri));
}

async function downloadBackup(page) {
  const downloadStarted = page.waitForEvent('download');
  await getButton(page, 'Download backup').click();
  return (await downloadStarted).path();
}

test('a project and its scene come back from a backup on a fresh bridge', async ({
  page,
  openPage,
}) => {
  await page.goto('/projects');
  await expect(page.getByText('Create your first project')).toBeVisible();
  await getButton(page, 'Create project').click();
  await submitName(page, 'Gig');
  await getButton(page, 'Store scene').click();
  await submitName(page, 'Verse');
  const uri = await downloadBackup(page);

  const freshBridge = await startBridge({waitsForSync: false});
  try {
    await restoreFromPhone(freshBridge, uri);
    const freshPage = await openPage();
    await freshPage.goto(`${getBrowserOrigin(freshBridge.port)}/projects`);

    await expect(getRowTitles(freshPage, 'Projects')).toHaveText(['Gig']);
    await expect(getRowTitles(freshPage, 'Scenes')).toHaveText(['Verse']);
  } finally {
    await freshBridge.stop();
  }
});

test.describe('with a PIN', () => {
  test.use({bridgeOptions: {pin: TEST_PIN, waitsForSync: false}});

  test('a downloaded backup holds no PIN hash and no token', async ({
    bridge,
    openEngineer,
  }) => {
    const client = await bridge.connectClient();
    const page = await openEngineer({path: '/projects'});

    const file = fs.readFileSync(await downloadBackup(page), 'utf8');

    expect(JSON.parse(file).settings.hadPin).toBe(true);
    for (const secret of [bridge.pinHash, bridge.ownerToken, client.token]) {
      expect(file).not.toContain(secret);
    }
  });
});

test('the list follows a duplicate, a rename and a delete', async ({
  page,
  bridge,
}) => {
  await createProject(await bridge.connectClient(), 'Gig');
  await page.goto('/projects');

  await chooseMenuItem(page, 'Gig', 'Duplicate');
  await submitName(page, 'Tour');
  await chooseMenuItem(page, 'Tour', 'Rename');
  await submitName(page, '<b>Tour</b> 東京');
  await chooseMenuItem(page, 'Gig', 'Delete');
  await confirmWith(page, 'Delete');

  await expect(getRowTitles(page, 'Projects')).toHaveText(['<b>Tour</b> 東京']);
});

test('an opened project reaches the console only when it is sent', async ({
  page,
  bridge,
  simulator,
}) => {
  const client = await bridge.connectClient();
  await client.set('inputs.1.faderDb', -12.3);
  await createProject(client, 'Gig');
  await createProject(client, 'Rehearsal');
  await client.set('inputs.1.faderDb', -30);
  await expectConsoleValue(simulator, ['input', 1, 'fader_level'], -300);
  await page.goto('/projects');
  simulator.clearLog();

  await page.getByRole('button', {name: /^Gig/}).click();
  await getButton(page, 'Send to console').click();
  await expect(page.getByText('1 change')).toBeVisible();
  expect(simulator.getMixerWrites()).toEqual([]);
  await confirmWith(page, 'Send');

  await expectConsoleValue(simulator, ['input', 1, 'fader_level'], -123);
  await expect(page.getByText('Saves itself as you mix')).toBeVisible();
});

test('sending a project lists routing and V-Tracks separately, unchecked', async ({
  page,
  bridge,
  simulator,
}) => {
  const client = await bridge.connectClient();
  await client.set('tracks.2.activeVTrack', 5);
  await expectConsoleValue(simulator, ['track', 2, 'v_track_select'], 4);
  await createProject(client, 'Gig');
  await page.goto('/mixer');

  simulator.panel.loadSong();
  await getButton(page, 'Review').click({timeout: SYNC_TIMEOUT_MS});
  await getButton(page, 'Send to console').click();
  await getButton(page, 'Changes to V-Tracks').click();

  await expect(page.getByText('Track 2 V-Track1 to 5')).toBeVisible();
  for (const name of ['Routing', 'V-Tracks']) {
    await expect(page.getByRole('switch', {name})).not.toBeChecked();
  }
});

test('a failed download says so', async ({page}) => {
  await page.route('**/api/v1/backup', route => route.abort());
  await page.goto('/projects');

  await getButton(page, 'Download backup').click();

  await expect(page.getByText('could not be downloaded')).toBeVisible();
});
