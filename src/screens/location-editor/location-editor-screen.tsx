import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function LocationEditorScreen(): ReactElement {
  return <Screen title="LocationEditor" />;
}
