<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Sandiq</title>
    <script>
      // A window with room for the controls shows the app in a frame beside them.
      if (self === top && !opener && innerWidth >= 800 && innerHeight >= 500) {
        location.replace(`/dev/#${location.pathname}${location.search}`);
      }
    </script>
    <link rel="icon" href="/dev/icon.svg" />
    <link rel="stylesheet" href="/system.css" />
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
