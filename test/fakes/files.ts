// The file system, the document and folder pickers and the share sheet, in memory.
import { createHash } from 'node:crypto';

interface Handed {
  name: string;
  mimeType: string;
  text: string;
}

const freshDevice = () => ({
  /** Contents by URI. */
  disk: new Map<string, Buffer>(),
  /** What the share sheet was given, oldest first. */
  shared: [] as Handed[],
  /** The URIs whose bytes the app has read. */
  reads: [] as string[],
  /** `short` loses the end of a file without an error. */
  writeFault: null as 'full' | 'short' | null,
  cancelsFolderPicker: false,
  nextPick: null as { name: string; content: Buffer; size: number } | null,
});

/** The state of the device's files, for a test to set and read. It is reset after each test. */
export const deviceFiles = freshDevice();
afterEach(() => Object.assign(deviceFiles, freshDevice()));

export const PICKED_FOLDER = 'file:///picked-folder';
/** Where iOS puts its copy of a picked file. */
export const INBOX = 'file:///app/tmp/app.id-Inbox';
/** Where Android leaves a picked file: among the person's own. */
export const OWN_DOCUMENTS = 'content://documents/document';
const CACHE = 'file:///app/Library/Caches';
/** In Expo Go on Android the picker copies to Expo Go's cache, which the app may not touch. */
const HOST_CACHE = 'file:///expo-go/cache';
const isIos = () => require('react-native').Platform.OS === 'ios';
const claimedSizes = new WeakMap<Buffer, number>();

/** The file that the person picks next. Without one they cancel. `size` is what its provider claims. */
export function willPick(name: string, content: string | Uint8Array, size?: number) {
  const bytes = Buffer.from(content);
  deviceFiles.nextPick = { name, content: bytes, size: size ?? bytes.length };
}

/** By default, all that the app has of its own. */
export function filesIn(folder = 'file:///app') {
  return [...deviceFiles.disk.keys()].filter((uri) => uri.startsWith(`${folder}/`));
}

function contentOf(uri: string) {
  if (uri.startsWith(HOST_CACHE))
    throw new Error("Missing 'READ' permission for accessing the file.");
  const content = deviceFiles.disk.get(uri);
  if (!content) throw new Error(`No such file: ${uri}`);
  return content;
}

class Entry {
  uri: string;

  constructor(...parts: (string | Entry)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get name() {
    return this.uri.slice(this.uri.lastIndexOf('/') + 1);
  }

  get parentDirectory(): FakeDirectory {
    return new FakeDirectory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }
}

class FakeFile extends Entry {
  get exists() {
    return deviceFiles.disk.has(this.uri);
  }

  get size() {
    const content = contentOf(this.uri);
    return claimedSizes.get(content) ?? content.length;
  }

  async bytes() {
    deviceFiles.reads.push(this.uri);
    return new Uint8Array(contentOf(this.uri));
  }

  async digest(algorithm: string) {
    return createHash(algorithm).update(contentOf(this.uri)).digest('hex');
  }

  async write(bytes: Uint8Array) {
    const { disk, writeFault } = deviceFiles;
    disk.set(this.uri, Buffer.from(writeFault ? bytes.slice(0, -1) : bytes));
    if (writeFault === 'full') throw new Error('No space left on device');
  }

  delete() {
    deviceFiles.disk.delete(this.uri);
  }
}

class FakeDirectory extends Entry {
  static async pickDirectoryAsync() {
    if (!deviceFiles.cancelsFolderPicker) return new FakeDirectory(PICKED_FOLDER);
    const code = isIos() ? 'ERR_FILE_PICKING_CANCELLED' : 'ERR_PICKER_CANCELLED';
    throw Object.assign(new Error('Cancelled by the user'), { code });
  }

  get exists() {
    return filesIn(this.uri).length > 0;
  }

  create() {}

  list() {
    if (!this.exists) throw new Error('The directory does not exist');
    const names = new Set(filesIn(this.uri).map((uri) => uri.slice(this.uri.length).split('/')[1]));
    return [...names].map((name) =>
      new FakeFile(this, name).exists ? new FakeFile(this, name) : new FakeDirectory(this, name),
    );
  }

  createFile(name: string) {
    const file = new FakeFile(this, name);
    if (file.exists) throw new Error('The file already exists');
    deviceFiles.disk.set(file.uri, Buffer.alloc(0));
    return file;
  }

  delete() {
    for (const uri of filesIn(this.uri)) deviceFiles.disk.delete(uri);
  }
}

const mockFileSystem = {
  File: FakeFile,
  Directory: FakeDirectory,
  Paths: { cache: new FakeDirectory(CACHE) },
};

const mockPicker = {
  async getDocumentAsync({ copyToCacheDirectory = true }) {
    const picked = deviceFiles.nextPick;
    deviceFiles.nextPick = null;
    if (!picked) return { canceled: true, assets: null };
    const original = `${isIos() ? INBOX : OWN_DOCUMENTS}/${picked.name}`;
    const uri = copyToCacheDirectory
      ? `${isIos() ? CACHE : HOST_CACHE}/DocumentPicker/copy`
      : original;
    deviceFiles.disk.set(original, picked.content).set(uri, picked.content);
    claimedSizes.set(picked.content, picked.size);
    return { canceled: false, assets: [{ uri, name: picked.name }] };
  },
};

const mockSharing = {
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    const name = uri.slice(uri.lastIndexOf('/') + 1);
    deviceFiles.shared.push({ name, mimeType, text: contentOf(uri).toString() });
  },
};

jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-document-picker', () => mockPicker);
jest.mock('expo-sharing', () => mockSharing);
