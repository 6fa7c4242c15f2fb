import { registerRootComponent } from 'expo';
import { createElement, Fragment, type ReactElement, useState } from 'react';

import { App } from './src/app';
import { createPhonePlatform } from './src/platform/phone/create-phone-platform';
import { ImageFlattenerHost } from './src/platform/phone/image-flattener';

function PhoneRoot(): ReactElement {
  // Android can start a new activity, with a new launch URL, in a running JavaScript runtime.
  const [platform] = useState(createPhonePlatform);

  return createElement(
    Fragment,
    null,
    createElement(App, { platform }),
    createElement(ImageFlattenerHost),
  );
}

registerRootComponent(PhoneRoot);
