<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        color-scheme: light dark;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring around a text input. */
      input,
      textarea {
        outline: none;
      }
      ::selection {
        background: #8f8b7e55;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
