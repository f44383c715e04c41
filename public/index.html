<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Chat with people who see what you see." />
    <meta name="theme-color" content="#080c2a" />
    <meta name="color-scheme" content="dark" />
    <title>Samesky</title>
    <link rel="icon" href="/favicon.png" sizes="48x48" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #080c2a;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Samesky needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
