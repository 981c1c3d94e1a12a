import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SignatureCropper } from './SignatureCropper';
import { advanceTime, pressButton } from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';

const INITIAL_CROP_RECT = { x: 500, y: 900, w: 600, h: 200 };
const TAP_EVENTS = [{ state: State.ACTIVE, x: 80, y: 200 }];

/** Shows the photo at 5 pixels a point, with the box from (100, 100) to (220, 140). */
async function renderCropper() {
  const onCropChange = jest.fn();
  await renderComponent(
    <SignatureCropper
      uri="file:///title.jpg"
      imageSize={{ width: 1600, height: 2000 }}
      initialCropRect={INITIAL_CROP_RECT}
      onCropChange={onCropChange}
    />,
  );
  const layout = { width: 320, height: 240 };
  fireEvent(screen.getByTestId('crop-viewport'), 'layout', { nativeEvent: { layout } });
  await advanceTime();
  return { onCropChange };
}

async function fireGesture(testId: string, events: Record<string, number>[]) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await advanceTime();
}

it('reports the box once, in image pixels, after it is dragged', async () => {
  const { onCropChange } = await renderCropper();

  await fireGesture('crop-pan', [
    { x: 160, y: 120 },
    { x: 170, y: 130 },
    { x: 180, y: 150 },
  ]);

  expect(onCropChange.mock.calls).toEqual([[{ x: 600, y: 1050, w: 600, h: 200 }]]);
});

it('resizes the box when a drag starts near a corner', async () => {
  const { onCropChange } = await renderCropper();

  await fireGesture('crop-pan', [
    { x: 240, y: 160 },
    { x: 250, y: 170 },
  ]);

  expect(onCropChange).toHaveBeenCalledWith({ x: 500, y: 900, w: 650, h: 250 });
});

it('keeps the crop when the photo is panned', async () => {
  const { onCropChange } = await renderCropper();

  await fireGesture('crop-pan', [
    { x: 20, y: 20, translationX: 0, translationY: 0 },
    { x: 20, y: 60, translationX: 0, translationY: 40 },
  ]);

  expect(onCropChange).not.toHaveBeenCalled();
});

it('does not drag the box with two fingers', async () => {
  const { onCropChange } = await renderCropper();

  await fireGesture('crop-pan', [
    { x: 160, y: 120, translationX: 0 },
    { x: 200, y: 160, translationX: 0, numberOfPointers: 2 },
  ]);

  expect(onCropChange).not.toHaveBeenCalled();
});

it('shrinks the box to the viewport when a pinch zooms past it', async () => {
  const { onCropChange } = await renderCropper();

  await fireGesture('crop-pinch', [{ scale: 1 }, { scale: 5, focalX: 160, focalY: 120 }]);

  expect(onCropChange).toHaveBeenCalledWith({ x: 652, y: 900, w: 296, h: 200 });
});

it('centers the box on a tap', async () => {
  const { onCropChange } = await renderCropper();

  await fireGesture('crop-tap', TAP_EVENTS);

  expect(onCropChange).toHaveBeenCalledWith({ x: 100, y: 1300, w: 600, h: 200 });
});

it('treats a double tap as one tap', async () => {
  const { onCropChange } = await renderCropper();

  fireGestureHandler(getByGestureTestId('crop-tap'), TAP_EVENTS);
  await fireGesture('crop-tap', TAP_EVENTS);

  expect(onCropChange).toHaveBeenCalledTimes(1);
});

it('hides the move and resize buttons until Adjust is pressed', async () => {
  await renderCropper();

  expect(screen.getByRole('button', { name: 'Adjust' })).toBeCollapsed();
  expect(screen.queryByRole('button', { name: 'Move left' })).not.toBeOnTheScreen();
});

it.each([
  ['Move left', { x: 440 }],
  ['Move right', { x: 560 }],
  ['Move up', { y: 840 }],
  ['Move down', { y: 960 }],
  ['Narrower', { w: 540 }],
  ['Wider', { w: 660 }],
  ['Shorter', { h: 140 }],
  ['Taller', { h: 260 }],
])('changes the box with the %s button', async (buttonName, expectedChange) => {
  const { onCropChange } = await renderCropper();
  await pressButton('Adjust');

  await pressButton(buttonName);

  expect(onCropChange).toHaveBeenCalledWith({ ...INITIAL_CROP_RECT, ...expectedChange });
});

it('moves the box by fewer pixels after Zoom in', async () => {
  const { onCropChange } = await renderCropper();
  await pressButton('Adjust');

  await pressButton('Zoom in');
  await pressButton('Move right');

  expect(onCropChange).toHaveBeenCalledWith({ ...INITIAL_CROP_RECT, x: 540 });
});
