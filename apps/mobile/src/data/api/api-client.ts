import type { AuthResponse } from '@fuel-fleet/domain/auth';
import { BehaviorSubject } from 'rxjs';
import type { FileStorage } from '../../services/file-storage.ts';
import { StorageFullError } from '../../services/storage-full-error.ts';
import { ApiError, hasStatusCode, type AppErrorCode } from './api-error.ts';
import {
  buildRequestHeaders,
  type HttpClient,
  type HttpMethod,
  type QueryParameters,
  type RequestOptions,
} from './http-client.ts';

/** The part of a sign-in's response that the phone needs to open the account. */
export interface Session extends Omit<AuthResponse, 'user'> {
  user: Pick<AuthResponse['user'], 'id' | 'orgId' | 'role'>;
}

export type SessionStatus = 'active' | 'expired' | 'deactivated';

const DOWNLOAD_ERROR_CODES: Record<number, AppErrorCode> = {
  401: 'UNAUTHENTICATED',
  403: 'NOT_PERMITTED',
  404: 'NOT_FOUND',
};

/** Calls the API as one user. It never holds another user's tokens, so queued work cannot go out as someone else. */
export class ApiClient {
  readonly sessionStatus = new BehaviorSubject<SessionStatus>('active');
  private readonly http: HttpClient;
  private readonly fileStorage: FileStorage;
  private readonly closeController = new AbortController();
  private session: Session;
  private pendingRefresh: Promise<void> | undefined;

  constructor(http: HttpClient, fileStorage: FileStorage, session: Session) {
    this.http = http;
    this.fileStorage = fileStorage;
    this.session = session;
  }

  getSession(): Session {
    return this.session;
  }

  getAccessToken(): string {
    return this.session.accessToken;
  }

  /** Continues with a new session of the same user. */
  replaceSession(session: Session): void {
    this.session = session;
    this.sessionStatus.next('active');
  }

  sendRequest<Result>(
    method: HttpMethod,
    path: string,
    options: Omit<RequestOptions, 'accessToken' | 'signal'> = {},
  ): Promise<Result> {
    const { signal } = this.closeController;
    return this.runAuthenticated((accessToken) =>
      this.http.sendRequest<Result>(method, path, { ...options, accessToken, signal }),
    );
  }

  /** Saves the response of `GET path` at `localPath` in the app's file storage. */
  downloadFile(path: string, query: QueryParameters, localPath: string): Promise<void> {
    return this.runAuthenticated(async (accessToken) => {
      const request = {
        url: this.http.buildUrl(path, query),
        headers: buildRequestHeaders(accessToken),
        path: localPath,
      };
      const statusCode = await this.fileStorage.downloadFile(request).catch((error: unknown) => {
        if (error instanceof StorageFullError) {
          throw error;
        }
        throw new ApiError(0, 'NETWORK_UNAVAILABLE', `GET ${path} failed: ${String(error)}`);
      });
      // A download cannot be aborted, and a sign-out may have erased the user's files meanwhile.
      if (this.closeController.signal.aborted) {
        await this.fileStorage.deletePath(localPath);
        throw new ApiError(0, 'NETWORK_UNAVAILABLE', `GET ${path} finished after the client closed`);
      }
      if (statusCode !== 200) {
        throw new ApiError(
          statusCode,
          DOWNLOAD_ERROR_CODES[statusCode] ?? 'INTERNAL_ERROR',
          `GET ${path} returned status=${statusCode}`,
        );
      }
    });
  }

  /** Aborts the requests in flight, and every later one. */
  close(): void {
    this.closeController.abort();
  }

  private async runAuthenticated<Result>(operation: (accessToken: string) => Promise<Result>): Promise<Result> {
    try {
      return await operation(this.session.accessToken);
    } catch (error) {
      if (!hasStatusCode(error, 401)) {
        throw error;
      }
    }
    this.pendingRefresh ??= this.refreshAccessToken().finally(() => {
      this.pendingRefresh = undefined;
    });
    await this.pendingRefresh;
    return operation(this.session.accessToken);
  }

  private async refreshAccessToken(): Promise<void> {
    const { session } = this;
    const options = { body: { refreshToken: session.refreshToken }, signal: this.closeController.signal };
    // The user can sign in again during the request; its outcome then concerns a replaced session.
    try {
      const refreshedSession = await this.http.sendRequest<AuthResponse>('POST', '/auth/refresh', options);
      if (this.session === session) {
        this.session = refreshedSession;
      }
    } catch (error) {
      if (this.session === session && hasStatusCode(error, 401)) {
        this.sessionStatus.next(error.code === 'ACCOUNT_DEACTIVATED' ? 'deactivated' : 'expired');
      }
      throw error;
    }
  }
}
