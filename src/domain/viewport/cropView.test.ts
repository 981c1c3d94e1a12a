import * as fc from 'fast-check';

import {
  centerCrop,
  constrainCrop,
  createCropView,
  type CropView,
  focusCrop,
  moveCrop,
  resizeCrop,
} from './cropView';
import { CORNERS } from './dragTarget';
import { getViewportRect, panPhoto, type ViewportLayout, zoomPhoto } from './photoTransform';
import { clampCropRect, getInitialCropRect, isCropLargeEnough } from '../signature/cropRect';

fc.configureGlobal({ seed: 1, numRuns: 500 });

const LAYOUT = {
  viewportSize: { width: 320, height: 240 },
  imageSize: { width: 1600, height: 2000 },
  padding: 10,
};
/** The box is at (100, 100) in the viewport and measures 100 by 40 points. */
const VIEW = {
  cropRect: { x: 600, y: 1000, w: 200, h: 80 },
  transform: { scale: 0.5, offsetX: -200, offsetY: -400 },
};

describe('createCropView', () => {
  it('shows the full width of the photo', () => {
    expect(createCropView(VIEW.cropRect, LAYOUT).transform).toMatchObject({
      scale: 0.2,
      offsetX: 0,
    });
  });

  it('zooms out instead of shrinking a tall box', () => {
    const { cropRect } = createCropView({ x: 0, y: 0, w: 400, h: 1760 }, LAYOUT);

    expect(cropRect).toEqual({ x: 0, y: 0, w: 400, h: 1760 });
  });
});

describe('moveCrop', () => {
  it('moves the box over a stationary photo', () => {
    expect(moveCrop(VIEW, { x: 20, y: -10 }, LAYOUT)).toEqual({
      cropRect: { x: 640, y: 980, w: 200, h: 80 },
      transform: VIEW.transform,
    });
  });

  it('pans the photo when the box passes an edge of the viewport', () => {
    expect(moveCrop(VIEW, { x: 0, y: 150 }, LAYOUT)).toMatchObject({
      cropRect: { y: 1300 },
      transform: { offsetY: -460 },
    });
  });
});

describe('resizeCrop', () => {
  it.each([
    ['topLeft', { x: 620, y: 1010, w: 180, h: 70 }],
    ['topRight', { x: 600, y: 1010, w: 220, h: 70 }],
    ['bottomLeft', { x: 620, y: 1000, w: 180, h: 90 }],
    ['bottomRight', { x: 600, y: 1000, w: 220, h: 90 }],
  ] as const)('moves only the %s corner', (corner, expectedCropRect) => {
    expect(resizeCrop(VIEW, corner, { x: 10, y: 5 }, LAYOUT).cropRect).toEqual(expectedCropRect);
  });

  it('stops at the minimum size when a corner passes the opposite one', () => {
    const { cropRect } = resizeCrop(VIEW, 'topLeft', { x: 500, y: 500 }, LAYOUT);

    expect(cropRect).toEqual({ x: 760, y: 1060, w: 40, h: 20 });
  });

  it('keeps the opposite corner when a corner passes an edge of the image', () => {
    const view = createCropView({ x: 100, y: 100, w: 200, h: 80 }, LAYOUT);

    const { cropRect } = resizeCrop(view, 'topLeft', { x: -90, y: -90 }, LAYOUT);

    expect(cropRect).toEqual({ x: 0, y: 0, w: 300, h: 180 });
  });
});

describe('focusCrop', () => {
  it('centers the box on the tapped pixel', () => {
    expect(focusCrop(VIEW, { x: 50, y: 200 }, LAYOUT).cropRect).toEqual({
      x: 400,
      y: 1160,
      w: 200,
      h: 80,
    });
  });

  it('zooms in until the box fills most of the viewport', () => {
    const { cropRect, transform } = focusCrop(VIEW, { x: 50, y: 200 }, LAYOUT);

    expect(getViewportRect(cropRect, transform).width).toBeGreaterThan(200);
  });
});

describe('after any sequence of operations', () => {
  type Operation = (view: CropView, layout: ViewportLayout) => CropView;

  const ROUNDING_ERROR = 1e-6;
  const coordinates = fc.integer({ min: -600, max: 600 });
  const points = fc.record({ x: coordinates, y: coordinates });
  const factors = fc.double({ min: 0.1, max: 10, noNaN: true });
  const operations = fc
    .tuple(points, factors, fc.constantFrom(...CORNERS))
    .chain(([point, factor, corner]) =>
      fc.constantFrom<Operation>(
        (view, layout) => moveCrop(view, point, layout),
        (view, layout) => resizeCrop(view, corner, point, layout),
        (view, layout) => focusCrop(view, point, layout),
        (view, layout) => centerCrop(view.cropRect, view.transform.scale * factor, layout),
        (view, layout) =>
          constrainCrop({ ...view, transform: panPhoto(view.transform, point, layout) }, layout),
        (view, layout) =>
          constrainCrop(
            { ...view, transform: zoomPhoto(view.transform, factor, point, layout) },
            layout,
          ),
      ),
    );
  const layouts = fc.record({
    viewportSize: fc.record({
      width: fc.integer({ min: 200, max: 640 }),
      height: fc.constant(240),
    }),
    imageSize: fc.record({
      width: fc.integer({ min: 40, max: 4000 }),
      height: fc.integer({ min: 20, max: 4000 }),
    }),
    padding: fc.nat(16),
  });
  const results = fc.tuple(layouts, fc.array(operations)).map(([layout, sequence]) => {
    const initialView = createCropView(getInitialCropRect(layout.imageSize), layout);
    return {
      ...layout,
      ...sequence.reduce((view, operation) => operation(view, layout), initialView),
    };
  });

  it('the box is inside the image', () => {
    fc.assert(
      fc.property(results, ({ cropRect: { x, y, w, h }, imageSize }) => {
        const margins = [x, y, imageSize.width - x - w, imageSize.height - y - h];

        expect(Math.min(...margins)).toBeGreaterThan(-ROUNDING_ERROR);
      }),
    );
  });

  it('the box is inside the padding of the viewport', () => {
    fc.assert(
      fc.property(results, ({ cropRect, transform, viewportSize, padding }) => {
        const { x, y, width, height } = getViewportRect(cropRect, transform);
        const margins = [x, y, viewportSize.width - x - width, viewportSize.height - y - height];

        expect(Math.min(...margins)).toBeGreaterThan(padding - ROUNDING_ERROR);
      }),
    );
  });

  it('the crop has at least the minimum size', () => {
    fc.assert(
      fc.property(results, ({ cropRect, imageSize }) => {
        expect(isCropLargeEnough(clampCropRect(cropRect, imageSize))).toBe(true);
      }),
    );
  });
});
