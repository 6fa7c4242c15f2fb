import { useEffect } from 'react';

import type { DatePickerProps } from '../../src/platform/device';

/** Renders nothing, and exposes the props of the mounted picker so that a test can answer it. */
export function createDatePickerStandIn() {
  let mountedProps: DatePickerProps | null = null;

  function DatePicker(props: DatePickerProps) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        if (mountedProps === props) mountedProps = null;
      };
    }, [props]);
    return null;
  }

  function getProps() {
    if (!mountedProps) throw new Error('No DatePicker is mounted');
    return mountedProps;
  }

  return { DatePicker, getProps, isOpen: () => mountedProps !== null };
}
