import { getDirectionsUrl, getPhoneUrl, getShareText, isWebUrl } from "./placeLinks";

const COORDINATES = { lat: 46.948, lon: 7.447 };

test.each([
  ["android", "geo:0,0?q=46.948,7.447(Bello%20%26%20Co%20%28Nord%29)"],
  ["ios", "https://maps.apple.com/?daddr=46.948,7.447"],
])("directions on %s route by coordinates", (platform, expected) => {
  expect(getDirectionsUrl(COORDINATES, "Bello & Co (Nord)", platform)).toBe(expected);
});

test("the shared text starts with the name and the coordinates", () => {
  expect(getShareText(COORDINATES, "Bello & Co")).toMatch(/^Bello & Co\n46\.948, 7\.447\n/);
});

test("a phone URL holds only the plus sign and digits", () => {
  expect(getPhoneUrl("+41 31 555-01 23")).toBe("tel:+41315550123");
});

test.each([
  ["https://example.org/a?b=c", true],
  ["HTTP://example.org", true],
  ["javascript:alert(1)", false],
  ["intent://example.org", false],
  ["https://", false],
])("isWebUrl(%p) is %p", (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});
