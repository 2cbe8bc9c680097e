#root {
  background: #14172a;
}

#root * {
  scrollbar-width: none;
}

/* Text fields draw their own focus border. */
.phone input,
.phone textarea {
  outline: none;
}

.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}

.panel {
  display: none;
}

@media (min-width: 820px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 40px;
  }

  .phone {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px);
    border: 8px solid #05060d;
    border-radius: 36px;
    box-shadow:
      0 0 0 1px #2e3454,
      0 24px 80px #0008;
  }

  .panel {
    display: block;
    width: 340px;
    max-height: min(844px, 100vh - 40px);
    overflow-y: auto;
    color: #a6abc6;
    font:
      14px/1.5 Manrope_500Medium,
      sans-serif;
  }

  .panel :is(h1, h2) {
    margin: 20px 0 6px;
    color: #f5f2ec;
    font:
      15px Manrope_700Bold,
      sans-serif;
  }

  .panel h1 {
    font-size: 22px;
  }

  .panel :is(select, button) {
    padding: 10px 12px;
    border: 1px solid #2e3454;
    border-radius: 10px;
    background: #242944;
    color: #f5f2ec;
    font: inherit;
  }

  .panel select {
    width: 100%;
  }
}

/* react-native-web draws a small teal switch; these rules give it the size and thumb of a phone's. */
.phone div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}
.phone div:has(> input[role='switch']:disabled) {
  opacity: 0.45;
}
.phone div:has(> input[role='switch']) > :first-child {
  height: 100%;
  border-radius: 16px !important;
}
.phone div:has(> input[role='switch']) > :nth-child(2) {
  left: 2px;
  width: 27px !important;
  height: 27px !important;
  margin: 2px 0 0 !important;
  background: #fff !important;
}
.phone div:has(> input[role='switch']:checked) > :nth-child(2) {
  left: 22px;
}

/* A covered screen keeps its layout, as on a phone. Under `display: none` rows measure 0, so a list mounts them all. */
.phone div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
