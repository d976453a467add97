import { Logger, parseCronItems, run, type Runner, type TaskList } from "graphile-worker";
import type { Dependencies } from "../dependencies";
import { jobs } from "../features";

const JOB_CONCURRENCY = 4;

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const taskList: TaskList = Object.fromEntries(
    jobs.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
  );
  return run({
    connectionString: dependencies.config.DATABASE_URL,
    maxPoolSize: JOB_CONCURRENCY,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList,
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(() => (level, message) => {
      // Later lines hold a stack trace or query parameters.
      const [summary] = message.split("\n");
      if (level === "error" || level === "warning") dependencies.logger.warn(summary);
    }),
  });
}
