import { useState, type ReactElement } from 'react';

import { Button } from '@/src/components/Button';
import { Card } from '@/src/components/Card';
import { confirmAction } from '@/src/components/dialog/confirmAction';
import { EmptyState } from '@/src/components/EmptyState';
import { formatDayAndTime } from '@/src/components/formatText';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { Notice } from '@/src/components/Notice';
import { RecordsBoundary } from '@/src/components/RecordsBoundary';
import { Screen } from '@/src/components/Screen';
import { showToast } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';
import { useRecords } from '@/src/storage/useRecords';

import { RegistrationScreen } from './RegistrationScreen';
import { VoiceProfileChart } from './VoiceProfileChart';
import { getVoiceProfileStore, VOICE_PROFILE_ID, type VoiceProfile } from './voiceProfileStore';
import { REGISTRATION_DURATION_SEC } from './VoiceRegistration';
import { MeasureButton } from '../measuring/MeasureButton';
import { NumberedSteps } from '../NumberedSteps';
import { DELETE_FAILURE_MESSAGE, SAVE_FAILURE_MESSAGE } from '../storageMessages';

type VoiceStep =
  | { name: 'overview' }
  | { name: 'recording'; attemptIndex: number }
  | { name: 'no-voice' }
  | { name: 'save-failed'; spectrumDb: number[] };

const TITLE = 'My voice';
const NO_VOICE_MESSAGE = 'No voice was heard, so nothing was saved. Speak close to the phone.';
const REGISTRATION_STEPS = [
  'Find a quiet spot, away from the PA',
  'Hold the phone a hand’s width from you',
  `Talk as you do on stage for ${REGISTRATION_DURATION_SEC} seconds`,
];

export function VoiceScreen(): ReactElement {
  const store = getVoiceProfileStore(useServices());
  const profiles = useRecords(store);
  const [profile] = profiles.records;
  const [step, setStep] = useState<VoiceStep>({ name: 'overview' });

  function saveProfile(spectrumDb: number[]): void {
    setStep({ name: 'overview' });
    const createdAt = new Date().toISOString();
    store.save({ id: VOICE_PROFILE_ID, createdAt, spectrum: spectrumDb }).then(
      () => showToast('Voice registered', 'success'),
      () => setStep({ name: 'save-failed', spectrumDb }),
    );
  }

  if (step.name === 'recording') {
    return (
      <RegistrationScreen
        key={step.attemptIndex}
        title={TITLE}
        onFinish={(spectrumDb) =>
          spectrumDb ? saveProfile(spectrumDb) : setStep({ name: 'no-voice' })
        }
        onRetry={() => setStep({ ...step, attemptIndex: step.attemptIndex + 1 })}
        onCancel={() => setStep({ name: 'overview' })}
      />
    );
  }
  return (
    <Screen
      kind="back"
      title={TITLE}
      footer={
        step.name === 'save-failed' ? (
          <>
            <Notice tone="danger" message={SAVE_FAILURE_MESSAGE} />
            <Button label="Save again" onPress={() => saveProfile(step.spectrumDb)} />
          </>
        ) : (
          <>
            {step.name === 'no-voice' && <Notice tone="warning" message={NO_VOICE_MESSAGE} />}
            <MeasureButton
              label={profile ? 'Record again' : 'Record my voice'}
              onPress={() => setStep({ name: 'recording', attemptIndex: 0 })}
            />
          </>
        )
      }
    >
      <RecordsBoundary state={profiles} noun="voice">
        {profile ? <RegisteredVoice profile={profile} /> : <RegistrationGuide />}
      </RecordsBoundary>
    </Screen>
  );
}

function RegistrationGuide(): ReactElement {
  return (
    <>
      <EmptyState
        icon="voice"
        iconColor="accent"
        title="Register your voice"
        message="Checks will then tell you when the PA makes it muddy, boomy, harsh or sibilant."
      />
      <Card>
        <NumberedSteps steps={REGISTRATION_STEPS} />
      </Card>
    </>
  );
}

function RegisteredVoice({ profile }: { profile: VoiceProfile }): ReactElement {
  const store = getVoiceProfileStore(useServices());

  async function deleteProfile(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete your voice?',
      message: 'Checks will stop reporting on its tone. Saved results stay as they are.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await store.remove(profile.id).catch(() => showToast(DELETE_FAILURE_MESSAGE, 'danger'));
  }

  return (
    <>
      <VoiceProfileChart spectrumDb={profile.spectrum} />
      <GroupedList footnote="Each check compares your voice through the PA with these levels. The recording itself is not kept.">
        <ListRow
          icon="checkCircle"
          iconColor="success"
          title="Registered"
          subtitle={formatDayAndTime(profile.createdAt)}
        />
      </GroupedList>
      <GroupedList>
        <ListRow
          icon="delete"
          iconColor="danger"
          titleColor="danger"
          title="Delete my voice"
          accessory={null}
          onPress={() => void deleteProfile()}
        />
      </GroupedList>
    </>
  );
}
