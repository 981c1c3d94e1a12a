import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import { ZoomablePhoto } from './ZoomablePhoto';
import { advanceTime, pressButton } from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';

const IMAGE_SIZE = { width: 1600, height: 2000 };

async function renderPhoto() {
  await renderComponent(
    <ZoomablePhoto uri="file:///title.jpg" imageSize={IMAGE_SIZE} accessibilityLabel="Title" />,
  );
  const layout = { width: 400, height: 500 };
  fireEvent(screen.getByRole('img', { name: 'Title' }), 'layout', { nativeEvent: { layout } });
  await advanceTime();
}

async function fireGesture(testId: string, events: Record<string, number>[]) {
  fireGestureHandler(getByGestureTestId(testId), events);
  await advanceTime();
}

/** Returns the horizontal extent of the photo in the viewport. */
function getPhotoExtent() {
  const { transform } = getAnimatedStyle(screen.getByTestId('zoomable-photo'));
  const [{ translateX }, , { scale }] = transform;
  const width = IMAGE_SIZE.width * scale;
  return { left: translateX + (IMAGE_SIZE.width - width) / 2, width };
}

it('starts with the whole photo visible', async () => {
  await renderPhoto();

  expect(getPhotoExtent()).toEqual({ left: 0, width: 400 });
});

it('zooms about the focal point of a pinch', async () => {
  await renderPhoto();

  await fireGesture('photo-pinch', [{ scale: 1 }, { scale: 2, focalX: 100, focalY: 100 }]);

  expect(getPhotoExtent()).toEqual({ left: -100, width: 800 });
});

it('zooms in on a double tap', async () => {
  await renderPhoto();

  await fireGesture('photo-double-tap', [{ state: State.ACTIVE, x: 400, y: 0 }]);

  expect(getPhotoExtent()).toEqual({ left: -600, width: 1000 });
});

it('pans when zoomed in', async () => {
  await renderPhoto();
  await fireGesture('photo-double-tap', [{ state: State.ACTIVE, x: 400, y: 0 }]);

  await fireGesture('photo-pan', [{ translationX: 0 }, { translationX: 150 }]);

  expect(getPhotoExtent().left).toBe(-450);
});

it('zooms about the center with the Zoom in button', async () => {
  await renderPhoto();

  await pressButton('Zoom in');

  expect(getPhotoExtent()).toEqual({ left: -100, width: 600 });
});
