import type { Rect, Size } from '../ports';

/** ISO/IEC 7810 ID-1, the shape of a bank card. */
export const CARD_ASPECT = 85.6 / 53.98;

const MAX_PHOTO_SIDE = 1600;
const MAX_ZOOM = 6;

/** Which part of a photo the card-shaped window shows: its centre, in the photo's pixels. */
export interface Framing {
  readonly x: number;
  readonly y: number;
  readonly zoom: number;
}

const clamp = (value: number, low: number, high: number): number =>
  Math.min(Math.max(value, low), high);

function windowSize(photo: Size, zoom: number): Size {
  const width = Math.min(photo.width, photo.height * CARD_ASPECT) / zoom;
  return { width, height: width / CARD_ASPECT };
}

export function centred(photo: Size): Framing {
  return { x: photo.width / 2, y: photo.height / 2, zoom: 1 };
}

export interface Gesture {
  /** How far the photo is dragged, in widths of the window. */
  readonly dx?: number;
  readonly dy?: number;
  readonly scale?: number;
}

/** The framing after a drag or a zoom. The window never leaves the photo. */
export function reframe(
  photo: Size,
  from: Framing,
  { dx = 0, dy = 0, scale = 1 }: Gesture,
): Framing {
  const zoom = clamp(from.zoom * scale, 1, MAX_ZOOM);
  const { width, height } = windowSize(photo, zoom);
  return {
    zoom,
    x: clamp(from.x - dx * width, width / 2, photo.width - width / 2),
    y: clamp(from.y - dy * width, height / 2, photo.height - height / 2),
  };
}

/** The framed pixels. They are whole and inside the photo, or native croppers throw. */
export function framedArea(photo: Size, { x, y, zoom }: Framing): Rect {
  const exact = windowSize(photo, zoom);
  const width = clamp(Math.round(exact.width), 1, photo.width);
  const height = clamp(Math.round(exact.height), 1, photo.height);
  return {
    x: clamp(Math.round(x - width / 2), 0, photo.width - width),
    y: clamp(Math.round(y - height / 2), 0, photo.height - height),
    width,
    height,
  };
}

/** The size at which an area is stored. It is never enlarged. */
export function storedSize({ width, height }: Size): Size {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
