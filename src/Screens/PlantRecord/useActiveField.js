import { useRef } from 'react';
import { Keyboard } from 'react-native';

/**
 * Keeps the focused field of a sheet in view. The sheet shrinks above the
 * keyboard by itself, so `revealField` also runs on its scroll view's layout.
 */
const useActiveField = () => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const fieldRef = useRef(null);

  const revealField = () => {
    if (Keyboard.isVisible()) {
      fieldRef.current?.measureLayout(contentRef.current, (x, y) =>
        scrollViewRef.current?.scrollTo({ y }),
      );
    }
  };

  const activateField = fieldView => {
    fieldRef.current = fieldView;
    revealField();
  };

  return { scrollViewRef, contentRef, activateField, revealField };
};

export default useActiveField;
