/* The values of the app's src/constants/theme.js. */
:root {
  --background: #0a0e17;
  --surface: #131a2a;
  --surface-raised: #1c2539;
  --border: rgb(255 255 255 / 8%);
  --border-strong: rgb(255 255 255 / 16%);
  --text: #f5f7fb;
  --text-muted: #9aa6bd;
  --primary: #6d28f5;
  --primary-text: #b79cff;
  --accent: #03dac6;
  --highlight: #ffd45e;
  --success: #69f0ae;
  --danger: #ff6b7a;
  --blue: #6cb1ff;
  --pink: #ff7aa8;
  --tint: var(--accent);
  color-scheme: dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    400 16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
.display {
  font-family: Montserrat, system-ui, sans-serif;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
h1 {
  font-size: clamp(28px, 4vw, 38px);
}
h1.long-title {
  font-size: clamp(20px, 6vw, 28px);
}

h2 {
  font-size: 20px;
}
h3 {
  font-size: 16px;
}
strong {
  color: var(--text);
  font-weight: 600;
}
a {
  color: var(--primary-text);
}
img {
  max-width: 100%;
}
:focus-visible {
  outline: 2px solid var(--primary-text);
  outline-offset: 2px;
}

.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 600px;
  margin-inline: auto;
  padding: 20px;
}
.narrow-page {
  max-width: 480px;
  padding-top: clamp(20px, 5vw, 56px);
}

.form-page,
.message {
  justify-content: center;
  max-width: 440px;
}
.message {
  align-items: center;
  text-align: center;
}
body:has(.form-page, .message) {
  background: radial-gradient(90% 45% at 80% 0, rgb(109 40 245 / 38%), transparent) no-repeat
    var(--background);
}
.glow {
  background: radial-gradient(
      120% 560px at 50% 0,
      color-mix(in srgb, var(--artwork-end) 60%, transparent),
      transparent
    )
    no-repeat var(--background);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.muted {
  color: var(--text-muted);
}
.small {
  font-size: 13px;
}
.overline {
  color: var(--text-muted);
  font-family: inherit;
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.prose {
  white-space: pre-wrap;
}

.site-footer {
  padding: 20px;
  text-align: center;
}
.site-footer a {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  color: var(--text-muted);
  font-size: 13px;
  font-weight: 600;
  text-decoration: none;
}
.site-footer img {
  border-radius: 6px;
}
