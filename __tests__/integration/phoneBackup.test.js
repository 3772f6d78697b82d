import fs from 'node:fs';
import path from 'node:path';
import {TEST_PIN} from '../../dev/testPin';
import {getFileEntry} from './phone/nodeFiles';
import {createTemporaryDirectory, startPhone} from './phone/startPhone';

/** Stores project "Gig" with scene "Verse" on a new phone, and returns its backup. */
async function createGigBackup({pin} = {}) {
  const phone = await startPhone();
  const client = await phone.connectClient();
  await client.waitForConsoleState('connected');
  await client.call('project', {action: 'create', name: 'Gig'});
  await client.call('scene', {action: 'store', name: 'Verse'});
  if (pin) {
    await phone.bridge.setPin(pin);
  }
  const file = await phone.backups.create();
  await phone.bridge.stopServer();
  return file;
}

function writeFile(content) {
  const uri = path.join(createTemporaryDirectory(), 'picked.json');
  fs.writeFileSync(uri, content);
  return getFileEntry(uri);
}

async function summarizeStoredData({backups}) {
  return backups.preview(await backups.create());
}

const getNames = entries => entries.map(({name}) => name);

test('a backup restores its project and scene onto a fresh phone', async () => {
  const file = await createGigBackup();
  const phone = await startPhone();
  await phone.backups.restore(file);
  const client = await phone.connectClient();
  expect(getNames(client.state.projects)).toEqual(['Gig']);
  expect(getNames(client.state.scenes)).toEqual(['Verse']);
});

test('a preview describes the file and changes nothing', async () => {
  const file = await createGigBackup();
  const phone = await startPhone();
  expect(await phone.backups.preview(file)).toMatchObject({
    projectNames: ['Gig'],
    sceneCount: 1,
  });
  expect(await summarizeStoredData(phone)).toMatchObject({projectCount: 0});
});

test('a restore keeps the current PIN', async () => {
  const file = await createGigBackup({pin: '9999'});
  const phone = await startPhone();
  await phone.bridge.setPin(TEST_PIN);
  await phone.backups.restore(file);
  await expect(phone.connectClient()).rejects.toThrow('pin_required');
  await expect(phone.connectClient({pin: TEST_PIN})).resolves.toBeDefined();
});

test('a restore applies the backup’s settings', async () => {
  const source = await startPhone();
  await source.bridge.setKeepAwake(false);
  const file = await source.backups.create();
  await source.bridge.stopServer();
  const phone = await startPhone();
  await phone.backups.restore(file);
  expect(phone.bridge.store.getState().settings).toEqual(
    source.bridge.store.getState().settings,
  );
});

test('the list gains an automatic backup with each restore', async () => {
  const {backups} = await startPhone();
  await backups.restore(await backups.create());
  const entries = await backups.list();
  expect(entries.filter(entry => entry.isAutomatic)).toHaveLength(1);
});

test.each([
  ['backup_truncated', text => text.slice(0, text.length / 2)],
  ['backup_foreign', () => '{"name": "something else"}'],
  [
    'backup_newer_version',
    text => JSON.stringify({...JSON.parse(text), version: 999}),
  ],
])('a bad file fails with %s and loses nothing', async (code, alterText) => {
  const phone = await startPhone();
  const client = await phone.connectClient();
  await client.call('project', {action: 'create', name: 'Gig'});
  const {uri} = await phone.backups.create();
  const file = writeFile(alterText(fs.readFileSync(uri, 'utf8')));
  await expect(phone.backups.restore(file)).rejects.toMatchObject({code});
  expect(await summarizeStoredData(phone)).toMatchObject({
    projectNames: ['Gig'],
  });
});

test('a large file of another kind is named as foreign', async () => {
  const {backups} = await startPhone();
  const file = writeFile(Buffer.alloc(20_000_000, 'RIFF'));
  await expect(backups.preview(file)).rejects.toMatchObject({
    code: 'backup_foreign',
  });
});
