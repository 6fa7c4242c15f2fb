import { act, fireEventAsync, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { App } from '../../src/app';
import { setHostedApp } from './app-host';
import type { TestDevice } from './test-device';

const pressableRolePattern = /^(button|checkbox|combobox|link|menuitem|radio|switch|tab)$/;

const renderedDevices: TestDevice[] = [];

// Stops background work, which would otherwise continue into the next test.
afterEach(() => renderedDevices.splice(0).forEach((device) => device.terminate()));

/**
 * Renders the real App on `device` and waits for start-up. The returned queries see only this app
 * and stay valid after `restart`, so a test can drive several devices side by side.
 */
export async function renderApp(device: TestDevice) {
  const containerId = `device-${renderedDevices.push(device)}`;

  async function launchApp() {
    const container = setHostedApp(containerId, <App platform={device.platform} />);
    await waitFor(() => {
      if (device.isSplashScreenVisible) throw new Error('The splash screen is still visible');
    });
    return container;
  }

  const container = await launchApp();
  const queries = within(container);

  return {
    ...queries,
    device,

    /** Waits until exactly one enabled control has this accessible name, then presses it. */
    async press(name: string | RegExp, role: string | RegExp = pressableRolePattern) {
      const control = await queries.findByRole(role, { name, disabled: false });
      await fireEventAsync.press(control);
    },

    /** Replaces the text of the input with this accessibility label. */
    async type(label: string | RegExp, text: string) {
      const input = await waitFor(() => {
        const [firstInput, secondInput] = queries
          .getAllByLabelText(label)
          .filter((element) => element.props.onChangeText && element.props.editable !== false);
        if (!firstInput || secondInput) {
          throw new Error(`Expected exactly one editable input with label ${label}`);
        }
        return firstInput;
      });
      await fireEventAsync.changeText(input, text);
    },

    /** Answers the open date picker with a `YYYY-MM-DD` date. */
    async pickDate(date: string) {
      const { onSelect } = await waitFor(device.datePicker.getProps);
      await act(async () => onSelect(date));
    },

    /**
     * On the iOS preset, an open overlay is dismissed with the escape gesture instead. Back
     * listeners are global: with several apps mounted, the latest listener is asked first.
     */
    async pressAndroidBack() {
      const overlay = container.findAll((element) => element.props.onAccessibilityEscape).at(-1);
      if (Platform.OS === 'ios' && overlay) await fireEventAsync(overlay, 'accessibilityEscape');
      else await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
    },

    /** Simulates process termination and a new launch. `beforeLaunch` runs between the two. */
    async restart(beforeLaunch?: () => unknown) {
      // Termination comes first, because a terminated process runs no unmount effects.
      device.terminate();
      setHostedApp(containerId, null);
      await device.restart();
      await beforeLaunch?.();
      await launchApp();
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;
