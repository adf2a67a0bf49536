import type { UserSettings } from '@/src/storage/userSettings';

export type Instrument = UserSettings['instrument'];

/** `name` must fit the zone's width on a 320-point screen: about five letters to the octave. */
export type InstrumentZone = { name: string; lowerHz: number; upperHz: number; sound: string };

export const INSTRUMENT_LABELS: Record<Instrument, string> = {
  all: 'All',
  drums: 'Drums',
  bass: 'Bass',
  guitar: 'Guitar',
  vocals: 'Vocals',
  piano: 'Piano',
};

/** Each instrument's range, as adjoining zones from low to high. */
export const INSTRUMENT_ZONES: Record<Instrument, readonly InstrumentZone[]> = {
  all: [],
  drums: [
    { name: 'Kick', lowerHz: 50, upperHz: 125, sound: 'The thump. Too much is boomy.' },
    { name: 'Body', lowerHz: 125, upperHz: 400, sound: 'Weight of the snare and toms.' },
    { name: 'Ring', lowerHz: 400, upperHz: 2000, sound: 'Shell ring. Too much is boxy.' },
    { name: 'Attack', lowerHz: 2000, upperHz: 6300, sound: 'Snare crack and beater click.' },
    { name: 'Shine', lowerHz: 6300, upperHz: 16000, sound: 'Cymbals and hi-hat.' },
  ],
  bass: [
    { name: 'Weight', lowerHz: 50, upperHz: 125, sound: 'Low notes, shared with the kick.' },
    { name: 'Body', lowerHz: 125, upperHz: 400, sound: 'Fullness. Too much is muddy.' },
    { name: 'Growl', lowerHz: 400, upperHz: 1600, sound: 'Makes each note easy to follow.' },
    { name: 'Strings', lowerHz: 1600, upperHz: 5000, sound: 'Pick, slap and fret noise.' },
  ],
  guitar: [
    { name: 'Boom', lowerHz: 80, upperHz: 200, sound: 'Low strings. Acoustics boom here.' },
    { name: 'Body', lowerHz: 200, upperHz: 630, sound: 'Warmth. Too much is muddy.' },
    { name: 'Voice', lowerHz: 630, upperHz: 2000, sound: 'Carries a solo. Too much honks.' },
    { name: 'Bite', lowerHz: 2000, upperHz: 6300, sound: 'Pick attack. Too much is harsh.' },
  ],
  vocals: [
    { name: 'Chest', lowerHz: 80, upperHz: 200, sound: 'Depth. Booms close to the mic.' },
    { name: 'Body', lowerHz: 200, upperHz: 500, sound: 'Warmth. Too much is muddy.' },
    { name: 'Vowels', lowerHz: 500, upperHz: 2000, sound: 'Too much is boxy or nasal.' },
    { name: 'Clarity', lowerHz: 2000, upperHz: 5000, sound: 'Clear words. Too much is harsh.' },
    { name: 'Breath', lowerHz: 5000, upperHz: 12500, sound: 'S sounds and air.' },
  ],
  piano: [
    { name: 'Depth', lowerHz: 50, upperHz: 200, sound: 'Left hand, shared with the bass.' },
    { name: 'Body', lowerHz: 200, upperHz: 500, sound: 'Chords. Too much is muddy.' },
    { name: 'Melody', lowerHz: 500, upperHz: 2000, sound: 'Right hand, shared with the voice.' },
    { name: 'Attack', lowerHz: 2000, upperHz: 5000, sound: 'Hammers. Too much is harsh.' },
    { name: 'Shine', lowerHz: 5000, upperHz: 12500, sound: 'Overtones and air.' },
  ],
};

export const INSTRUMENT_OPTIONS = (Object.keys(INSTRUMENT_LABELS) as Instrument[]).map((value) => ({
  value,
  label: INSTRUMENT_LABELS[value],
}));
