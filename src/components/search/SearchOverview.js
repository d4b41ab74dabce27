import { useSearchOverview } from '../../api/search';
import { ITEM_TYPE_LABELS } from '../../constants/projects';
import Button from '../ui/Button';
import PagedList from '../ui/PagedList';
import NoResults from './NoResults';

/** Adds an entry without an id after the last item of each truncated type. */
function listEntries({ items, truncatedTypes }) {
  return items.flatMap((item, index) =>
    truncatedTypes.includes(item.type) && items[index + 1]?.type !== item.type
      ? [item, { type: item.type }]
      : [item]
  );
}

export default function SearchOverview({ query, renderItem, onSelectType }) {
  const overviewQuery = useSearchOverview(query);
  return (
    <PagedList
      query={overviewQuery}
      items={overviewQuery.data ? listEntries(overviewQuery.data) : []}
      keyExtractor={({ type, id }) => `${type}:${id}`}
      getSectionTitle={({ type }) => `${query ? '' : 'Recent '}${ITEM_TYPE_LABELS[type]}`}
      renderItem={(item) =>
        item.id ? (
          renderItem(item)
        ) : (
          <Button
            variant="link"
            label={`More ${ITEM_TYPE_LABELS[item.type].toLowerCase()}`}
            onPress={() => onSelectType(item.type)}
          />
        )
      }
      emptyState={<NoResults query={query} />}
      keyboardDismissMode="on-drag"
    />
  );
}
