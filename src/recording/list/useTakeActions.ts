import { useRef } from 'react';

import { useIsFull } from '@/src/billing/EntitlementStore';
import { confirmAction } from '@/src/components/dialog/confirmAction';
import { promptForName } from '@/src/components/dialog/promptForName';
import { showToast } from '@/src/components/toast';
import { useServices } from '@/src/services/ServicesContext';
import { nameSchema } from '@/src/storage/nameSchema';

import type { TakePlayer } from '../player/useTakePlayer';
import { getTakeRecorder } from '../recorder/TakeRecorder';
import type { Take } from '../takes/Take';
import { getTakeLibrary } from '../takes/TakeLibrary';

/** Each action reports its own failure and never rejects. */
export type TakeActions = Record<'rename' | 'share' | 'repair' | 'remove', () => Promise<void>>;

export function useTakeActions(take: Take, player: TakePlayer): TakeActions {
  const services = useServices();
  const library = getTakeLibrary(services);
  const recorder = getTakeRecorder(services);
  const isFull = useIsFull();
  const isBusyRef = useRef(false);

  /** Playback stops first, since each of these operations changes the file. */
  async function runOnce(operation: () => Promise<void>, failureMessage: string): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    player.pause();
    await operation().catch(() => showToast(failureMessage, 'danger'));
    isBusyRef.current = false;
  }

  async function submitName(name: string): Promise<string | null> {
    const { data: title, error } = nameSchema.safeParse(name);
    if (error) return error.issues[0]!.message;
    await library.updateTake(take.id, () => ({ title }));
    return null;
  }

  async function repair(): Promise<void> {
    await library.completeTake(take.id, 'write-error');
    recorder.dismissNotice();
    showToast('Take repaired.', 'success');
  }

  async function remove(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete “${take.title}”?`,
      message: `This cannot be undone.${isFull ? '' : ' Deleting does not give a free take back.'}`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await library.deleteTake(take.id);
    recorder.dismissNotice();
  }

  return {
    rename: () =>
      promptForName({
        title: 'Rename take',
        fieldLabel: 'Name',
        initialName: take.title,
        submitName,
      }),
    share: () => runOnce(() => library.shareTake(take.id), 'Could not share this take. Try again.'),
    repair: () => runOnce(repair, 'Could not repair this take. Free up some space and try again.'),
    remove: () => runOnce(remove, 'Could not delete this take. Try again.'),
  };
}
