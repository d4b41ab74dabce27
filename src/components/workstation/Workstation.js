import { useKeepAwake } from 'expo-keep-awake';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState } from 'react';
import { Linking, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { usePrefetchTakes } from '../../api/files';
import { MASTER_ID } from '../../constants/mixing';
import { COLORS, SPACING } from '../../constants/theme';
import { useIsMicrophoneDenied } from '../../hooks/useIsMicrophoneDenied';
import { useSheet } from '../../hooks/useSheet';
import { findChannel, listClips } from '../../utils/mixing/mixContent';
import Chip from '../ui/Chip';
import Screen from '../ui/Screen';
import AddTrackSheet from './AddTrackSheet';
import ChannelPanel from './ChannelPanel';
import ClipPanel from './ClipPanel';
import ExportSheet from './ExportSheet';
import MasterBar from './MasterBar';
import MixSettingsSheet from './MixSettingsSheet';
import OverdubBar from './OverdubBar';
import Timeline from './Timeline';
import TransportBar from './TransportBar';
import { useMixContent, useMixSessionId, useWorkstation } from './WorkstationContext';
import WorkstationHeader from './WorkstationHeader';

// A locked screen would end playback, and with it an overdub.
function ScreenWakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Returns the panel of the selected channel or clip, or null. */
function useSelectionPanel(selectedId, panelProps) {
  const channel = useMixContent((content) => findChannel(content, selectedId));
  const clip = useMixContent((content) => listClips(content).find(({ id }) => id === selectedId));
  if (channel) {
    return <ChannelPanel channelId={selectedId} channel={channel} {...panelProps} />;
  }
  return clip ? <ClipPanel clip={clip} {...panelProps} /> : null;
}

export default function Workstation() {
  const { transport, overdub, exporter } = useWorkstation();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isPlaying = useStore(transport.store, ({ status }) => status !== 'stopped');
  const isExporting = useStore(exporter.store, ({ progress }) => progress !== null);
  const isRecording = useStore(overdub.store, ({ phase }) => phase !== 'idle');
  const hasTracks = useMixContent(({ tracks }) => tracks.length > 0);
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const [selectedId, setSelectedId] = useState(null);
  const panel = useSelectionPanel(selectedId, { isLandscape, onClose: () => setSelectedId(null) });
  const addTrackSheet = useSheet();
  const settingsSheet = useSheet();
  const exportSheet = useSheet();
  usePrefetchTakes(useMixSessionId());

  const transportBar = (
    <TransportBar canRecord={!isMicrophoneDenied} onOpenSettings={settingsSheet.open} />
  );
  const bottomBar = isRecording ? (
    <OverdubBar />
  ) : (
    <MasterBar onOpenPlugins={() => setSelectedId(MASTER_ID)} />
  );

  return (
    <Screen
      hasOfflineNotice={false}
      header={
        <WorkstationHeader onExport={exportSheet.open}>
          {isLandscape ? <View style={styles.headerTransport}>{transportBar}</View> : null}
        </WorkstationHeader>
      }
    >
      {isLandscape ? null : <View style={styles.transport}>{transportBar}</View>}
      {isMicrophoneDenied ? (
        <Chip
          icon={MicOff}
          label="Microphone off · Open Settings"
          tint={COLORS.danger}
          onPress={() => Linking.openSettings()}
          style={styles.notice}
        />
      ) : null}
      <View style={[styles.flexible, isLandscape && styles.row]}>
        <View style={styles.flexible}>
          {/* The key fits the zoom to the first track. */}
          <Timeline
            key={hasTracks}
            selectedId={selectedId}
            onSelect={setSelectedId}
            onAddTrack={addTrackSheet.open}
          />
          {panel && !isRecording ? null : bottomBar}
        </View>
        {panel}
      </View>
      {isPlaying || isExporting ? <ScreenWakeLock /> : null}
      <AddTrackSheet {...addTrackSheet.props} />
      <MixSettingsSheet {...settingsSheet.props} />
      <ExportSheet {...exportSheet.props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  transport: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.gutter },
  // Without a width, Yoga gives a view with flexGrow children the whole row.
  headerTransport: { width: 324, flexShrink: 1 },
  notice: { flexShrink: 0, marginTop: SPACING.sm, marginHorizontal: SPACING.gutter },
});
