import type { Draft } from './records/draft';

/** Empties each form value that equals `deletedId`, so that the editor asks for a new choice. */
export function clearDraftReferences(drafts: readonly Draft[], deletedId: string): Draft[] {
  return drafts.map((draft) => {
    const [fieldName] =
      Object.entries(draft.formValues).find(([, value]) => value === deletedId) ?? [];
    return fieldName ? { ...draft, formValues: { ...draft.formValues, [fieldName]: '' } } : draft;
  });
}
