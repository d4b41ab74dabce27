import { createContext, useCallback, useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { openPageStore } from '../services/pages/openPageStore';
import { getPageTitle } from '../utils/pages/pageLabels';
import { useAccount } from './AccountContext';
import { useToast } from './ToastContext';
import { useOpenedResource } from './useOpenedResource';

const PagesContext = createContext(null);

function LoadErrorCheck() {
  const loadError = usePageState((state) => state.loadError);
  if (loadError) {
    throw loadError;
  }
  return null;
}

/** Renders its children without waiting for the stored pages. A failed read goes to the error boundary. */
export function PagesProvider({ children }) {
  const account = useAccount();
  const { showToast } = useToast();

  const openStore = useCallback(async () => {
    const onPageCopied = (content) =>
      showToast(
        `You can’t edit “${getPageTitle(content)}” any more. Your changes are in a private copy.`
      );
    return openPageStore({ account, onPageCopied });
  }, [account, showToast]);
  const pageStore = useOpenedResource(openStore);

  return (
    pageStore && (
      <PagesContext value={pageStore}>
        <LoadErrorCheck />
        {children}
      </PagesContext>
    )
  );
}

/** @returns {Awaited<ReturnType<typeof openPageStore>>} */
export function usePageStore() {
  return useContext(PagesContext);
}

/** Selects from the page store. The result is compared shallowly. */
export function usePageState(selectValue) {
  return useStore(usePageStore().store, useShallow(selectValue));
}

/** Selects from one page's record. Returns undefined while the device has none. */
export function usePageRecord(pageId, selectValue) {
  return usePageState(({ records }) => records[pageId] && selectValue(records[pageId]));
}
