import { encodeJpeg } from '../preview/configureFiles';

const PORTRAIT_SIZE = 400;
/** The paths below are drawn on a square of this size. */
const DRAWING_SIZE = 100;
const SKIN_COLORS = ['#F6D3B8', '#E8B48F', '#C98B5F', '#8D5A3B', '#F1C6A3'];
const HAIR_COLORS = ['#2B2118', '#5A3A22', '#A5682A', '#1C1C22', '#8A8A8F', '#C9A24B', '#3D2B1F'];

const LONG_HAIR_PATH = 'M26 46C26 12 74 12 74 46L78 80H22Z';
const SHOULDER_PATH = 'M12 100C12 70 88 70 88 100Z';
const FACE_PATH = 'M31 44C31 18 69 18 69 44C69 56 64 64 57 67V79Q50 86 43 79V67C36 64 31 56 31 44Z';
const FRINGE_PATH = 'M29 48C22 10 78 10 71 48C68 40 64 35 60 32C52 38 38 35 29 48Z';
const FEATURE_PATH =
  'M40 47a2 2 0 1 0 4 0a2 2 0 1 0-4 0M56 47a2 2 0 1 0 4 0a2 2 0 1 0-4 0M44 57Q50 64 56 57Q50 60 44 57';

/** Returns a JPEG of an illustrated face that differs for each `seed`. It needs a browser. */
export function drawPortrait(seed: number): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(PORTRAIT_SIZE, PORTRAIT_SIZE);
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  const hairColor = HAIR_COLORS[seed % HAIR_COLORS.length];
  const layers = [
    { path: 'M0 0H100V100H0Z', color: `hsl(${seed * 47} 55% 80%)` },
    { path: seed % 3 === 0 ? '' : LONG_HAIR_PATH, color: hairColor },
    { path: SHOULDER_PATH, color: `hsl(${seed * 47 + 160} 45% 42%)` },
    { path: FACE_PATH, color: SKIN_COLORS[seed % SKIN_COLORS.length] },
    { path: FRINGE_PATH, color: hairColor },
    { path: FEATURE_PATH, color: '#33241C' },
  ];
  context.scale(PORTRAIT_SIZE / DRAWING_SIZE, PORTRAIT_SIZE / DRAWING_SIZE);
  for (const { path, color = 'black' } of layers) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  return encodeJpeg(canvas);
}
