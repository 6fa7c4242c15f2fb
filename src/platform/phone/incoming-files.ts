import { type EmitterSubscription, Linking, Platform } from 'react-native';

import type { IncomingFiles } from '../documents';
import type { ExternalFile } from '../file-system';
import { resolveFileUri } from './file-uri';
import type { PickedFileStore } from './picked-file-store';

const inboxUrlPattern = /\/Documents\/Inbox\/([^/]+)$/;

/** Excludes the development client's launch URLs and other deep links. */
function isDocumentUrl(url: string): boolean {
  return url.startsWith(Platform.OS === 'android' ? 'content://' : 'file://');
}

export function createIncomingFiles(pickedFileStore: PickedFileStore): IncomingFiles {
  const listeners = new Set<(file: ExternalFile) => void>();
  const pendingFiles: ExternalFile[] = [];
  let hasReadInitialUrl = false;
  let urlSubscription: EmitterSubscription | undefined;

  function deliverPendingFiles(): void {
    if (listeners.size === 0) return;
    for (const file of pendingFiles.splice(0)) listeners.forEach((listener) => listener(file));
  }

  /** iOS copies an opened file to the Inbox, which device backups include and nothing empties. */
  async function moveOutOfInbox(url: string): Promise<ExternalFile> {
    const encodedName = Platform.OS === 'ios' ? inboxUrlPattern.exec(url)?.[1] : undefined;
    if (encodedName === undefined) return { uri: url };
    try {
      // The URL starts with `/private`, which the file system module does not treat as writable.
      return await pickedFileStore.moveFile(`${resolveFileUri('documents/Inbox')}/${encodedName}`);
    } catch (error) {
      console.warn(`Failed to move url ${url} out of the Inbox`, error);
      return { uri: url };
    }
  }

  async function receiveUrl(url: string | null): Promise<void> {
    if (url === null || !isDocumentUrl(url)) return;
    pendingFiles.push(await moveOutOfInbox(url));
    deliverPendingFiles();
  }

  return {
    subscribe(listener) {
      // Listeners share one subscription, so that an Inbox file is moved once.
      if (listeners.size === 0) {
        urlSubscription = Linking.addEventListener('url', ({ url }) => void receiveUrl(url));
      }
      listeners.add(listener);
      deliverPendingFiles();

      // `getInitialURL` returns the same value on every call.
      if (!hasReadInitialUrl) {
        hasReadInitialUrl = true;
        Linking.getInitialURL().then(receiveUrl, (error: unknown) => {
          console.warn('Failed to read the initial URL', error);
        });
      }

      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) urlSubscription?.remove();
      };
    },
  };
}
