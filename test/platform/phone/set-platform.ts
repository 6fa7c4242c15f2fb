import { Platform } from 'react-native';

let replacedProperty: jest.ReplaceProperty<typeof Platform.OS> | undefined;

/** Selects the branch under test until the end of the test, whichever preset is running. */
export function setPlatform(platformName: 'ios' | 'android') {
  replacedProperty = jest.replaceProperty(Platform, 'OS', platformName);
}

afterEach(() => replacedProperty?.restore());
