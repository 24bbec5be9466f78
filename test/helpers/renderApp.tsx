import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../../src/App';
import { createTestContext } from './testContext';

const SETTLE_STEP_COUNT = 4;
const SETTLE_STEP_MS = 100;

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries, the renders they cause and animations finish. Advances timers by 400 ms. */
export async function settleApp() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTimers(SETTLE_STEP_MS);
}

/** Renders the whole app on `context`. Calling it again with the same context simulates a restart. */
export async function launchApp(context) {
  render(<App adapters={context} />);
  await settleApp();
  await settleApp();
}

/** Creates a test context, passes it to `seed`, launches the app and resolves with the context. */
export async function renderApp({ seed, ...contextOptions } = {}) {
  const context = await createTestContext(contextOptions);
  await seed?.(context);
  await launchApp(context);
  return context;
}

export async function pressElement(element) {
  fireEvent.press(element);
  await settleApp();
}

export function pressByRole(role, name) {
  return pressElement(screen.getByRole(role, { name }));
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export async function fillField(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export async function toggleSwitch(label) {
  const element = screen.getByRole('switch', { name: label });
  fireEvent(element, 'valueChange', !(element.props.value ?? element.props.on));
  await settleApp();
}

// The drawer toggles its accessibility through animated props, which the test renderer never applies.
export function getDrawerItem(name) {
  return screen
    .getAllByLabelText(name, { includeHiddenElements: true })
    .find((element) => element.props.role === 'menuitem');
}

export async function openDrawerItem(name) {
  await pressButton('Open menu');
  await pressElement(getDrawerItem(name));
}

/** Chooses `date` in the open date picker. */
export async function pickDate(date) {
  await fillField('Date picker', date);
  const doneButton = screen.queryByRole('button', { name: 'Done' });
  if (doneButton) await pressElement(doneButton);
}

/** Runs a callback that drives a fake, such as a lifecycle change, then settles. */
export async function simulateEvent(callback) {
  await act(async () => callback());
  await settleApp();
}
