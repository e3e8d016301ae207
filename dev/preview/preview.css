@font-face {
  font-family: 'SpaceGrotesk-Bold';
  src: url('../../assets/fonts/SpaceGrotesk-Bold.ttf');
}

@font-face {
  font-family: 'Inter-Regular';
  src: url('../../assets/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: 'Inter-SemiBold';
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}

* {
  scrollbar-width: none;
}

/* A native input has no intrinsic width, and neither it nor a sheet's backdrop has a focus ring. */
input,
textarea {
  min-width: 0;
}

input,
textarea,
[aria-hidden='true'] {
  outline: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  background: #090c20;
  color: #f4f6ff;
  color-scheme: dark;
  font-family: 'Inter-Regular';
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

.system-bar {
  position: fixed;
  z-index: 10000;
  inset-inline: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 0 8%;
  font: 14px 'Inter-SemiBold';
  pointer-events: none;
}

.status-bar {
  top: 0;
}

.home-bar {
  bottom: calc(100% - 100dvh);
}

.status-icons {
  display: flex;
  align-items: center;
  gap: 6px;
}

.home-indicator {
  width: 134px;
  height: 5px;
  margin: auto auto 8px;
  border-radius: 3px;
  background: #f4f6ff66;
}

/* `contain` makes a Modal, whose position is fixed, end at the keyboard too. */
body:has(.keyboard) {
  --keyboard-height: 260px;
  height: calc(100% - var(--keyboard-height));
  contain: layout;

  @media (width >= 390px) {
    --keyboard-height: 336px;
  }

  @media (width >= 430px) {
    --keyboard-height: 346px;
  }
}

.keyboard {
  position: fixed;
  top: 100%;
  inset-inline: 0;
  display: grid;
  place-items: center;
  height: var(--keyboard-height);
  background: #2b2b30;
  color: #77777f;
}

.desktop {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 4vw;
  background: #20223a;
}

.desktop iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 8px solid #05060f;
  border-radius: 52px;
}

.controls {
  width: 340px;
  max-height: 100vh;
  overflow-y: auto;
}

.controls h1 {
  font: 22px 'SpaceGrotesk-Bold';
}

.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 0 0 14px;
  padding: 8px 0 0;
  border: 0;
}

.controls legend {
  padding: 0;
  color: #a3abd1;
  font-size: 13px;
}

.controls button,
.controls select {
  padding: 9px 12px;
  border: 0;
  border-radius: 10px;
  background: #343963;
  color: inherit;
  font: 13px 'Inter-SemiBold';
  cursor: pointer;
}

.controls :is(button, select):hover {
  background: #434a80;
}

.controls button:active {
  opacity: 0.7;
}

.controls select {
  width: 100%;
}

.controls output {
  display: block;
  min-height: 48px;
  color: #5eead4;
  font-size: 13px;
}
