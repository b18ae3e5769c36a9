import { decodeUtf8 } from '../../src/services/fileAccess';

export class FakeFileAccess {
  savedFiles = [];
  sharedFiles = [];
  printedDocuments = [];
  privateFiles = new Map();
  quarantinedDatabase = null;
  /** What the next file picker returns. Null stands for a cancellation. */
  pickedFile = null;
  isSaveCancelled = false;
  isDiskFull = false;

  constructor(storage) {
    this.storage = storage;
  }

  setPickedFile(content) {
    const bytes = Buffer.from(content);
    this.pickedFile = { sizeBytes: bytes.length, readText: async () => decodeUtf8(bytes) };
  }

  assertFreeSpace() {
    if (this.isDiskFull) throw new Error('No space left on device');
  }

  async saveFile(file) {
    if (this.isSaveCancelled) return 'cancelled';
    this.assertFreeSpace();
    this.savedFiles.push(file);
    return 'saved';
  }

  async shareFile(file) {
    this.assertFreeSpace();
    this.sharedFiles.push(file);
  }

  async pickFile() {
    return this.pickedFile;
  }

  async printDocument(document) {
    this.printedDocuments.push(document);
  }

  async sharePdf(document) {
    await this.shareFile(document);
  }

  async writePrivateFile(name, text) {
    this.assertFreeSpace();
    this.privateFiles.set(name, text);
  }

  async readPrivateFile(name) {
    if (!this.privateFiles.has(name)) throw new Error(`No private file has the name ${name}`);
    return this.privateFiles.get(name);
  }

  async deletePrivateFile(name) {
    this.privateFiles.delete(name);
  }

  async quarantineDatabase() {
    this.quarantinedDatabase = this.storage.database;
    this.storage.replaceFile(new Uint8Array());
    return async () => {
      this.storage.database = this.quarantinedDatabase;
    };
  }
}
