import type { Clock } from '@/ports/clock';

const MAX_LINE_COUNT = 200;

/** The log that feedback can attach. It holds event names only: no position, address or token. */
export class Diagnostics {
    private readonly lines: string[] = [];

    constructor(private readonly clock: Clock) {}

    logEvent(name: string): void {
        this.lines.push(`${new Date(this.clock.getTimeMs()).toISOString()} ${name}`);
        if (this.lines.length > MAX_LINE_COUNT) this.lines.shift();
    }

    /** The error's message is left out, because it can quote the data involved. */
    logFailure(operation: string, error: unknown): void {
        this.logEvent(`${operation} failed: ${error instanceof Error ? error.name : 'unknown'}`);
    }

    /** Runs a side effect whose failure, thrown or rejected, must not stop its caller. */
    runIsolated(operation: string, action: () => void | Promise<unknown>): void {
        try {
            action()?.catch((error: unknown) => this.logFailure(operation, error));
        } catch (error) {
            this.logFailure(operation, error);
        }
    }

    getLog(): string {
        return this.lines.join('\n');
    }
}
