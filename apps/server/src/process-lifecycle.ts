import type { FastifyBaseLogger } from 'fastify';
import { z } from 'zod';

function describeRootCause(error: unknown): string {
  if (error instanceof z.ZodError) {
    return z.prettifyError(error);
  }
  if (error instanceof AggregateError) {
    return describeRootCause(error.errors[0]);
  }
  if (error instanceof Error) {
    return error.cause === undefined ? error.message : describeRootCause(error.cause);
  }
  return String(error);
}

/** When `operation` fails, prints `failureMessage` and the cause without a stack trace, and exits with code 1. */
export async function runStartupStep<Result>(
  failureMessage: string,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    console.error(`Fuel Fleet cannot start: ${failureMessage}.\n${describeRootCause(error)}\nSee docs/deployment.md.`);
    return process.exit(1);
  }
}

/**
 * Runs `stopServer` on the first SIGINT or SIGTERM. Later signals are ignored, because npm forwards a signal that its
 * child has also received. The explicit exit ends any PDF thread whose client has disconnected.
 */
export function registerShutdownHandler(
  logger: FastifyBaseLogger,
  timeoutMs: number,
  stopServer: () => Promise<void>,
): void {
  let shutdown: Promise<void> | undefined;

  async function shutDownProcess(signal: string): Promise<void> {
    logger.info(`Stopping on signal=${signal}`);
    setTimeout(() => {
      logger.error(`Requests or jobs were still running after timeoutMs=${timeoutMs}`);
      process.exit(1);
    }, timeoutMs);
    await stopServer();
    logger.info('Stopped');
    process.exit(0);
  }

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= shutDownProcess(signal);
    });
  }
}
