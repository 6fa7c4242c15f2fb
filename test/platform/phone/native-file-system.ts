// Replaces both entry points of expo-file-system. Import this module before the adapter under test.
// Like the native module, it overwrites targets without an error.

export const documentUri = 'file:///data/My%20App/documents';
export const cacheUri = 'file:///data/My%20App/cache';

/** Contents by URI. */
export const nativeFiles = new Map<string, Uint8Array>();
const nativeDirectories = new Set<string>();

function getContents(uri: string) {
  const contents = nativeFiles.get(uri);
  if (!contents) throw new Error(`uri ${uri} does not exist`);
  return contents;
}

export const nativeHandle = { close: jest.fn(), writeBytes: jest.fn() };

class File {
  constructor(readonly uri: string) {}

  get exists() {
    return nativeFiles.has(this.uri);
  }

  get size() {
    return getContents(this.uri).length;
  }

  create() {
    nativeFiles.set(this.uri, new Uint8Array());
  }

  open() {
    const { uri } = this;
    return {
      offset: 0,
      readBytes(byteCount: number) {
        return getContents(uri).slice(this.offset, this.offset + byteCount);
      },
      writeBytes: (bytes: Uint8Array) => nativeHandle.writeBytes(uri, bytes),
      close: nativeHandle.close,
    };
  }
}

class Directory {
  constructor(readonly uri: string) {}

  get exists() {
    return nativeDirectories.has(this.uri);
  }
}

export const legacyModule = {
  copyAsync: jest.fn(async ({ from, to }: { from: string; to: string }) => {
    nativeFiles.set(to, getContents(from));
  }),
  async moveAsync({ from, to }: { from: string; to: string }) {
    nativeFiles.set(to, getContents(from));
    nativeFiles.delete(from);
  },
  async deleteAsync(uri: string) {
    for (const entries of [nativeFiles, nativeDirectories]) {
      for (const entryUri of entries.keys()) {
        if (entryUri === uri || entryUri.startsWith(`${uri}/`)) entries.delete(entryUri);
      }
    }
  },
  async getInfoAsync(uri: string) {
    return { exists: nativeFiles.has(uri), size: nativeFiles.get(uri)?.length };
  },
  async makeDirectoryAsync(uri: string) {
    nativeDirectories.add(uri);
  },
  async readDirectoryAsync(uri: string) {
    if (!nativeDirectories.has(uri)) throw new Error(`uri ${uri} is not a directory`);
    return [...nativeFiles.keys()]
      .filter((fileUri) => fileUri.startsWith(`${uri}/`))
      .map((fileUri) => decodeURIComponent(fileUri.slice(uri.length + 1)));
  },
};

export function addNativeFile(uri: string, bytes: ArrayLike<number> = [1]) {
  nativeFiles.set(uri, Uint8Array.from(bytes));
  return uri;
}

jest.doMock('expo-file-system', () => ({
  Directory,
  File,
  FileMode: { Append: 'wa', ReadOnly: 'r' },
  Paths: { document: { uri: `${documentUri}/` }, cache: { uri: `${cacheUri}/` } },
}));
jest.doMock('expo-file-system/legacy', () => legacyModule);
jest.doMock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

beforeEach(() => {
  jest.clearAllMocks();
  nativeFiles.clear();
  nativeDirectories.clear();
  nativeDirectories.add(documentUri).add(cacheUri);
  nativeHandle.writeBytes.mockImplementation((uri: string, bytes: Uint8Array) =>
    addNativeFile(uri, [...getContents(uri), ...bytes]),
  );
});
