<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* The app's own background, so that the page does not flash while the script loads. */
      body {
        margin: 0;
        overflow: hidden;
        text-underline-offset: 0.3em;
        background: light-dark(#f7f5f0, #111614);
      }
      /* The splash screen. The app's opaque pages cover it, and screen readers skip it. */
      body::before {
        content: 'Home Basis' / '';
        position: fixed;
        inset: 0;
        z-index: -1;
        display: grid;
        place-content: center;
        color: light-dark(#14594a, #8ad5bd);
        font:
          600 1.25rem -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Home Cost Basis Tracker needs JavaScript. Turn it on in your browser’s settings, then reload.</noscript>
    <div id="root"></div>
  </body>
</html>
