// A stand-in for expo-file-system, written from its types. `files` maps each URI to its bytes.
export const files = new Map();
export const readUris = [];

const joinUri = (...parts) =>
  parts
    .map((part) => part.uri ?? part)
    .join('/')
    .replace(/(?<![:/])\/{2,}/g, '/');

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(...parts);
  }

  get exists() {
    return [...files.keys()].some((uri) => uri.startsWith(this.uri));
  }

  delete() {
    for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
  }
}

export class File extends Directory {
  static pickFileAsync = jest.fn();

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  async bytes() {
    readUris.push(this.uri);
    if (!files.has(this.uri)) throw new Error(`No file at ${this.uri}.`);
    return files.get(this.uri);
  }

  create() {
    files.set(this.uri, Buffer.alloc(0));
  }

  write(text) {
    files.set(this.uri, Buffer.from(text));
  }
}

export const Paths = {
  cache: new Directory('file:///var/app/Caches/'),
  document: new Directory('file:///var/app/Documents/'),
  join: joinUri,
};
