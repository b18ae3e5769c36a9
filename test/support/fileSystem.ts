import { Directory, File, Paths } from 'expo-file-system';

// expo-file-system runs on the in-memory file system that the package ships for Jest.

export function createEmptyDirectory(name) {
  const directory = new Directory(Paths.document, name);
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

export function writeFile(directory, name, content) {
  const file = new File(directory, name);
  file.write(content);
  return file;
}

export function readDirectory(directory) {
  return Object.fromEntries(
    directory.list().map((file) => [file.name, Buffer.from(file.bytesSync()).toString()]),
  );
}
