import { COLORS, GRADIENTS } from "@/constants/theme";

export const ICON_CANVAS_SIZE = 1024;

/** Android's masks and its splash screen keep only a circle of about 61% of the canvas. */
const SAFE_ZONE_SCALE = 0.72;

const PIN_PATH =
  "M512 128C676 128 806 256 806 418C806 590 650 762 552 864Q512 904 472 864C374 762 218 590 218 418C218 256 348 128 512 128Z";

const PAW_SHAPES = `
  <ellipse cx="372" cy="398" rx="41" ry="54" transform="rotate(-28 372 398)"/>
  <ellipse cx="456" cy="302" rx="45" ry="62" transform="rotate(-10 456 302)"/>
  <ellipse cx="568" cy="302" rx="45" ry="62" transform="rotate(10 568 302)"/>
  <ellipse cx="652" cy="398" rx="41" ry="54" transform="rotate(28 652 398)"/>
  <path d="M512 402C556 402 574 436 592 462C608 484 638 502 638 542C638 580 608 600 576 600C550 600 536 588 512 588C488 588 474 600 448 600C416 600 386 580 386 542C386 502 416 484 432 462C450 436 468 402 512 402Z"/>`;

const COLORED_PIN = `
  <linearGradient id="pinFill" x1="0.2" y1="0" x2="0.7" y2="1">
    <stop offset="0.15" stop-color="${GRADIENTS.raisedButton[0]}"/>
    <stop offset="1" stop-color="${GRADIENTS.raisedButton[1]}"/>
  </linearGradient>
  <path d="${PIN_PATH}" fill="url(#pinFill)"/>
  <g fill="${COLORS.light.onFill}">${PAW_SHAPES}</g>`;

/** A park, a river and two streets. */
const MAP_BACKGROUND = `
  <rect width="1024" height="1024" fill="${COLORS.light.accentSurface}"/>
  <path d="M0 640C260 600 700 720 1024 820V1024H0Z" fill="#BFE5AE"/>
  <path d="M760 -60C800 180 1000 220 1080 460" fill="none" stroke="${COLORS.light.mapWater}" stroke-width="120"/>
  <path d="M-20 642C260 596 700 720 1044 826M190 -20L70 630" fill="none" stroke="${COLORS.light.mapGrid}" stroke-width="44"/>
  <ellipse cx="512" cy="888" rx="150" ry="36" fill="${COLORS.light.success}" opacity="0.28"/>`;

function createSvg(content: string, scale = 1): string {
  const offset = (ICON_CANVAS_SIZE * (1 - scale)) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${ICON_CANVAS_SIZE} ${ICON_CANVAS_SIZE}">
    <g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>
  </svg>`;
}

export function drawAppIcon(): string {
  return createSvg(MAP_BACKGROUND + COLORED_PIN);
}

/** The pin alone, on a transparent background. */
export function drawLogo(): string {
  return createSvg(COLORED_PIN, SAFE_ZONE_SCALE);
}

/** Android tints the opaque pixels, so the paw is cut out. */
export function drawMonochromeLogo(): string {
  const content = `
    <mask id="paw"><path d="${PIN_PATH}" fill="white"/><g fill="black">${PAW_SHAPES}</g></mask>
    <rect width="1024" height="1024" mask="url(#paw)"/>`;
  return createSvg(content, SAFE_ZONE_SCALE);
}
