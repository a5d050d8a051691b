import { startCprCues, type CprMode } from "./cprCues";

const INTERVAL_MS = 60_000 / 110;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function recordCues(mode: CprMode) {
  const labels: string[] = [];
  const timesMs: number[] = [];
  const stopCues = startCprCues(mode, ({ kind, count }) => {
    labels.push(`${kind} ${count}`);
    timesMs.push(performance.now());
  });
  return { labels, timesMs, stopCues };
}

test("repeats 30 compressions and 2 breaths", () => {
  const { labels } = recordCues("withBreaths");
  jest.advanceTimersByTime(2 * (30 * INTERVAL_MS + 4000) - 100);

  const compressions = Array.from({ length: 30 }, (_item, index) => `compression ${index + 1}`);
  const cycle = [...compressions, "breath 1", "breath 2"];
  expect(labels).toEqual([...cycle, ...cycle]);
});

test.each([0, 80, -3])(
  "holds 110 a minute for 10 minutes when every timer is off by %i ms",
  (timerErrorMs) => {
    const setFakeTimeout = setTimeout;
    const timeoutSpy = jest
      .spyOn(globalThis, "setTimeout")
      .mockImplementation((callback, delayMs = 0) =>
        setFakeTimeout(callback, delayMs + timerErrorMs),
      );
    const { timesMs } = recordCues("compressionsOnly");
    jest.advanceTimersByTime(10 * 60_000 - 100);
    timeoutSpy.mockRestore();

    expect(timesMs).toHaveLength(1100);
    const errorsMs = timesMs.map((timeMs, index) => Math.abs(timeMs - index * INTERVAL_MS));
    expect(Math.max(...errorsMs)).toBeLessThan(Math.abs(timerErrorMs) + 2);
  },
);

test("emits nothing after it is stopped", () => {
  const { labels, stopCues } = recordCues("withBreaths");
  stopCues();
  jest.advanceTimersByTime(5000);

  expect(labels).toEqual(["compression 1"]);
});
