import type { RefreshTask, RefreshTaskName } from "@/services/refresh";

type TaskMock = jest.MockedFunction<RefreshTask>;

export function createTaskMock(): TaskMock {
  return jest.fn().mockResolvedValue(undefined);
}

/** Refresh tasks that succeed at once and record their calls. */
export function createTaskMocks(): Record<RefreshTaskName, TaskMock> {
  return {
    forecast: createTaskMock(),
    snapshots: createTaskMock(),
    reliability: createTaskMock(),
    station: createTaskMock(),
    warnings: createTaskMock(),
    airQuality: createTaskMock(),
    climate: createTaskMock(),
    alerts: createTaskMock(),
  };
}

/** Makes every run of `task` wait forever, as for a host that never answers. */
export function suspendTask(task: TaskMock): void {
  task.mockReturnValue(new Promise(() => {}));
}

export function listSiteNames(task: TaskMock): string[] {
  return task.mock.calls.map(([site]) => site.name);
}
