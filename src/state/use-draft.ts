import { useState } from "react";
import { shallow } from "zustand/shallow";
import { useActions, useInitialRecords } from "./hooks";
import { findDraftFields } from "./selectors";

interface DraftForm<Fields> {
  fields: Fields;
  /** The form opened with text from an earlier visit. */
  isRestored: boolean;
  updateFields: (changes: Partial<Fields>) => void;
  /** Call after the fields are saved as a record. */
  deleteDraft: () => void;
  revertFields: () => void;
}

/** Form state that is stored on every change, so that it survives Back and a process kill. */
export function useDraft<Fields extends Record<string, string>>(
  draftId: string,
  savedFields: Fields,
  adjustInitialFields?: (fields: Fields) => Fields,
): DraftForm<Fields> {
  const actions = useActions();
  const draftFields = useInitialRecords((records) => findDraftFields(records, draftId));
  const initialFields = { ...savedFields, ...draftFields };
  const [fields, setFields] = useState<Fields>(
    adjustInitialFields?.(initialFields) ?? initialFields,
  );
  const [isRestored, setIsRestored] = useState(
    draftFields !== undefined && !shallow(draftFields, savedFields),
  );
  const deleteDraft = (): boolean => actions.deleteDraft(draftId);

  function updateFields(changes: Partial<Fields>): void {
    const nextFields = { ...fields, ...changes };
    setFields(nextFields);
    if (shallow(nextFields, savedFields)) deleteDraft();
    else actions.saveDraft({ id: draftId, fields: nextFields });
  }

  function revertFields(): void {
    updateFields(savedFields);
    setIsRestored(false);
  }

  return { fields, isRestored, updateFields, deleteDraft, revertFields };
}
