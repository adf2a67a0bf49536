import type { ReactElement } from 'react';

import { useIsTakeRunning } from '@/src/audio/CaptureHub';
import { Button } from '@/src/components/Button';
import { Notice } from '@/src/components/Notice';

import { TAKE_RUNNING_MESSAGE } from './MeasuringFailure';

type MeasureButtonProps = { label: string; onPress: () => void };

/** Starts a measurement. While a take is running it is disabled, with the reason. */
export function MeasureButton({ label, onPress }: MeasureButtonProps): ReactElement {
  const isTakeRunning = useIsTakeRunning();
  return (
    <>
      {isTakeRunning && <Notice icon="record" message={TAKE_RUNNING_MESSAGE} />}
      <Button icon="microphone" label={label} isDisabled={isTakeRunning} onPress={onPress} />
    </>
  );
}
