import { TestClock } from 'pg-boss';

const TICK_INTERVAL_MS = 100;

/** A test clock that keeps pace with real time, so that jobs run by themselves, and that `setTime` can still move. */
export function createRunningClock() {
  const clock = new TestClock(Date.now());
  const setTime = clock.setTime.bind(clock);
  let offsetMs = 0;
  let lastChange = Promise.resolve();
  const queueChange = (change) => (lastChange = lastChange.then(change));
  const timer = setInterval(
    () => queueChange(() => clock.tick(Math.max(0, Date.now() + offsetMs - clock.now()))),
    TICK_INTERVAL_MS,
  );

  return Object.assign(clock, {
    setTime: (time) =>
      queueChange(() => {
        offsetMs = new Date(time).getTime() - Date.now();
        return setTime(time);
      }),
    stop() {
      clearInterval(timer);
      return lastChange;
    },
  });
}
