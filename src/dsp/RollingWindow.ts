/** The latest `capacity` values of a series. A `count` selects the latest of them. */
export class RollingWindow {
  length = 0;
  private readonly values: Float32Array;
  private nextIndex = 0;

  constructor(private readonly capacity: number) {
    this.values = new Float32Array(capacity);
  }

  clear(): void {
    this.length = 0;
  }

  push(value: number): void {
    this.values[this.nextIndex] = value;
    this.nextIndex = (this.nextIndex + 1) % this.capacity;
    if (this.length < this.capacity) this.length++;
  }

  /** `age` 0 is the latest value. */
  private getValue(age: number): number {
    return this.values[(this.nextIndex - 1 - age + this.capacity) % this.capacity]!;
  }

  getMinimum(): number {
    let minimum = Infinity;
    for (let age = 0; age < this.length; age++) minimum = Math.min(minimum, this.getValue(age));
    return minimum;
  }

  getMaximum(): number {
    let maximum = -Infinity;
    for (let age = 0; age < this.length; age++) maximum = Math.max(maximum, this.getValue(age));
    return maximum;
  }

  getMean(count: number = this.length): number {
    let sum = 0;
    for (let age = 0; age < count; age++) sum += this.getValue(age);
    return sum / count;
  }

  getStandardDeviation(count: number = this.length): number {
    const mean = this.getMean(count);
    let squareSum = 0;
    for (let age = 0; age < count; age++) squareSum += (this.getValue(age) - mean) ** 2;
    return Math.sqrt(squareSum / count);
  }

  /** Share of the steps between successive values that fall by more than `minimumDrop`. */
  getFallingFraction(minimumDrop: number): number {
    let fallCount = 0;
    for (let age = 1; age < this.length; age++) {
      if (this.getValue(age) - this.getValue(age - 1) > minimumDrop) fallCount++;
    }
    return fallCount / (this.length - 1);
  }

  /** Least-squares change per value; positive when the series rises. */
  getSlope(count: number): number {
    const meanAge = (count - 1) / 2;
    let covariance = 0;
    for (let age = 0; age < count; age++) covariance += (meanAge - age) * this.getValue(age);
    return (12 * covariance) / (count * (count * count - 1));
  }
}
