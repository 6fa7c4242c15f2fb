import { useCallback } from 'react';

import type { Contact } from '../../domain/records/contact';
import type { Location } from '../../domain/records/location';
import type { DirectoryTableName } from '../../storage/directory-records';
import type { RecordByTable } from '../../storage/tables';
import { useOverlay } from '../../ui/overlay';
import { contactKind, locationKind, type DirectoryKind } from './directory-kinds';
import { DirectoryPickerSheet } from './directory-picker-sheet';

/** Resolves with the chosen or newly created record, and with undefined when dismissed. */
type Picker<T> = (selectedId?: string) => Promise<T | undefined>;

function useDirectoryPicker<Name extends DirectoryTableName>(
  kind: DirectoryKind<Name>,
): Picker<RecordByTable[Name]> {
  const { showOverlay } = useOverlay();
  return useCallback(
    (selectedId) =>
      showOverlay<RecordByTable[Name]>((close) => (
        <DirectoryPickerSheet kind={kind} selectedId={selectedId} onClose={close} />
      )),
    [showOverlay, kind],
  );
}

export function useLocationPicker(): Picker<Location> {
  return useDirectoryPicker(locationKind);
}

export function useContactPicker(): Picker<Contact> {
  return useDirectoryPicker(contactKind);
}
