import type { ReactElement } from 'react';

import { useAction } from '../../hooks/use-action';
import {
  useBlockingPermission,
  useRequestReminderPermission,
} from '../../hooks/use-reminder-permission';
import { Banner } from '../../ui/banner';

/** Shown while a reminder is upcoming and notifications are not allowed. */
export function RemindersOffBanner(): ReactElement | null {
  const permission = useBlockingPermission();
  const requestPermission = useRequestReminderPermission();
  const { runAction } = useAction();

  function openSettings(): void {
    void runAction(
      ({ platform }) => platform.appShell.openSystemSettings(),
      'Could not open settings',
    );
  }

  if (permission === null) return null;
  return (
    <Banner
      tone="warning"
      icon="bell-off"
      title="Reminders are off"
      text="Allow notifications to be reminded of due dates. They still show in your lists."
      action={
        permission === 'denied'
          ? { label: 'Open settings', onPress: openSettings }
          : { label: 'Turn on reminders', onPress: requestPermission }
      }
    />
  );
}
