import { TextInput } from 'react-native';

// The bottom sheet's text input calls this method on blur. react-native-web has it only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// A browser scrolls even a clipping view to reveal a focused input, which displaces a sheet that is still opening.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  },
  { capture: true },
);
