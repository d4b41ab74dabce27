import { formatDuration } from './durations.js';

const BAR_PITCH = 4;

function drawWaveform(waveform, peaks) {
  const { clientWidth, clientHeight } = waveform;
  const barCount = Math.floor(clientWidth / BAR_PITCH);
  const bars = Array.from({ length: barCount }, (_, barIndex) => {
    const peak = peaks[Math.floor((barIndex / barCount) * peaks.length)] ?? 0;
    const barHeight = Math.max(peak * (clientHeight - BAR_PITCH), 0.1);
    return `M${(barIndex + 0.5) * BAR_PITCH} ${(clientHeight - barHeight) / 2}v${barHeight}`;
  });
  waveform.querySelectorAll('path').forEach((path) => path.setAttribute('d', bars.join('')));
}

function enhancePlayer(player, nextPlayer) {
  const audio = player.querySelector('audio');
  const toggleButton = player.querySelector('.audio-toggle');
  const waveform = player.querySelector('.audio-waveform');
  const slider = waveform.querySelector('input');
  const errorText = player.querySelector('.form-error');
  const getDurationMs = () =>
    Number.isFinite(audio.duration) ? audio.duration * 1000 : Number(player.dataset.durationMs);

  function renderState() {
    const positionMs = audio.currentTime * 1000;
    const fraction = positionMs / getDurationMs() || 0;
    waveform.style.setProperty('--played', `${fraction * 100}%`);
    slider.value = fraction;
    slider.setAttribute('aria-valuetext', formatDuration(positionMs));
    toggleButton.setAttribute('aria-pressed', String(!audio.paused && !audio.error));
    player.querySelector('.audio-time').textContent = formatDuration(positionMs || getDurationMs());
    errorText.hidden = !audio.error;
  }

  toggleButton.addEventListener('click', () => {
    if (audio.error) {
      audio.load();
    }
    if (audio.paused) {
      audio.play().catch(renderState);
    } else {
      audio.pause();
    }
  });
  slider.addEventListener('input', () => {
    audio.currentTime = (slider.valueAsNumber * getDurationMs()) / 1000;
    renderState();
  });
  audio.addEventListener('play', () => {
    document.querySelectorAll('audio').forEach((other) => other !== audio && other.pause());
  });
  audio.addEventListener('ended', () => nextPlayer?.querySelector('.audio-toggle').click());
  for (const eventName of ['play', 'pause', 'timeupdate', 'durationchange', 'error']) {
    audio.addEventListener(eventName, renderState);
  }

  const peaks = JSON.parse(player.dataset.peaks);
  new ResizeObserver(() => drawWaveform(waveform, peaks)).observe(waveform);
  audio.hidden = true;
  player.querySelector('.audio-controls').hidden = false;
  renderState();
}

const players = document.querySelectorAll('.audio-player');
players.forEach((player, index) => enhancePlayer(player, players[index + 1]));
