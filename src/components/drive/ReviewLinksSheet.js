import { isPast } from 'date-fns/isPast';
import Link from 'lucide-react-native/icons/link';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useCreateReviewLink, useReviewLinks, useRevokeReviewLink } from '../../api/reviewLinks';
import { COLORS } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import { useSheet } from '../../hooks/useSheet';
import { formatDayAndTime } from '../../utils/dates';
import LinkActions from '../sharing/LinkActions';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmSheet from '../ui/ConfirmSheet';
import LoadMoreButton from '../ui/LoadMoreButton';
import QueryView from '../ui/QueryView';
import Segments from '../ui/Segments';
import Sheet from '../ui/Sheet';
import Skeleton from '../ui/Skeleton';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';

const EXPIRY_OPTIONS = [
  { value: 1, label: '1 day' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: null, label: 'Never' },
];

function LinkCard({ link, title, onRevoke }) {
  const isExpired = link.expiresAt !== null && isPast(link.expiresAt);
  const expiryText = link.expiresAt
    ? `Expires ${formatDayAndTime(link.expiresAt)}`
    : 'Never expires';
  return (
    <Card>
      <Stack isRow>
        <Stack gap="none" isFlexible>
          <AppText variant="bodyStrong">{isExpired ? 'Expired' : expiryText}</AppText>
          <AppText variant="caption">
            {link.allowsDownload ? 'Can download' : 'No download'}
          </AppText>
        </Stack>
        <Button variant="link" label="Revoke" requiresConnection onPress={onRevoke} />
      </Stack>
      {isExpired ? null : <LinkActions url={link.url} title={title} />}
    </Card>
  );
}

function NewLinkForm({ fileId, onCreated }) {
  const [expiresInDays, setExpiresInDays] = useState(7);
  const [allowsDownload, setAllowsDownload] = useState(false);
  const createLink = useCreateReviewLink(fileId);
  const copyText = useCopyText();

  function handleCreated(link) {
    copyText(link.url, 'Link copied');
    onCreated();
  }

  return (
    <>
      <AppText variant="overline">Expires after</AppText>
      <Segments options={EXPIRY_OPTIONS} value={expiresInDays} onChange={setExpiresInDays} />
      <SwitchRow title="Allow download" value={allowsDownload} onChange={setAllowsDownload} />
      <Button
        icon={Link}
        label="Create link"
        isLoading={createLink.isPending}
        requiresConnection
        onPress={() =>
          createLink.mutate({ expiresInDays, allowsDownload }, { onSuccess: handleCreated })
        }
      />
    </>
  );
}

function LinkList({ file }) {
  const linksQuery = useReviewLinks(file.id);
  const revokeLink = useRevokeReviewLink(file.id);
  const revokeSheet = useSheet();
  const [isAdding, setIsAdding] = useState(false);

  function renderLinks(links) {
    if (isAdding || links.length === 0) {
      return <NewLinkForm fileId={file.id} onCreated={() => setIsAdding(false)} />;
    }
    return (
      <>
        {links.map((link) => (
          <LinkCard
            key={link.id}
            link={link}
            title={file.name}
            onRevoke={() => revokeSheet.openWith(link.id)}
          />
        ))}
        <LoadMoreButton query={linksQuery} />
        <Button
          icon={Plus}
          label="Another link"
          variant="secondary"
          requiresConnection
          onPress={() => setIsAdding(true)}
        />
      </>
    );
  }

  return (
    <>
      <QueryView query={linksQuery} skeleton={<Skeleton rowCount={1} />} isCompact>
        {renderLinks}
      </QueryView>
      <ConfirmSheet
        {...revokeSheet.props}
        title="Revoke this link?"
        message="It stops working for everyone who has it. Their comments stay."
        confirmLabel="Revoke link"
        onConfirm={() => revokeLink.mutateAsync(revokeSheet.value)}
      />
    </>
  );
}

export default function ReviewLinksSheet({ file, ...sheetProps }) {
  return (
    <Sheet {...sheetProps} title="Review links">
      <AppText color={COLORS.textMuted}>
        Anyone with a link can play the latest version, comment and approve. No account needed.
      </AppText>
      <LinkList file={file} />
    </Sheet>
  );
}
