import {getDocumentAsync} from 'expo-document-picker';
import {Directory, File} from 'expo-file-system';
import {createExpoFiles} from '../../services/expoFiles';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));

const REQUEST = {url: 'http://127.0.0.1/backup', headers: {Authorization: 'x'}};
const files = createExpoFiles();

function stubDownload({isInterrupted}) {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, file) => {
    file.write('{"version":1}');
    if (isInterrupted) {
      throw new Error('unexpected end of stream');
    }
  });
}

test('a directory that does not exist lists no files', async () => {
  expect(await files.list(`${files.dataDirectory}/absent`)).toEqual([]);
});

test('a complete download appears under its final name', async () => {
  const directory = `${files.dataDirectory}/complete`;
  stubDownload({isInterrupted: false});
  await files.download(REQUEST, `${directory}/backup.json`);
  expect(await files.list(directory)).toMatchObject([
    {name: 'backup.json', size: 13},
  ]);
});

test('an interrupted download leaves no file', async () => {
  const directory = `${files.dataDirectory}/interrupted`;
  stubDownload({isInterrupted: true});
  await expect(
    files.download(REQUEST, `${directory}/backup.json`),
  ).rejects.toThrow('unexpected end');
  expect(new Directory(directory).list()).toEqual([]);
});

test('a cancelled picker yields no file', async () => {
  getDocumentAsync.mockResolvedValue({canceled: true, assets: null});
  expect(await files.pick()).toBeNull();
});
