import { useEffect, useEffectEvent, useState } from 'react';

import { createSineSource } from '@/src/audio/sineSource';
import { getNoteFrequencyHz } from '@/src/dsp/notes';
import { useUserSetting } from '@/src/storage/UserSettingsStore';

import { getMidiNote, type NoteKey } from './noteKeys';
import { useSoundPlayer } from './useSoundPlayer';

/** `name` includes the octave: "A4", "D♭5". */
export type SoundingNote = { name: string; frequencyHz: number };

export type NoteTone = {
  /** Null while silent. */
  soundingNote: SoundingNote | null;
  /** The note that sounds or sounded last, in the saved octave. */
  key: NoteKey;
  /** True while a take is recording. */
  isBlocked: boolean;
  /** Plays `key` and saves its octave. */
  playKey: (key: NoteKey) => void;
  /** Saves `octave` and moves a sounding note there. */
  changeOctave: (octave: number) => void;
  stop: () => void;
};

/** The sine tone behind NoteButtons, at the saved octave, volume and reference pitch. */
export function useNoteTone(): NoteTone {
  const [octave, setOctave] = useUserSetting('octave');
  const [volume] = useUserSetting('toneVolume');
  const [referencePitchHz] = useUserSetting('referencePitchHz');
  const [spelling, setSpelling] = useState<Omit<NoteKey, 'octave'>>({
    letter: 'C',
    accidental: '',
  });
  const { isPlaying, isBlocked, play, stop } = useSoundPlayer(volume);
  const key = { ...spelling, octave };

  const getFrequencyHz = (noteKey: NoteKey): number =>
    getNoteFrequencyHz(getMidiNote(noteKey), referencePitchHz);

  function playKey(newKey: NoteKey): void {
    setSpelling(newKey);
    if (newKey.octave !== octave) setOctave(newKey.octave);
    play(() => createSineSource(getFrequencyHz(newKey)));
  }

  const retune = useEffectEvent(() => {
    if (isPlaying) play(() => createSineSource(getFrequencyHz(key)));
  });
  useEffect(() => retune(), [referencePitchHz]);

  return {
    soundingNote: isPlaying
      ? { name: `${key.letter}${key.accidental}${octave}`, frequencyHz: getFrequencyHz(key) }
      : null,
    key,
    isBlocked,
    playKey,
    changeOctave: (newOctave) =>
      isPlaying ? playKey({ ...key, octave: newOctave }) : setOctave(newOctave),
    stop,
  };
}
