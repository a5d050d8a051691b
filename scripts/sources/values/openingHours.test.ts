import { execFileSync } from "node:child_process";
import path from "node:path";
import { compileOpeningHours } from "./openingHours";

// prettier-ignore
test.each([
  ["Mo 08:00-12:00,14:00-18:00", [[480, 720], [840, 1080]]],
  ["Mo-We 08:00-18:00; Tu 08:00-12:00; We off", [[480, 1080], [1920, 2160]]],
  ["Mo 08:00-12:00, Mo 14:00-18:00", [[480, 720], [840, 1080]]],
  ["Mo 08:00-18:00; Mo 12:00-13:00 off", [[480, 720], [780, 1080]]],
  ["mo 8:00 - 12:00", [[480, 720]]],
  ["Mo 08:00-12:00; PH,SH off", [[480, 720]]],
  ["Mo 18:00-24:00; Tu 00:00-06:00", [[1080, 1800]]],
  ["Su 20:00-02:00", [[0, 120], [9840, 10080]]],
  ["24/7; PH off", [[0, 10080]]],
])("compiles %j", (text, intervals) => {
  expect(compileOpeningHours(text)).toEqual({ intervals, open24h: false });
});

test.each([
  "24/7",
  "Mo-Su 00:00-24:00",
  "00:00-24:00",
  "Mo-Su,PH 00:00-24:00",
  "Mo-Fr 00:00-24:00; Sa-Su 00:00-24:00",
  "Mo-Su 00:00-24:00; 2021 Dec 25 00:00-24:00",
])("treats %j as never closed", (text) => {
  expect(compileOpeningHours(text)).toEqual({ intervals: [[0, 10080]], open24h: true });
});

test("does not treat shorter holiday hours as never closed", () => {
  expect(compileOpeningHours("24/7; PH 10:00-12:00").open24h).toBe(false);
});

test.each([
  "24/7 closed",
  'Mo-Su 09:00-17:00; "24/7 phone"',
  'Mo-Fr 08:00-18:00 || 24/7 "emergency"',
  "24/7; Dec 25 off",
  "24/7; 2031 Dec 25 10:00-12:00",
  "Jan-Oct 00:00-24:00",
  "Mo-Fr 08:00-18:00; Aug off",
  "week 01-20 Mo 08:00-12:00",
  "Mo-Fr 08:00-18:00; Sa[1] 09:00-12:00",
  "Mo-Fr 08:00-18:00; SH 09:00-12:00",
  "sunrise-sunset",
  "Mo 18:00+",
  "Mo 08:00-12:00 unknown",
  "Mo-Su",
  "Mo-Fr 8-6",
  "Mo-Fr 08:15-06:45",
  "01:01-31:12",
  "Mo-Fr 10:00-12:00; 16:00-19:00",
  "Mo-Fr 09:00-12:00; Tu,Th 15:00-18:00",
  "ring the bell",
])("makes no claim for %j", (text) => {
  expect(compileOpeningHours(text)).toEqual({ intervals: null, open24h: false });
});

test("gives the same result in another time zone of the build machine", () => {
  const texts = ["Su 20:00-02:00; PH off", "24/7"];
  const modulePath = JSON.stringify(path.join(__dirname, "openingHours.ts"));
  const script = `console.log(JSON.stringify(${JSON.stringify(texts)}.map(require(${modulePath}).compileOpeningHours)))`;
  const output = execFileSync(process.execPath, ["--require", "tsx/cjs", "--eval", script], {
    env: { ...process.env, TZ: "Pacific/Auckland" },
    encoding: "utf8",
  });
  expect(JSON.parse(output)).toEqual(texts.map(compileOpeningHours));
});
