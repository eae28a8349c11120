interface QueuedJob<Job, Result> {
  job: Job;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

interface GroupQueueOptions<Job, Result> {
  /** Returns one result for each job, in order. If it rejects, every job of the group does. */
  runGroup(key: string, jobs: Job[]): Promise<Result[]>;
  getJobSize(job: Job): number;
  maxGroupSize: number;
}

/** Runs one group of jobs at a time for each key. Jobs that arrive meanwhile form the next group. */
export class GroupQueue<Job, Result> {
  private readonly queuesByKey = new Map<string, QueuedJob<Job, Result>[]>();

  constructor(private readonly options: GroupQueueOptions<Job, Result>) {}

  runJob(key: string, job: Job): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = this.queuesByKey.get(key);
      if (queue) queue.push({ job, resolve, reject });
      else void this.drainQueue(key, [{ job, resolve, reject }]);
    });
  }

  private async drainQueue(key: string, queue: QueuedJob<Job, Result>[]): Promise<void> {
    this.queuesByKey.set(key, queue);
    while (queue.length > 0) {
      const group = this.takeGroup(queue);
      try {
        const results = await this.options.runGroup(
          key,
          group.map(({ job }) => job),
        );
        results.forEach((result, index) => group[index]?.resolve(result));
      } catch (error) {
        for (const { reject } of group) reject(error);
      }
    }
    this.queuesByKey.delete(key);
  }

  private takeGroup(queue: QueuedJob<Job, Result>[]): QueuedJob<Job, Result>[] {
    let jobCount = 0;
    let groupSize = 0;
    for (const { job } of queue) {
      groupSize += this.options.getJobSize(job);
      if (jobCount > 0 && groupSize > this.options.maxGroupSize) break;
      jobCount += 1;
    }
    return queue.splice(0, jobCount);
  }
}
