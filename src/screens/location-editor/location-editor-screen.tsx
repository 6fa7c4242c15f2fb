import type { ReactElement } from 'react';

import { DirectoryEditor } from '../../components/directory/directory-editor';
import { locationKind } from '../../components/directory/directory-kinds';
import type { ScreenProps } from '../../navigation/routes';

export function LocationEditorScreen({ route }: ScreenProps<'LocationEditor'>): ReactElement {
  return <DirectoryEditor kind={locationKind} recordId={route.params.locationId} />;
}
