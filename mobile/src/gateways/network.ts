import type { AxiosAdapter } from 'axios';

export type Unsubscribe = () => void;

export interface SocketHandlers {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface NetworkGateway {
  /** The API's address, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string, handlers: SocketHandlers): Socket;
  /** Calls `handler` when the device gains, loses or switches its network connection. */
  onConnectionChange(handler: () => void): Unsubscribe;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface PushDevice {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns null when the OS issues no token, as in a build without push credentials. */
  register(): Promise<PushDevice | null>;
  onReceive(handler: () => void): Unsubscribe;
  /** Invalidates the device token and removes the delivered notifications. */
  unregister(): Promise<void>;
}
