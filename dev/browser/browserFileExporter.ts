import type { FileExporter } from '@/services';

export const browserFileExporter: FileExporter = {
  async exportFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
  },
};
