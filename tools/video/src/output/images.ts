import sharp from 'sharp';

import { FRAME_SIZE } from '../render/renderer';

const POSTER_SIZE = 600;
const CAPTION_HEIGHT = 44;
const CAPTION_PADDING = 6;

const openFrame = (frame: Buffer) =>
  sharp(frame, { raw: { width: FRAME_SIZE, height: FRAME_SIZE, channels: 4 } }).removeAlpha();

export async function writePoster(frame: Buffer, path: string): Promise<void> {
  await openFrame(frame)
    .resize(POSTER_SIZE)
    .webp({ quality: 86, smartSubsample: true })
    .toFile(path);
}

export interface SheetEntry {
  readonly caption: string;
  readonly frames: readonly Buffer[];
}

export interface SheetLayout {
  readonly cellSize: number;
  readonly columnCount: number;
}

function renderCaption(caption: string, width: number): Promise<Buffer> {
  const text = caption.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return sharp({ text: { text, width, font: 'sans 15', rgba: true } })
    .png()
    .toBuffer();
}

/** A grid of entries, each a row of frames under its caption. */
export async function writeSheet(
  entries: readonly SheetEntry[],
  { cellSize, columnCount }: SheetLayout,
  path: string,
) {
  const entryWidth = entries[0].frames.length * cellSize + 2 * CAPTION_PADDING;
  const entryHeight = CAPTION_HEIGHT + cellSize;
  const overlays = entries.flatMap(({ caption, frames }, index) => {
    const left = (index % columnCount) * entryWidth + CAPTION_PADDING;
    const top = Math.floor(index / columnCount) * entryHeight;
    return [
      { image: renderCaption(caption, frames.length * cellSize), left, top: top + CAPTION_PADDING },
      ...frames.map((frame, column) => ({
        image: openFrame(frame).resize(cellSize).png({ compressionLevel: 0 }).toBuffer(),
        left: left + column * cellSize,
        top: top + CAPTION_HEIGHT,
      })),
    ];
  });
  const width = Math.min(columnCount, entries.length) * entryWidth;
  const height = Math.ceil(entries.length / columnCount) * entryHeight;
  const inputs = await Promise.all(
    overlays.map(async ({ image, ...position }) => ({ input: await image, ...position })),
  );
  await sharp({ create: { width, height, channels: 3, background: 'white' } })
    .composite(inputs)
    .toFile(path);
}
