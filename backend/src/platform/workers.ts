import { Logger, makeWorkerUtils, parseCronItems, run, type TaskList } from 'graphile-worker';

import type { Capability } from './capability';
import type { Context } from './context';
import type { JobType } from './jobs';

type Lane = JobType<unknown>['lane'];

/** A polling job is one host or account, and mostly waits. With many workers, slow ones hold up no other. */
const WORKERS: Record<Lane, number> = { prompt: 8, polling: 32 };

/** Runs every sweep. One that fails stops no other. */
export async function runSweeps(ctx: Context, capabilities: Capability[]): Promise<void> {
  for (const sweep of capabilities.flatMap(({ sweeps = [] }) => sweeps)) {
    await sweep(ctx).catch((err: unknown) => ctx.log.error({ err, sweep: sweep.name }, 'sweep failed'));
  }
}

export function tasksOf(ctx: Context, capabilities: Capability[], lane: Lane): TaskList {
  const handlers = capabilities.flatMap(({ jobs = [] }) => jobs).filter(({ type }) => type.lane === lane);
  return Object.fromEntries(
    handlers.map((handler) => [
      handler.type.name,
      (payload: unknown) =>
        handler.run(ctx, payload).catch((err: unknown) => {
          ctx.log.error({ err, job: handler.type.name }, 'job failed');
          // The queue stores the message that it is thrown, and the real one may hold a number or a link.
          throw new Error('The job failed; see the log.');
        }),
    ]),
  );
}

/** Starts working through the queue. Resolves to a function that waits for running jobs and stops. */
export async function startWorkers(ctx: Context, capabilities: Capability[]): Promise<() => Promise<void>> {
  const logger = new Logger(() => (level, message) => {
    if (String(level) === 'error') ctx.log.warn({ err: new Error(message) }, 'queue trouble');
  });
  const shared = { pgPool: ctx.pool, logger, noHandleSignals: true };

  async function dropFailedJobs(): Promise<void> {
    const queue = await makeWorkerUtils({ ...shared });
    await queue.cleanup({ tasks: ['DELETE_PERMAFAILED_JOBS'] }).finally(() => queue.release());
  }

  // The queue does not await the query that releases a job, so a connection cut just then would end the process.
  const logRejection = (err: unknown): void => ctx.log.error({ err }, 'unhandled rejection');
  process.on('unhandledRejection', logRejection);

  const runners = await Promise.all([
    run({
      ...shared,
      concurrency: WORKERS.prompt,
      taskList: {
        ...tasksOf(ctx, capabilities, 'prompt'),
        sweep: () => runSweeps(ctx, capabilities),
        'drop-failed-jobs': dropFailedJobs,
      },
      parsedCronItems: parseCronItems([
        { task: 'sweep', match: '* * * * *', options: { maxAttempts: 1, priority: -1, jobKey: 'sweep' } },
        { task: 'drop-failed-jobs', match: '17 3 * * *' },
      ]),
    }),
    run({
      ...shared,
      concurrency: WORKERS.polling,
      // A new job wakes a worker by itself, so the idle ones need seldom look.
      pollInterval: 10_000,
      taskList: tasksOf(ctx, capabilities, 'polling'),
      parsedCronItems: [],
    }),
  ]);
  return async () => {
    await Promise.all(runners.map((runner) => runner.stop()));
    process.off('unhandledRejection', logRejection);
  };
}
