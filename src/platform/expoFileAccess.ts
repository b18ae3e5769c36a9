import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { quarantineDatabase } from './expoDatabase';
import { decodeUtf8, type FileAccess, type TextFile } from '../services/fileAccess';

const CANCELLATION_CODES: unknown[] = [
  // The directory picker on Android and on iOS, and the print dialog on iOS.
  'ERR_PICKER_CANCELLED',
  'ERR_FILE_PICKING_CANCELLED',
  'ERR_PRINT_INCOMPLETE',
];

// Lengths are in points.
const A4_SIZE = { width: 595, height: 842 };
const LETTER_SIZE = { width: 612, height: 792 };
/** iOS ignores the margins of a CSS `@page` rule. */
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
const LETTER_REGION = /-(US|CA|MX|CL|CO|PH|VE)\b/;

function getPageOptions(): FilePrintOptions {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return { ...(LETTER_REGION.test(locale) ? LETTER_SIZE : A4_SIZE), margins: IOS_MARGINS };
}

function ignoreCancellation(error: unknown): null {
  if (error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code))
    return null;
  throw error;
}

/** Deletes `file` and rejects unless it reads back as written, so no partial backup is left. */
async function writeAndVerify(file: File, text: string): Promise<void> {
  try {
    file.write(text);
    // `File.text` treats a byte order mark differently on each platform, and `trim` removes it.
    if ((await file.text()).trim() !== text.trim())
      throw new Error(`File ${file.uri} differs from the written text`);
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** The receiving app may read a shared file late, so it is removed only at the next share. */
function createShareFile(name: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, name);
}

async function saveFile({ name, mimeType, text }: TextFile): Promise<'saved' | 'cancelled'> {
  const directory = await Directory.pickDirectoryAsync().catch(ignoreCancellation);
  if (!directory) return 'cancelled';
  // Always a new file, because overwriting on Android can leave the tail of the old one.
  await writeAndVerify(directory.createFile(name, mimeType), text);
  return 'saved';
}

export const expoFileAccess: FileAccess = {
  saveFile,
  quarantineDatabase,

  async shareFile({ name, mimeType, text }) {
    const file = createShareFile(name);
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  async pickFile() {
    // Android providers mislabel MIME types, so the content is validated instead.
    const [asset] =
      (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      sizeBytes: file.size,
      readText: async () => decodeUtf8(await file.bytes()),
      deleteCopy: () => file.delete(),
    };
  },

  async printDocument({ html }) {
    await printAsync({ ...getPageOptions(), html }).catch(ignoreCancellation);
  },

  async sharePdf({ name, html }) {
    const { uri } = await printToFileAsync({ ...getPageOptions(), html });
    const file = createShareFile(name);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  writePrivateFile: (name, text) => writeAndVerify(new File(Paths.document, name), text),

  readPrivateFile: (name) => new File(Paths.document, name).text(),

  // `File.delete` is synchronous, and the interface reports a failure as a rejection.
  deletePrivateFile: (name) =>
    Promise.resolve().then(() => new File(Paths.document, name).delete()),
};
