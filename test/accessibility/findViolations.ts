import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

type Element = typeof screen.root;

/** The components that turn `aria-label` into the native `accessibilityLabel`. Every other one drops it. */
const ARIA_MAPPING_TYPES = ['View', 'Text', 'TextInput'];
const SWITCH_TYPES = ['RCTSwitch', 'AndroidSwitch'];

function isHostElement(element: Element) {
  return typeof element.type === 'string';
}

function isControl({ type, props }: Element) {
  return (
    [...SWITCH_TYPES, 'TextInput'].includes(String(type)) || Boolean(props.onStartShouldSetResponder ?? props.onPress)
  );
}

function getNativeLabel({ type, props }: Element): string {
  const ariaLabel = ARIA_MAPPING_TYPES.includes(String(type)) ? props['aria-label'] : undefined;
  return (ariaLabel ?? props.accessibilityLabel ?? '').trim();
}

/** A text input has its role from the operating system. */
function hasRole({ type, props }: Element) {
  return String(type) === 'TextInput' || Boolean(props.role ?? props.accessibilityRole);
}

/** VoiceOver treats an `accessible` view as one element, and cannot focus its descendants. */
function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) return false;
  return (isHostElement(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

function findViolation(element: Element) {
  const label = getNativeLabel(element);
  if (element.props['aria-label'] && !label) return `drops aria-label "${element.props['aria-label']}"`;
  if (!isControl(element)) return undefined;
  if (!label) return 'has no label';
  if (!hasRole(element)) return `"${label}" has no role`;
  if (hasAccessibleAncestor(element)) return `"${label}" is inside another accessibility element`;
  return undefined;
}

/** Returns one message for each rendered control that a screen reader cannot announce or reach. */
export function findViolations() {
  return screen.root
    .findAll((element) => isHostElement(element) && Boolean(findViolation(element)))
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => `${String(element.type)} ${findViolation(element)}`);
}
