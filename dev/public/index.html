<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Evenkeel preview</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #e9e4f0;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: auto;
        overflow: clip;
      }
      /* A hidden screen keeps its layout on a phone. In a browser, the navigator discards it. */
      [style*='display: none'][style*='z-index: -1'] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
