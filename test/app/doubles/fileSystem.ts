import { downloadTaskOn } from './downloadTask';

const writtenAt = new WeakMap();

const ROOTS = ['file:///cache', 'file:///document'];

/** A phone's disk in memory. A test sets `capacity`, and `serve(url, options)` to give a download's bytes. */
export const disk = {
  files: new Map(),
  folders: new Set(ROOTS),
  capacity: 0,
  serve: undefined,
  line: {},
  free: () => [...disk.files.values()].reduce((left, bytes) => left - bytes.length, disk.capacity),
  reset() {
    disk.files.clear();
    disk.line = {};
    disk.folders = new Set(ROOTS);
    disk.capacity = 2 ** 33;
    disk.serve = () => Promise.reject(new Error('Unable to resolve host'));
  },
};

const join = (parts) =>
  parts.map((part, index) => (part.uri ?? (index ? encodeURI(part) : part)).replace(/\/$/, '')).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const nameOf = (uri) => decodeURI(uri.slice(uri.lastIndexOf('/') + 1));

function insist(condition, message) {
  if (!condition) throw new Error(message);
}

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }

  static async downloadFileAsync(url, target, options = {}) {
    const aborted = new Promise((_resolve, reject) => {
      options.signal?.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
    });
    const bytes = Buffer.from(await Promise.race([disk.serve(url, options), aborted]));
    insist(options.idempotent || !target.exists, 'Destination already exists');
    target.write(bytes);
    options.onProgress?.({ bytesWritten: bytes.length, totalBytes: bytes.length });
    return target;
  }

  get name() {
    return nameOf(this.uri);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  get lastModified() {
    return writtenAt.get(disk.files.get(this.uri)) ?? 0;
  }

  create({ overwrite = false, intermediates = false } = {}) {
    insist(overwrite || !this.exists, 'File already exists');
    if (intermediates) new Directory(parentOf(this.uri)).create({ intermediates, idempotent: true });
    this.write('');
  }
  write(content, { encoding = 'utf8' } = {}) {
    const bytes = Buffer.from(content, encoding);
    insist(disk.folders.has(parentOf(this.uri)), 'open failed: ENOENT (No such file or directory)');
    insist(bytes.length - this.size <= disk.free(), 'write failed: ENOSPC (No space left on device)');
    disk.files.set(this.uri, bytes);
    writtenAt.set(bytes, Date.now());
  }
  bytesSync() {
    insist(this.exists, 'open failed: ENOENT (No such file or directory)');
    return disk.files.get(this.uri);
  }
  async bytes() {
    return this.bytesSync();
  }
  async text() {
    return this.bytesSync().toString();
  }
  open() {
    const bytes = this.bytesSync();
    const handle = {
      offset: 0,
      close() {},
      readBytes: (length) => bytes.subarray(handle.offset, (handle.offset += length)),
    };
    return handle;
  }
  delete() {
    insist(disk.files.delete(this.uri), 'path does not exist');
  }
  async copy(target, { overwrite = false } = {}) {
    await Promise.resolve();
    insist(overwrite || !target.exists, 'Destination already exists');
    target.write(this.bytesSync());
  }
  async move(target, options = {}) {
    await this.copy(target, options);
    this.delete();
    this.uri = target.uri;
  }
}

export class Directory {
  constructor(...parts) {
    this.path = join(parts);
    this.uri = `${this.path}/`;
    this.name = nameOf(this.path);
  }

  get exists() {
    return disk.folders.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}) {
    insist(idempotent || !this.exists, 'Directory already exists');
    const parent = new Directory(parentOf(this.path));
    if (!this.exists && !parent.exists) {
      insist(intermediates, 'Parent directory does not exist');
      parent.create({ intermediates });
    }
    disk.folders.add(this.path);
  }
  list() {
    insist(this.exists, 'Directory does not exist');
    const inside = (uris) => [...uris].filter((uri) => parentOf(uri) === this.path);
    return [
      ...inside(disk.folders).map((uri) => new Directory(uri)),
      ...inside(disk.files.keys()).map((uri) => new File(uri)),
    ];
  }
  delete() {
    for (const entry of this.list()) entry.delete();
    disk.folders.delete(this.path);
  }
}

export const Paths = {
  cache: new Directory(ROOTS[0]),
  document: new Directory(ROOTS[1]),
  get availableDiskSpace() {
    return disk.free();
  },
};

export const DownloadTask = downloadTaskOn(disk, File);

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };
