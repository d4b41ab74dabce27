import { formatDuration } from './durations.js';

const media = document.querySelector('audio, video');
const form = document.querySelector('#feedback');
const { text: textField, time: timeField } = form.elements;
let isSubmitting = false;

/** The time follows playback until the visitor starts on a comment. */
function followPlayback() {
  if (textField.value === '' && document.activeElement !== timeField) {
    timeField.value = formatDuration(media.currentTime * 1000);
  }
}

/** Posts without leaving the page, so that playback goes on. */
async function sendFeedback(submitter) {
  const body = new URLSearchParams(new FormData(form, submitter));
  const response = await fetch(form.action, { method: 'POST', body });
  const nextDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (!nextDocument.getElementById(form.id)) {
    throw new Error(`The response with status=${response.status} is not a review page`);
  }
  for (const element of document.querySelectorAll('[data-refreshed]')) {
    element.replaceChildren(...nextDocument.getElementById(element.id).childNodes);
  }
  if (response.ok) {
    textField.value = '';
  }
  if (response.ok && submitter.value === 'approve') {
    document.querySelector('#approvals').scrollIntoView({ block: 'center' });
  }
}

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  if (isSubmitting) {
    return;
  }
  isSubmitting = true;
  await sendFeedback(event.submitter).catch(() => {
    document.querySelector('#feedback-error').textContent =
      'That wasn’t sent. You may be offline, or the link may have expired.';
  });
  isSubmitting = false;
});

media?.addEventListener('timeupdate', followPlayback);

document.querySelector('#comments').addEventListener('click', ({ target }) => {
  const timeButton = target.closest('[data-time-ms]');
  if (timeButton && media) {
    media.currentTime = timeButton.dataset.timeMs / 1000;
    media.play();
  }
});
