import { createResult } from '@/dev/testing/checkRecords';

import { formatResultText } from './formatResultText';

test('the text holds everything that the result screen shows', () => {
  const result = createResult(8, {
    humHz: 50,
    hissDetected: true,
    isVoiceCompared: true,
    voiceIssues: [{ kind: 'muddy', severity: 2 }],
    note: '=SUM(A1) <b>低い天井</b>',
    changes: 'Turned the wedge',
  });
  expect(formatResultText(result, 'The Cellar')).toBe(
    `Monitor check at The Cellar
8 Jan 2026 at 19:42

Near feedback: about 2.5 kHz (harsh), 2,490 Hz, fader 2.5k
Ringing: about 630 Hz (boxy), 641 Hz, fader 630

Mains hum at 50 Hz. Check cables, DI boxes and power.
Hiss above 6 kHz. Mute unused channels and check the gains.
Voice is clearly muddy. Too much at 200–500 Hz. Cut a little there.

What to do next:
1. Lower the monitor a little
2. Move the monitor or the mic
3. Cut 2.5k by 3 dB, then check again
Return to show level when you are done.

Note:
=SUM(A1) <b>低い天井</b>

What was changed:
Turned the wedge

Measured with Howlscout`,
  );
});

test('a result without bands says so and advises no cut', () => {
  const text = formatResultText(createResult(1, { bands: [] }));
  expect(text).toContain('No band appeared at this level');
  expect(text).not.toContain('Cut');
});
