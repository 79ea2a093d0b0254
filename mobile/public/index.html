<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1C1C14" media="(prefers-color-scheme: dark)" />
    <title>Fivefold</title>
    <link rel="icon" href="/mark.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root > img {
        margin: auto;
      }
      /* Boxes and words lay out as React Native's View and Text do. :where lets any class override. */
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      /* Contained, so that a change within a screen lays out nothing around it. */
      .curtain {
        position: absolute;
        inset: 0;
        contain: strict;
        /* Not inherited, or each change of tab would restyle two whole screens. */
        pointer-events: auto;
      }
      .curtain.closed {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .curtain.closed {
          display: none;
        }
      }
      main {
        padding: env(safe-area-inset-top) env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      /* Always a layer: becoming one when it is dimmed would lay the screen out again. */
      .tappable {
        isolation: isolate;
        text-align: start;
        user-select: none;
        touch-action: manipulation;
      }
      .tappable:active {
        opacity: 0.7;
      }
      .tappable[aria-disabled='true'] {
        cursor: default;
      }
      @media (hover: hover) {
        .tappable:hover {
          filter: brightness(0.97);
        }
      }
      :where(.words) {
        max-width: 100%;
        min-width: 0;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :focus-visible {
        outline: 3px solid var(--ink);
        outline-offset: 2px;
      }
      /* A field shows focus on its own frame. A dialog takes it only to be read out. */
      :is(input, textarea, [tabindex='-1']:not([role='radio'])):focus-visible {
        outline: none;
      }
      * {
        scrollbar-width: thin;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition-duration: 0s !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Fivefold needs JavaScript. Turn it on, then load this page again.</noscript>
    <div id="root">
      <img src="/mark.svg" alt="Fivefold is loading" width="96" height="96" fetchpriority="high" />
    </div>
  </body>
</html>
