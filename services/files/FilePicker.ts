/** A temporary copy of the user's selection. The caller deletes it through `FileStore`. */
export interface PickedFile {
  uri: string;
  /** Includes the extension. */
  name: string;
  mimeType: string;
  byteCount: number;
}

export class PermissionDeniedError extends Error {}

/** Each method returns null when the user cancels. */
export interface FilePicker {
  /** Rejects with `PermissionDeniedError` without access to the camera. */
  takePhoto(): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
  /** Accepts every file type. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns, once, the photo whose result was not delivered because Android destroyed the activity. */
  recoverPendingPhoto(): Promise<PickedFile | null>;
}
