import { parseChoice, parseCoordinates } from "./parseArguments";

test.each(["46.948,-7.447", " 46.948, -7.447 ", "46.948 -7.447", "+46.948;-7.447"])(
  "%p is read as coordinates",
  (text) => {
    expect(parseCoordinates(text)).toEqual({ lat: 46.948, lon: -7.447 });
  },
);

test.each([
  ["46,948,7,447", /decimal points/],
  ["", /decimal points/],
  ["91,7", /out of range/],
])("%p is refused with its cause", (text, expectedMessage) => {
  expect(() => parseCoordinates(text)).toThrow(expectedMessage);
});

test("a choice ignores case and spaces", () => {
  expect(parseChoice(" ch-be ", ["CH-BE", "DK"], "region id")).toBe("CH-BE");
});

test("an unknown choice lists the valid ones", () => {
  expect(() => parseChoice("xx", ["en", "de"], "language")).toThrow(
    'Unknown language "xx"; expected one of en, de',
  );
});
