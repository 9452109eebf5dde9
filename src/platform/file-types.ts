import type { Bytes } from '@/lib/bytes';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface SizeLimit {
  maxBytes: number;
  /** The refusal for a larger file, which is never read. */
  tooLarge: string;
}

export interface FileLabel {
  name: string;
  mimeType: string;
}

export interface OutgoingFile extends FileLabel {
  bytes: Bytes;
}

/** Writes the file and reads it back. It throws unless all of it is there. */
export type SaveFile = (bytes: Bytes) => Promise<void>;
