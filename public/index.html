<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* As dark as a phone's splash, until the app sets its own. */
        background-color: #15111d;
      }
      #root {
        display: flex;
      }
      /* The toast library sets its own pointer events inline. */
      #toasts * {
        pointer-events: none !important;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
