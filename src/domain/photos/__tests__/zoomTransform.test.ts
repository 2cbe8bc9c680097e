import { clampTransform, IDENTITY_TRANSFORM, scaleTransform } from '../zoomTransform';

const FRAME = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

describe('scaleTransform', () => {
  it('keeps the image fixed at the focus', () => {
    expect(scaleTransform(IDENTITY_TRANSFORM, 2, { x: 300, y: 350 }, FRAME)).toEqual({
      scale: 2,
      x: -100,
      y: 50,
    });
  });

  it.each([
    [0.2, 1],
    [50, 5],
  ])('limits a factor of %d to a scale of %d', (factor, expectedScale) => {
    expect(scaleTransform(IDENTITY_TRANSFORM, factor, CENTER, FRAME).scale).toBe(expectedScale);
  });
});

describe('clampTransform', () => {
  it('stops a drag at the edge of the image', () => {
    expect(clampTransform({ scale: 2, x: 999, y: 0 }, FRAME, 2).x).toBe(200);
  });

  it('centres the image along an axis on which it fits', () => {
    expect(clampTransform({ scale: 2, x: 0, y: 999 }, FRAME, 2).y).toBe(0);
  });
});
