export interface PickedFile {
  name: string;
  size: number;
  text(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

/** Files leave and enter the app only by the walker's own hand. */
export interface FileExchange {
  /** Resolves when the share sheet closes. Neither phone says whether the file went anywhere. */
  share(file: OutgoingFile): Promise<void>;
  /** True on Android, whose share sheet may hold no way to save. */
  readonly canSaveToFolder: boolean;
  /** False if the walker backs out. A file of the same name in that folder is left as it is. */
  saveToFolder(file: OutgoingFile): Promise<boolean>;
  /** Null if the walker backs out. */
  pick(): Promise<PickedFile | null>;
  removeTemporary(): Promise<void>;
}
