import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { useAllowances } from '@/src/billing/EntitlementStore';
import { FullBadge } from '@/src/billing/FullBadge';
import { Button } from '@/src/components/Button';
import { useLeaveConfirmation } from '@/src/components/dialog/useLeaveConfirmation';
import { GroupedList } from '@/src/components/GroupedList';
import { HeaderButton } from '@/src/components/HeaderButton';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { Screen } from '@/src/components/Screen';
import { leaveScreen } from '@/src/components/ScreenHeader';
import { showToast } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { deleteResult } from './deleteResult';
import { RouteResult } from './RouteResult';
import { COMPARE_ACTION_LABEL, openCompare } from '../compare/openCompare';
import { MeasureButton } from '../measuring/MeasureButton';
import type { CheckResult } from '../result/checkResult';
import { NoteFields } from '../result/NoteFields';
import { ResultReport } from '../result/ResultReport';
import { getResultStore } from '../result/resultStore';
import { shareResult } from '../result/shareResult';
import { useNotesForm } from '../result/useNotesForm';
import { useVenueName } from '../venues/useVenues';

export function SavedResultScreen(): ReactElement {
  return <RouteResult title="Result">{(result) => <SavedResult result={result} />}</RouteResult>;
}

function SavedResult({ result }: { result: CheckResult }): ReactElement {
  const services = useServices();
  const { canCompare } = useAllowances();
  const venueName = useVenueName(result.venueId);
  const [, setLastVenueId] = useUserSetting('lastVenueId');
  const { notes, setNotes, error, submit } = useNotesForm(result, async (submittedNotes) => {
    await getResultStore(services).save({ ...result, ...submittedNotes });
    Keyboard.dismiss();
    showToast('Notes saved', 'success');
  });
  const hasUnsavedNotes = notes.note !== result.note || notes.changes !== result.changes;

  useLeaveConfirmation(hasUnsavedNotes, {
    title: 'Discard what you typed?',
    message: 'Your changes to the notes have not been saved.',
  });

  function checkAgain(): void {
    setLastVenueId(result.venueId);
    router.navigate('/check');
  }

  return (
    <Screen
      kind="back"
      title={venueName}
      actions={
        <HeaderButton
          icon="share"
          label="Share"
          onPress={() => shareResult({ ...result, ...notes }, venueName)}
        />
      }
      footer={
        hasUnsavedNotes ? (
          <>
            {error && <Notice tone="danger" message={error} />}
            <Button label="Save notes" onPress={submit} />
          </>
        ) : (
          <MeasureButton label="Check again" onPress={checkAgain} />
        )
      }
    >
      <ResultReport measurement={result} />
      <GroupedList>
        <ListRow icon="venue" title={venueName} />
        <ListRow
          icon="compare"
          title={COMPARE_ACTION_LABEL}
          accessory={canCompare ? undefined : <FullBadge />}
          onPress={() => void openCompare(services, result.id)}
        />
      </GroupedList>
      <NoteFields notes={notes} onChange={setNotes} />
      <Button
        variant="destructive"
        icon="delete"
        label="Delete result"
        onPress={() =>
          void deleteResult(services, result.id).then((isDeleted) => isDeleted && leaveScreen())
        }
      />
    </Screen>
  );
}
