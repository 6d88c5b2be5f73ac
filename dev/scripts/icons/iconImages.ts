import { DARK_COLORS, LIGHT_COLORS } from '../../../src/ui/theme/colors';
import { drawColorMark, drawSilhouetteMark } from './drawMark';

interface IconImage {
  fileName: string;
  pixelSize: number;
  /** SVG elements on a square of `MARK_DIAMETER` units that is centered on the origin. */
  content: string;
}

const APP_ICON_SCALE = 0.97;
/** A launcher can mask everything outside the central 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_ICON_SCALE = 61 / 108;
/** The status bar applies no mask, so the mark spans 22 of the icon's 24 dp. */
const NOTIFICATION_ICON_SCALE = 1.12;

function drawBackground(topColor: string, bottomColor: string): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
    </linearGradient>
    <rect x="-50%" y="-50%" width="100%" height="100%" fill="url(#background)"/>`;
}

function scaleMark(mark: string, scale: number): string {
  return `<g transform="scale(${scale})">${mark}</g>`;
}

function applyFilter(content: string, cssFilter: string): string {
  return `<g style="filter: ${cssFilter}">${content}</g>`;
}

const lightMark = drawColorMark(DARK_COLORS.primaryTint);
const darkMark = drawColorMark(LIGHT_COLORS.primaryTint);
const shadowedMark = applyFilter(lightMark, 'drop-shadow(0 16px 18px rgb(18 41 74 / 0.22))');
const lightBackground = drawBackground(LIGHT_COLORS.surface, LIGHT_COLORS.primaryTint);

export const ICON_IMAGES: IconImage[] = [
  { fileName: 'icon.png', pixelSize: 1024, content: lightBackground + scaleMark(shadowedMark, APP_ICON_SCALE) },
  // iOS draws its own background behind the dark icon, and colors the tinted one by luminance.
  { fileName: 'icon-dark.png', pixelSize: 1024, content: scaleMark(darkMark, APP_ICON_SCALE) },
  {
    fileName: 'icon-tinted.png',
    pixelSize: 1024,
    content: drawBackground('black', 'black') + scaleMark(drawSilhouetteMark(), APP_ICON_SCALE),
  },
  { fileName: 'adaptive-background.png', pixelSize: 432, content: lightBackground },
  { fileName: 'adaptive-foreground.png', pixelSize: 432, content: scaleMark(shadowedMark, ADAPTIVE_ICON_SCALE) },
  {
    fileName: 'adaptive-monochrome.png',
    pixelSize: 432,
    content: scaleMark(drawSilhouetteMark(), ADAPTIVE_ICON_SCALE),
  },
  {
    fileName: 'notification-icon.png',
    pixelSize: 96,
    content: scaleMark(drawSilhouetteMark(), NOTIFICATION_ICON_SCALE),
  },
  { fileName: 'splash.png', pixelSize: 768, content: lightMark },
  { fileName: 'splash-dark.png', pixelSize: 768, content: darkMark },
];
