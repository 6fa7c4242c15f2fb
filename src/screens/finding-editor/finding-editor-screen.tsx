import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen';

// TEMPORARY
export function FindingEditorScreen(): ReactElement {
  return <Screen title="FindingEditor" />;
}
