export type Enqueue = (operation: () => Promise<void>) => Promise<void>;

/** Runs operations one at a time. A rejection reaches its own caller and does not block the rest. */
export function createSerialQueue(): Enqueue {
    let lastOperation: Promise<void> = Promise.resolve();
    return (operation) => {
        lastOperation = lastOperation.then(operation, operation);
        return lastOperation;
    };
}
