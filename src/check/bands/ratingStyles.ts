import type { IconName } from '@/src/components/iconSymbols';
import { getFeedbackRating, type FeedbackRating } from '@/src/dsp/feedback/rating';
import type { ColorRole, Tone } from '@/src/theme/palettes';

export type RatingStyle = { label: string; icon: IconName; tone: Tone; lampColor: ColorRole };

/** Each rating has a word and a shape as well as a colour. */
export const RATING_STYLES: Record<FeedbackRating, RatingStyle> = {
  clear: { label: 'Nothing ringing', icon: 'check', tone: 'success', lampColor: 'green' },
  ringing: { label: 'Ringing', icon: 'warning', tone: 'warning', lampColor: 'yellow' },
  'near-feedback': { label: 'Near feedback', icon: 'feedback', tone: 'danger', lampColor: 'red' },
};

export function getRatingStyle(score: number): RatingStyle {
  return RATING_STYLES[getFeedbackRating(score)];
}
