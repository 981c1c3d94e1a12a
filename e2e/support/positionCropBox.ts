import type { Page } from '@playwright/test';

import type { CropRect, Point, Size } from '../../src/domain/geometry';

/** Each drag starts with a movement this long, since a very short drag would be a tap. */
const ACTIVATION_DISTANCE = 12;
const DRAG_STEP_COUNT = 4;

async function getBoundingBox(page: Page, testId: string) {
  const boundingBox = await page.getByTestId(testId).boundingBox();
  if (!boundingBox) throw new Error(`The element with testId "${testId}" is not visible`);
  return boundingBox;
}

/** Drags the center of the element with `testId` to the pixel `imagePoint` of the photo. */
async function dragToImagePoint(page: Page, testId: string, imageSize: Size, imagePoint: Point) {
  // hover() waits until the element has stopped moving.
  await page.getByTestId(testId).hover();
  const element = await getBoundingBox(page, testId);
  const photo = await getBoundingBox(page, 'crop-photo');
  const scale = photo.width / imageSize.width;
  const start = { x: element.x + element.width / 2, y: element.y + element.height / 2 };
  const end = { x: photo.x + imagePoint.x * scale, y: photo.y + imagePoint.y * scale };

  await page.mouse.down();
  await page.mouse.move(start.x + ACTIVATION_DISTANCE, start.y);
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

/** Drags the crop box, and then two of its corners, onto `cropRect`, given in image pixels. */
export async function positionCropBox(
  page: Page,
  imageSize: Size,
  cropRect: CropRect,
): Promise<void> {
  const { x, y, w, h } = cropRect;
  await page
    .getByTestId('crop-viewport')
    .evaluate((viewport) => viewport.scrollIntoView({ block: 'center' }));
  await dragToImagePoint(page, 'crop-box', imageSize, { x: x + w / 2, y: y + h / 2 });
  await dragToImagePoint(page, 'crop-handle-topLeft', imageSize, { x, y });
  await dragToImagePoint(page, 'crop-handle-bottomRight', imageSize, { x: x + w, y: y + h });
}
