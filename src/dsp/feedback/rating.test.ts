import { getFeedbackRating } from './rating';

describe('getFeedbackRating', () => {
  it.each([
    [0.39, 'clear'],
    [0.4, 'ringing'],
    [0.7, 'ringing'],
    [0.71, 'near-feedback'],
  ])('rates a score of %d as %s', (score, expectedRating) => {
    expect(getFeedbackRating(score)).toBe(expectedRating);
  });
});
