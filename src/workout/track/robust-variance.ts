/** For squared normal deviates, 20 medians is three standard deviations. */
const OUTLIER_MEDIAN_MULTIPLE = 20;

/**
 * The variance of the latest deviations, without their outliers. Rare real events such as a
 * corner or a sprint are outliers, so a noise-free signal gives exactly zero.
 */
export class RobustVariance {
    value = 0;
    private readonly squares: number[] = [];

    constructor(private readonly windowSize: number) {}

    addSquaredDeviation(square: number): void {
        this.squares.push(square);
        if (this.squares.length > this.windowSize) this.squares.shift();

        const sorted = new Float64Array(this.squares).sort();
        const limit = OUTLIER_MEDIAN_MULTIPLE * sorted[Math.floor((sorted.length - 1) / 2)]!;
        let total = 0;
        let count = 0;
        while (count < sorted.length && sorted[count]! <= limit) {
            total += sorted[count]!;
            count += 1;
        }
        this.value = total / count;
    }
}
