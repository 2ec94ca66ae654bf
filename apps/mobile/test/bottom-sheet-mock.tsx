import { useImperativeHandle, useState } from 'react';
import { ScrollView, View } from 'react-native';

// The library's own mock renders a modal's children even while it is closed.

export function BottomSheetModal({ ref, children }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: () => setIsPresented(false) }));
  return isPresented ? <View>{children}</View> : null;
}

export function BottomSheetModalProvider({ children }) {
  return children;
}

export function BottomSheetScrollView(props) {
  return <ScrollView {...props} />;
}

export function useBottomSheetScrollableCreator() {
  return BottomSheetScrollView;
}

const modalControls = { dismissAll: jest.fn() };

export function useBottomSheetModal() {
  return modalControls;
}
