import type { BarcodeView } from '../items/item';
import type { Size } from '../ports';
import type { Pattern } from './encode';

/** The space for a code, in points. */
export interface Stage extends Size {
  readonly pixelRatio: number;
}

/** A code centred on its stage. All of it is in device pixels, and every number is whole. */
export interface Drawing extends Size {
  readonly path: string;
  readonly transform: string;
  readonly modulePixels: number;
  readonly sideways: boolean;
  /** The unused part of the stage below the quiet zone, where a caption may move up to. */
  readonly spareBelow: number;
}

const SHARE_OF_STAGE: Record<BarcodeView['size'], number> = { large: 1, medium: 0.75, small: 0.5 };
/** About a third of a millimetre, the bar width that tills are built for. Thinner makes a code long. */
const EASY_MODULE_POINTS = 2;
const BAR_HEIGHT_TO_LENGTH = 0.5;

/** Null when the stage has less than one pixel for each module. */
export function layOut(pattern: Pattern, stage: Stage, view: BarcodeView): Drawing | null {
  const { columns, rows, quietZone, path } = pattern;
  const width = Math.floor(stage.width * stage.pixelRatio);
  const height = Math.floor(stage.height * stage.pixelRatio);
  const bars = rows === 1;

  const largestModule = (along: number, across: number): number =>
    Math.floor(
      Math.min(along / (columns + 2 * quietZone), bars ? across : across / (rows + 2 * quietZone)),
    );
  const upright = largestModule(width, height);
  const turned = largestModule(height, width);
  const gainsByTurning = upright < EASY_MODULE_POINTS * stage.pixelRatio && turned > upright;
  const sideways =
    upright < 1 || (view.turn === 'auto' ? gainsByTurning : view.turn === 'sideways');
  const largest = sideways ? turned : upright;
  if (largest < 1) return null;

  const modulePixels = Math.max(1, Math.floor(largest * SHARE_OF_STAGE[view.size]));
  const length = columns * modulePixels;
  const rowPixels = bars
    ? Math.floor(Math.min(length * BAR_HEIGHT_TO_LENGTH, 0.8 * (sideways ? width : height)))
    : modulePixels;
  const thickness = rows * rowPixels;
  const margin = (space: number, used: number): number => Math.floor((space - used) / 2);
  const matrix = sideways
    ? [0, modulePixels, -rowPixels, 0, margin(width, thickness) + thickness, margin(height, length)]
    : [modulePixels, 0, 0, rowPixels, margin(width, length), margin(height, thickness)];
  const transform = `matrix(${matrix.join(' ')})`;
  const clearance = bars && !sideways ? 0 : quietZone * modulePixels;
  const spareBelow = margin(height, sideways ? length : thickness) - clearance;
  return { width, height, path, transform, modulePixels, sideways, spareBelow };
}
