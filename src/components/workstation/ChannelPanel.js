import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MASTER_ID } from '../../constants/mixing';
import Segments from '../ui/Segments';
import DockedPanel from './DockedPanel';
import PluginControls from './PluginControls';
import TrackControls from './TrackControls';

const SECTIONS = [
  { value: 'track', label: 'Track' },
  { value: 'plugins', label: 'Plugins' },
];

/** The controls of a track, or the plugins of the master. */
export default function ChannelPanel({ channelId, channel, ...panelProps }) {
  const [section, setSection] = useState('track');
  const isMaster = channelId === MASTER_ID;
  return (
    <DockedPanel
      title={isMaster ? 'Master' : channel.name}
      headerAction={
        isMaster ? null : (
          <View style={styles.sections}>
            <Segments options={SECTIONS} value={section} onChange={setSection} />
          </View>
        )
      }
      {...panelProps}
    >
      {isMaster || section === 'plugins' ? (
        <PluginControls channelId={channelId} plugins={channel.plugins} />
      ) : (
        <TrackControls key={channelId} track={channel} />
      )}
    </DockedPanel>
  );
}

const styles = StyleSheet.create({
  // Without a width, Yoga gives a view with flexGrow children the whole row.
  sections: { width: 152 },
});
