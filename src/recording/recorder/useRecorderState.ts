import { useStore } from 'zustand';

import { useServices } from '@/src/services/ServicesContext';

import { getTakeRecorder, type RecorderState } from './TakeRecorder';

export function useRecorderState<Value>(select: (state: RecorderState) => Value): Value {
  return useStore(getTakeRecorder(useServices()).state, select);
}

/** True from a take's first stored sample until its record is complete. */
export function useIsTakeOpen(): boolean {
  return useRecorderState(({ status }) => status !== 'idle' && status !== 'starting');
}
