<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Chat with people who see what you see." />
    <meta name="theme-color" content="#080c2a" />
    <meta name="color-scheme" content="dark" />
    <title>Samesky</title>
    <link rel="icon" href="/favicon.png" sizes="48x48" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="preload" href="/fonts/Inter-Regular.woff2" as="font" type="font/woff2" crossorigin />
    <link
      rel="preload"
      href="/fonts/Inter-SemiBold.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <link rel="preload" href="/fonts/Manrope-Bold.woff2" as="font" type="font/woff2" crossorigin />
    <link
      rel="preload"
      href="/fonts/Manrope-ExtraBold.woff2"
      as="font"
      type="font/woff2"
      crossorigin
    />
    <link rel="preload" href="/fonts/MaterialIcons.woff2" as="font" type="font/woff2" crossorigin />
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
