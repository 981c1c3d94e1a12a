import { act, fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { type PanGesture, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Circle, Path } from 'react-native-svg';

import { SignaturePad, type SignaturePadHandle } from './SignaturePad';
import { drawSignature } from '../../../test/drawSignature';
import { advanceTime } from '../../../test/interactions';
import { renderComponent } from '../../../test/renderComponent';

async function renderPad() {
  const ref = createRef<SignaturePadHandle>();
  const onStrokeStart = jest.fn();
  await renderComponent(
    <SignaturePad
      ref={ref}
      accessibilityLabel="Buyer signature"
      hasError={false}
      onStrokeStart={onStrokeStart}
    />,
  );
  return { ref, onStrokeStart };
}

function firePan(events: { x: number; y: number; state?: State }[]) {
  act(() => fireGestureHandler<PanGesture>(getByGestureTestId('signature-pad-draw'), events));
}

it('shows a hint until the first stroke', async () => {
  await renderPad();
  expect(screen.getByText('Sign here')).toBeOnTheScreen();

  drawSignature(3);

  expect(screen.queryByText('Sign here')).not.toBeOnTheScreen();
});

it.each([1, 3, 10, 130])('records each of %i points', async (pointCount) => {
  const { ref } = await renderPad();

  drawSignature(pointCount);

  expect(ref.current?.getStrokes().flat()).toHaveLength(pointCount);
});

it('records one point for a stationary finger', async () => {
  const { ref } = await renderPad();

  firePan(Array.from({ length: 30 }, (_, index) => ({ x: 50 + (index % 2), y: 50 })));

  expect(ref.current?.getStrokes()).toEqual([[{ x: 50, y: 50 }]]);
});

it('draws a tap as a dot', async () => {
  await renderPad();

  firePan([{ x: 50, y: 60 }]);

  expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({ cx: 50, cy: 60 });
});

it('draws a long stroke to its last point', async () => {
  await renderPad();

  firePan(Array.from({ length: 100 }, (_, index) => ({ x: 10 + index * 2, y: 50 })));

  expect(screen.UNSAFE_getAllByType(Path).at(-1)?.props.d).toMatch(/208.00 50.00$/);
});

it('keeps the ink inside the pad when the finger leaves it', async () => {
  const { ref } = await renderPad();
  const layout = { width: 300, height: 176 };
  fireEvent(screen.getByTestId('signature-pad'), 'layout', { nativeEvent: { layout } });
  await advanceTime();

  firePan([
    { x: 50, y: 50 },
    { x: 400, y: -80 },
  ]);

  expect(ref.current?.getStrokes()[0][1]).toEqual({
    x: expect.closeTo(297, 0),
    y: expect.closeTo(3, 0),
  });
});

it('keeps a stroke that the system cancels', async () => {
  const { ref } = await renderPad();

  firePan([
    { x: 50, y: 50 },
    { x: 60, y: 50 },
    { x: 60, y: 50, state: State.CANCELLED },
  ]);

  expect(ref.current?.getStrokes().flat()).toHaveLength(2);
});

it('calls onStrokeStart once for a stroke', async () => {
  const { onStrokeStart } = await renderPad();

  drawSignature(20);

  expect(onStrokeStart).toHaveBeenCalledTimes(1);
});

it('has no strokes after clearStrokes', async () => {
  const { ref } = await renderPad();
  drawSignature(20);

  act(() => ref.current?.clearStrokes());

  expect(ref.current?.getStrokes()).toEqual([]);
});
