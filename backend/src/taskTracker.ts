/** Tracks work that uses the database and can outlive its connection, so that shutdown awaits it. */
export class TaskTracker {
  private readonly pendingTasks = new Set<Promise<unknown>>();

  trackTask<Result>(task: Promise<Result>): Promise<Result> {
    this.pendingTasks.add(task);
    const removeTask = (): boolean => this.pendingTasks.delete(task);
    void task.then(removeTask, removeTask);
    return task;
  }

  async waitForTasks(): Promise<void> {
    while (this.pendingTasks.size > 0) await Promise.allSettled(this.pendingTasks);
  }
}
