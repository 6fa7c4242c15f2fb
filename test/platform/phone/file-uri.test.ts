import { cacheUri, documentUri } from './native-file-system';

import { resolveAbsolutePath, resolveFileUri } from '../../../src/platform/phone/file-uri';

it('resolves a path against its root directory', () => {
  expect(resolveFileUri('documents/images/a.jpg')).toBe(`${documentUri}/images/a.jpg`);
});

it('follows the document directory when an update moves it', () => {
  const { Paths } = jest.requireMock('expo-file-system');
  resolveFileUri('documents/images/a.jpg');

  const replacedProperty = jest.replaceProperty(Paths, 'document', { uri: 'file:///moved/' });
  const uri = resolveFileUri('documents/images/a.jpg');
  replacedProperty.restore();

  expect(uri).toBe('file:///moved/images/a.jpg');
});

it('percent-encodes reserved and non-ASCII characters in a URI', () => {
  expect(resolveFileUri('cache/Bay #3 [50%]? é.pdf')).toBe(
    `${cacheUri}/Bay%20%233%20%5B50%25%5D%3F%20%C3%A9.pdf`,
  );
});

it('decodes the root directory but not the name in an absolute path', () => {
  expect(resolveAbsolutePath('cache/50%20 #3.zip')).toBe('/data/My App/cache/50%20 #3.zip');
});
