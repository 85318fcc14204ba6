html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
  background: #1f4788;
}
/* Kanji take their Japanese forms, also while the UI is in English. */
body {
  -webkit-locale: 'ja';
}
#message {
  margin: auto;
  padding: 32px;
  color: #fff;
  font:
    16px/1.5 Roboto,
    system-ui,
    sans-serif;
  text-align: center;
}

/* The bars lie over the app, as a phone's do. Their heights equal SAFE_AREA_INSETS in PreviewRoot.jsx. */
.status-bar,
.home-bar {
  position: fixed;
  inset-inline: 0;
  z-index: 10000;
  display: flex;
  align-items: center;
  pointer-events: none;
}
.status-bar {
  top: 0;
  justify-content: space-between;
  height: 32px;
  padding-inline: 26px;
  color: #fff;
  font:
    500 13px Roboto,
    system-ui,
    sans-serif;
}
.battery {
  width: 16px;
  height: 7px;
  border-radius: 2px;
  outline: 1px solid;
  outline-offset: 1px;
  background: currentcolor;
}
.home-bar {
  bottom: 0;
  justify-content: center;
  height: 20px;
}
.home-bar::after {
  content: '';
  width: 112px;
  height: 4px;
  border-radius: 2px;
  background: #79819a;
}
#controls-button {
  height: 24px;
  padding-inline: 12px;
  border: 0;
  border-radius: 12px;
  background: #0a0c11;
  color: inherit;
  font: inherit;
  font-size: 11px;
  cursor: pointer;
  pointer-events: auto;
}
#controls-popover {
  box-sizing: border-box;
  width: 100%;
  height: 100%;
  padding: 12px;
  border: 0;
  background: light-dark(#e7ebf4, #0a0c11);
}
#controls-popover > button {
  width: 100%;
  min-height: 44px;
  margin-bottom: 12px;
}
