/** Runs an operation without overlap. Any number of requests during a run cause one more run. */
export class CoalescedTask {
    isRunRequested = false;
    private currentRuns: Promise<void> | null = null;

    constructor(private readonly operation: () => Promise<void>) {}

    /** Resolves when no run is left. */
    requestRun(): Promise<void> {
        this.isRunRequested = true;
        // Deferred, so that `currentRuns` is set before the operation can make a request itself.
        this.currentRuns ??= Promise.resolve().then(() => this.runUntilIdle());
        return this.currentRuns;
    }

    private async runUntilIdle(): Promise<void> {
        try {
            while (this.isRunRequested) {
                this.isRunRequested = false;
                await this.operation();
            }
        } finally {
            this.currentRuns = null;
        }
    }
}
