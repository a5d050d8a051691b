import type { Coordinates } from "@/types/geometry";

const COORDINATE_PAIR = /^([+-]?\d+(?:\.\d+)?)(?:\s*[,;]\s*|\s+)([+-]?\d+(?:\.\d+)?)$/;

export function parseCoordinates(text: string): Coordinates {
  const match = COORDINATE_PAIR.exec(text.trim());
  if (!match) throw new Error(`"${text}" is not lat,lon with decimal points, such as 46.948,7.447`);
  const [lat, lon] = [Number(match[1]), Number(match[2])];
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180) {
    throw new Error(`"${text}" is out of range: lat must be within ±90 and lon within ±180`);
  }
  return { lat, lon };
}

/** Ignores case and surrounding spaces. */
export function parseChoice<Choice extends string>(
  text: string,
  choices: readonly Choice[],
  name: string,
): Choice {
  const choice = choices.find((candidate) => candidate.toLowerCase() === text.trim().toLowerCase());
  if (!choice) throw new Error(`Unknown ${name} "${text}"; expected one of ${choices.join(", ")}`);
  return choice;
}
