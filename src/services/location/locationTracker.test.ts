import { createDeferred } from "../../../test/support/createDeferred";
import type { LocationService, Position } from "./locationService";
import { createLocationTracker, LOCATION_TIMEOUT_MS } from "./locationTracker";

const POSITION: Position = { lat: 46.948, lon: 7.447, accuracyM: 10 };
const NEWER_POSITION: Position = { lat: 47.37, lon: 8.54, accuracyM: 10 };

function createTracker(overrides: Partial<LocationService> = {}) {
  const service: LocationService = {
    getPermission: async () => "granted",
    requestPermission: jest.fn().mockResolvedValue("granted"),
    isEnabled: async () => true,
    getPosition: async () => POSITION,
    ...overrides,
  };
  return { service, tracker: createLocationTracker(service) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each<[string, Partial<LocationService>, string]>([
  ["an undetermined permission", { getPermission: async () => "undetermined" }, "notAsked"],
  ["a denied permission", { getPermission: async () => "denied" }, "denied"],
  ["disabled location services", { isEnabled: async () => false }, "switchedOff"],
  ["a rejected fix", { getPosition: () => Promise.reject(new Error("No fix")) }, "timedOut"],
])("with %s", (_description, overrides, expectedStatus) => {
  test(`the status is ${expectedStatus}, also after the timeout`, async () => {
    const { tracker } = createTracker(overrides);
    await tracker.refreshPosition();
    await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
    expect(tracker.getState()).toEqual({ status: expectedStatus, position: null });
  });

  test("refreshPosition never requests the permission", async () => {
    const { tracker, service } = createTracker(overrides);
    await tracker.refreshPosition();
    await tracker.refreshPosition();
    expect(service.requestPermission).not.toHaveBeenCalled();
  });
});

test("a fix within the timeout cancels the timeout", async () => {
  const { tracker } = createTracker();
  await tracker.refreshPosition();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  expect(tracker.getState()).toEqual({ status: "ready", position: POSITION });
});

test.each(["isEnabled", "getPosition"])("a pending %s times out after 8 s", async (methodName) => {
  const { tracker } = createTracker({ [methodName]: () => createDeferred().promise });
  void tracker.refreshPosition();
  await jest.advanceTimersByTimeAsync(7999);
  expect(tracker.getState().status).toBe("locating");
  await jest.advanceTimersByTimeAsync(1);
  expect(tracker.getState().status).toBe("timedOut");
});

test("a fix after the timeout is accepted", async () => {
  const fix = createDeferred<Position>();
  const { tracker } = createTracker({ getPosition: () => fix.promise });
  const refresh = tracker.refreshPosition();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);
  fix.resolve(POSITION);
  await refresh;
  expect(tracker.getState()).toEqual({ status: "ready", position: POSITION });
});

test("the fix of an earlier attempt does not replace a newer one", async () => {
  const earlierFix = createDeferred<Position>();
  const { tracker } = createTracker({
    getPosition: jest
      .fn()
      .mockReturnValueOnce(earlierFix.promise)
      .mockResolvedValue(NEWER_POSITION),
  });
  const earlierRefresh = tracker.refreshPosition();
  await jest.advanceTimersByTimeAsync(0);
  await tracker.refreshPosition();
  earlierFix.resolve(POSITION);
  await earlierRefresh;
  expect(tracker.getState().position).toEqual(NEWER_POSITION);
});

test("time in the permission dialog does not count towards the timeout", async () => {
  const { tracker } = createTracker({
    getPermission: async () => "undetermined",
    requestPermission: () => createDeferred<never>().promise,
  });
  await tracker.refreshPosition();
  void tracker.requestPosition();
  await jest.advanceTimersByTimeAsync(2 * LOCATION_TIMEOUT_MS);
  expect(tracker.getState().status).toBe("notAsked");
});

test.each([
  ["granted", { status: "ready", position: POSITION }],
  ["denied", { status: "denied", position: null }],
] as const)("requestPosition applies the answer %s", async (permission, expectedState) => {
  const { tracker } = createTracker({ requestPermission: async () => permission });
  await tracker.requestPosition();
  expect(tracker.getState()).toEqual(expectedState);
});

test("a revoked permission clears the position", async () => {
  const { tracker } = createTracker({
    getPermission: jest.fn().mockResolvedValueOnce("granted").mockResolvedValue("denied"),
  });
  await tracker.refreshPosition();
  await tracker.refreshPosition();
  expect(tracker.getState()).toEqual({ status: "denied", position: null });
});

test.each([
  [5, true],
  [16, false],
])("after a failed refresh, a fix from %p minutes ago is kept: %p", async (ageMinutes, isKept) => {
  const getPosition = jest
    .fn()
    .mockResolvedValueOnce({ lat: 46.948, lon: 7.447, accuracyM: 10 })
    .mockRejectedValue(new Error("No fix"));
  const { tracker } = createTracker({ getPosition });
  await tracker.refreshPosition();
  jest.advanceTimersByTime(ageMinutes * 60_000);

  await tracker.refreshPosition();

  expect(tracker.getState().position !== null).toBe(isKept);
});
