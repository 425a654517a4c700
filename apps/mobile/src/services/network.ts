import type { Observable } from 'rxjs';

export interface NetworkMonitor {
  /** A hint only: the system can report offline while the server is reachable, and the reverse. */
  observeIsOnline(): Observable<boolean>;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  onClose: (code: number | undefined) => void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

export interface Transport {
  fetch(url: string, init: RequestInit): Promise<Response>;
  openSocket(url: string, handlers: SocketHandlers): Socket;
}
