import { copyFileSync, mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { PLACE_TYPES } from "@/types/place";
import { drawAppIcon, drawLogo, drawMonochromeLogo, ICON_CANVAS_SIZE } from "../images/appIcon";
import { drawMarker, getMarkerBaseName, MARKER_CANVAS_SIZE } from "../images/markerImage";

const MARKER_SCALES = [1, 2, 3];

function writePng(filePath: string, svg: string, widthPx: number): void {
  const renderer = new Resvg(svg, {
    fitTo: { mode: "width", value: widthPx },
    font: { loadSystemFonts: false },
  });
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, renderer.render().asPng());
}

writePng("assets/app/icon.png", drawAppIcon(), ICON_CANVAS_SIZE);
writePng("assets/app/adaptive_foreground.png", drawLogo(), ICON_CANVAS_SIZE);
writePng("assets/app/adaptive_monochrome.png", drawMonochromeLogo(), ICON_CANVAS_SIZE);
writePng("assets/app/splash.png", drawLogo(), ICON_CANVAS_SIZE);

for (const type of PLACE_TYPES) {
  for (const scale of MARKER_SCALES) {
    const fileName = `${getMarkerBaseName(type)}${scale === 1 ? "" : `@${scale}x`}.png`;
    writePng(`assets/markers/${fileName}`, drawMarker(type), MARKER_CANVAS_SIZE * scale);
  }
}
copyFileSync(require.resolve("lucide-static/LICENSE"), "assets/markers/LICENSE");

console.log("Wrote assets/app and assets/markers.");
