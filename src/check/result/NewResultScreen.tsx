import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { confirmDiscard, useLeaveConfirmation } from '@/src/components/dialog/useLeaveConfirmation';
import { GroupedList } from '@/src/components/GroupedList';
import { HeaderButton } from '@/src/components/HeaderButton';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { Text } from '@/src/components/Text';
import { showToast } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';

import type { Measurement, ResultNotes } from './checkResult';
import { NoteFields } from './NoteFields';
import { ResultReport } from './ResultReport';
import { saveNewResult } from './saveNewResult';
import { shareResult } from './shareResult';
import { useNotesForm } from './useNotesForm';
import { useRemainingSavesText } from './useRemainingSavesText';
import { useSelectedVenue } from '../venues/useVenues';
import { VenueRow } from '../venues/VenueRow';

type NewResultScreenProps = { measurement: Measurement; onCheckAgain: () => void };

const EMPTY_NOTES: ResultNotes = { note: '', changes: '' };
const DISCARD_QUESTION = { title: 'Discard this result?', message: 'It has not been saved.' };

/** The result of the run that has just ended. Saving it opens it among the past results. */
export function NewResultScreen({ measurement, onCheckAgain }: NewResultScreenProps): ReactElement {
  const services = useServices();
  const selectedVenue = useSelectedVenue();
  const remainingSavesText = useRemainingSavesText();
  const [isSaved, setIsSaved] = useState(false);
  const { notes, setNotes, error, submit } = useNotesForm(EMPTY_NOTES, saveResult);

  async function saveResult(submittedNotes: ResultNotes): Promise<void> {
    if (isSaved) return;
    const result = { ...measurement, ...submittedNotes };
    if (!(await saveNewResult(services, result, selectedVenue))) return;
    showToast('Result saved', 'success');
    setIsSaved(true);
  }

  useLeaveConfirmation(!isSaved, DISCARD_QUESTION);
  // An effect, because navigation must wait for the render that lifts the leave confirmation.
  useEffect(() => {
    if (isSaved) router.dismissTo(`/results/${measurement.id}`);
  }, [isSaved, measurement.id]);

  return (
    <Screen
      kind="close"
      title="Result"
      actions={
        <HeaderButton
          icon="share"
          label="Share"
          onPress={() => shareResult({ ...measurement, ...notes }, selectedVenue?.name)}
        />
      }
      footer={
        <>
          {error && <Notice tone="danger" message={error} />}
          {remainingSavesText && (
            <Text variant="footnote" color="secondaryText" isCentered>
              {remainingSavesText}
            </Text>
          )}
          <ButtonRow>
            <Button
              variant="secondary"
              label="Check again"
              onPress={() =>
                void confirmDiscard(DISCARD_QUESTION).then(
                  (isConfirmed) => isConfirmed && onCheckAgain(),
                )
              }
            />
            <Button label="Save" onPress={submit} />
          </ButtonRow>
        </>
      }
    >
      <ResultReport measurement={measurement} />
      <GroupedList>
        <VenueRow />
      </GroupedList>
      <NoteFields notes={notes} onChange={setNotes} />
    </Screen>
  );
}
