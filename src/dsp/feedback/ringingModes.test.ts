import { RingingEvidence } from './RingingEvidence';
import { findRingingModes } from './ringingModes';

const BIN_WIDTH_HZ = 10;
const FRAME_COUNT = 200;

/** Evidence of speech with no mode: every bin has the average energy and no coherence. */
function createEvidence(): RingingEvidence {
  const evidence = new RingingEvidence(400);
  evidence.energies.fill(FRAME_COUNT);
  evidence.frameCount = FRAME_COUNT;
  return evidence;
}

function addMode(
  evidence: RingingEvidence,
  binIndex: number,
  { offsetBins = 0, fallDb = 3, fallingFraction = 0.7, standoutCount = 20 } = {},
): void {
  const energy = 5 * FRAME_COUNT;
  evidence.energies[binIndex] = energy;
  evidence.realCorrelations[binIndex] = 0.8 * energy * Math.cos(2 * Math.PI * offsetBins);
  evidence.imaginaryCorrelations[binIndex] = 0.8 * energy * Math.sin(2 * Math.PI * offsetBins);
  evidence.fallingEnergies[binIndex] = fallingFraction * energy;
  evidence.weightedFallsDb[binIndex] = fallDb * fallingFraction * energy;
  evidence.standoutCounts[binIndex] = standoutCount;
}

describe('findRingingModes', () => {
  it('locates a mode within its bin by the phase advance', () => {
    const evidence = createEvidence();
    addMode(evidence, 100, { offsetBins: -0.3 });
    expect(findRingingModes(evidence, BIN_WIDTH_HZ)).toMatchObject([
      { centerHz: expect.closeTo(997), isConclusive: true },
    ]);
  });

  it('ranks the mode that decays more slowly first', () => {
    const evidence = createEvidence();
    addMode(evidence, 100, { fallDb: 4 });
    addMode(evidence, 300, { fallDb: 2 });
    const modes = findRingingModes(evidence, BIN_WIDTH_HZ);
    expect(modes.map((mode) => mode.binIndex)).toEqual([300, 100]);
  });

  it.each([
    ['a steady whine', { fallingFraction: 0.4 }],
    ['a single beep', { standoutCount: 3 }],
  ])('does not take %s for proof of ringing', (_, options) => {
    const evidence = createEvidence();
    addMode(evidence, 100, options);
    expect(findRingingModes(evidence, BIN_WIDTH_HZ)).toMatchObject([{ isConclusive: false }]);
  });

  it('ignores a peak at the upper edge of a band-limited input', () => {
    const evidence = createEvidence();
    addMode(evidence, 300);
    evidence.energies.fill(0, 302);
    expect(findRingingModes(evidence, BIN_WIDTH_HZ)).toEqual([]);
  });

  it('ignores a mode below 150 Hz', () => {
    const evidence = createEvidence();
    addMode(evidence, 15, { offsetBins: -0.3 });
    expect(findRingingModes(evidence, BIN_WIDTH_HZ)).toEqual([]);
  });
});
