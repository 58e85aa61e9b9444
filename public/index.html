<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#2563eb" />
    <link rel="manifest" href="/app.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>Stayswept</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A spinner, until the app has loaded. */
      #root:empty::before {
        content: '';
        width: 28px;
        height: 28px;
        margin: auto;
        border: 4px solid #2563eb33;
        border-top-color: #2563eb;
        border-radius: 50%;
        animation: turn 0.8s linear infinite;
      }
      @keyframes turn {
        to {
          rotate: 1turn;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Stayswept needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
