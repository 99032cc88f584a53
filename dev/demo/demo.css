body:has(.desk) {
  color-scheme: light dark;
  --ink: light-dark(#1c1c1e, #f5f5f7);
  --quiet: light-dark(#50535b, #b9bcc8);
  --desk: light-dark(#e7e9ee, #08090c);
  --card: light-dark(#fff, #1e2028);
  --key: light-dark(#eef0f3, #30333e);
  --phone-width: min(390px, 100vw);
  --phone-height: min(844px, 100vh - 48px);
  --phone-left: max(20px, 50vw - 460px);
}

.desk {
  position: relative;
  flex: 1;
  overflow: hidden auto;
  background: var(--desk);
  color: var(--ink);
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
}

/* The app's modals are added to the body, so they are fitted to the phone's screen as well. */
.phone,
body:has(.desk) > div:has([aria-modal]) {
  position: fixed;
  top: 24px;
  left: var(--phone-left);
  width: var(--phone-width);
  height: var(--phone-height);
  border-radius: 40px;
  contain: paint;
}

.phone {
  display: flex;
  background: var(--card);
  box-shadow:
    0 0 0 9px #24252b,
    0 24px 60px #0005;
}

.phone time {
  position: absolute;
  inset: 9px 0 auto;
  text-align: center;
  font-size: 14px;
  font-weight: 600;
  pointer-events: none;
}

.closed {
  margin: auto;
  padding: 40px;
  text-align: center;
}

.panel {
  display: grid;
  gap: 12px;
  max-width: 490px;
  margin-left: calc(var(--phone-left) + var(--phone-width) + 28px);
  padding: 16px 12px 24px;
}

.panel h1 {
  margin: 0;
  font:
    52px/1 Karantina,
    sans-serif;
  text-transform: uppercase;
}

.panel h2 {
  margin: 0;
  font-size: 17px;
}

.panel p {
  margin: 0;
  color: var(--quiet);
}

.panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 20px;
  background: var(--card);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}

.row > :is(span, label) {
  width: 88px;
  color: var(--quiet);
}

:is(.panel, .closed) :is(button, input) {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--key);
  color: inherit;
  font: inherit;
  font-weight: 600;
}

.panel input {
  width: 72px;
}

:is(.panel, .closed) button {
  cursor: pointer;
}

:is(.panel, .closed) button:active {
  opacity: 0.6;
}

.panel button[aria-pressed='true'] {
  background: #fff79a;
  color: #1c1c1e;
}

.panel button.main,
.desk .closed button {
  background: #5effae;
  color: #1c1c1e;
}

@media (width < 760px) {
  body:has(.desk) {
    --phone-left: calc(50vw - var(--phone-width) / 2);
  }

  .phone {
    position: absolute;
  }

  .panel {
    margin: calc(var(--phone-height) + 36px) auto 0;
  }
}

.ad {
  position: absolute;
  inset: 0;
  display: flex;
  background: var(--card);
}

.panel output {
  font-family: SpaceMono, monospace;
  user-select: all;
}

.wallpaper {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px 12px;
  padding: 16px;
  overflow: hidden;
  border-radius: 14px;
  background: linear-gradient(160deg, #46527a, #343c5c);
  line-height: 1.2;
}

.wallpaper * {
  box-sizing: border-box;
}
