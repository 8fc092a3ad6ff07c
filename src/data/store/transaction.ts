/** A null value removes the key. */
export type Write<Name = string> = [collection: Name, key: string, value: unknown];

/** A collection as a transaction sees it: what is stored, with the transaction's own writes on top. */
export class StagedCollection<Value> {
  readonly staged = new Map<string, Value | null>();
  private readonly stored: ReadonlyMap<string, Value>;

  constructor(stored: ReadonlyMap<string, Value>) {
    this.stored = stored;
  }

  get(key: string): Value | undefined {
    return this.staged.has(key) ? (this.staged.get(key) ?? undefined) : this.stored.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  set(key: string, value: Value): void {
    this.staged.set(key, value);
  }

  delete(key: string): void {
    if (this.stored.has(key)) this.staged.set(key, null);
    else this.staged.delete(key);
  }

  where(matches: (value: Value) => boolean): [key: string, value: Value][] {
    const found: [string, Value][] = [];
    this.stored.forEach((value, key) => {
      if (!this.staged.has(key) && matches(value)) found.push([key, value]);
    });
    this.staged.forEach((value, key) => {
      if (value !== null && matches(value)) found.push([key, value]);
    });
    return found;
  }
}

export type Transaction<Shape> = { [Name in keyof Shape]: StagedCollection<Shape[Name]> };
