import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

/**
 * The parts of expo-file-system that the adapters call, on a temporary directory. It follows the
 * stricter platform: opening or deleting an absent file throws, and so does a missing parent.
 */

const toPath = (location) => (location.uri ?? location).replace('file://', '');

class Entry {
  path: string;
  constructor(...locations) {
    this.path = join(...locations.map(toPath));
  }
  get name() {
    return basename(this.path);
  }
  get parentDirectory() {
    return new Directory(dirname(this.path));
  }
}

export class Directory extends Entry {
  get uri() {
    return `file://${this.path.replace(/\/?$/, '/')}`;
  }
  get exists() {
    return Paths.info(this.uri).isDirectory === true;
  }
  create({ intermediates, idempotent }) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: ${this.path}`);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this.path, name));
  }
  delete() {
    if (!this.exists) throw new Error(`Not a directory: ${this.path}`);
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  static downloadFileAsync = jest.fn();
  get uri() {
    return `file://${this.path}`;
  }
  get exists() {
    return Paths.info(this.uri).isDirectory === false;
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  get md5() {
    return this.exists ? createHash('md5').update(fs.readFileSync(this.path)).digest('hex') : null;
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  create({ intermediates, overwrite }) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
  async move(destination, { overwrite }) {
    if (destination.exists && !overwrite) throw new Error(`File exists: ${destination.path}`);
    fs.renameSync(this.path, destination.path);
  }
  delete() {
    fs.unlinkSync(this.path);
  }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
  document: new Directory(fs.mkdtempSync(join(tmpdir(), 'documents-'))),
  get cache() {
    return new Directory(Paths.document, 'cache');
  },
  join: (...locations) => `file://${join(...locations.map(toPath))}`,
  info(uri) {
    const stats = fs.statSync(toPath(uri), { throwIfNoEntry: false });
    return { exists: stats !== undefined, isDirectory: stats?.isDirectory() ?? null };
  },
};

afterAll(() => Paths.document.delete());
