.control-panel-page {
  color-scheme: light dark;
  display: flex;
  flex: 1;
  align-items: flex-start;
  gap: 32px;
  padding: 24px 32px;
  overflow: auto;
  background: light-dark(#e9ecea, #151816);
  color: light-dark(#1b1b1b, #e3e9e4);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.control-panel-page iframe {
  position: sticky;
  top: 0;
  flex: none;
  border: 8px solid #222724;
  border-radius: 28px;
}

.control-panel-page main {
  flex: 1;
  columns: 380px;
  column-gap: 16px;
}

.control-panel-page header {
  column-span: all;
  margin-bottom: 16px;
}

.control-panel-page section {
  margin-bottom: 16px;
  padding: 12px 16px;
  border-radius: 12px;
  background: light-dark(#ffffff, #212623);
  break-inside: avoid;
}

.control-panel-page :is(h1, h2, p, ul) {
  margin: 0;
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
}

.control-panel-page h1 {
  font-size: 22px;
}

.control-panel-page h2 {
  margin-bottom: 4px;
  font-size: 15px;
}

.control-panel-page p {
  color: light-dark(#56615a, #a3b1a7);
}

.control-panel-page strong {
  font:
    bold 18px ui-monospace,
    monospace;
  user-select: all;
}

.control-panel-page img {
  height: 64px;
  border-radius: 6px;
}

.control-panel-page .row {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  align-items: baseline;
  gap: 8px;
  padding: 4px 0;
}

.control-panel-page .options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.control-panel-page .options > * {
  padding: 5px 10px;
  border: 1px solid light-dark(#c5cec7, #465049);
  border-radius: 6px;
  background: none;
  color: inherit;
  font: inherit;
}

.control-panel-page .options input {
  flex: 1;
  width: 0;
}

.control-panel-page .options button {
  cursor: pointer;
}

.control-panel-page .options [aria-pressed='true'] {
  border-color: #2e7d32;
  background: #2e7d32;
  color: #ffffff;
}
