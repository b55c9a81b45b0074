import { least } from "d3-array";
import { yieldToEventLoop } from "@/utils";
import { isProviderError, ProviderError } from "../http";

/** From the most to the least urgent: what Today needs, what an open screen needs, and the rest. */
const PRIORITIES = ["essential", "onDemand", "background"] as const;

export type DownloadPriority = (typeof PRIORITIES)[number];

interface DownloadJob {
  /** Jobs with one key do the same work, so they share a failure instead of repeating it. */
  key: string;
  priority: DownloadPriority;
  signal?: AbortSignal;
  /** Makes the next request, or returns `"done"` when none is left. */
  runStep(): Promise<"done" | "pending">;
}

interface QueuedJob extends DownloadJob {
  resolve(): void;
  reject(error: unknown): void;
}

export type RunDownloadJob = (job: DownloadJob) => Promise<void>;

/** Runs one step at a time, of the most urgent job and the newest of equals, so a long download delays no other. */
export function createDownloadQueue(): RunDownloadJob {
  let jobs: QueuedJob[] = [];
  let isRunning = false;

  function removeJobs(isRemoved: (job: QueuedJob) => boolean): QueuedJob[] {
    const removedJobs = jobs.filter(isRemoved);
    jobs = jobs.filter((job) => !isRemoved(job));
    return removedJobs;
  }

  async function runNextStep(): Promise<void> {
    const job = least(jobs, ({ priority }: QueuedJob) => PRIORITIES.indexOf(priority));
    isRunning = job !== undefined;
    if (!job) return;
    try {
      if ((await job.runStep()) === "pending") await yieldToEventLoop();
      else removeJobs((other) => other === job).forEach((done) => done.resolve());
    } catch (error) {
      const isShared = !isProviderError(error, "cancelled");
      removeJobs((other) => (isShared ? other.key === job.key : other === job)).forEach((failed) =>
        failed.reject(error),
      );
    }
    void runNextStep();
  }

  return (job) =>
    new Promise((resolve, reject) => {
      const queuedJob = { ...job, resolve, reject };
      function cancelJob(): void {
        removeJobs((other) => other === queuedJob);
        reject(new ProviderError("archive", "cancelled"));
      }
      if (job.signal?.aborted) return cancelJob();
      job.signal?.addEventListener("abort", cancelJob);
      jobs.unshift(queuedJob);
      if (!isRunning) void runNextStep();
    });
}
