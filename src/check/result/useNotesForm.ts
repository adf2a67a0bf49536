import { useRef, useState } from 'react';

import { isNoteWithinLimit, MAX_NOTE_LENGTH, type ResultNotes } from './checkResult';
import { SAVE_FAILURE_MESSAGE } from '../storageMessages';

type NotesForm = {
  notes: ResultNotes;
  setNotes: (notes: ResultNotes) => void;
  /** Why the last submission stored nothing. The typed text is kept. */
  error: string | null;
  /** Does nothing while an earlier submission is still running. */
  submit: () => void;
};

export function useNotesForm(
  initialNotes: ResultNotes,
  saveNotes: (notes: ResultNotes) => Promise<void>,
): NotesForm {
  const [notes, setNotes] = useState({ note: initialNotes.note, changes: initialNotes.changes });
  const [error, setError] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    if (!isNoteWithinLimit(notes.note) || !isNoteWithinLimit(notes.changes)) {
      return setError(`Not saved. Shorten your text to ${MAX_NOTE_LENGTH} characters.`);
    }
    setError(null);
    isSubmittingRef.current = true;
    await saveNotes(notes).catch(() => setError(SAVE_FAILURE_MESSAGE));
    isSubmittingRef.current = false;
  }

  return {
    notes,
    setNotes: (newNotes) => {
      setNotes(newNotes);
      setError(null);
    },
    error,
    submit: () => void submit(),
  };
}
