import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { expoFileAccess } from './expoFileAccess';
import { createEmptyDirectory, readDirectory, writeFile } from '../../test/support/fileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const csvFile = { name: 'visits.csv', mimeType: 'text/csv', text: '\uFEFFKönigin\r\n' };

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

describe('saveFile', () => {
  function pickEmptyDirectory() {
    const directory = createEmptyDirectory('picked');
    jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValueOnce(directory);
    return directory;
  }

  test('writes a new file into the picked directory', async () => {
    const directory = pickEmptyDirectory();

    expect(await expoFileAccess.saveFile(csvFile)).toBe('saved');
    expect(readDirectory(directory)).toEqual({ 'visits.csv': csvFile.text });
  });

  test('rejects and leaves no file when the read-back differs', async () => {
    const directory = pickEmptyDirectory();
    jest.spyOn(File.prototype, 'text').mockResolvedValueOnce('Kön');

    await expect(expoFileAccess.saveFile(csvFile)).rejects.toThrow('differs from the written text');
    expect(readDirectory(directory)).toEqual({});
  });

  test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'reports %s as cancelled',
    async (code) => {
      jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValueOnce(createCodedError(code));

      expect(await expoFileAccess.saveFile(csvFile)).toBe('cancelled');
    },
  );

  test('does not report another picker error as cancelled', async () => {
    jest
      .spyOn(Directory, 'pickDirectoryAsync')
      .mockRejectedValueOnce(createCodedError('ERR_NO_ACTIVITY'));

    await expect(expoFileAccess.saveFile(csvFile)).rejects.toThrow('ERR_NO_ACTIVITY');
  });
});

describe('pickFile', () => {
  test('resolves to null on cancellation', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await expoFileAccess.pickFile()).toBeNull();
  });

  test('accepts any MIME type', async () => {
    getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    await expoFileAccess.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  function pickFileWithText(text) {
    const { uri } = writeFile(Paths.cache, 'renamed.txt', text);
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri }] });

    return expoFileAccess.pickFile();
  }

  test('gives the size in bytes, byte order mark included', async () => {
    const file = await pickFileWithText('\uFEFF{}');

    expect(file.sizeBytes).toBe(5);
  });

  test('gives the text without its byte order mark', async () => {
    const file = await pickFileWithText('\uFEFF{}');

    expect(await file.readText()).toBe('{}');
  });
});

test('shareFile shares a file with its name, type and content', async () => {
  await expoFileAccess.shareFile(csvFile);

  const [uri, options] = shareAsync.mock.lastCall;
  expect(readDirectory(new File(uri).parentDirectory)).toEqual({ 'visits.csv': csvFile.text });
  expect(options).toEqual({ mimeType: 'text/csv' });
});

test("sharePdf shares the rendered PDF under the document's name", async () => {
  printToFileAsync.mockResolvedValueOnce({ uri: writeFile(Paths.cache, 'random.pdf', '%PDF').uri });

  await expoFileAccess.sharePdf({ name: 'linden.pdf', html: '' });

  expect(readDirectory(new File(shareAsync.mock.lastCall[0]).parentDirectory)).toEqual({
    'linden.pdf': '%PDF',
  });
});

describe('printDocument', () => {
  test.each([
    ['en-GB', 595],
    ['en-US', 612],
  ])('in %s uses paper %d points wide', async (locale, width) => {
    globalThis.testLocale = locale;
    printAsync.mockResolvedValueOnce();

    await expoFileAccess.printDocument({ html: '' });

    expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ width }));
  });

  test('does not treat a cancelled iOS print dialog as a failure', async () => {
    printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

    await expect(expoFileAccess.printDocument({ html: '' })).resolves.toBeUndefined();
  });
});

test('a private file can be read until it is deleted', async () => {
  await expoFileAccess.writePrivateFile('copy.json', '"🐝"');
  expect(await expoFileAccess.readPrivateFile('copy.json')).toBe('"🐝"');

  await expoFileAccess.deletePrivateFile('copy.json');

  await expect(expoFileAccess.readPrivateFile('copy.json')).rejects.toThrow();
});
