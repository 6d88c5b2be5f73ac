import { act, fireEvent, screen, waitFor, type within } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

type Queries = ReturnType<typeof within>;
type Element = ReturnType<Queries['getByRole']>;

/** Runs `action`, then lets the work that it started finish and render. */
export async function performAndFlush(action: () => unknown) {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve, 0));
  });
}

function hasAbsorbingAncestor({ parent }: Element): boolean {
  if (!parent) return false;
  return StyleSheet.flatten(parent.props.style)?.pointerEvents === 'box-only' || hasAbsorbingAncestor(parent);
}

/** Waits for a control that is enabled and that no `DoubleTapGuard` covers. */
export async function findPressableControl(name: string | RegExp, role = 'button', queries: Queries = screen) {
  const filter = { name, disabled: false };
  const control = await queries.findByRole(role, filter);
  if (!hasAbsorbingAncestor(control)) return control;
  await waitFor(() => expect(hasAbsorbingAncestor(queries.getByRole(role, filter))).toBe(false));
  return queries.getByRole(role, filter);
}

/** Waits for a control and presses it. A string matches the whole accessible name. */
export async function pressControl(name: string | RegExp, role = 'button', queries: Queries = screen) {
  const control = await findPressableControl(name, role, queries);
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
