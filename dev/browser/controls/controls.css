.preview {
  --page: #dcdce6;
  --panel: #fff;
  --control: #ececf3;
  --text: #15152b;
  --secondary-text: #4f5068;
  --accent: #3f3dbb;
  color: var(--text);
  color-scheme: light dark;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .preview {
    --page: #252537;
    --panel: #191926;
    --control: #2b2b3e;
    --text: #f3f3fa;
    --secondary-text: #bdbed3;
    --accent: #b1b4ff;
  }
}

.preview-page {
  position: fixed;
  inset: 0;
  display: flex;
  background: var(--page);
}

.preview-stage {
  position: relative;
  flex: 1;
}

.preview-stage iframe {
  position: absolute;
  top: 50%;
  left: 50%;
  translate: -50% -50%;
  border: 10px solid #05050a;
  border-radius: 44px;
  box-shadow: 0 24px 60px #15152b40;
}

.preview-handle {
  position: fixed;
  top: 45%;
  left: 0;
  width: 8px;
  height: 56px;
  padding: 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #8888a066;
  cursor: pointer;
}

.preview-drawer {
  position: fixed;
  inset: 0 auto 0 0;
  width: 300px;
  box-shadow: 0 0 40px #0006;
}

.preview-panel {
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  height: 100%;
  padding: 24px;
  overflow-y: auto;
  background: var(--panel);
}

.preview-panel h1 {
  margin: 0 0 4px;
  font-size: 18px;
}

.preview-panel h2 {
  margin: 16px 0 0;
  font-size: 14px;
}

.preview-panel p {
  margin: 0;
  color: var(--secondary-text);
  font-size: 13px;
}

.preview-panel a {
  color: var(--accent);
}

.preview-panel label,
.preview-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 6px;
}

.preview-row > * {
  flex: auto;
}

.preview-panel :is(button, select, input:not([type='checkbox'])) {
  min-width: 0;
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--control);
  color: inherit;
  font: inherit;
}

.preview-panel button {
  flex-shrink: 0;
  cursor: pointer;
}

.preview-panel button:is(:active, :disabled) {
  opacity: 0.5;
}

.preview-panel button[aria-pressed='true'] {
  background: var(--text);
  color: var(--panel);
}

.preview-panel [type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--accent);
}
