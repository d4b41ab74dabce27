.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 26px;
  background: var(--primary);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:not(:disabled):hover {
  filter: brightness(1.12);
}
.button:not(:disabled):active {
  transform: scale(0.97);
}
.button.secondary,
.button:disabled {
  background: var(--border);
}
.button:disabled {
  color: var(--text-muted);
  cursor: default;
}

.text-link {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--primary-text);
  font: inherit;
  font-size: 14px;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.field {
  display: grid;
  gap: 6px;
  color: var(--text-muted);
  font-size: 13px;
}
.field :is(input, textarea, select) {
  width: 100%;
  min-height: 52px;
  padding: 13px 16px;
  border: 1px solid var(--border-strong);
  border-radius: 16px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 16px;
}
.field :focus-visible {
  outline-offset: -1px;
}

.field select {
  background-image:
    linear-gradient(45deg, transparent 50%, var(--text-muted) 50%),
    linear-gradient(135deg, var(--text-muted) 50%, transparent 50%);
  background-position:
    right 22px center,
    right 16px center;
  background-repeat: no-repeat;
  background-size: 6px 6px;
  appearance: none;
}

.field textarea {
  resize: vertical;
}

.form-error {
  color: var(--danger);
  font-size: 14px;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}
.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  width: fit-content;
  padding: 4px 10px;
  border-radius: 14px;
  background: color-mix(in srgb, var(--tint) 13%, transparent);
  color: var(--tint);
  font-size: 12px;
  font-weight: 600;
}
.tint-highlight {
  --tint: var(--highlight);
}
.tint-success {
  --tint: var(--success);
}
.tint-danger {
  --tint: var(--danger);
}

.icon {
  display: inline-flex;
  flex: none;
}
.icon svg {
  width: 1.25em;
  height: 1.25em;
}
.icon-circle {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--tint) 13%, transparent);
  color: var(--tint);
}
.icon-circle.large {
  width: 92px;
  height: 92px;
  margin-bottom: 32px;
  outline: 1px solid var(--border);
  outline-offset: 24px;
  font-size: 32px;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  background: var(--avatar);
  color: var(--background);
  font-size: 13px;
  font-weight: 600;
  object-fit: cover;
}

/* Generated artwork: a gradient, rings and a disc. A variant class sets the colours. */
.artwork {
  position: relative;
  overflow: hidden;
  border-radius: 20px;
  background:
    repeating-radial-gradient(
      circle at 72% 30%,
      transparent 0 13px,
      rgb(255 255 255 / 13%) 13.5px 14px,
      transparent 14.5px
    ),
    linear-gradient(135deg, var(--artwork-start), var(--artwork-end));
}
.artwork::before {
  content: '';
  position: absolute;
  top: 30%;
  left: 72%;
  height: 34%;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--artwork-disc);
  transform: translate(-50%, -50%);
}
.variant-0,
.accent-violet {
  --avatar: var(--primary-text);
  --artwork-start: #b552d6;
  --artwork-end: #3a0ca8;
  --artwork-disc: var(--highlight);
}
.variant-1,
.accent-teal {
  --avatar: var(--accent);
  --artwork-start: #03b5a6;
  --artwork-end: #14306e;
  --artwork-disc: var(--text);
}
.variant-2,
.accent-pink {
  --avatar: var(--pink);
  --artwork-start: #f8629a;
  --artwork-end: #6b1a52;
  --artwork-disc: var(--highlight);
}
.variant-3,
.accent-blue {
  --avatar: var(--blue);
  --artwork-start: #4a90f0;
  --artwork-end: #251a78;
  --artwork-disc: var(--success);
}
.variant-4,
.accent-gold {
  --avatar: var(--highlight);
  --artwork-start: #ee8a3c;
  --artwork-end: #7a1c48;
  --artwork-disc: var(--text);
}
