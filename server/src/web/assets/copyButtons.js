const CONFIRMATION_DURATION_MS = 2000;

for (const button of document.querySelectorAll('[data-copy-text]')) {
  const label = button.textContent;
  // The clipboard exists only in a secure context.
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    button.textContent = await navigator.clipboard.writeText(button.dataset.copyText).then(
      () => 'Copied',
      () => 'Couldn’t copy'
    );
    setTimeout(() => {
      button.textContent = label;
    }, CONFIRMATION_DURATION_MS);
  });
}
