/* A screen out of view lies under the one in view, so that it is ready and a selection can run on from it. */
.pdf.screen:not(.current, [data-turning]) {
  visibility: visible;
}
.pdf.screen {
  outline: none;
  /* Each has a layer of its own, so that a turn has nothing to paint. */
  will-change: transform;
}
/* Hundreds of spans slow every frame, so only the page being read has its text laid out. */
.pdf.screen:not(.with-text) .pdf-text {
  content-visibility: hidden;
}
@supports not (content-visibility: hidden) {
  .pdf.screen:not(.with-text) .pdf-text {
    display: none;
  }
}
/* It has nothing to show but a selection, and is otherwise spared the painting. iOS gives unpainted text no handles. */
@supports not (-webkit-touch-callout: none) {
  :root:not(.selecting) .pdf-text {
    opacity: 0;
  }
}
.pdf-window {
  position: absolute;
  overflow: hidden;
  touch-action: none;
  overscroll-behavior: none;
  overflow-anchor: none;
  scrollbar-width: thin;
  scrollbar-color: #8886 transparent;
  outline: none;
}
.pdf-window.pans {
  overflow: auto;
  touch-action: pan-x pan-y;
}
.pdf-sheet {
  position: relative;
}
.pdf-page {
  position: absolute;
  overflow: clip;
  isolation: isolate;
}
.pdf-page > canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
.pdf-whole {
  position: absolute;
}
.pdf-whole > a {
  position: absolute;
  z-index: 2;
}

.pdf-message {
  position: absolute;
  inset: 40% 10% auto;
  z-index: 3;
  margin: 0;
  padding: 12px;
  background: var(--page);
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
}

/* Its lengths are in points of the page, and it is scaled as a whole. */
.pdf-text {
  position: absolute;
  transform: scale(var(--pixels-per-point));
  transform-origin: 0 0;
  font-kerning: none;
  font-variant-ligatures: none;
}
.pdf-text > * {
  margin: 0;
  font: inherit;
}
.pdf-text span {
  position: absolute;
  color: transparent;
  white-space: pre;
  cursor: text;
  transform-origin: 0 0;
  -webkit-user-select: text;
  user-select: text;
}
.pdf-text ::selection {
  background: #e08a4e55;
}
