// The library's sheet stays invisible without native layout events, and its own mock ignores `present`.
import { useImperativeHandle, useState } from 'react';

export { Fragment as BottomSheetModalProvider } from 'react';
export { ScrollView as BottomSheetScrollView, TextInput as BottomSheetTextInput } from 'react-native';

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
