import { addNativeFile, documentUri, nativeFiles } from './native-file-system';

import { Linking } from 'react-native';

import { createIncomingFiles } from '../../../src/platform/phone/incoming-files';
import { createPickedFileStore } from '../../../src/platform/phone/picked-file-store';
import { setPlatform } from './set-platform';

const attachmentUrl = 'content://mail/attachment/1';

function launchApp(initialUrl: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(initialUrl);
  return createIncomingFiles(createPickedFileStore());
}

function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve));
}

async function openUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
  await flushPromises();
}

const listener = jest.fn();

describe('on Android', () => {
  beforeEach(() => setPlatform('android'));

  it('reports the launch file once across subscriptions', async () => {
    const incomingFiles = launchApp(attachmentUrl);
    const unsubscribe = incomingFiles.subscribe(listener);
    await flushPromises();

    unsubscribe();
    incomingFiles.subscribe(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[{ uri: attachmentUrl }]]);
  });

  it('keeps the launch file for the next subscriber if the first leaves early', async () => {
    const incomingFiles = launchApp(attachmentUrl);
    const unsubscribe = incomingFiles.subscribe(jest.fn());
    unsubscribe();
    await flushPromises();

    incomingFiles.subscribe(listener);

    expect(listener).toHaveBeenCalledWith({ uri: attachmentUrl });
  });

  it('reports the same file each time that it is opened', async () => {
    launchApp(null).subscribe(listener);

    await openUrl(attachmentUrl);
    await openUrl(attachmentUrl);

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('ignores a file URL, which could name a private file of this app', async () => {
    launchApp(`${documentUri}/audits.db`).subscribe(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const inboxUrl = 'file:///private/var/App/Documents/Inbox/Bay%20%233.auditbundle';

  beforeEach(() => setPlatform('ios'));

  it('moves an opened file out of the Inbox', async () => {
    addNativeFile(`${documentUri}/Inbox/Bay%20%233.auditbundle`);
    launchApp(null).subscribe(listener);

    await openUrl(inboxUrl);

    expect(listener).toHaveBeenCalledWith({ uri: expect.stringContaining('/picked-files/') });
    expect(nativeFiles.size).toBe(1);
  });

  it('reports the Inbox URL if the move fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    launchApp(null).subscribe(listener);

    await openUrl(inboxUrl);

    expect(listener).toHaveBeenCalledWith({ uri: inboxUrl });
  });
});

it('ignores the launch URL of the development client', async () => {
  launchApp('app.safetyaudit.mobile://expo-development-client/?url=localhost').subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
});
