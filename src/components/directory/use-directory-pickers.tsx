// TEMPORARY: the owner replaces this file and keeps its exported API.
import type { Contact } from '../../domain/records/contact';
import type { Location } from '../../domain/records/location';

/** Resolves with the chosen or newly created record, and with undefined when dismissed. */
export function useLocationPicker(): (selectedId?: string) => Promise<Location | undefined> {
  return async () => undefined;
}

export function useContactPicker(): (selectedId?: string) => Promise<Contact | undefined> {
  return async () => undefined;
}
