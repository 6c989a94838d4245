import { getStoredPhotoSize } from '../document';

test('reduces a 12-megapixel photo to 4 megapixels', () => {
  expect(getStoredPhotoSize({ width: 4032, height: 3024 })).toEqual({ width: 2309, height: 1732 });
});

test('does not enlarge a small photo', () => {
  expect(getStoredPhotoSize({ width: 640, height: 480 })).toEqual({ width: 640, height: 480 });
});

test('keeps the width of a long, narrow image', () => {
  expect(getStoredPhotoSize({ width: 800, height: 5000 }).width).toBe(800);
});
