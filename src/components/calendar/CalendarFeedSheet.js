import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useCalendarFeed, useCreateCalendarFeed, useRevokeCalendarFeed } from '../../api/calendar';
import { COLORS } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useSheet } from '../../hooks/useSheet';
import { formatLongDay } from '../../utils/dates';
import LinkActions from '../sharing/LinkActions';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmSheet from '../ui/ConfirmSheet';
import QueryView from '../ui/QueryView';
import Sheet from '../ui/Sheet';
import Skeleton from '../ui/Skeleton';

function NewFeedLink({ url }) {
  const { showToast } = useToast();

  function openCalendarApp() {
    Linking.openURL(url.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast('Copy the link, then add it in your calendar’s settings.')
    );
  }

  return (
    <>
      <Card>
        <LinkActions url={url} title="Roomtone calendar" />
        <AppText variant="caption">This link is shown only once.</AppText>
      </Card>
      <Button icon={CalendarPlus} label="Open in my calendar app" onPress={openCalendarApp} />
    </>
  );
}

function FeedControls({ feed }) {
  const createFeed = useCreateCalendarFeed();
  const revokeFeed = useRevokeCalendarFeed();
  const revokeSheet = useSheet();
  const [url, setUrl] = useState(null);

  return (
    <>
      {feed.createdAt ? (
        <>
          {url ? (
            <NewFeedLink url={url} />
          ) : (
            <AppText>
              Your link has been on since {formatLongDay(feed.createdAt)}. To get a new one, turn it
              off first.
            </AppText>
          )}
          <Button
            label="Turn off the link"
            variant="danger"
            requiresConnection
            onPress={revokeSheet.open}
          />
        </>
      ) : (
        <Button
          label="Create a private link"
          requiresConnection
          isLoading={createFeed.isPending}
          onPress={() =>
            createFeed.mutate(undefined, { onSuccess: (newFeed) => setUrl(newFeed.url) })
          }
        />
      )}
      <ConfirmSheet
        {...revokeSheet.props}
        title="Turn off the link?"
        message="Every calendar that uses it stops updating."
        confirmLabel="Turn off"
        onConfirm={() => revokeFeed.mutateAsync().then(() => setUrl(null))}
      />
    </>
  );
}

function FeedContent() {
  return (
    <QueryView query={useCalendarFeed()} skeleton={<Skeleton rowCount={1} />} isCompact>
      {(feed) => <FeedControls feed={feed} />}
    </QueryView>
  );
}

export default function CalendarFeedSheet(sheetProps) {
  return (
    <Sheet {...sheetProps} title="Your calendar app">
      <AppText color={COLORS.textMuted}>
        Subscribe to see your sessions, launches and due cards there. Anyone with the link can read
        their titles and times.
      </AppText>
      <FeedContent />
    </Sheet>
  );
}
