import { limitSize, toPixelRectangle } from './imageGeometry';

test('a crop that rounds past the edge stays inside the image', () => {
  const region = { x: 0.5, y: 0.5, width: 0.5, height: 0.5 };

  expect(toPixelRectangle(region, { width: 101, height: 51 })).toEqual({
    originX: 51,
    originY: 26,
    width: 50,
    height: 25,
  });
});

test('limits the longer side and keeps the aspect ratio', () => {
  expect(limitSize({ width: 3000, height: 4000 }, 1440)).toEqual({ width: 1080, height: 1440 });
});

test('does not enlarge a small image', () => {
  expect(limitSize({ width: 640, height: 480 }, 1440)).toEqual({ width: 640, height: 480 });
});
