import { COVER_COLORS, COVER_ICON_COLOR, COVER_SPINE_COLOR } from '../../../src/ui/theme/colors';

/** The mark is centered on the origin and fits in a circle of this diameter. */
export const MARK_DIAMETER = 1000;

interface Cover {
  /** The x coordinate of the bottom left corner, which rests on the shelf and is the center of rotation. */
  left: number;
  width: number;
  height: number;
  rotationDegrees: number;
  color: string;
}

const SHELF = { top: 218, width: 820, height: 48 };
const SPINE_WIDTH = 36;

const [BLUE, INDIGO, ORANGE] = COVER_COLORS;
const COVERS: Cover[] = [
  { left: -384, width: 220, height: 380, rotationDegrees: 0, color: INDIGO },
  { left: -146, width: 252, height: 472, rotationDegrees: 0, color: BLUE },
  { left: 178, width: 212, height: 380, rotationDegrees: -9, color: ORANGE },
];

function drawShelf(fill: string): string {
  const { top, width, height } = SHELF;
  return `<rect x="${-width / 2}" y="${top}" width="${width}" height="${height}" rx="${height / 2}" fill="${fill}"/>`;
}

/** Returns path data with the origin at the bottom left. The corners at the spine are the tighter ones. */
function getOutlinePath({ width, height }: Cover): string {
  return `M20 0 a20 20 0 0 1 -20 -20 V${20 - height} a20 20 0 0 1 20 -20
    H${width - 44} a44 44 0 0 1 44 44 V-44 a44 44 0 0 1 -44 44 Z`;
}

function getSpinePath({ height }: Cover): string {
  return `M20 0 a20 20 0 0 1 -20 -20 V${20 - height} a20 20 0 0 1 20 -20 H${SPINE_WIDTH} V0 Z`;
}

function drawPerson({ width, height }: Cover, spineWidth: number, fill: string): string {
  const scale = (width - spineWidth) / 150;
  return `<g transform="translate(${(width + spineWidth) / 2} ${-height * 0.53}) scale(${scale})" fill="${fill}">
    <circle cy="-27" r="25"/>
    <path d="M-48 42 C-48 19 -24 9 0 9 S48 19 48 42 q0 10 -10 10 H-38 q-10 0 -10 -10 Z"/>
  </g>`;
}

function positionCover(cover: Cover, bottom: number, content: string): string {
  return `<g transform="translate(${cover.left} ${bottom}) rotate(${cover.rotationDegrees})">${content}</g>`;
}

/** Returns SVG elements for three book covers on a shelf. */
export function drawColorMark(shelfColor: string): string {
  // Rotation lifts a rounded corner, which would otherwise leave a gap above the shelf.
  const shelfOverlap = 4;
  const covers = COVERS.map((cover) =>
    positionCover(
      cover,
      SHELF.top + shelfOverlap,
      `<path d="${getOutlinePath(cover)}" fill="${cover.color}"/>
      <path d="${getOutlinePath(cover)}" fill="url(#highlight)" style="mix-blend-mode: soft-light"/>
      <path d="${getSpinePath(cover)}" fill="${COVER_SPINE_COLOR}"/>
      ${drawPerson(cover, SPINE_WIDTH, COVER_ICON_COLOR)}`,
    ),
  );
  return `<linearGradient id="highlight" x2="0" y2="1">
      <stop stop-color="white" stop-opacity="0.6"/><stop offset="1" stop-color="white" stop-opacity="0"/>
    </linearGradient>
    ${covers.join('')}${drawShelf(shelfColor)}`;
}

/** Returns the mark in white with transparent cutouts, for images of which the system uses only the alpha channel. */
export function drawSilhouetteMark(): string {
  const shelfGap = 20;
  const covers = COVERS.map((cover) =>
    positionCover(
      cover,
      SHELF.top - shelfGap,
      `<path d="${getOutlinePath(cover)}" fill="white" stroke="black" stroke-width="14"/>
      ${drawPerson(cover, 0, 'black')}`,
    ),
  );
  return `<mask id="silhouette">${covers.join('')}${drawShelf('white')}</mask>
    <circle r="${MARK_DIAMETER / 2}" fill="white" mask="url(#silhouette)"/>`;
}
