import { createStore } from 'zustand/vanilla';

/** A map whose subscribers get one snapshot for a burst of changes. */
export class BatchedMap<T> {
  readonly store = createStore<ReadonlyMap<string, T>>(() => new Map());
  private readonly values = new Map<string, T>();
  private flushTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly getFlushDelayMs: () => number) {}

  get(id: string): T | undefined {
    return this.values.get(id);
  }

  /** `undefined` deletes the value. */
  set(id: string, value: T | undefined): void {
    if (value === undefined) this.values.delete(id);
    else this.values.set(id, value);
    this.flushTimer ??= setTimeout(() => this.flush(), this.getFlushDelayMs());
  }

  flush(): void {
    clearTimeout(this.flushTimer);
    this.flushTimer = undefined;
    this.store.setState(new Map(this.values), true);
  }
}
