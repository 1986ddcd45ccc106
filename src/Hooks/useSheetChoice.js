import { useRef } from 'react';

/**
 * Passes the value chosen in a Sheet to `onClose` (null if dismissed) once the
 * sheet has slid out, since iOS cannot present another modal before then.
 */
const useSheetChoice = onClose => {
  const sheetRef = useRef(null);
  const choiceRef = useRef(null);

  const chooseValue = value => {
    choiceRef.current = value;
    sheetRef.current.hide();
  };

  return {
    sheetRef,
    chooseValue,
    handleClose: () => onClose(choiceRef.current),
  };
};

export default useSheetChoice;
