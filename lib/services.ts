import type { Storage } from './storage/stored-value';

export interface SharedFile {
  write: (text: string) => void;
  /** Hands the finished file to the user. Rejects if sharing is unavailable or refused. */
  share: () => Promise<void>;
}

/** A phone hands text to the system's sheet, and a browser to the clipboard. */
export type TextFate = 'shared' | 'copied';

/** What the app needs from the device. Tests pass stand-ins. */
export interface Services {
  storage: Storage;
  /** Resolves once touches and drawing have had their turn. */
  yieldToUi: () => Promise<void>;
  newId: () => string;
  createCsvFile: (name: string) => SharedFile;
  /** A native view as a PNG, in base64. */
  capturePng: (view: object) => Promise<string>;
  sharePng: (name: string, base64: string) => Promise<void>;
  shareText: (text: string) => Promise<TextFate>;
}
