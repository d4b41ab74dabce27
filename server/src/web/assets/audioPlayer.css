.audio-player {
  --button-size: 44px;
  --waveform-height: 44px;
  min-height: var(--waveform-height);
}
.audio-player.large {
  --button-size: 56px;
  --waveform-height: 88px;
}
.audio-player audio {
  display: block;
  width: 100%;
  height: 44px;
}
.audio-controls {
  display: flex;
  align-items: center;
  gap: 12px;
}

.audio-toggle {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--button-size);
  height: var(--button-size);
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: var(--text);
  color: var(--background);
  font-size: 16px;
  cursor: pointer;
}
.audio-toggle svg {
  fill: currentcolor;
}
.audio-toggle[aria-pressed='true'] .icon:first-child,
.audio-toggle[aria-pressed='false'] .icon:last-child {
  display: none;
}

.audio-waveform {
  position: relative;
  flex: 1;
  height: var(--waveform-height);
  border-radius: 8px;
}
.audio-waveform:has(:focus-visible) {
  outline: 2px solid var(--primary-text);
}
.audio-waveform > * {
  position: absolute;
  width: 100%;
  height: 100%;
}
.audio-waveform svg {
  stroke: rgb(255 255 255 / 24%);
  stroke-linecap: round;
  stroke-width: 2.5;
}
.audio-waveform .audio-played {
  clip-path: inset(0 calc(100% - var(--played)) 0 0);
  stroke: var(--accent);
}
.audio-waveform input {
  opacity: 0;
  cursor: pointer;
}
.audio-time {
  flex: none;
  color: var(--text-muted);
  font-size: 13px;
  font-variant-numeric: tabular-nums;
}
