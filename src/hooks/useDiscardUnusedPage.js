import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePageComments } from '../api/pageComments';
import { usePageStore } from '../contexts/PagesContext';
import { isStarterContent } from '../utils/pages/starters';

function isUnused({ content, summary }) {
  return isStarterContent(content) && content.title === '' && summary.sharedWith.length === 0;
}

/** Deletes a new, untitled page that the user leaves without an edit, a share or a comment. */
export function useDiscardUnusedPage(pageId) {
  const navigation = useNavigation();
  const { getRecord, deletePage } = usePageStore();
  const hasComments = usePageComments(pageId).comments.length > 0;
  useEffect(() => {
    let isLeaving = false;
    const unsubscribe = navigation.addListener('beforeRemove', () => {
      isLeaving = true;
    });
    // The screen stays mounted while it slides out, and would show the page as deleted.
    return () => {
      unsubscribe();
      const record = getRecord(pageId);
      if (isLeaving && record && isUnused(record) && !hasComments) {
        deletePage(pageId);
      }
    };
  }, [navigation, getRecord, deletePage, pageId, hasComments]);
}
