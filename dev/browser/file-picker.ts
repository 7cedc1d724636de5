import type { FilePicker } from '@/services/files';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  async pickFile(maxByteCount) {
    const file = await chooseFile();
    if (file === undefined) return null;
    return {
      name: file.name,
      bytes: file.size > maxByteCount ? null : new Uint8Array(await file.arrayBuffer()),
    };
  },
};
