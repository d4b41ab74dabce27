import { createContext, useContext, useEffect, useEffectEvent, useMemo, useState } from 'react';

export const SHEET_ANIMATION_MS = 200;

/** Null outside a Sheet. */
export const SheetContext = createContext(null);

/**
 * Keeps a closed sheet's modal visible until it has slid out, then calls `onHidden`. `context` is
 * the value of SheetContext for its content.
 */
export function useSheetVisibility(isOpen, onHidden) {
  const parentSheet = useContext(SheetContext);
  const [nestedSheetCount, setNestedSheetCount] = useState(0);
  const [isVisible, setIsVisible] = useState(isOpen);
  if (isOpen && !isVisible) {
    setIsVisible(true);
  }

  useEffect(
    () => (isVisible ? parentSheet?.registerNestedSheet() : undefined),
    [isVisible, parentSheet]
  );

  // When iOS dismisses a modal that presents another, only the other goes, and the first one stays
  // over the app for good. Nested sheets are therefore hidden first.
  const canHide = isVisible && !isOpen && nestedSheetCount === 0;
  const hideModal = useEffectEvent(() => {
    setIsVisible(false);
    onHidden?.();
  });
  useEffect(() => {
    if (!canHide) {
      return undefined;
    }
    const timer = setTimeout(hideModal, SHEET_ANIMATION_MS);
    return () => clearTimeout(timer);
  }, [canHide]);

  const context = useMemo(
    () => ({
      registerNestedSheet() {
        setNestedSheetCount((count) => count + 1);
        return () => setNestedSheetCount((count) => count - 1);
      },
    }),
    []
  );
  return { isVisible, context };
}
