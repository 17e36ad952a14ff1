import { moveRegion, resizeRegion } from './cropGeometry';

const REGION = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 };
const MIN_SIZE = { x: 0.25, y: 0.25 };

test('a moved region stops at the edges of the image', () => {
  expect(moveRegion(REGION, { x: 2, y: -2 })).toEqual({ ...REGION, x: 0.5, y: 0 });
});

test('a dragged corner leaves the opposite corner in place', () => {
  expect(resizeRegion(REGION, 'topRight', { x: 0.125, y: -0.125 }, MIN_SIZE)).toEqual({
    x: 0.25,
    y: 0.125,
    width: 0.625,
    height: 0.625,
  });
});

test('a corner stops at the edges of the image', () => {
  expect(resizeRegion(REGION, 'bottomLeft', { x: -2, y: 2 }, MIN_SIZE)).toEqual({
    x: 0,
    y: 0.25,
    width: 0.75,
    height: 0.75,
  });
});

test('a corner dragged past the opposite one leaves the minimum size', () => {
  expect(resizeRegion(REGION, 'topLeft', { x: 2, y: 2 }, MIN_SIZE)).toEqual({
    x: 0.5,
    y: 0.5,
    width: 0.25,
    height: 0.25,
  });
});
