/* Styles the plain elements that the components in ../controls render. */
aside {
  color-scheme: light dark;
  color: light-dark(#1a1c22, #e4e6ee);
  font:
    13px/1.4 Roboto,
    system-ui,
    sans-serif;
  & #controls {
    display: grid;
    gap: 8px;
  }
  & fieldset {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    min-width: 0;
    margin: 0;
    padding: 12px;
    border: 0;
    border-radius: 12px;
    background: light-dark(#fff, #191d26);
  }
  & legend {
    float: left;
    width: 100%;
    padding: 0;
    color: light-dark(#1f4788, #adc6ff);
    font-weight: 700;
  }
  & label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    width: 100%;
  }
  & p,
  & ul {
    width: 100%;
    margin: 0;
    color: light-dark(#50566a, #aab1c4);
    overflow-wrap: anywhere;
  }
  & button,
  & select,
  & input:not([type='checkbox'], [type='radio']) {
    box-sizing: border-box;
    min-width: 0;
    min-height: 30px;
    padding-inline: 10px;
    border: 1px solid light-dark(#c3c9d9, #434b5f);
    border-radius: 8px;
    background: light-dark(#f5f7fb, #242a37);
    color: inherit;
    font: inherit;
  }
  & button:enabled {
    cursor: pointer;
  }
  & button:disabled {
    opacity: 0.5;
  }
}
