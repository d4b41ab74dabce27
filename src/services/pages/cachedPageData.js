// The second part of these query keys is a page id.
const PAGE_RESOURCES = ['pages', 'pageVersions', 'pageComments'];

/** Removes a page's versions, its comments and the replies drawn from it from the query cache. */
export function removeCachedPageData(queryClient, pageId) {
  for (const resource of PAGE_RESOURCES) {
    queryClient.removeQueries({ queryKey: [resource, pageId] });
  }

  const isUnrelated = (message) => !message.sourcePageIds.includes(pageId);
  for (const [queryKey, list] of queryClient.getQueriesData({ queryKey: ['assistantMessages'] })) {
    if (list?.pages.some(({ items }) => !items.every(isUnrelated))) {
      const listPages = list.pages.map((listPage) => ({
        ...listPage,
        items: listPage.items.filter(isUnrelated),
      }));
      queryClient.setQueryData(queryKey, { ...list, pages: listPages });
      // This also cancels a fetch in flight, which would bring the replies back.
      queryClient.invalidateQueries({ queryKey, exact: true });
    }
  }
}
