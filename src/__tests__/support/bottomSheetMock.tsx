import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';

export {
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetBackdrop,
} from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present(): void; dismiss(): void }>;
  onDismiss?: () => void;
  children: ReactNode;
}

/** The library's own mock always renders its children, whether or not the sheet is open. */
export function BottomSheetModal({ ref, onDismiss, children }: BottomSheetModalProps) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss() {
      setIsPresented(false);
      onDismiss?.();
    },
  }));
  return isPresented ? children : null;
}

export function BottomSheetModalProvider({ children }: { children: ReactNode }) {
  return children;
}

export function useBottomSheetModal() {
  return { dismissAll() {} };
}
