import { VOLUME_PARAMETER } from '../../constants/mixing';
import { PLUGINS } from '../../constants/mixPlugins';
import { convertDbToGain, convertMsToFrames } from '../../utils/mixing/units';
import { connectInSeries, createConnectionSetter, createGain, setParameter } from './nodes';
import { createCompressor } from './plugins/compressor';
import { createDelay, getDelayTailMs } from './plugins/delay';
import { createDrive } from './plugins/drive';
import { createEq } from './plugins/eq';
import { createReverb, getReverbTailMs } from './plugins/reverb';

/** Each returns `{ input, output, applySettings }`. */
const PLUGIN_FACTORIES = {
  eq: createEq,
  compressor: createCompressor,
  drive: createDrive,
  delay: createDelay,
  reverb: createReverb,
};

/** For how long a channel sounds after its input has ended. */
export function getTailFrameCount({ plugins: { delay, reverb } }) {
  const delayTailMs = delay.isEnabled ? getDelayTailMs(delay) : 0;
  const reverbTailMs = reverb.isEnabled ? getReverbTailMs(reverb) : 0;
  return convertMsToFrames(delayTailMs + reverbTailMs);
}

function getFaderGain({ volumeDb, pan }) {
  // The panner adds one side to the other. This keeps the power of a mono source constant.
  const panCompensation = 1 / Math.sqrt(1 + Math.sin((Math.abs(pan) * Math.PI) / 2));
  return volumeDb > VOLUME_PARAMETER.range[0] ? convertDbToGain(volumeDb) * panCompensation : 0;
}

/** The plugins, fader and panner of a track or the master. A plugin that is off has no nodes. */
export function createChannelStrip(audio) {
  const input = createGain(audio);
  const fader = createGain(audio);
  const panner = audio.context.createStereoPanner();
  fader.connect(panner);
  // The native library stops processing a node whose sources have all ended, which cuts its tail.
  const silentSource = audio.context.createConstantSource();
  silentSource.offset.value = 0;
  connectInSeries(silentSource, input);
  silentSource.start();
  const setConnections = createConnectionSetter();
  let pluginsByType = new Map();

  function applyPlugins(settingsByType) {
    pluginsByType = new Map(
      PLUGINS.filter(({ type }) => settingsByType[type].isEnabled).map(({ type }) => [
        type,
        pluginsByType.get(type) ?? PLUGIN_FACTORIES[type](audio),
      ])
    );
    // Settings come before connections: a native convolver must not be rendered without a buffer.
    pluginsByType.forEach((plugin, type) => plugin.applySettings(settingsByType[type]));
    const stages = [{ output: input }, ...pluginsByType.values(), { input: fader }];
    setConnections(stages.slice(1).map((stage, index) => [stages[index].output, stage.input]));
  }

  return {
    input,
    output: panner,
    applySettings({ plugins, volumeDb, pan = 0, isAudible = true }) {
      applyPlugins(plugins);
      setParameter(audio, fader.gain, isAudible ? getFaderGain({ volumeDb, pan }) : 0);
      setParameter(audio, panner.pan, pan);
    },
  };
}
