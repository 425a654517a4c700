import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

const NOTIFICATION_CHANNEL = 'fuel_fleet_events';
const RECONNECT_DELAY_MS = 1000;
/** Keeps a payload under PostgreSQL's limit of 8,000 bytes. */
const MAX_CHANNELS_PER_EVENT = 100;

export type ServerEvent =
  | { kind: 'changes'; channels: string[] }
  | { kind: 'sessions_ended'; userId: string }
  /** Delivered locally after the listening connection is restored, because events were lost meanwhile. */
  | { kind: 'listener_reconnected' };

type ServerEventListener = (event: ServerEvent) => void;

/** Shares events between server processes through NOTIFY. Events hold ids only, and can be lost. */
export class EventBus {
  private readonly pool: pg.Pool;
  private readonly connectionString: string;
  private readonly logger: FastifyBaseLogger;
  private listeningClient: pg.Client | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(pool: pg.Pool, connectionString: string, logger: FastifyBaseLogger) {
    this.pool = pool;
    this.connectionString = connectionString;
    this.logger = logger;
  }

  /** Call after commit: NOTIFY inside a transaction serializes every commit. Never rejects. */
  async publishEvent(event: ServerEvent): Promise<void> {
    try {
      await this.pool.query('select pg_notify($1, $2)', [NOTIFICATION_CHANNEL, JSON.stringify(event)]);
    } catch (error) {
      this.logger.warn({ err: error }, `Could not publish event kind=${event.kind}`);
    }
  }

  async publishChanges(channels: string[]): Promise<void> {
    for (let index = 0; index < channels.length; index += MAX_CHANNELS_PER_EVENT) {
      await this.publishEvent({ kind: 'changes', channels: channels.slice(index, index + MAX_CHANNELS_PER_EVENT) });
    }
  }

  async startListening(listener: ServerEventListener): Promise<void> {
    const client = new pg.Client({ connectionString: this.connectionString, keepAlive: true });
    this.listeningClient = client;
    client.on('notification', ({ payload = '' }) => listener(JSON.parse(payload) as ServerEvent));
    client.on('error', (error) => this.logger.warn({ err: error }, 'Event listener connection failed'));
    client.on('end', () => {
      if (this.listeningClient === client) {
        this.reconnectTimer = setTimeout(() => void this.reconnectListener(listener), RECONNECT_DELAY_MS);
      }
    });
    await client.connect();
    await client.query(`listen ${NOTIFICATION_CHANNEL}`);
  }

  async stopListening(): Promise<void> {
    const client = this.listeningClient;
    this.listeningClient = undefined;
    clearTimeout(this.reconnectTimer);
    await client?.end();
  }

  private async reconnectListener(listener: ServerEventListener): Promise<void> {
    try {
      await this.startListening(listener);
      listener({ kind: 'listener_reconnected' });
    } catch (error) {
      // The failed client emits 'end', which schedules the next attempt.
      this.logger.warn({ err: error }, 'Event listener could not reconnect');
    }
  }
}
