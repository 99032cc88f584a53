export interface PickedFile {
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
  share(file: OutgoingFile): Promise<void>;
  /** Null if the walker backs out. */
  pick(): Promise<PickedFile | null>;
  removeTemporary(): Promise<void>;
}
