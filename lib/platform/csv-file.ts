import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../services';

export function createCsvFile(name: string): SharedFile {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return {
    write: (text) => file.write(text, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  };
}
