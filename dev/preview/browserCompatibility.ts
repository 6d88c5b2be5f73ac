import { TextInput } from 'react-native';

// The bottom sheet's text input calls this method on blur. react-native-web has it only under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });
