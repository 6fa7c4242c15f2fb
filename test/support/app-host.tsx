import { render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

// Testing Library fires events only in the tree that it rendered last, so all apps share one tree.
const mountedApps = new Map<string, ReactElement | null>();

afterEach(() => mountedApps.clear());

/** Mounts `app` in the container `containerId`, or unmounts it for null. Returns the container. */
export function setHostedApp(containerId: string, app: ReactElement | null) {
  const isFirstRender = mountedApps.size === 0;
  mountedApps.set(containerId, app);
  const tree = (
    <View>
      {[...mountedApps].map(([id, element]) => (
        <View key={id} testID={id}>
          {element}
        </View>
      ))}
    </View>
  );
  if (isFirstRender) render(tree);
  else screen.rerender(tree);
  return screen.getByTestId(containerId);
}
