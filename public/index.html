<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#f7f2e8" />
    <title>Reading Focus Timer</title>
    <link rel="stylesheet" href="/fonts/fonts.css" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon.svg" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        --paper: #f7f2e8;
        background: var(--paper);
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      @media (prefers-color-scheme: dark) {
        html {
          --paper: #151310;
        }
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #8884 transparent;
      }
      :where(:focus-visible) {
        outline: 2px solid var(--accent);
        outline-offset: 2px;
      }
      [data-seen-on-focus]:focus-visible,
      [data-seen-on-focus]:focus-visible > * {
        opacity: 1 !important;
        z-index: 1;
      }
      [tabindex='-1']:focus-visible,
      :is(input:not([type='range']), textarea):focus-visible,
      iframe:focus-visible {
        outline: none;
      }
      input[type='range'] {
        appearance: none;
        width: 100%;
        margin: 0;
        background: var(--track) center / 100% 4px no-repeat;
        cursor: pointer;
      }
      input[type='range']:disabled {
        opacity: 0.45;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 22px;
        height: 22px;
        border-radius: 50%;
        background: var(--thumb);
        box-shadow: 0 1px 3px #0005;
      }
      input[type='range']::-moz-range-thumb {
        width: 22px;
        height: 22px;
        border: 0;
        border-radius: 50%;
        background: var(--thumb);
      }
    </style>
  </head>
  <body>
    <noscript>Reading Focus Timer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
