import { CARD_ASPECT, centred, framedArea, reframe, storedSize } from '@tuckbox/core/photos/crop';
import fc from 'fast-check';
import { expect, test } from 'vitest';

test('after any gestures the crop is card-shaped, whole and inside the photo', () => {
  const side = fc.integer({ min: 1, max: 9000 });
  const amount = (min, max) => fc.double({ min, max, noNaN: true });
  const gesture = fc.record({ dx: amount(-9, 9), dy: amount(-9, 9), scale: amount(0.1, 9) });
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(gesture), (photo, gestures) => {
      const framing = gestures.reduce((from, next) => reframe(photo, from, next), centred(photo));
      const { x, y, width, height } = framedArea(photo, framing);
      const margins = [x, y, photo.width - x - width, photo.height - y - height];
      expect(margins.every((margin) => Number.isInteger(margin) && margin >= 0)).toBe(true);
      expect(Math.abs(width - height * CARD_ASPECT)).toBeLessThan(2);
    }),
  );
});

test('photos shrink to 1,600 px on the long side, and never grow', () => {
  expect(storedSize({ width: 3000, height: 4000 })).toEqual({ width: 1200, height: 1600 });
  expect(storedSize({ width: 640, height: 400 })).toEqual({ width: 640, height: 400 });
});
