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
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
