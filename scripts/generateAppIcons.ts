import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { colors, scenePalettes, skyColors } from "@/theme";

// The mark is a check mark whose short arm is a valley, with the sun rising in it.
const CHECK_PATH = "M232 548L430 746L812 330";

function buildMark(checkColor: string, sunFill: string): string {
  return `
    <mask id="gap"><rect width="1024" height="1024" fill="white"/>
      <path d="${CHECK_PATH}V1024H232Z" stroke="black" stroke-width="176" stroke-linejoin="round"/></mask>
    <circle cx="446" cy="432" r="186" fill="${sunFill}" mask="url(#gap)"/>
    <path d="${CHECK_PATH}" fill="none" stroke="${checkColor}" stroke-width="104" stroke-linecap="round" stroke-linejoin="round"/>`;
}

function scaleAroundCentre(content: string, scale: number): string {
  return `<g transform="translate(512 512) scale(${scale}) translate(-520 -520)">${content}</g>`;
}

function writeIcon(fileName: string, content: string, sizePx = 1024): void {
  const [skyTop, skyMiddle, horizon] = scenePalettes.twilight.sky;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyTop}"/><stop offset=".62" stop-color="${skyMiddle}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <linearGradient id="sun" x2="0" y2="1"><stop stop-color="${skyColors.sun}"/><stop offset="1" stop-color="${colors.amber}"/></linearGradient>
    ${content}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: sizePx }, font: { loadSystemFonts: false } });
  writeFileSync(`assets/${fileName}`, image.render().asPng());
}

const background = '<rect width="1024" height="1024" fill="url(#sky)"/>';
const colorMark = buildMark(colors.primary, "url(#sun)");
const whiteMark = buildMark(colors.primary, colors.primary);

writeIcon("icon.png", background + scaleAroundCentre(colorMark, 1));
writeIcon("adaptive-background.png", background);
writeIcon("adaptive-foreground.png", scaleAroundCentre(colorMark, 0.66));
writeIcon("adaptive-monochrome.png", scaleAroundCentre(whiteMark, 0.66));
writeIcon("splash.png", scaleAroundCentre(colorMark, 1));
writeIcon("notification.png", scaleAroundCentre(whiteMark, 1.3), 96);
