import type { Unsubscribe } from './network';

export interface LinkingGateway {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  onUrl(handler: (url: string) => void): Unsubscribe;
  /** Returns false when no installed app opens `url`. */
  openUrl(url: string): Promise<boolean>;
  openBrowser(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface CalendarEvent {
  title: string;
  startDate: Date;
  endDate: Date;
  location: string | null;
}

export interface CalendarGateway {
  /** Returns false when the OS dialog could not open. */
  openEventDialog(event: CalendarEvent): Promise<boolean>;
}

export interface OutgoingFile {
  uri: string;
  fileName: string;
  mimeType: string;
  /** The Uniform Type Identifier, which iOS uses instead of `mimeType`. */
  typeIdentifier: string;
}

export interface SharingGateway {
  shareFile(file: OutgoingFile): Promise<void>;
  /** Copies `file` to a directory that the user picks. Returns false when she cancels. */
  saveFile(file: OutgoingFile): Promise<boolean>;
}
