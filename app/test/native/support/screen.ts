import type { View } from '../fake/views';

const isHidden = ({ props }: View) =>
  props.display === 'none' ||
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants';

const within = (views: View[]): View[] =>
  views.flatMap((view) => (isHidden(view) ? [] : [view, ...within(view.children)]));

/** What a screen reader would find: the open dialog if there is one, and never a screen beneath another. */
export function reachable(roots: View[]): View[] {
  const views = within(roots);
  const dialog = views.findLast(({ name }) => name === 'RCTModalHostView');
  return dialog ? within([dialog]) : views;
}

export const wordsOf = (views: View[]): string =>
  views.flatMap(({ name, props }) => (name === 'RCTRawText' ? [props.text] : [])).join(' ');

export const nameOf = (view: View): string => view.props.accessibilityLabel ?? wordsOf(within([view]));

const ROLES = ['button', 'tab', 'radio', 'checkbox', 'link'];

export const isControl = ({ props }: View) => ROLES.includes(props.role ?? props.accessibilityRole);
export const isField = ({ name }: View) => name.includes('TextInput');
export const isPicker = ({ name }: View) => name.endsWith('Picker');
export const isDisabled = ({ props }: View): boolean => props.accessibilityState?.disabled === true;
