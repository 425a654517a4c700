import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Starts another operating-system process that serves the database of `server`, for the duration of the test. */
export async function startPeerProcess({ databaseUrl, fileDirectory }) {
  const peer = fork(path.join(import.meta.dirname, 'peer-process-main.ts'), { execArgv: [] });
  onTestFinished(() => void peer.kill());
  peer.send({ databaseUrl, fileDirectory });
  const [url] = await once(peer, 'message');
  return {
    url,
    async killProcess() {
      peer.kill('SIGKILL');
      await once(peer, 'exit');
    },
  };
}
