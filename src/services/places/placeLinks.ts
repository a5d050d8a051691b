import type { Coordinates } from "@/types/geometry";

/** `encodeURIComponent` leaves parentheses, which would end the label of a geo URI. */
function encodeGeoLabel(label: string): string {
  return encodeURIComponent(label).replace(/\(/g, "%28").replace(/\)/g, "%29");
}

/** Routes by coordinates. The label only names the pin, where the platform supports that. */
export function getDirectionsUrl(
  { lat, lon }: Coordinates,
  label: string,
  platform: string,
): string {
  return platform === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lon}`
    : `geo:0,0?q=${lat},${lon}(${encodeGeoLabel(label)})`;
}

export function getShareText({ lat, lon }: Coordinates, title: string): string {
  return `${title}\n${lat}, ${lon}\nhttps://www.openstreetmap.org/?mlat=${lat}&mlon=${lon}#map=17/${lat}/${lon}`;
}

export function getPhoneUrl(phoneNumber: string): string {
  return `tel:${phoneNumber.replace(/[^\d+]/g, "")}`;
}

/** The app opens no other scheme from its data. */
export function isWebUrl(url: string): boolean {
  return /^https?:\/\/\S+$/i.test(url);
}
