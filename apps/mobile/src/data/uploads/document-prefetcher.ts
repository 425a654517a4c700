import { listCurrentDocuments } from '@fuel-fleet/domain/compliance';
import type { DocumentRecord } from '@fuel-fleet/domain/documents';
import { getFileId } from '@fuel-fleet/domain/files';
import { distinctUntilKeyChanged, filter, firstValueFrom, map, merge, type Observable, type Subscription } from 'rxjs';
import { observeRecords } from '../queries/records.ts';
import { RepeatingTask } from '../sync/repeating-task.ts';
import type { SyncContext } from '../sync/sync-context.ts';
import type { SyncStatus } from '../sync/sync-engine.ts';

/** Downloads the files of a driver's current documents, so that they open with no signal. */
export class DocumentPrefetcher {
  private readonly context: SyncContext;
  private readonly task = new RepeatingTask(() => this.downloadFiles());
  private subscription: Subscription | undefined;

  constructor(context: SyncContext) {
    this.context = context;
  }

  start(syncStatus: Observable<SyncStatus>): void {
    const reconnections = syncStatus.pipe(
      distinctUntilKeyChanged('isOffline'),
      filter((status) => !status.isOffline),
    );
    this.subscription = merge(this.observeCurrentDocuments(), reconnections).subscribe(
      () => void this.task.requestRun(),
    );
  }

  /** Waits for the downloads in flight, so that no file appears after a sign-out has erased the rest. */
  async stop(): Promise<void> {
    this.subscription?.unsubscribe();
    await this.task.stop();
  }

  /** Lists the files that must outlive the retention period. */
  async listFileIds(): Promise<string[]> {
    const documents = await firstValueFrom(this.observeCurrentDocuments());
    return documents.map((document) => getFileId(document.filePath));
  }

  private observeCurrentDocuments(): Observable<DocumentRecord[]> {
    return observeRecords(this.context.database, 'compliance_doc').pipe(map(listCurrentDocuments));
  }

  /** One file that fails does not hold back the others. The rejection makes the task retry with backoff. */
  private async downloadFiles(): Promise<void> {
    const documents = await firstValueFrom(this.observeCurrentDocuments());
    const results = await Promise.allSettled(
      documents
        .filter((document) => document.missingFileIds.length === 0)
        .map((document) => this.context.fileStore.getFileUri(document.filePath, 'original', document.fileFormat)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure !== undefined) {
      throw failure.reason;
    }
  }
}
