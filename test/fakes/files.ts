/** Records exported files. `choose` sets what the user picks next. */
export function createFakeFiles() {
  const files = {
    exported: [],
    picked: null,
    choose(content: string | Uint8Array) {
      const bytes = Buffer.from(content);
      files.picked = {
        sizeBytes: bytes.length,
        readBytes: jest.fn(async () => bytes),
        release: jest.fn(),
      };
    },
    exportFile: async (file) => void files.exported.push(file),
    pickFile: async () => files.picked,
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
  return files;
}
