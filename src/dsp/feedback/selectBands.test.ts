import type { FeedbackBand } from './rating';
import { selectBands } from './selectBands';

function createBands(score: number, ...centersHz: number[]): FeedbackBand[] {
  return centersHz.map((centerHz) => ({ centerHz, score }));
}

function selectCentersHz(nearFeedback: FeedbackBand[], ringing: FeedbackBand[]): number[] {
  return selectBands(nearFeedback, ringing).map((band) => band.centerHz);
}

describe('selectBands', () => {
  it('lists near-feedback bands by score, before ringing ones', () => {
    const nearFeedback = [...createBands(0.8, 700), ...createBands(1, 3100)];
    expect(selectCentersHz(nearFeedback, createBands(0.6, 1200))).toEqual([3100, 700, 1200]);
  });

  it('drops the repeats and harmonics of a howl', () => {
    expect(selectCentersHz(createBands(1, 700, 705), createBands(0.6, 2100))).toEqual([700]);
  });

  it('lists two howls that share a fader', () => {
    expect(selectCentersHz(createBands(1, 2500, 2600), [])).toEqual([2500, 2600]);
  });

  it('lists one ringing mode per fader', () => {
    expect(selectCentersHz([], createBands(0.6, 2500, 2600, 3100))).toEqual([2500, 3100]);
  });

  it.each([
    [0.45, 3],
    [0.6, 5],
  ])('with ringing scores of %d lists %i bands', (score, expectedCount) => {
    const ringing = createBands(score, 310, 530, 870, 1390, 2330, 4110);
    expect(selectBands([], ringing)).toHaveLength(expectedCount);
  });
});
