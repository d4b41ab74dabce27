import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLUGINS } from '../../constants/mixPlugins';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { updatePlugin } from '../../utils/mixing/mixContent';
import ChoicePills from '../ui/ChoicePills';
import Segments from '../ui/Segments';
import SwitchRow from '../ui/SwitchRow';
import ParameterSlider from './ParameterSlider';
import { useWorkstation } from './WorkstationContext';

const TAB_OPTIONS = PLUGINS.map((plugin) => ({
  value: plugin,
  label: plugin.tabLabel ?? plugin.title,
}));

function findMatchingPreset(presets, settings) {
  return Object.values(presets).find((preset) =>
    Object.entries(preset).every(([name, value]) => settings[name] === value)
  );
}

/** Presets and sliders work whether the plugin is on or off, and never switch it. */
export default function PluginControls({ channelId, plugins }) {
  const { editor } = useWorkstation();
  const [plugin, setPlugin] = useState(
    PLUGINS.find(({ type }) => plugins[type].isEnabled) ?? PLUGINS[0]
  );
  const { type, title, parameters, presets } = plugin;
  const settings = plugins[type];
  const updateSettings = (changes) => editor.applyEdit(updatePlugin, { channelId, type }, changes);

  return (
    <>
      <Segments options={TAB_OPTIONS} value={plugin} onChange={setPlugin} />
      <View key={channelId + type}>
        <SwitchRow
          label={title}
          title={`${title} is ${settings.isEnabled ? 'on' : 'off'}`}
          subtitle={
            settings.isEnabled ? 'Heard in playback and exports.' : 'Your settings are kept.'
          }
          value={settings.isEnabled}
          onChange={(isEnabled) => updateSettings({ isEnabled })}
        />
        <ChoicePills
          isScrollable
          options={Object.entries(presets).map(([label, value]) => ({ label, value }))}
          value={findMatchingPreset(presets, settings)}
          onChange={updateSettings}
        />
        <View style={styles.sliders}>
          {parameters.map((parameter) => (
            <ParameterSlider
              key={parameter.name}
              parameter={parameter}
              value={settings[parameter.name]}
              onChange={(value) => updateSettings({ [parameter.name]: value })}
            />
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the longest list, so that the tabs stay where they are.
  sliders: { minHeight: 4 * TOUCH_TARGET_SIZE, marginTop: SPACING.sm },
});
