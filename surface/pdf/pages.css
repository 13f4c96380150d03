/* A screen out of view lies under the one in view, so that it is ready and a selection can run on from it. */
.pdf.screen:not(.current, [data-turning]) {
  visibility: visible;
}
.pdf.screen {
  outline: none;
  /* Each has a layer of its own, so that a turn has nothing to paint. */
  will-change: transform;
}
/* Hundreds of spans slow every frame, so only the page being read has its text drawn, once it is in view. */
.pdf.screen:not(.read) .pdf-text {
  content-visibility: hidden;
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

/* The names below are those that pdf.js gives its text layer. */
.pdf-text {
  --scale-round-x: 1px;
  --scale-round-y: 1px;
  position: absolute;
  line-height: 1;
  transform-origin: 0 0;
}
.pdf-text[data-main-rotation='90'] {
  transform: rotate(90deg) translateY(-100%);
}
.pdf-text[data-main-rotation='180'] {
  transform: rotate(180deg) translate(-100%, -100%);
}
.pdf-text[data-main-rotation='270'] {
  transform: rotate(270deg) translateX(-100%);
}
.pdf-text > * {
  position: absolute;
  color: transparent;
  white-space: pre;
  cursor: text;
  font-size: calc(var(--total-scale-factor) * var(--min-font-size, 1) * var(--font-height, 0));
  transform: rotate(var(--rotate, 0deg)) scaleX(var(--scale-x, 1)) scale(calc(1 / var(--min-font-size, 1)));
  transform-origin: 0 0;
  -webkit-user-select: text;
  user-select: text;
}
.pdf-text ::selection {
  background: #e08a4e55;
}
.pdf-text br::selection {
  background: none;
}
