import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '@/services/files';

// The browser does not report when a download has finished reading its URL.
const downloadUrls: string[] = [];

export const files: Files = {
  async exportFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` }));
    link.download = name;
    downloadUrls.push(link.href);
    link.click();
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({ type: 'application/json', base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    return {
      sizeBytes: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  async deleteTemporaryFiles() {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url);
  },
};
