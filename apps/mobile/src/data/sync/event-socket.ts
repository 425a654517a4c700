import type { MessageRecord } from '@fuel-fleet/domain/chat';
import {
  SOCKET_CLOSE_UNAUTHENTICATED,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type ClientSocketMessage,
  type ServerSocketMessage,
} from '@fuel-fleet/domain/socket-messages';
import type { Socket } from '../../services/network.ts';
import type { Services } from '../../services/services.ts';
import type { ApiClient } from '../api/api-client.ts';
import { calculateRetryDelayMs } from './retry-delay.ts';

interface EventSocketListener {
  /** Called whenever the replica may be behind the server. */
  onInvalidated: () => void;
  onMessagesReceived: (messages: MessageRecord[]) => void;
}

/** Keeps the `/chat` WebSocket open. */
export class EventSocket {
  private readonly services: Pick<Services, 'apiUrl' | 'transport'>;
  private readonly api: ApiClient;
  private readonly listener: EventSocketListener;
  private socket: Socket | undefined;
  private heartbeatTimer: ReturnType<typeof setInterval> | undefined;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private isAwaitingReply = false;
  private failureCount = 0;

  constructor(services: Pick<Services, 'apiUrl' | 'transport'>, api: ApiClient, listener: EventSocketListener) {
    this.services = services;
    this.api = api;
    this.listener = listener;
  }

  /** Does nothing while a socket is open or opening. */
  connect(): void {
    if (this.socket !== undefined) {
      return;
    }
    clearTimeout(this.reconnectTimer);
    const socket = this.services.transport.openSocket(`${this.services.apiUrl.replace(/^http/, 'ws')}/chat`, {
      onOpen: () => {
        if (this.socket === socket) {
          this.sendMessage({ type: 'authenticate', accessToken: this.api.getAccessToken() });
        }
      },
      onMessage: (text) => {
        if (this.socket === socket) {
          this.handleMessage(JSON.parse(text) as ServerSocketMessage);
        }
      },
      onClose: (code) => {
        if (this.socket === socket) {
          this.handleClose(code);
        }
      },
    });
    this.socket = socket;
    this.isAwaitingReply = true;
    this.heartbeatTimer = setInterval(() => this.checkHeartbeat(), SOCKET_HEARTBEAT_INTERVAL_MS);
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = undefined;
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.reconnectTimer);
    socket?.close();
  }

  private sendMessage(message: ClientSocketMessage): void {
    this.isAwaitingReply = true;
    this.socket?.send(JSON.stringify(message));
  }

  private handleMessage(message: ServerSocketMessage): void {
    this.isAwaitingReply = false;
    this.failureCount = 0;
    if (message.type === 'messages') {
      this.listener.onMessagesReceived(message.records);
    } else if (message.type !== 'pong') {
      // 'ready' also invalidates, because the events sent while disconnected are lost.
      this.listener.onInvalidated();
    }
  }

  private handleClose(code: number | undefined): void {
    this.disconnect();
    this.failureCount += 1;
    this.reconnectTimer = setTimeout(() => this.connect(), calculateRetryDelayMs(this.failureCount));
    if (code === SOCKET_CLOSE_UNAUTHENTICATED) {
      // The resulting pull refreshes the access token, or finds that the session ended.
      this.listener.onInvalidated();
    }
  }

  /** A socket that dies on a network change emits no close event. */
  private checkHeartbeat(): void {
    if (this.isAwaitingReply) {
      this.disconnect();
      this.connect();
    } else {
      this.sendMessage({ type: 'ping' });
    }
  }
}
