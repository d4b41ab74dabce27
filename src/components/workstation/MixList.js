import { useIsFocused, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { useMixes } from '../../api/mixes';
import { COLORS } from '../../constants/theme';
import { useMedia } from '../../contexts/MediaProviders';
import { useSheet } from '../../hooks/useSheet';
import { formatDuration, formatRelativeTime } from '../../utils/dates';
import { createMixContent } from '../../utils/mixing/mixContent';
import { convertFramesToMs } from '../../utils/mixing/units';
import { formatCount } from '../../utils/text';
import AppText from '../ui/AppText';
import Artwork from '../ui/Artwork';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';
import EmptyState from '../ui/EmptyState';
import IconButton from '../ui/IconButton';
import PagedList from '../ui/PagedList';
import PromptSheet from '../ui/PromptSheet';
import Row from '../ui/Row';

function describeMix({ trackCount, frameCount, updatedAt }) {
  return [
    formatCount(trackCount, 'track'),
    formatDuration(convertFramesToMs(frameCount)),
    formatRelativeTime(updatedAt),
  ].join(' · ');
}

/** Every mix that the user can open, or those of one session. It fills a Screen. */
export default function MixList({ sessionId, defaultName }) {
  const navigation = useNavigation();
  const { mixStore } = useMedia();
  const { query, mixes } = useMixes({ sessionId, isVisible: useIsFocused() });
  const nameSheet = useSheet();
  const deleteSheet = useSheet();
  const newMixAction = { icon: Plus, label: 'New mix', onPress: nameSheet.open };
  // A mix can be started offline, where the list shows an error instead of its empty state.
  const isUnreachable = !query.data && query.error?.code === 'network_unreachable';
  const openMix = (mixId) => navigation.navigate('Mix', { mixId });

  async function createMix(name) {
    openMix(await mixStore.createMix({ content: createMixContent(name), sessionId }));
  }

  const renderMix = (mix) => (
    <Row
      leading={<Artwork id={mix.id} size={52} />}
      title={mix.name}
      subtitle={describeMix(mix)}
      onPress={() => openMix(mix.id)}
      action={
        mix.permission === 'owner' ? (
          <IconButton
            icon={Trash}
            label={`Delete ${mix.name}`}
            variant="plain"
            onPress={() => deleteSheet.openWith(mix)}
          />
        ) : null
      }
    >
      {!sessionId && mix.sessionName ? (
        <AppText variant="label" color={COLORS.blue} numberOfLines={1}>
          {mix.sessionName}
        </AppText>
      ) : null}
    </Row>
  );

  return (
    <>
      <PagedList
        query={query}
        items={mixes}
        renderItem={renderMix}
        header={mixes.length > 0 || isUnreachable ? <Button {...newMixAction} /> : null}
        emptyState={
          <EmptyState
            icon={SlidersHorizontal}
            tint={COLORS.accent}
            title="No mixes yet"
            message="Layer takes and stems, add plugins and record over them."
            action={newMixAction}
          />
        }
      />
      <PromptSheet
        {...nameSheet.props}
        title="New mix"
        label="Name"
        initialValue={defaultName}
        submitLabel="Create mix"
        onSubmit={createMix}
      />
      <ConfirmSheet
        {...deleteSheet.props}
        title={`Delete “${deleteSheet.value?.name}”?`}
        message="Its arrangement and plugin settings are deleted for everyone. The takes and files stay in Drive."
        confirmLabel="Delete mix"
        onConfirm={() => mixStore.deleteMix(deleteSheet.value)}
      />
    </>
  );
}
