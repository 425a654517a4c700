import { BehaviorSubject, type Observable } from 'rxjs';
import type { NetworkMonitor, Socket, SocketHandlers, Transport } from '../../src/services/network.ts';

export interface InterceptedRequest {
  url: string;
  init: RequestInit;
  /** Sends the request to the real server. */
  forwardRequest: () => Promise<Response>;
}

/** Wraps a real transport with an airplane mode and a hook for injecting faults. */
export class FakeNetwork implements NetworkMonitor, Transport {
  /** What the system reports. Set it directly to make the report wrong. */
  readonly reportedIsOnline = new BehaviorSubject(true);
  interceptRequest = (request: InterceptedRequest): Promise<Response> => request.forwardRequest();
  private readonly transport: Transport;
  private readonly openSockets = new Set<Socket>();
  private isAirplaneMode = false;

  constructor(transport: Transport) {
    this.transport = transport;
  }

  setAirplaneMode(isAirplaneMode: boolean): void {
    this.isAirplaneMode = isAirplaneMode;
    this.openSockets.forEach((socket) => socket.close());
    this.openSockets.clear();
    this.reportedIsOnline.next(!isAirplaneMode);
  }

  observeIsOnline(): Observable<boolean> {
    return this.reportedIsOnline;
  }

  async fetch(url: string, init: RequestInit): Promise<Response> {
    if (this.isAirplaneMode) {
      throw new TypeError('Network request failed');
    }
    return this.interceptRequest({ url, init, forwardRequest: () => this.transport.fetch(url, init) });
  }

  openSocket(url: string, handlers: SocketHandlers): Socket {
    if (this.isAirplaneMode) {
      void Promise.resolve().then(() => handlers.onClose(undefined));
      return { send: () => undefined, close: () => undefined };
    }
    const socket = this.transport.openSocket(url, handlers);
    this.openSockets.add(socket);
    return socket;
  }
}
