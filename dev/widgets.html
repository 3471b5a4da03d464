<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sheaf widgets</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="gallery"></div>
    <script type="module" src="./widgets/main.tsx"></script>
  </body>
</html>
