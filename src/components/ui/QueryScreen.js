import { getAccessibleData } from '../../utils/errors';
import Header from './Header';
import QueryView from './QueryView';
import Screen from './Screen';
import ScrollContent from './ScrollContent';

/** For a screen whose frame depends on its data: `children(data)` returns the whole Screen. */
export default function QueryScreen({ query, title, skeleton, children }) {
  if (getAccessibleData(query) !== undefined) {
    return children(query.data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryView query={query} skeleton={skeleton} />
      </ScrollContent>
    </Screen>
  );
}
