import type { ReactElement } from 'react';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { FullBadge } from '@/src/billing/FullBadge';
import { requestUpgrade } from '@/src/billing/UpgradeSheet';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Section } from '@/src/components/Section';
import { TextField } from '@/src/components/TextField';

import { getNoteLength, isNoteWithinLimit, MAX_NOTE_LENGTH, type ResultNotes } from './checkResult';

const CHANGES_TITLE = 'What you changed';

type NoteFieldsProps = { notes: ResultNotes; onChange: (notes: ResultNotes) => void };

export function NoteFields({ notes, onChange }: NoteFieldsProps): ReactElement {
  const { canStoreChanges } = useAllowances();
  return (
    <>
      <NoteField
        title="Note"
        placeholder="Mic, monitor, where they stood…"
        text={notes.note}
        onChange={(note) => onChange({ ...notes, note })}
      />
      {canStoreChanges ? (
        <NoteField
          title={CHANGES_TITLE}
          placeholder="Turned the wedge, cut a fader…"
          text={notes.changes}
          onChange={(changes) => onChange({ ...notes, changes })}
        />
      ) : (
        <GroupedList>
          <ListRow
            icon="equalizer"
            title={CHANGES_TITLE}
            // Text written while Full was owned stays readable.
            subtitle={notes.changes || undefined}
            accessory={<FullBadge />}
            onPress={() => void requestUpgrade('changes')}
          />
        </GroupedList>
      )}
    </>
  );
}

type NoteFieldProps = {
  title: string;
  placeholder: string;
  text: string;
  onChange: (text: string) => void;
};

/** It has no `maxLength`, which would cut pasted text without a word. */
function NoteField({ title, placeholder, text, onChange }: NoteFieldProps): ReactElement {
  return (
    <Section
      title={title}
      footnote={text ? `${getNoteLength(text)} of ${MAX_NOTE_LENGTH}` : undefined}
    >
      <TextField
        label={title}
        placeholder={placeholder}
        multiline
        value={text}
        error={isNoteWithinLimit(text) ? null : `Use ${MAX_NOTE_LENGTH} characters or fewer.`}
        onChangeText={onChange}
      />
    </Section>
  );
}
