import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '@/services';

export const fileExporter: FileExporter = {
  async exportFile({ name, mimeType, text }) {
    // The file stays in the cache: on Android the receiving app reads it after `shareAsync` ends.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
