import { RollingWindow } from './RollingWindow';

function createWindow(capacity: number, values: number[]): RollingWindow {
  const window = new RollingWindow(capacity);
  values.forEach((value) => window.push(value));
  return window;
}

describe('RollingWindow', () => {
  it('forgets values beyond its capacity', () => {
    const window = createWindow(3, [-9, 9, 1, 3, 2]);
    expect([window.getMinimum(), window.getMaximum()]).toEqual([1, 3]);
  });

  it('forgets everything when cleared', () => {
    const window = createWindow(3, [9, 9]);
    window.clear();
    window.push(1);
    expect(window.getMaximum()).toBe(1);
  });

  it('takes the mean and standard deviation of the latest values', () => {
    const window = createWindow(4, [100, 2, 6]);
    expect([window.getMean(2), window.getStandardDeviation(2)]).toEqual([4, 2]);
  });

  it('fits a positive slope to a rising series', () => {
    expect(createWindow(4, [50, 1, 3, 5, 7]).getSlope(4)).toBeCloseTo(2);
  });

  it('counts only the steps that fall by more than the minimum', () => {
    expect(createWindow(5, [10, 8, 7.5, 20, 17]).getFallingFraction(1)).toBe(0.5);
  });
});
