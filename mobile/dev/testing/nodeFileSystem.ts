/** The part of expo-file-system that the gateways use, on a real temporary directory. */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'kiem-files-'));

export function toPath(uri: string): string {
  return uri.replace('file://', '');
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    const paths = parts.map((part) => toPath(typeof part === 'string' ? part : part.uri));
    this.uri = `file://${path.join(...paths)}`;
  }

  get name() {
    return path.basename(this.uri);
  }

  get exists() {
    return fs.existsSync(toPath(this.uri));
  }

  delete() {
    fs.rmSync(toPath(this.uri), { recursive: true });
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();

  create() {
    fs.writeFileSync(toPath(this.uri), '', { flag: 'wx' });
  }

  bytes() {
    return fs.promises.readFile(toPath(this.uri));
  }

  write(content: string | Uint8Array) {
    return fs.promises.writeFile(toPath(this.uri), content);
  }

  copy(destination: File) {
    return fs.promises.copyFile(toPath(this.uri), toPath(destination.uri));
  }

  async move(destination: File) {
    await fs.promises.rename(toPath(this.uri), toPath(destination.uri));
    this.uri = destination.uri;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn();

  create() {
    fs.mkdirSync(toPath(this.uri), { recursive: true });
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list() {
    return fs
      .readdirSync(toPath(this.uri), { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

export const Paths = {
  cache: new Directory(rootPath, 'cache'),
  document: new Directory(rootPath, 'document'),
};

beforeEach(() => Object.values(Paths).forEach((directory) => directory.create()));
afterEach(() => fs.rmSync(rootPath, { recursive: true, force: true }));
