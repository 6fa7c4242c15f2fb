function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

/** One launch of the app. After termination its calls have no effect and never settle. */
export class AppProcess {
  isTerminated = false;

  terminate() {
    this.isTerminated = true;
  }

  /** Also withholds the outcome of a call that is in flight at termination. */
  guard<Args extends unknown[], Result>(operation: (...args: Args) => Promise<Result>) {
    return async (...args: Args): Promise<Result> => {
      if (this.isTerminated) return createPendingPromise();
      return operation(...args).finally(() => this.isTerminated && createPendingPromise());
    };
  }

  guardEffect<Args extends unknown[]>(effect: (...args: Args) => unknown) {
    return (...args: Args) => {
      if (!this.isTerminated) effect(...args);
    };
  }

  guardSubscription<Listener>(subscribe: (listener: Listener) => () => void) {
    return (listener: Listener) => (this.isTerminated ? () => undefined : subscribe(listener));
  }
}
