import * as fc from 'fast-check';

import { fitPhoto, getImagePoint, panPhoto, toggleZoom, zoomPhoto } from './photoTransform';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const LAYOUT = {
  viewportSize: { width: 400, height: 800 },
  imageSize: { width: 1600, height: 2000 },
  padding: 0,
};
const CENTER = { x: 200, y: 400 };
const FITTED = { scale: 0.25, offsetX: 0, offsetY: 150 };
const ZOOMED = { scale: 0.5, offsetX: -200, offsetY: -100 };

describe('fitPhoto', () => {
  it('centers the whole photo', () => {
    expect(fitPhoto(LAYOUT)).toEqual(FITTED);
  });
});

describe('panPhoto', () => {
  it('stops at the edges of the photo', () => {
    expect(panPhoto(ZOOMED, { x: 900, y: -900 }, LAYOUT)).toMatchObject({
      offsetX: 0,
      offsetY: -200,
    });
  });

  it('does not move a photo that is wholly visible', () => {
    expect(panPhoto(FITTED, { x: 50, y: 50 }, LAYOUT)).toEqual(FITTED);
  });
});

describe('zoomPhoto', () => {
  it('keeps the pixel under the focal point while zooming in, also at the maximum scale', () => {
    const focalPoints = fc.record({ x: fc.nat(400), y: fc.nat(800) });
    const factors = fc.double({ min: 1, max: 20, noNaN: true });
    fc.assert(
      fc.property(focalPoints, factors, (focalPoint, factor) => {
        const { x, y } = getImagePoint(focalPoint, ZOOMED);

        const transform = zoomPhoto(ZOOMED, factor, focalPoint, LAYOUT);

        expect(getImagePoint(focalPoint, transform)).toEqual({
          x: expect.closeTo(x),
          y: expect.closeTo(y),
        });
      }),
    );
  });

  it('zooms out no further than the whole photo', () => {
    expect(zoomPhoto(ZOOMED, 0.01, { x: 0, y: 0 }, LAYOUT)).toEqual(FITTED);
  });
});

describe('toggleZoom', () => {
  it('zooms in from the whole photo', () => {
    expect(toggleZoom(FITTED, CENTER, LAYOUT).scale).toBeGreaterThan(2 * FITTED.scale);
  });

  it('returns to the whole photo when zoomed in', () => {
    expect(toggleZoom(ZOOMED, CENTER, LAYOUT)).toEqual(FITTED);
  });
});
