import { Logger, parseCronItems, run, type TaskList } from "graphile-worker";
import { connectDatabase } from "../db/database";
import type { Dependencies } from "../dependencies";
import { jobs } from "../features";

const JOB_CONCURRENCY = 4;

export async function startJobRunner(dependencies: Dependencies): Promise<{ stop(): Promise<void> }> {
  const { config, logger } = dependencies;
  // A pool of its own, so that a queue of requests cannot delay the runner's polling.
  const { pool } = await connectDatabase(config.DATABASE_URL, { poolSize: JOB_CONCURRENCY, logger });
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
  );
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level, message) => {
      // Later lines hold a stack trace or query parameters.
      const [summary] = message.split("\n");
      if (level === "error" || level === "warning") logger.warn(summary);
    }),
  });

  return {
    async stop() {
      await runner.stop();
      await pool.end();
    },
  };
}
