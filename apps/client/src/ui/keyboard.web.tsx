// A browser resizes the page around an on-screen keyboard itself, so plain views are enough.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
} from 'react-native';
