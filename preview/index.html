<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Room Quote</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #64748b;
        color-scheme: light dark;
      }
      /* The transform keeps modals, which are fixed to the window, within the phone's width. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto !important;
        overflow: hidden;
        transform: translateZ(0);
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./browser/main.tsx"></script>
  </body>
</html>
