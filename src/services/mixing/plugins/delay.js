import { connectInSeries, createGain, createSplit, setParameter } from '../nodes';
import { getDelayTime, getMixGains } from './wetSignal';

const ECHO_COUNT = 4;
// More than the longest timeMs plus one render quantum.
const MAX_ECHO_SECONDS = 0.76;

export const getDelayTailMs = ({ timeMs }) => timeMs * ECHO_COUNT;

/** Each echo has its own delay line, because the native library does not render a feedback cycle. */
export function createDelay(audio) {
  const { input, branches } = createSplit(audio, 1 + ECHO_COUNT);
  const [dryBranch, ...echoBranches] = branches;
  const output = createGain(audio);
  dryBranch.connect(output);
  const echoes = echoBranches.map((branch, index) => {
    const delayLine = audio.context.createDelay(MAX_ECHO_SECONDS * (index + 1));
    connectInSeries(branch, delayLine, output);
    return { branch, delayLine };
  });

  function applySettings({ mixPercent, timeMs, feedbackPercent }) {
    const { dryGain, wetGain } = getMixGains(mixPercent);
    setParameter(audio, dryBranch.gain, dryGain);
    echoes.forEach(({ branch, delayLine }, index) => {
      setParameter(audio, branch.gain, wetGain * (feedbackPercent / 100) ** index);
      setParameter(audio, delayLine.delayTime, getDelayTime(timeMs * (index + 1)));
    });
  }

  return { input, output, applySettings };
}
