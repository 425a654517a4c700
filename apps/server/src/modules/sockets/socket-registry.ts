import type { WebSocket } from 'ws';
import type { Caller } from '../../http/caller.ts';
import { listCallerChannels } from '../sync/channels.ts';

export interface Connection {
  socket: WebSocket;
  caller: Caller;
  leaseId: string;
  /** The socket carries the chat messages after this sequence. */
  deliveredSequence: number;
  /** Never rejects. */
  lastDelivery: Promise<void>;
  /** The conversations with a delivery since the phone's last ping. */
  unconfirmedConversationIds: Set<string>;
}

/** This process's authenticated sockets, indexed by sync channel. */
export class SocketRegistry {
  private readonly connections = new Set<Connection>();
  private readonly connectionsByChannel = new Map<string, Set<Connection>>();

  addConnection(connection: Connection): void {
    this.connections.add(connection);
    for (const channel of listCallerChannels(connection.caller)) {
      const subscribers = this.connectionsByChannel.get(channel) ?? new Set();
      this.connectionsByChannel.set(channel, subscribers.add(connection));
    }
  }

  removeConnection(connection: Connection): void {
    this.connections.delete(connection);
    for (const channel of listCallerChannels(connection.caller)) {
      const subscribers = this.connectionsByChannel.get(channel);
      subscribers?.delete(connection);
      if (subscribers?.size === 0) {
        this.connectionsByChannel.delete(channel);
      }
    }
  }

  listConnections(): Connection[] {
    return [...this.connections];
  }

  listSubscribers(channels: string[]): Connection[] {
    return [...new Set(channels.flatMap((channel) => [...(this.connectionsByChannel.get(channel) ?? [])]))];
  }
}
