import type { Push, PushOutcome, PushService } from '../../src/services/push-service.ts';

/** Records pushes. */
export class FakePushService implements PushService {
  readonly sentPushes: Push[] = [];

  async sendPush(push: Push): Promise<PushOutcome> {
    this.sentPushes.push(push);
    return 'sent';
  }
}
