import { quarantineDatabase } from './previewDatabase';
import {
  decodeUtf8,
  type FileAccess,
  type PickedFile,
  type PrintDocument,
  type TextFile,
} from '../../src/services/fileAccess';

const PRINT_FRAME_ID = 'print-frame';

function downloadFile({ name, mimeType, text }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
  return Promise.resolve();
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file ? { sizeBytes: file.size, readText: () => file.arrayBuffer().then(decodeUtf8) } : null,
      );
    };
    input.click();
  });
}

/** Opens the browser's print dialog, which can also save a PDF. */
function printDocument({ html }: PrintDocument): Promise<void> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  return new Promise((resolve) => {
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = html;
    frame.onload = () => resolve(frame.contentWindow?.print());
    document.body.append(frame);
  });
}

export const browserFileAccess: FileAccess = {
  saveFile: (file) => downloadFile(file).then(() => 'saved'),
  shareFile: downloadFile,
  pickFile,
  printDocument,
  sharePdf: printDocument,
  quarantineDatabase,

  async writePrivateFile(name, text) {
    const directory = await navigator.storage.getDirectory();
    const stream = await (await directory.getFileHandle(name, { create: true })).createWritable();
    await stream.write(text);
    await stream.close();
  },

  async readPrivateFile(name) {
    const directory = await navigator.storage.getDirectory();
    const file = await (await directory.getFileHandle(name)).getFile();
    return file.text();
  },

  async deletePrivateFile(name) {
    const directory = await navigator.storage.getDirectory();
    await directory.removeEntry(name);
  },
};
