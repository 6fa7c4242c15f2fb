import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function ContactScreen(): ReactElement {
  return <Screen title="Contact" />;
}
