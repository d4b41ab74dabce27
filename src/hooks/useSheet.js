import { useCallback, useState } from 'react';

/**
 * The state of one sheet: spread `props` on it. `value` is what was passed to `openWith`, and
 * stays set while the sheet animates out.
 */
export function useSheet() {
  const [{ isOpen, value }, setState] = useState({ isOpen: false, value: undefined });
  const openWith = useCallback((nextValue) => setState({ isOpen: true, value: nextValue }), []);
  const open = useCallback(() => openWith(undefined), [openWith]);
  const close = useCallback(() => setState((state) => ({ ...state, isOpen: false })), []);
  return { value, open, openWith, close, props: { isOpen, onClose: close } };
}
