/** A file that the user selected. Check `sizeBytes` before reading it into memory. */
export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

/** A file for another app. Its content arrives in chunks, so it need not fit in memory. */
export interface OutgoingFile {
  name: string;
  mimeType: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

/** A file as the runtime's `FormData` accepts it. */
export type FormDataFile = Blob | { uri: string; name: string; type: string };

export type PhotoSource = 'camera' | 'library';

export class CameraPermissionError extends Error {
  override name = 'CameraPermissionError';
}

/** The system's pickers and share sheet. A picker resolves with null if the user cancels. */
export interface FileExchange {
  /** Without `mimeTypes`, any file can be selected. */
  pickFile(mimeTypes?: readonly string[]): Promise<PickedFile | null>;
  /** Rejects with a CameraPermissionError if the camera permission is denied. */
  pickPhoto(source: PhotoSource): Promise<PickedFile | null>;
  shareFile(file: OutgoingFile): Promise<void>;
  /** Passes the file to a viewer that the system provides. */
  openFile(file: OutgoingFile): Promise<void>;
  /** Removes the copies that picking, sharing and opening have left in the cache. */
  clearTemporaryFiles(): Promise<void>;
}

/** The app's private, persistent files. A path is relative, with `/` as its separator. */
export interface FileStorage {
  /** Atomic: a crash leaves the whole file or none. */
  writeFile(path: string, content: Uint8Array): Promise<void>;
  readFile(path: string): Promise<Uint8Array>;
  hasFile(path: string): Promise<boolean>;
  /** The paths of the files in `directory`, which need not exist. */
  listFiles(directory: string): Promise<string[]>;
  removeFile(path: string): Promise<void>;
  /** A URI that `Image` can load. It is valid only until the app restarts. */
  getFileUri(path: string): Promise<string>;
  getFormDataFile(path: string, mimeType: string): Promise<FormDataFile>;
}

export type Files = FileExchange & FileStorage;
