export type Listener<Value> = (value: Value) => void;
export type Unsubscribe = () => void;
export type Subscribe<Value = void> = (listener: Listener<Value>) => Unsubscribe;

/** A typed event with any number of listeners. */
export class Emitter<Value = void> {
    private readonly listeners = new Set<Listener<Value>>();

    readonly subscribe: Subscribe<Value> = (listener) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    get listenerCount(): number {
        return this.listeners.size;
    }

    emit(value: Value): void {
        this.listeners.forEach((listener) => listener(value));
    }

    removeAllListeners(): void {
        this.listeners.clear();
    }
}
