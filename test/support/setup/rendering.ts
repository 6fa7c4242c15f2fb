import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// React captures a stack trace for each element in development, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The preset wraps Date.now in a mock, which would record each of React's many calls.
performance.now = Date.now;

configure({ asyncUtilTimeout: 15_000 });

// The app updates whenever real database and file work finishes, which no act() scope can enclose.
// React therefore schedules those updates as in production, and tests wait with findBy and waitFor.
beforeAll(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// TanStack Query's cache timers last minutes and would keep the Jest process open.
const queryTimers = new Set<ReturnType<typeof setTimeout>>();

function trackTimer(timer: ReturnType<typeof setTimeout>) {
  queryTimers.add(timer);
  return timer;
}

timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => trackTimer(setTimeout(callback, delayMs)),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => trackTimer(setInterval(callback, delayMs)),
  clearInterval: (timer) => clearInterval(timer),
});

afterAll(() => queryTimers.forEach((timer) => clearTimeout(timer)));
