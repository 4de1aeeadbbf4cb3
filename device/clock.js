// A longer delay, about 25 days, overflows and fires at once.
const LONGEST_DELAY = 2 ** 31 - 1;

function wind(timer, run, delay = 0) {
  timer.id =
    delay > LONGEST_DELAY
      ? setTimeout(() => wind(timer, run, delay - LONGEST_DELAY), LONGEST_DELAY)
      : setTimeout(run, Math.max(0, delay));
  return timer;
}

export default {
  now: () => Date.now(),
  uptime: () => performance.now(),
  setTimeout: (run, delay) => wind({}, run, delay),
  clearTimeout: (timer) => clearTimeout(timer?.id),
  pause: () => new Promise((resolve) => setTimeout(resolve, 0))
};
