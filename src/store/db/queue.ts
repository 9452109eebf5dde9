type Job<Result> = () => Promise<Result>;

/** Jobs start in the order asked for. Shared ones overlap; an exclusive one runs alone. */
export interface Queue {
  shared<Result>(job: Job<Result>): Promise<Result>;
  exclusive<Result>(job: Job<Result>): Promise<Result>;
}

export function createQueue(): Queue {
  let lastExclusive: Promise<unknown> = Promise.resolve();
  let everything: Promise<unknown> = lastExclusive;
  const ignore = (): void => undefined;
  return {
    shared(job) {
      const result = lastExclusive.then(job);
      everything = Promise.allSettled([everything, result]).then(ignore);
      return result;
    },
    exclusive(job) {
      const result = everything.then(job);
      everything = lastExclusive = result.then(ignore, ignore);
      return result;
    },
  };
}
