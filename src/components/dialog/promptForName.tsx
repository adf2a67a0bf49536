import { useRef, useState, type ReactElement } from 'react';

import { Button } from '../Button';
import { TextField } from '../TextField';
import { DialogBody } from './DialogBody';
import { openDialog } from './DialogHost';

type NamePromptOptions = {
  title: string;
  fieldLabel: string;
  initialName?: string;
  /**
   * Validates and stores the typed name. Resolves with a message for the user to keep the dialog
   * open, or with null to close it. A rejection is shown as a failed save.
   */
  submitName: (name: string) => Promise<string | null>;
};

export async function promptForName(options: NamePromptOptions): Promise<void> {
  await openDialog((close) => <NamePrompt {...options} onClose={() => close(null)} />, {
    isDismissedByScrim: false,
  });
}

function NamePrompt({
  title,
  fieldLabel,
  initialName = '',
  submitName,
  onClose,
}: NamePromptOptions & { onClose: () => void }): ReactElement {
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    const message = await submitName(name).catch(() => 'Could not save. Try again.');
    isSubmittingRef.current = false;
    if (message) setError(message);
    else onClose();
  }

  return (
    <DialogBody
      title={title}
      actions={
        <>
          <Button variant="plain" label="Cancel" onPress={onClose} />
          <Button variant="plain" label="Save" onPress={() => void submit()} />
        </>
      }
    >
      <TextField
        label={fieldLabel}
        placeholder={fieldLabel}
        value={name}
        error={error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={() => void submit()}
      />
    </DialogBody>
  );
}
