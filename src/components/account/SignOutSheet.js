import { useStore } from 'zustand';
import { useAccount } from '../../contexts/AccountContext';
import { useMedia } from '../../contexts/MediaProviders';
import { usePageState } from '../../contexts/PagesContext';
import { useSignOut } from '../../hooks/useSignOut';
import { usePendingUploads } from '../../hooks/useUploads';
import { hasUnsentContent } from '../../services/pages/pageRecords';
import { formatCount } from '../../utils/text';
import ConfirmSheet from '../ui/ConfirmSheet';

/** Returns phrases such as "2 pages" for what exists only on this device. */
function useUnsentWork() {
  const { mutationQueue } = useAccount();
  const { recorder } = useMedia();
  const countsByNoun = {
    'edited page': usePageState(
      ({ records }) => Object.values(records).filter(hasUnsentContent).length
    ),
    upload: usePendingUploads().length,
    'unfinished take': useStore(recorder.store, ({ phase }) => (phase === 'idle' ? 0 : 1)),
    'other change': useStore(
      mutationQueue.store,
      ({ entries }) => entries.filter(({ type }) => type !== 'page').length
    ),
  };
  return Object.entries(countsByNoun)
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
}

export default function SignOutSheet({ isOpen, ...sheetProps }) {
  // Unsent pages cannot be counted before the stored ones are read.
  const arePagesLoaded = usePageState((state) => state.isLoaded);
  const signOut = useSignOut();
  const unsentWork = useUnsentWork();
  const wording =
    unsentWork.length > 0
      ? {
          title: 'Some work isn’t sent yet',
          message: `Signing out erases what’s only on this phone: ${unsentWork.join(', ')}. Stay signed in until it’s sent to keep it.`,
          confirmLabel: 'Erase it and sign out',
        }
      : {
          title: 'Sign out?',
          message: 'Everything is saved to your account. The copies on this phone are removed.',
          confirmLabel: 'Sign out',
        };
  return (
    <ConfirmSheet
      {...sheetProps}
      isOpen={isOpen && arePagesLoaded}
      {...wording}
      cancelLabel="Stay signed in"
      onConfirm={signOut}
    />
  );
}
