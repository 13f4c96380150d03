<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <!-- Books' frames inherit this policy. It lets nothing reach the network, and no frame navigate. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'self' file: 'wasm-unsafe-eval'; worker-src blob:; connect-src 'self' blob: file:; style-src 'unsafe-inline'; img-src blob: data:; font-src blob: data:; media-src blob: data:; form-action 'none'; base-uri 'none'"
    />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <title>Reading Focus Timer</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
        -webkit-text-size-adjust: none;
      }
      .stage,
      .screen,
      .fill {
        position: absolute;
        inset: 0;
      }
      .stage {
        overflow: clip;
        isolation: isolate;
        touch-action: none;
        -webkit-user-select: none;
        user-select: none;
      }
      .screen {
        background: var(--page);
        outline: none;
      }
      .screen.zoomed {
        overflow: auto;
        overscroll-behavior: none;
        scrollbar-width: none;
        touch-action: pan-x pan-y;
        clip-path: inset(var(--insets));
      }
      .screen.zoomed::before {
        content: '';
        display: block;
        width: calc(100% * var(--zoom));
        height: calc(100% * var(--zoom));
      }
      .screen iframe {
        position: absolute;
        border: 0;
        outline: none;
        transform-origin: 0 0;
      }
      .screen:not(.current, [data-turning]) {
        visibility: hidden;
      }
      .screen.current,
      .screen[data-turning] {
        z-index: 1;
      }
      .screen[data-turning='over'] {
        z-index: 2;
      }
      dialog {
        width: 100%;
        height: 100%;
        max-width: none;
        max-height: none;
        padding: 0;
        border: 0;
        outline: none;
        background: var(--page);
        cursor: zoom-out;
      }
      dialog img {
        display: block;
        object-fit: contain;
      }
    </style>
  </head>
  <body>
    <script src="main.js"></script>
  </body>
</html>
