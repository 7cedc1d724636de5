import type { FilePicker, PickedFile, TemporaryFiles } from '@/services/files';

export class TemporaryFilesFake implements TemporaryFiles {
  /** The files that exist. */
  uris: string[] = [];

  addFile(uri: string): string {
    this.uris.push(uri);
    return uri;
  }

  async deleteFile(deletedUri: string): Promise<void> {
    this.uris = this.uris.filter((uri) => uri !== deletedUri);
  }

  async deleteAllFiles(): Promise<void> {
    this.uris = [];
  }
}

export class FilePickerFake implements FilePicker {
  /** The file that the reader picks; null cancels the picker. */
  file: { name: string; bytes: Uint8Array } | null = null;

  async pickFile(maxByteCount: number): Promise<PickedFile | null> {
    if (this.file === null) return null;
    return this.file.bytes.length > maxByteCount ? { ...this.file, bytes: null } : this.file;
  }
}
