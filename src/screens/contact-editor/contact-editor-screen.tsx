import type { ReactElement } from 'react';

import { DirectoryEditor } from '../../components/directory/directory-editor';
import { contactKind } from '../../components/directory/directory-kinds';
import type { ScreenProps } from '../../navigation/routes';

export function ContactEditorScreen({ route }: ScreenProps<'ContactEditor'>): ReactElement {
  return <DirectoryEditor kind={contactKind} recordId={route.params.contactId} />;
}
