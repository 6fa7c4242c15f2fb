import { act, fireEventAsync, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal } from 'react-native';

import { App } from '../../src/app';
import { setHostedApp } from './app-host';
import type { TestDevice } from './test-device';

const PRESSABLE_ROLES = /^(button|checkbox|combobox|link|menuitem|radio|switch|tab)$/;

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

  function getTopModal() {
    const modals = queries.UNSAFE_queryAllByType(Modal);
    return modals.findLast((modal) => modal.props.visible !== false);
  }

  /** An open modal covers the screen, so only its controls can be reached. */
  function getReachableQueries() {
    return within(getTopModal() ?? container);
  }

  return {
    ...queries,
    device,

    /** Waits until exactly one enabled control has this accessible name, then presses it. */
    async press(name: string | RegExp, role: string | RegExp = PRESSABLE_ROLES) {
      const control = await waitFor(() =>
        getReachableQueries().getByRole(role, { name, disabled: false }),
      );
      await fireEventAsync.press(control);
    },

    /** Replaces the text of the input with this accessibility label. */
    async type(label: string | RegExp, text: string) {
      const input = await waitFor(() => {
        const labelledElements = getReachableQueries().getAllByLabelText(label);
        const inputs = labelledElements.filter(
          (element) => element.props.onChangeText && element.props.editable !== false,
        );
        expect(inputs.length).toBe(1);
        return inputs[0];
      });
      await fireEventAsync.changeText(input, text);
    },

    /** Answers the open date picker with a `YYYY-MM-DD` date. */
    async pickDate(date: string) {
      const { onSelect } = await waitFor(device.datePicker.getProps);
      await act(async () => onSelect(date));
    },

    /** Back listeners are global: with several apps mounted, the latest listener is asked first. */
    async pressAndroidBack() {
      const modal = getTopModal();
      await act(async () => {
        if (modal) modal.props.onRequestClose();
        else DeviceEventEmitter.emit('hardwareBackPress');
      });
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
