import type { Storage } from './storage/stored-value';

export interface SharedFile {
  write: (text: string) => void;
  /** Hands the finished file to the user. Rejects if sharing is unavailable or refused. */
  share: () => Promise<void>;
}

/** What the app needs from the device. Tests pass stand-ins. */
export interface Services {
  storage: Storage;
  /** Resolves once touches and drawing have had their turn. */
  yieldToUi: () => Promise<void>;
  newId: () => string;
  createCsvFile: (name: string) => SharedFile;
}
