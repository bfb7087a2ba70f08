.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 32px;
  padding: 16px;
  overflow: auto;
  background: #dde2e0;
  color: #121817;
  font:
    14px/1.45 system-ui,
    sans-serif;
}

.preview iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #121817;
  border-radius: 40px;
  background: #fff;
}

.preview aside {
  display: grid;
  gap: 12px;
  width: 440px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}

.preview h1,
.preview p {
  margin: 0;
}

.preview section {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

.preview fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0;
  padding: 0;
  border: 0;
}

.preview legend {
  padding: 0 0 6px;
  font-weight: 700;
}

.preview button,
.preview select {
  min-width: 0;
  padding: 8px 12px;
  border: 0;
  border-radius: 18px;
  background: #f1f4f2;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.preview button[aria-pressed='true'] {
  background: #1a7f4f;
  color: #fff;
}

/* In a phone-sized window the app fills the screen, and the controls follow below it. */
@media (max-width: 480px) {
  .preview {
    padding: 0;
  }

  .preview iframe {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }

  .preview aside {
    max-height: none;
    padding: 0 16px 16px;
  }
}
