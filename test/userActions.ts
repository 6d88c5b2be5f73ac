import { act, fireEvent, screen, type within } from '@testing-library/react-native';

type Queries = ReturnType<typeof within>;

/** Runs `action`, then lets the work that it started finish and render. */
export async function performAndFlush(action: () => unknown) {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

/** Waits for an enabled control and presses it. A string matches the whole accessible name. */
export async function pressControl(name: string | RegExp, role = 'button', queries: Queries = screen) {
  const control = await queries.findByRole(role, { name, disabled: false });
  await performAndFlush(() => void fireEvent.press(control));
}

export async function longPressControl(name: string | RegExp, queries: Queries = screen) {
  const control = await queries.findByRole('button', { name });
  await performAndFlush(() => void fireEvent(control, 'longPress'));
}

export function openTab(name: string, queries: Queries = screen) {
  return pressControl(name, 'tab', queries);
}

export async function toggleSwitch(name: string | RegExp, queries: Queries = screen) {
  const control = await queries.findByRole('switch', { name });
  await performAndFlush(() => void fireEvent(control, 'valueChange', !(control.props.value ?? control.props.on)));
}

export async function fillField(label: string, text: string, queries: Queries = screen) {
  const field = await queries.findByLabelText(label);
  await performAndFlush(() => void fireEvent.changeText(field, text));
}
