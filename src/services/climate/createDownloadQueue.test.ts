import { createDownloadQueue } from "./createDownloadQueue";

/** Builds a job of two steps, each of which appends `key` to `log`. */
function buildJob(log, key, priority) {
  async function runStep() {
    log.push(key);
    return log.filter((entry) => entry === key).length < 2 ? "pending" : "done";
  }
  return { key, priority, runStep };
}

test("an essential job runs between the steps of a background job", async () => {
  const runJob = createDownloadQueue();
  const log = [];

  await Promise.all([
    runJob(buildJob(log, "history", "background")),
    runJob(buildJob(log, "normals", "essential")),
  ]);

  expect(log).toEqual(["history", "normals", "normals", "history"]);
});

test("jobs with one key share a failure instead of repeating the step", async () => {
  const runJob = createDownloadQueue();
  const job = {
    key: "history",
    priority: "background",
    runStep: jest.fn().mockRejectedValue(new Error("status 500")),
  };

  const results = await Promise.allSettled([runJob(job), runJob(job)]);

  expect(results.map(({ status }) => status)).toEqual(["rejected", "rejected"]);
  expect(job.runStep).toHaveBeenCalledTimes(1);
});

test("a job that waits behind a hanging step ends when it is aborted", async () => {
  const runJob = createDownloadQueue();
  const controller = new AbortController();
  void runJob({ key: "hanging", priority: "background", runStep: () => new Promise(() => {}) });
  const waiting = runJob({ ...buildJob([], "waiting", "background"), signal: controller.signal });

  controller.abort();

  await expect(waiting).rejects.toMatchObject({ kind: "cancelled" });
});
