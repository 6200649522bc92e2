export interface Storage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** Android writes a value of over about 2 MB but cannot read it back. */
export const MAX_BYTES = 1_500_000;

export class TooLargeError extends Error {}

const bytesOf = (text: string): number => new TextEncoder().encode(text).length;

/** The JSON under one key. Every change reads first and waits its turn, so it cannot overwrite what it has not seen. */
export class StoredValue<Value> {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: Storage,
    private readonly key: string,
    private readonly hasShape: (value: unknown) => value is Value,
  ) {}

  /** Null if nothing is stored or the text is corrupt. Rejects if the read fails. */
  read(): Promise<Value | null> {
    return this.inTurn(async () => this.decode(await this.storage.getItem(this.key)));
  }

  /** Corrupt text is copied to a backup key first, and so is any text if `backUp` says so. */
  update(change: (current: Value | null) => Value, backUp = false): Promise<Value> {
    return this.inTurn(async () => {
      const text = await this.storage.getItem(this.key);
      const current = this.decode(text);
      const next = change(current);
      const nextText = JSON.stringify(next);
      // A value that is already too large may still shrink.
      const isGrowing = current === null || nextText.length > (text ?? '').length;
      if (isGrowing && bytesOf(nextText) > MAX_BYTES) throw new TooLargeError();
      if (text && (current === null || backUp)) await this.copyAside(text);
      await this.storage.setItem(this.key, nextText);
      return next;
    });
  }

  private inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(work, work);
    this.queue = result;
    return result;
  }

  private decode(text: string | null): Value | null {
    try {
      const value: unknown = JSON.parse(text ?? 'null');
      return this.hasShape(value) ? value : null;
    } catch {
      return null;
    }
  }

  private async copyAside(text: string): Promise<void> {
    for (let number = 1; ; number++) {
      const key = `${this.key}.backup.${number}`;
      const held = await this.storage.getItem(key);
      if (held === null || held === text) return this.storage.setItem(key, text);
    }
  }
}
