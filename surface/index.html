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
      .strip {
        position: absolute;
        overflow: auto;
        overflow-anchor: none;
        overscroll-behavior: none;
        scrollbar-width: none;
        touch-action: pan-x pan-y;
        outline: none;
      }
      .strip::-webkit-scrollbar {
        display: none;
      }
      .strip-sheet {
        display: flex;
        flex-direction: column;
        transform-origin: 0 0;
      }
      .strip.sideways .strip-sheet {
        flex-direction: row;
        width: max-content;
        height: 100%;
      }
      .strip-piece {
        position: relative;
        flex: none;
        overflow: clip;
      }
      .strip-piece:not(.placed) {
        visibility: hidden;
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
      dialog.excerpt {
        position: fixed;
        display: flex;
        flex-direction: column;
        box-sizing: border-box;
        padding: var(--insets);
        cursor: auto;
      }
      dialog.excerpt:not([open]) {
        visibility: hidden;
      }
      dialog.excerpt::backdrop {
        background: #0007;
      }
      dialog.excerpt > div {
        flex: auto;
        min-height: 0;
        margin-top: 22px;
        overflow: auto;
        overscroll-behavior: none;
        outline: none;
      }
      dialog.excerpt iframe {
        display: block;
        margin: auto;
        border: 0;
      }
      dialog.excerpt footer {
        display: flex;
        padding: 8px;
      }
      dialog.excerpt button {
        min-width: 44px;
        min-height: 44px;
        padding: 0 12px;
        border: 0;
        border-radius: 10px;
        background: none;
        color: var(--link);
        font:
          600 16px system-ui,
          sans-serif;
        cursor: pointer;
      }
      dialog.excerpt button:is(:hover, :active) {
        background: #8882;
      }
      dialog.excerpt button:last-child {
        margin-left: auto;
      }
      dialog.note {
        width: fit-content;
        height: fit-content;
        max-height: 80%;
        margin-bottom: 0;
        border-radius: 16px 16px 0 0;
        box-shadow: 0 0 0 1px #8884;
      }
      @media (min-width: 700px) and (min-height: 500px) {
        dialog.note {
          margin-bottom: auto;
          padding: 0;
          border-radius: 16px;
        }
      }
    </style>
  </head>
  <body>
    <script src="main.js"></script>
  </body>
</html>
