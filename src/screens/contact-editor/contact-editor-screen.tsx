import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function ContactEditorScreen(): ReactElement {
  return <Screen title="ContactEditor" />;
}
