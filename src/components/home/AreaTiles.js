import { AREAS } from '../../constants/areas';
import { usePageState } from '../../contexts/PagesContext';
import { formatCount } from '../../utils/text';
import Stack from '../ui/Stack';
import AreaTile from './AreaTile';

const DEFAULT_SUMMARIES = {
  Draft: 'Lyrics and plans',
  Sessions: 'Book a room',
  Make: 'Record and mix',
  GetPaid: 'Sell with no cut',
  MyStudio: 'Your one link',
  Assistant: 'Ask and refine',
};

// Pages are counted on the device, so that those written offline are included.
function summarizePages({ records }) {
  const pages = Object.values(records).filter(
    ({ summary, isDeleted }) => !isDeleted && !summary.isSessionPlan
  );
  const updatedCount = pages.filter(({ summary }) => summary.isUpdated).length;
  return updatedCount > 0
    ? `${formatCount(updatedCount, 'page')} updated`
    : pages.length > 0 && formatCount(pages.length, 'page');
}

function summarizeAreas({ account, wallet, weekSessionCount, takeCount, followerCount }) {
  return {
    Sessions: weekSessionCount > 0 && `${weekSessionCount} this week`,
    Make: takeCount > 0 && formatCount(takeCount, 'take'),
    GetPaid:
      wallet.liveLaunchCount > 0 &&
      `${formatCount(wallet.liveLaunchCount, 'launch', 'launches')} live`,
    MyStudio: followerCount > 0 && formatCount(followerCount, 'follower'),
    Assistant: formatCount(account.aiCredits, 'credit'),
  };
}

export default function AreaTiles({ home }) {
  const summaries = { Draft: usePageState(summarizePages), ...(home && summarizeAreas(home)) };
  return (
    <Stack isRow isWrapping>
      {Object.keys(AREAS).map((routeName) => (
        <AreaTile
          key={routeName}
          routeName={routeName}
          summary={summaries[routeName] || DEFAULT_SUMMARIES[routeName]}
        />
      ))}
    </Stack>
  );
}
