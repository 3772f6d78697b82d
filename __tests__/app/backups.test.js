import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_BACKUP_BYTES} from '../../assets/constants/bridge';
import {BACKUP_FILES} from '../../dev/phone/sampleData';
import {SCENARIOS} from '../../dev/phone/scenarios';
import {pressTexts, renderApp} from './renderApp';

const AUTOMATIC_ROW = /^Saved before a restore/;
const RESTORE_TEXTS = ['Restore from a file', 'Replace and restore'];

function openBackups(scenario, ...texts) {
  return renderApp(scenario, 'Settings', 'Backup and restore', ...texts);
}

function getUploadPaths(upload) {
  return upload.mock.calls.map(([{url}]) => url.split('/api/v1')[1]);
}

describe('the list', () => {
  test('explains itself while it is empty', async () => {
    await openBackups(SCENARIOS.ready);
    expect(screen.getByText('No backups yet')).toBeOnTheScreen();
  });

  test('shows a new backup at once', async () => {
    await openBackups(SCENARIOS.ready, 'Back up now');
    expect(screen.getByText('Made by you · 47 kB')).toBeOnTheScreen();
  });

  test('reports a failed backup', async () => {
    const {files} = await openBackups(SCENARIOS.ready);
    jest.spyOn(files, 'download').mockRejectedValue(new Error('ENOSPC'));
    await pressTexts('Back up now');
    expect(screen.getByRole('alert')).toHaveTextContent(/free space/);
  });

  test('shares a backup even while the server is down', async () => {
    const {files} = await openBackups({
      ...SCENARIOS.backups,
      ...SCENARIOS.crashed,
    });
    const share = jest.spyOn(files, 'share');
    await pressTexts(AUTOMATIC_ROW, 'Share');
    expect(share).toHaveBeenCalledWith(BACKUP_FILES[1].uri);
  });

  test('deletes a backup from its menu', async () => {
    await openBackups(SCENARIOS.backups, AUTOMATIC_ROW);
    await pressTexts('Delete', 'Delete backup');
    expect(screen.queryByText(AUTOMATIC_ROW)).toBeNull();
  });

  test('asks before the swipe action deletes', async () => {
    await openBackups(SCENARIOS.backups);
    fireEvent.press(screen.getAllByLabelText(/^Delete the backup of/)[1]);
    expect(screen.getByText('Delete this backup?')).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  test('previews the file', async () => {
    await openBackups(SCENARIOS.backups, AUTOMATIC_ROW, 'Restore');
    expect(screen.getByText('Gig, Rehearsal')).toBeOnTheScreen();
    expect(screen.getByText('14 scenes')).toBeOnTheScreen();
  });

  test('changes nothing when it is cancelled', async () => {
    const {files} = await openBackups(SCENARIOS.ready);
    const upload = jest.spyOn(files, 'upload');
    await pressTexts('Restore from a file', 'Cancel');
    expect(getUploadPaths(upload)).toEqual(['/restore/preview']);
  });

  test('does not start when the picker is cancelled', async () => {
    const {files} = await openBackups(SCENARIOS.ready);
    jest.spyOn(files, 'pick').mockResolvedValue(null);
    await pressTexts('Restore from a file');
    expect(screen.queryByText('Restore this backup?')).toBeNull();
  });

  test('offers a PIN when none is set', async () => {
    await openBackups(SCENARIOS.ready, ...RESTORE_TEXTS, 'Set a PIN');
    expect(screen.getByLabelText(/^New PIN/)).toBeOnTheScreen();
  });

  test('keeps the current PIN', async () => {
    await openBackups(SCENARIOS.pinSet, ...RESTORE_TEXTS);
    expect(screen.getByText(/PIN still applies/)).toBeOnTheScreen();
  });

  test('succeeds even if the backup’s port is in use', async () => {
    const {server} = await openBackups({settings: {port: 9000}});
    server.failures['put /network'] = 'port_in_use';
    await pressTexts(...RESTORE_TEXTS);
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
    expect(screen.getByText(/Another app is using/)).toBeOnTheScreen();
  });

  test.each([
    ['backup_truncated', /cut off/],
    ['backup_foreign', /isn’t a Longthrow backup/],
    ['backup_newer_version', /Update the app first/],
    ['backup_invalid', /damaged.*scene 3/],
  ])('names the cause of %s', async (code, expected) => {
    const backupError = {code, message: 'scene 3'};
    await openBackups({backupError}, 'Restore from a file');
    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.queryByText('Replace and restore')).toBeNull();
  });

  test('refuses an oversized file without sending it', async () => {
    const {files} = await openBackups(SCENARIOS.ready);
    const upload = jest.spyOn(files, 'upload');
    const file = {name: 'take.wav', uri: 'take', size: MAX_BACKUP_BYTES + 1};
    jest.spyOn(files, 'pick').mockResolvedValue(file);
    await pressTexts('Restore from a file');
    expect(screen.getByRole('alert')).toHaveTextContent(/larger than 128 MB/);
    expect(upload).not.toHaveBeenCalled();
  });
});
