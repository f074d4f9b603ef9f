<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Ashinami</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"><p class="bundling-notice">Building the preview…</p></div>
    <script defer src="/dev/main.bundle?platform=web"></script>
  </body>
</html>
