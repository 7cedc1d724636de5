export interface TemporaryFiles {
  /** Resolves also when the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes every quote photo, exported image and copy of an imported file. */
  deleteAllFiles(): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** Null when the file is larger than `maxByteCount`, in which case it is not read. */
  bytes: Uint8Array | null;
}

export interface FilePicker {
  /** Opens the system file picker. Resolves null when it is cancelled. */
  pickFile(maxByteCount: number): Promise<PickedFile | null>;
}
