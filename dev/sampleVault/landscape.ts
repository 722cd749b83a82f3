import type { MediaBytes } from '../standIns/media';

const WIDTH = 1400;
const HEIGHT = 700;

export interface LandscapeColors {
  sky: string;
  sun: string;
  mountains: string;
  ground: string;
}

/** Draws a picture on the browser's canvas. */
export async function drawLandscape({ sky, sun, mountains, ground }: LandscapeColors): Promise<MediaBytes> {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('getContext returned null for 2d');
  const shapes = [
    [sky, 'M0 0H1400V700H0Z'],
    [sun, 'M880 250a110 110 0 1 0 220 0a110 110 0 1 0 -220 0'],
    [mountains, 'M0 500L270 250L520 490L710 330L1070 560L1400 400V700H0Z'],
    [ground, 'M0 580C300 490 520 530 760 590S1180 620 1400 560V700H0Z'],
  ] as const;
  for (const [color, path] of shapes) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  const blob = await canvas.convertToBlob({ type: 'image/png' });
  return { mimeType: blob.type, bytes: new Uint8Array(await blob.arrayBuffer()) };
}
