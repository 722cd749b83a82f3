import { screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

/** Native views that report their own role. */
const NATIVE_CONTROL_TYPES = ['TextInput', 'RNCSlider'];
/** Other native views ignore `aria-label`. */
const ARIA_AWARE_TYPES = ['View', 'Text', 'TextInput', 'Image'];
const STATEFUL_ROLES = ['checkbox', 'radio', 'switch'];

const isHostElement = (element) => typeof element.type === 'string';
const getRole = ({ props }) => props.role ?? props.accessibilityRole;

function getLabel({ type, props }) {
  return (ARIA_AWARE_TYPES.includes(type) ? props['aria-label'] : undefined) ?? props.accessibilityLabel;
}

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

function isHidden({ props }) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

/** One pass over the tree; the queries of Testing Library repeat the hidden check for each element. */
function listExposedElements(element = screen.UNSAFE_root) {
  if (typeof element === 'string' || (isHostElement(element) && isHidden(element))) return [];
  const descendants = element.children.flatMap((child) => listExposedElements(child));
  return isHostElement(element) ? [element, ...descendants] : descendants;
}

/** `Pressable` passes `onClick` to its view; `Text` keeps `onPress`. */
function isControl({ type, props }) {
  if (NATIVE_CONTROL_TYPES.includes(type)) return true;
  return Boolean(props.onClick ?? props.onPress) && props.accessible !== false;
}

/** The props of the `Pressable` that rendered `control`, which keeps its handlers from the native view. */
function getPressableProps(control) {
  const ancestors = listAncestors(control);
  const components = ancestors.slice(0, ancestors.findIndex(isHostElement));
  return components.find(({ type }) => type.name === 'Pressable')?.props ?? {};
}

function listControlProblems(control) {
  const { accessibilityState, accessibilityActions } = control.props;
  const role = getRole(control);
  const hasAccessibleAncestor = listAncestors(control).some(
    (ancestor) => isHostElement(ancestor) && ancestor.props.accessible === true,
  );
  const hasLongPressAction = accessibilityActions?.some(({ name, label }) => name === 'longpress' && label);
  return [
    !role && !NATIVE_CONTROL_TYPES.includes(control.type) && 'no role',
    !getLabel(control)?.trim() && 'no label',
    STATEFUL_ROLES.includes(role) && accessibilityState?.checked === undefined && 'no checked state',
    // iOS merges an accessible view with its descendants, so they cannot be focused.
    hasAccessibleAncestor && 'inside an accessible ancestor',
    getPressableProps(control).onLongPress && !hasLongPressAction && 'long press without an action',
  ]
    .filter(Boolean)
    .map((problem) => `${getLabel(control) || control.type}: ${problem}`);
}

/** Describes each defect of the controls that a screen reader can reach now. */
export function findAccessibilityProblems() {
  return listExposedElements().filter(isControl).flatMap(listControlProblems);
}

/** The labels of the reachable controls, in focus order. */
export function listControlLabels() {
  return listExposedElements().filter(isControl).map(getLabel);
}

/** Waits for a reachable control whose label equals a string or matches a pattern. */
export function findControl(label) {
  return waitFor(() => {
    const control = listExposedElements()
      .filter(isControl)
      .find((element) =>
        label instanceof RegExp ? label.test(getLabel(element)) : getLabel(element) === label,
      );
    if (!control)
      throw new Error(`No control has the label ${label} among ${listControlLabels().join(' | ')}`);
    return control;
  });
}

/** Every label, hint, value and text that a screen reader can speak now. */
export function getSpokenText() {
  const getOwnText = ({ children }) => children.filter((child) => typeof child === 'string').join('');
  return listExposedElements()
    .flatMap((element) => [
      getLabel(element),
      element.props.accessibilityHint,
      element.props.accessibilityValue?.text,
      !element.props.secureTextEntry && element.props.value,
      getOwnText(element),
    ])
    .filter(Boolean)
    .join('');
}
