import { useImperativeHandle } from 'react';
import { useScrollHandlers } from 'react-native-actions-sheet';
import { LegacyScrollView } from 'react-native-gesture-handler';

/**
 * The scroll view for a Sheet; also FlashList's `renderScrollComponent` there.
 * The sheet's pan gesture cancels any scroll view that is not simultaneous with
 * it, and in Gesture Handler 3 only LegacyScrollView reads `simultaneousHandlers`.
 */
const SheetScrollView = ({ ref, onScroll, onLayout, ...scrollViewProps }) => {
  const handlers = useScrollHandlers();
  useImperativeHandle(ref, () => handlers.ref.current);

  return (
    <LegacyScrollView
      keyboardShouldPersistTaps="handled"
      bounces={false}
      {...scrollViewProps}
      {...handlers}
      onScroll={event => {
        handlers.onScroll(event);
        onScroll?.(event);
      }}
      onLayout={event => {
        handlers.onLayout();
        onLayout?.(event);
      }}
    />
  );
};

export default SheetScrollView;
