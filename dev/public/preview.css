:root {
  color-scheme: light dark;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
html {
  overflow: hidden;
}
#root {
  display: flex;
  overflow: hidden;
}

.preview {
  color: var(--text);
  font:
    14px/20px Onest_500Medium,
    sans-serif;
}
.preview * {
  box-sizing: border-box;
}
.preview :is(h2, h3, p, ul, fieldset, legend) {
  margin: 0;
  padding: 0;
  border: 0;
}
.preview h2 {
  font:
    24px/30px Onest_700Bold,
    sans-serif;
}
.preview :is(h3, legend) {
  margin-bottom: 8px;
  font:
    16px/22px Onest_600SemiBold,
    sans-serif;
}
.preview :is(p, small) {
  display: block;
  color: var(--textMuted);
  font-size: 14px;
}
.preview .options {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.preview p + .options {
  margin-top: 8px;
}
.preview button {
  min-height: 40px;
  padding: 0 11px;
  border: 1px solid var(--outline);
  border-radius: 20px;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.preview button:hover {
  background: var(--surfaceRaised);
}
.preview button[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}
.preview ul {
  display: grid;
  gap: 6px;
  list-style: none;
}
.preview .reminder {
  width: 100%;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: var(--surfaceRaised);
  text-align: left;
}
.preview dialog {
  width: 330px;
  padding: 20px;
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--surface);
  color: inherit;
}
.preview dialog form {
  display: grid;
  gap: 16px;
}
.preview dialog::backdrop {
  background: var(--scrim);
}

@media (min-width: 900px) {
  html {
    display: grid;
    place-items: center;
    background: light-dark(#dde2e9, #31363e);
  }

  /* The transform makes the body the containing block of dialogs, which have fixed position. */
  body {
    width: 390px;
    height: min(844px, 100vh - 40px);
    transform: translateX(-200px);
  }
  body::after {
    content: '';
    position: absolute;
    inset: -12px;
    z-index: 10000;
    border: 12px solid #000;
    border-radius: 36px;
    pointer-events: none;
  }

  .preview aside {
    position: absolute;
    top: -12px;
    left: calc(100% + 44px);
    display: grid;
    align-content: start;
    gap: 20px;
    width: 368px;
    max-height: calc(100% + 24px);
    padding: 20px;
    overflow-y: auto;
    border-radius: 24px;
    background: var(--surface);
  }
}
