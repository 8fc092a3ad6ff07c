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
