.simulator-page,
.simulator-drawer {
  color-scheme: light dark;
  --page: light-dark(#dcd8d0, #2a2825);
  --card: light-dark(#ffffff, #131211);
  --line: light-dark(#e7e2da, #33302b);
  --text: light-dark(#1b1917, #f5f2ed);
  --muted: light-dark(#625c55, #b3aca2);
  --accent: light-dark(#b4491a, #f08a52);
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: var(--text);
}
.simulator-page {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 32px;
  background: var(--page);
}
.simulator-page > * {
  height: min(844px, 100vh - 48px);
}
.phone-frame {
  width: 390px;
  border: 8px solid #1b1917;
  border-radius: 32px;
  background: var(--card);
}
.simulator-page aside {
  width: 380px;
  overflow-y: auto;
  border-radius: 24px;
  background: var(--card);
}
.simulator-drawer summary {
  position: fixed;
  z-index: 10001;
  top: 30%;
  left: 0;
  width: 12px;
  height: 56px;
  border-radius: 0 8px 8px 0;
  background: var(--accent);
  list-style: none;
  opacity: 0.6;
  cursor: pointer;
}
.simulator-drawer aside {
  position: fixed;
  z-index: 10000;
  inset: 0;
  overflow-y: auto;
  background: var(--card);
}
.simulator-panel {
  padding: 20px;
}
.simulator-panel h1 {
  margin: 0 0 12px;
  font-size: 20px;
}
.simulator-panel h2 {
  margin: 0 0 8px;
  font-size: 14px;
}
.simulator-panel p {
  margin: 0 0 8px;
  color: var(--muted);
}
.simulator-panel section {
  padding: 12px 0;
  border-top: 1px solid var(--line);
}
.simulator-panel .control {
  display: grid;
  grid-template-columns: 96px 1fr;
  align-items: center;
  margin-bottom: 6px;
  color: var(--muted);
}
.simulator-panel .options {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.simulator-panel button,
.simulator-panel input[name] {
  padding: 4px 10px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: none;
  color: var(--text);
  font: inherit;
}
.simulator-panel input[name] {
  width: 150px;
}
.simulator-panel input {
  accent-color: var(--accent);
}
.simulator-panel button {
  cursor: pointer;
}
.simulator-panel button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--card);
}
.simulator-panel .toggle {
  display: inline-flex;
  gap: 4px;
  width: 50%;
  padding: 3px 0;
}
.simulator-panel article {
  display: grid;
  gap: 4px;
  margin-bottom: 8px;
}
.simulator-panel pre {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.simulator-panel img {
  max-width: 160px;
  border-radius: 8px;
}
