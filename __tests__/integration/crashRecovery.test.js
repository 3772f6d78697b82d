const fs = require('node:fs');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');
const fc = require('fast-check');
const {startBridge} = require('../../dev/harness');

const SEED = Number(process.env.LONGTHROW_TEST_SEED ?? 2480);
const KILL_COUNT = 50;
const BACKUP_SCENE_COUNT = 10;
const TEST_TIMEOUT_MS = 600000;

let bridge;
let client;

const listSceneIds = () => client.state.scenes.map(({id}) => id);

async function storeScene() {
  return (await client.call('scene', {action: 'store', name: 'Verse'})).id;
}

/** Each moment is a fraction of the measured duration, so that the kills fall inside it on any machine. */
function pickKillDelays(durationMs) {
  return fc
    .sample(fc.noBias(fc.nat(1000)), {seed: SEED, numRuns: KILL_COUNT})
    .map(permille => (durationMs * permille) / 1000);
}

async function measureDuration(operation) {
  const startedAt = performance.now();
  await operation();
  return performance.now() - startedAt;
}

/** Kills the server `delayMs` into `operation`, starts it again, and returns whether `operation` had succeeded. */
async function interrupt(operation, delayMs) {
  const outcome = operation().then(
    () => true,
    () => false,
  );
  await sleep(delayMs);
  await bridge.kill();
  const hasSucceeded = await outcome;
  client.close();
  await bridge.restart();
  client = await bridge.connectClient();
  return hasSucceeded;
}

/** Every file must be complete, or parsing it fails the test. */
function listAutomaticallyBackedUpIds() {
  const directory = path.join(bridge.dataDirectory, 'backups');
  return fs
    .readdirSync(directory)
    .map(name => JSON.parse(fs.readFileSync(path.join(directory, name))))
    .flatMap(({projects}) => projects[0].scenes.map(({id}) => id));
}

// After the backup the console stays unplugged, so that a restart need not wait for a sync.
beforeEach(async () => {
  bridge = await startBridge();
  client = await bridge.connectClient();
  await client.call('project', {action: 'create', name: 'Gig'});
  for (let count = 0; count < BACKUP_SCENE_COUNT; count++) {
    await storeScene();
  }
  bridge.simulator.unplug();
});

afterEach(() => bridge.stop());

test(
  'no acknowledged save is lost to a kill during saves',
  async () => {
    const [sourceId] = listSceneIds();
    const projectId = client.state['project.id'];
    const expected = {sceneIds: [], projectIds: []};
    async function saveRecords() {
      expected.sceneIds.push(await storeScene());
      await client.call('scene', {action: 'rename', id: sourceId, name: 'A'});
      const duplicate = {action: 'duplicate', id: projectId, name: 'Tour'};
      expected.projectIds.push((await client.call('project', duplicate)).id);
      expected.sceneIds.push(await storeScene());
    }

    for (const delayMs of pickKillDelays(await measureDuration(saveRecords))) {
      await interrupt(saveRecords, delayMs);

      expect(listSceneIds()).toEqual(expect.arrayContaining(expected.sceneIds));
      expect(client.state.projects.map(({id}) => id)).toEqual(
        expect.arrayContaining(expected.projectIds),
      );
    }
  },
  TEST_TIMEOUT_MS,
);

test(
  'a kill during a restore leaves all of the earlier data or all of the backup',
  async () => {
    const backupIds = listSceneIds();
    const {data: file} = await bridge.owner.get('/backup');
    const restore = () => bridge.owner.post('/restore', file);
    const durationMs = await measureDuration(restore);

    for (const delayMs of pickKillDelays(1.5 * durationMs)) {
      const addedId = await storeScene();
      const earlierIds = listSceneIds();

      const hasSucceeded = await interrupt(restore, delayMs);

      const possibleIds = hasSucceeded ? [backupIds] : [backupIds, earlierIds];
      expect(possibleIds).toContainEqual(listSceneIds());
      expect([...listSceneIds(), ...listAutomaticallyBackedUpIds()]).toContain(
        addedId,
      );
    }
  },
  TEST_TIMEOUT_MS,
);
