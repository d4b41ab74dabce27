.artwork img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}
.cover {
  aspect-ratio: 6 / 5;
}
/* Cover art is square, and often has lettering near its edges. */
.cover:has(img) {
  aspect-ratio: 1;
}

.thumbnail {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: 12px;
}
.seller {
  width: fit-content;
  min-height: 44px;
  font-size: 14px;
}
.launch {
  gap: 8px;
  padding-bottom: 0;
}
.launch + .site-footer {
  display: none;
}

.launch-body {
  flex: 1;
}
.launch-block {
  margin-top: 12px;
}
.launch-block > img {
  border-radius: 20px;
}
.launch-links {
  display: flex;
  flex-wrap: wrap;
  column-gap: 20px;
}
/* On a phone the offer stays at the bottom of the screen. */
.offer {
  position: sticky;
  bottom: 0;
  z-index: 1;
  order: 1;
  margin: auto -20px 0;
  padding: 16px 20px max(20px, env(safe-area-inset-bottom));
  border-radius: 24px 24px 0 0;
  background: var(--surface-raised);
  box-shadow: 0 -12px 32px rgb(0 0 0 / 45%);
}
.price {
  font-size: 22px;
  font-variant-numeric: tabular-nums;
}

.stepper {
  display: flex;
}
.stepper > * {
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-align: center;
}
.stepper button {
  touch-action: manipulation;
  display: grid;
  place-items: center;
  background: var(--border);
  cursor: pointer;
}
.stepper input {
  background: none;
  appearance: textfield;
}
.stepper input::-webkit-inner-spin-button {
  appearance: none;
}

.item-list {
  padding-block: 4px;
}
.item-list > div {
  padding-block: 12px;
}
.item-list > div + div {
  border-top: 1px solid var(--border);
}
.item-list dt {
  font-weight: 600;
}
.item-list:is(.lineup, .questions) dd {
  color: var(--text-muted);
  font-size: 14px;
}
.item-list:is(.schedule, .totals) > div {
  display: flex;
  align-items: baseline;
  gap: 12px;
}
.schedule dt {
  flex: 0 0 84px;
  color: var(--accent);
  font-variant-numeric: tabular-nums;
}
.totals dt {
  flex: none;
  margin-right: auto;
  color: var(--text-muted);
  font-weight: 400;
}
.totals dd {
  text-align: right;
}

.video {
  width: 100%;
  border-radius: 12px;
}
.ticket {
  align-items: center;
}
.qr-code svg {
  display: block;
  max-width: 100%;
  width: 232px;
  border-radius: 16px;
}

@media (min-width: 860px) {
  .launch {
    display: grid;
    grid-template-columns: 400px minmax(0, 1fr);
    align-items: start;
    gap: 48px;
    max-width: 1040px;
    padding-top: 56px;
  }
  .launch + .site-footer {
    display: block;
  }
  .launch > .cover {
    position: sticky;
    top: 56px;
  }
  .offer {
    position: static;
    order: 0;
    margin: 8px 0;
    border-radius: 24px;
    box-shadow: none;
  }
}
