import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files, TextFile } from '@/services/files';

const EXPORT_DIRECTORY = 'exports';
/** Where expo-document-picker puts its copies. One remains if the app is killed while reading it. */
const PICKER_DIRECTORY = 'DocumentPicker';

const IOS_TYPE_IDENTIFIERS: Readonly<Record<TextFile['mimeType'], string>> = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
};

/** Mail, chat and cloud apps often report a JSON file under a generic type. */
const PICKABLE_MIME_TYPES = ['application/json', 'application/octet-stream', 'text/plain'];

export const files: Files = {
  async exportFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, EXPORT_DIRECTORY, name);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    // The file stays, because the receiving app may read it after the share sheet has closed.
    await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
  },

  async pickFile() {
    const { assets } = await getDocumentAsync({
      type: PICKABLE_MIME_TYPES,
      copyToCacheDirectory: true,
    });
    if (!assets?.[0]) return null;
    const copy = new File(assets[0].uri);
    return { sizeBytes: copy.size, readBytes: () => copy.bytes(), release: () => copy.delete() };
  },

  async deleteTemporaryFiles() {
    for (const name of [EXPORT_DIRECTORY, PICKER_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
