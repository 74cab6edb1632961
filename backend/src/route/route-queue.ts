import { ServiceUnavailableException } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';

// The app stops waiting after 10 s, so a later result would only delay other requests.
const QUEUE_TIMEOUT_MS = 9000;
const OVERLOAD_MESSAGE = 'The routing queue is full';

/** Runs `concurrency` jobs at a time, queues `queueLimit` more and rejects the rest with a 503. */
export class RouteQueue {
  private readonly limit: LimitFunction;
  private readonly capacity: number;

  constructor(concurrency: number, queueLimit: number) {
    this.limit = pLimit(concurrency);
    this.capacity = concurrency + queueLimit;
  }

  async runJob<Result>(job: () => Promise<Result>): Promise<Result> {
    if (this.limit.activeCount + this.limit.pendingCount >= this.capacity) {
      throw new ServiceUnavailableException(OVERLOAD_MESSAGE);
    }
    const deadline = performance.now() + QUEUE_TIMEOUT_MS;
    return this.limit(() => {
      if (performance.now() > deadline) throw new ServiceUnavailableException(OVERLOAD_MESSAGE);
      return job();
    });
  }
}
