import { is } from 'valibot';
import { restoredDraft, type Draft } from '../problem/draft';
import { draftSchema } from './schemas';
import { StoredValue, type Storage } from './stored-value';

/** Keeps the editor's form, since a phone can end an app unasked. */
export class DraftStore {
  private readonly value: StoredValue<Draft>;
  private hasSeenStored = false;

  constructor(storage: Storage) {
    this.value = new StoredValue(storage, 'draft', (value) => is(draftSchema, value));
  }

  async read(): Promise<Draft | null> {
    const draft = await this.value.read();
    this.hasSeenStored = true;
    return draft && restoredDraft(draft);
  }

  /** A stored draft that could not be read at start is backed up before it is replaced. */
  async write(draft: Draft): Promise<void> {
    await this.value.update(() => draft, !this.hasSeenStored);
    this.hasSeenStored = true;
  }
}
