import { useState } from 'react';
import { useCreateShare, useShares } from '../../api/shares';
import PersonSearch from '../people/PersonSearch';
import AppText from '../ui/AppText';
import LoadMoreButton from '../ui/LoadMoreButton';
import QueryView from '../ui/QueryView';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import Skeleton from '../ui/Skeleton';
import ShareList from './ShareList';

const PERMISSION_OPTIONS = [
  { value: 'view', label: 'View' },
  { value: 'comment', label: 'Comment' },
  { value: 'edit', label: 'Edit' },
];

function ShareForm({ resource }) {
  const [permission, setPermission] = useState('view');
  const sharesQuery = useShares(resource);
  const createShare = useCreateShare();

  return (
    <>
      <AppText variant="caption">People you add can</AppText>
      <Segments options={PERMISSION_OPTIONS} value={permission} onChange={setPermission} />
      <PersonSearch
        excludedUserIds={sharesQuery.data?.map((share) => share.userId)}
        onSelect={(invitee) => createShare.mutate({ ...resource, ...invitee, permission })}
      >
        <QueryView query={sharesQuery} skeleton={<Skeleton rowCount={2} />} isCompact>
          {(shares) => <ShareList shares={shares} />}
        </QueryView>
        <LoadMoreButton query={sharesQuery} />
      </PersonSearch>
    </>
  );
}

/** The owner's sheet for sharing a page, a file or a drive folder with people. */
export default function ShareSheet({ resourceType, resourceId, ...sheetProps }) {
  return (
    <Sheet title={`Share this ${resourceType}`} isTall {...sheetProps}>
      <ShareForm resource={{ resourceType, resourceId }} />
    </Sheet>
  );
}
