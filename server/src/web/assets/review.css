.review {
  max-width: 720px;
  padding-top: clamp(20px, 6vw, 56px);
}
.review-header {
  display: flex;
  align-items: center;
  gap: 16px;
}
.review-header .artwork {
  flex: none;
  width: clamp(80px, 22vw, 128px);
  aspect-ratio: 1;
}
.review-header .row-text {
  gap: 6px;
}
.review-header h1 {
  font-size: clamp(20px, 4vw, 32px);
}
.review-media {
  width: 100%;
  max-height: 70vh;
  border-radius: 20px;
  background: var(--surface);
  object-fit: contain;
}

.review-comments {
  padding-block: 0;
  font-size: 15px;
}
.review-comments li {
  padding-block: 12px;
}
.review-comments li + li {
  border-top: 1px solid var(--border);
}
.review-time {
  flex: none;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  font: inherit;
  cursor: pointer;
}

.review-fields {
  display: flex;
  gap: 12px;
}
.review-fields > * {
  flex: 1;
  white-space: nowrap;
}
.review-time-field {
  flex: 0 0 96px;
}
