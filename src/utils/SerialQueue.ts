/** Runs tasks one at a time, in order. A task's failure reaches only its own caller. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => PromiseLike<Result>): Promise<Result> {
    const result = this.tail.then(task);
    this.tail = Promise.allSettled([result]);
    return result;
  }

  /** Resolves when the tasks that are already queued have settled. */
  async waitForTasks(): Promise<void> {
    await this.tail;
  }
}
