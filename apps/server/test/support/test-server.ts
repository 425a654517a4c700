import { afterAll, beforeEach, inject } from 'vitest';
import { TEST_NOW } from '../../../../test/support/test-fleet.ts';
import { startTemporaryServer } from '../../dev/temporary-server.ts';

/** Call at the top level of a test file. The file's tests share the server, and each creates its own fleet. */
export async function createTestServer(options = {}) {
  const server = await startTemporaryServer({ now: TEST_NOW, templateName: inject('templateName'), ...options });
  beforeEach(() => server.clock.setNow(TEST_NOW));
  afterAll(() => server.stopServer());
  return server;
}
