.studio-body {
  --tint: var(--avatar);
  --accent: var(--avatar);
}

.font-inter h2 {
  font-family: Inter, system-ui, sans-serif;
}

.font-lora h2 {
  font-family: Lora, Georgia, serif;
}

.font-courierPrime h2 {
  font-family: 'Courier Prime', monospace;
}

.font-caveat h2 {
  font-family: Caveat, cursive;
  font-size-adjust: 0.5;
  letter-spacing: 0;
}

.studio {
  max-width: 820px;
}

.studio .launch-links {
  justify-content: center;
}

.studio h1 {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
  font-size: 16px;
}

.studio-header .small {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.studio .avatar {
  width: 44px;
  height: 44px;
  font-size: 17px;
}

.studio-header > :is(form, .button) {
  flex: none;
}

.studio-header .button {
  min-height: 44px;
  padding-inline: 20px;
}

.button.follow {
  background: var(--tint);
  color: var(--background);
}

.studio a.card {
  transition: border-color 120ms;
}

.studio a.card:hover {
  border-color: var(--tint);
}

.studio a.card > .icon {
  color: var(--text-muted);
}

.banner {
  display: flex;
  align-items: flex-end;
  min-height: clamp(300px, 50vw, 400px);
  border-radius: 24px;
}

.banner-text {
  position: relative;
  display: grid;
  flex: 1;
  gap: 6px;
  padding: 72px clamp(20px, 4vw, 36px) clamp(20px, 4vw, 32px);
  background: linear-gradient(transparent, rgb(10 14 23 / 62%) 72px, rgb(10 14 23 / 78%));
}

.banner h2 {
  font-size: clamp(24px, 8vw, 56px);
  line-height: 1.1;
}

.banner .long-title {
  font-size: clamp(20px, 5vw, 36px);
}

.block-title {
  margin-top: 12px;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
}

.tiles > * {
  flex: 1 1 300px;
}

.product,
.social {
  padding: 12px 16px 12px 12px;
}

.product .thumbnail {
  width: min(88px, 22vw);
  height: min(88px, 22vw);
}

.product .chip {
  margin-top: 6px;
  font-size: 13px;
}

.circle {
  align-items: center;
  padding: 28px 20px;
  background: linear-gradient(
      160deg,
      color-mix(in srgb, var(--tint) 12%, transparent),
      transparent 70%
    )
    var(--surface);
  text-align: center;
}

.circle p {
  max-width: 46ch;
}

.credit {
  align-self: center;
  width: min(100%, 350px);
  margin-top: 12px;
  padding-block: 12px;
}
