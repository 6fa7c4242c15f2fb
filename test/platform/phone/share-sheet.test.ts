import { cacheUri } from './native-file-system';

import Share from 'react-native-share';

import { shareSheet } from '../../../src/platform/phone/share-sheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const options = { mimeType: 'application/pdf', subject: 'Report' };

function getNativeOptions() {
  return jest.mocked(Share.open).mock.lastCall?.[0];
}

it('shares one file as url, which keeps its MIME type on Android', async () => {
  await shareSheet.shareFiles({ ...options, paths: ['cache/Bay #3.pdf'] });

  expect(getNativeOptions()).toMatchObject({
    url: `${cacheUri}/Bay%20%233.pdf`,
    type: 'application/pdf',
  });
  expect(getNativeOptions()).not.toHaveProperty('urls');
});

it('shares several files as urls', async () => {
  await shareSheet.shareFiles({ ...options, paths: ['cache/1.pdf', 'cache/2.pdf'] });

  expect(getNativeOptions()?.urls).toEqual([`${cacheUri}/1.pdf`, `${cacheUri}/2.pdf`]);
});

it('does not treat cancellation as a failure', async () => {
  await shareSheet.shareFiles({ ...options, paths: ['cache/1.pdf'] });

  expect(getNativeOptions()?.failOnCancel).toBe(false);
});

it('rejects a file outside the cache directory', async () => {
  await expect(shareSheet.shareFiles({ ...options, paths: ['documents/a.zip'] })).rejects.toThrow(
    'not below cache/',
  );
});
