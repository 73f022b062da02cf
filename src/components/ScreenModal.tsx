import { createContext, useContext, useEffect, useState } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** On iOS, dismissing a modal that still presents a sheet dismisses only the sheet. */
const SHEET_DISMISSAL_DELAY_MS = 100;

/** False while another screen covers this one. */
export const ScreenFocusContext = createContext(true);

interface ScreenModalProps extends ModalProps {
  /** Whether a sheet inside the modal is open. The modal hides only after that sheet has. */
  hasOpenSheet?: boolean;
}

/** A modal that hides with its screen, so that it cannot cover a Player that a link opened. */
export function ScreenModal({ visible, hasOpenSheet = false, ...modalProps }: ScreenModalProps) {
  const isScreenFocused = useContext(ScreenFocusContext);
  const isPresentingSheet = useIsPresentingSheet(hasOpenSheet && isScreenFocused);
  return (
    <Modal
      visible={(visible && isScreenFocused) || isPresentingSheet}
      statusBarTranslucent
      navigationBarTranslucent
      {...modalProps}
    />
  );
}

function useIsPresentingSheet(isSheetVisible: boolean): boolean {
  const [isPresenting, setIsPresenting] = useState(false);
  if (isSheetVisible && !isPresenting) setIsPresenting(true);

  useEffect(() => {
    if (isSheetVisible || !isPresenting) return;
    const timer = setTimeout(() => setIsPresenting(false), SHEET_DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isSheetVisible, isPresenting]);

  return isPresenting;
}
