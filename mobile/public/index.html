<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Turn an English word list into cards and review them to mastery." />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: var(--card);
      }
      #root {
        display: flex;
        max-width: 30rem;
        margin: auto;
        background: var(--page);
        outline: 1px solid var(--rule);
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <main id="root"></main>
  </body>
</html>
