import type { ReactElement } from 'react';

import { useOpenSystemSettings } from '../../hooks/use-open-system-settings';
import {
  useBlockingPermission,
  useRequestReminderPermission,
} from '../../hooks/use-reminder-permission';
import { Banner } from '../../ui/banner';

/** Shown while a reminder is upcoming and notifications are not allowed. */
export function RemindersOffBanner(): ReactElement | null {
  const permission = useBlockingPermission();
  const requestPermission = useRequestReminderPermission();
  const openSettings = useOpenSystemSettings();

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
