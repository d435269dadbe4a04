<!doctype html>
<html lang="en" class="panel-page">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Diandu</title>
    <link rel="stylesheet" href="views.css" />
    <script defer src="panel.js"></script>
  </head>
  <body></body>
</html>
