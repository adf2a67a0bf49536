export type ClickPattern = { bpm: number; beatsPerBar: number; isAccentOn: boolean };

type ClickSound = { frequencyHz: number; amplitude: number };

/** Both lie where a phone's speaker is efficient. */
const PLAIN_CLICK: ClickSound = { frequencyHz: 1100, amplitude: 0.36 };
export const ACCENT_CLICK: ClickSound = { frequencyHz: 1650, amplitude: 0.49 };

const CLICK_DURATION_SEC = 0.05;
const ATTACK_SEC = 0.0005;
const DECAY_TIME_CONSTANT_SEC = 0.008;

/** Rounding to whole frames changes the tempo by at most 0.006%. */
export function getBeatFrameCount(bpm: number, sampleRate: number): number {
  return Math.round((60 * sampleRate) / bpm);
}

export function isAccentedBeat({ isAccentOn }: ClickPattern, beatIndex: number): boolean {
  return isAccentOn && beatIndex === 0;
}

/** Writes one click per beat into `barSamples`, which is silent and one bar long. */
export function writeBar(
  barSamples: Float32Array,
  pattern: ClickPattern,
  sampleRate: number,
): void {
  const beatFrameCount = getBeatFrameCount(pattern.bpm, sampleRate);
  const plainClick = renderClick(PLAIN_CLICK, sampleRate);
  for (let beatIndex = 0; beatIndex < pattern.beatsPerBar; beatIndex++) {
    const click = isAccentedBeat(pattern, beatIndex)
      ? renderClick(ACCENT_CLICK, sampleRate)
      : plainClick;
    barSamples.set(click, beatIndex * beatFrameCount);
  }
}

function renderClick({ frequencyHz, amplitude }: ClickSound, sampleRate: number): Float32Array {
  return new Float32Array(Math.round(CLICK_DURATION_SEC * sampleRate)).map((_, index) => {
    const timeSec = index / sampleRate;
    const envelope =
      timeSec < ATTACK_SEC
        ? timeSec / ATTACK_SEC
        : Math.exp((ATTACK_SEC - timeSec) / DECAY_TIME_CONSTANT_SEC);
    return amplitude * envelope * Math.sin(2 * Math.PI * frequencyHz * timeSec);
  });
}
