import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { FieldName } from '../src/domain/form/formFields';

/** Longer than the autosave delay and every animation; shorter than a toast. */
const SETTLE_DURATION_MS = 600;
const RENDER_PASS_COUNT = 6;

/** Advances the fake clock in several passes, because each render can start further async work. */
export async function advanceTime(durationMs = SETTLE_DURATION_MS) {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() => jest.advanceTimersByTimeAsync(Math.ceil(durationMs / RENDER_PASS_COUNT)));
  }
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

/** Replaces the text of a field and leaves it. */
export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime();
}

/** Picks `value` in a select field: through its sheet on iOS, directly on Android. */
export async function selectOption(label: string, value: string) {
  const spokenLabel = new RegExp(`^${label}, `);
  const hasSheet = Platform.OS === 'ios';
  if (hasSheet) await pressButton(spokenLabel);
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .find((element) => hasSheet || spokenLabel.test(element.props.accessibilityLabel));
  act(() => picker.props.onValueChange(value));
  await (hasSheet ? pressButton('Done') : advanceTime());
}

export function expectScreenTitle(title: string) {
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
}

/** Returns the view that holds a field of the deal form with its tag and its message. */
export function getFieldFrame(fieldName: FieldName) {
  return screen.getByTestId(fieldName);
}

/** Makes an adapter's method wait `delayMs` on the fake clock before it runs. */
export function delayMethod(adapter: object, methodName: string, delayMs: number) {
  const runMethod = adapter[methodName];
  adapter[methodName] = async (...args) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return runMethod(...args);
  };
}
