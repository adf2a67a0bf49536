import { Lamp } from './Lamp';
import type { FeedbackBand } from './rating';

const FRAMES_PER_SECOND = 10;
const RED_BAND = { centerHz: 2500, score: 1 };
const YELLOW_BAND = { centerHz: 630, score: 0.5 };

function createLampAfter(...bands: (FeedbackBand | null)[]): Lamp {
  const lamp = new Lamp(FRAMES_PER_SECOND);
  bands.forEach((band) => lamp.update(band));
  return lamp;
}

describe('Lamp', () => {
  it('holds red for 1.5 s', () => {
    const lamp = createLampAfter(RED_BAND, ...Array(15).fill(YELLOW_BAND));
    expect(lamp.state).toEqual({ score: 1, frequencyHz: 2500 });
    lamp.update(YELLOW_BAND);
    expect(lamp.state).toEqual({ score: 0.5, frequencyHz: 630 });
  });

  it('keeps the last frequency when it returns to green', () => {
    expect(createLampAfter(YELLOW_BAND, null).state).toEqual({ score: 0, frequencyHz: 630 });
  });

  it('remembers its peak score', () => {
    expect(createLampAfter(YELLOW_BAND, null).peakScore).toBe(0.5);
  });
});
