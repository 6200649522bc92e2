import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { SharedFile, TextFate } from '../services';

function createFile(name: string): File {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  return file;
}

export function createCsvFile(name: string): SharedFile {
  const file = createFile(name);
  return {
    write: (text) => file.write(text, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }),
  };
}

export async function sharePng(name: string, base64: string): Promise<void> {
  const file = createFile(name);
  file.write(base64, { encoding: 'base64' });
  await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}

export async function shareText(message: string): Promise<TextFate> {
  await Share.share({ message });
  return 'shared';
}
