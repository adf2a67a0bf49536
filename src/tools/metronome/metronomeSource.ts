import { shallow } from 'zustand/vanilla/shallow';

import { FADE_IN_SEC, SCHEDULING_LEAD_SEC, type SoundSource } from '@/src/audio/startSound';

import { BarLoop, type Beat } from './BarLoop';
import type { ClickPattern } from './clicks';

const POLL_INTERVAL_MS = 10;
/**
 * A changed pattern is rendered only this shortly before the next beat, because a bar takes up to
 * 4.6 MB and dragging the tempo changes it on every frame. Shorter than the fastest beat.
 */
const CHANGE_WINDOW_SEC = 0.15;
/** The replaced loop stops in the silence before the beat, so that the beat clicks once. */
const STOP_MARGIN_SEC = 0.005;

/**
 * Clicks the pattern that `getPattern` returns; a change starts on the next beat. `onBeat` runs as
 * the audio clock passes each beat. A stalled JS thread delays both, but never a click.
 */
export function createMetronomeSource(
  getPattern: () => ClickPattern,
  onBeat: (beat: Beat) => void,
): SoundSource {
  return (context, output, startTimeSec) => {
    const getEarliestTimeSec = (): number => context.currentTime + SCHEDULING_LEAD_SEC;
    let loop = new BarLoop(context, output, getPattern());
    let reportedTimeSec = -Infinity;
    loop.start(Math.max(startTimeSec, getEarliestTimeSec()) + FADE_IN_SEC, 0);

    function reportBeat(): void {
      const beat = loop.findLatestBeat(context.currentTime);
      if (!beat || beat.timeSec <= reportedTimeSec) return;
      reportedTimeSec = beat.timeSec;
      onBeat(beat);
    }

    function applyPatternChange(): void {
      const pattern = getPattern();
      if (shallow(pattern, loop.pattern)) return;
      const waitSec = loop.findNextBeat(getEarliestTimeSec()).timeSec - context.currentTime;
      if (waitSec > CHANGE_WINDOW_SEC) return;

      const nextLoop = new BarLoop(context, output, pattern);
      // Read again, since the clock ran on while the bar was rendered.
      const { timeSec, index } = loop.findNextBeat(getEarliestTimeSec());
      loop.stop(timeSec - STOP_MARGIN_SEC);
      nextLoop.start(timeSec, index);
      loop = nextLoop;
    }

    const timer = setInterval(() => {
      reportBeat();
      applyPatternChange();
    }, POLL_INTERVAL_MS);

    return {
      stop: (stopTimeSec) => {
        clearInterval(timer);
        loop.stop(stopTimeSec);
      },
    };
  };
}
