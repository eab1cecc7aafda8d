<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Becoming</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #000;
        color-scheme: dark;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      div:has(> [role='switch']) > div:nth-child(2) {
        background: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
