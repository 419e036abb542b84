<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rondel</title>
    <link rel="icon" href="/logo.svg" />
    <script type="module" src="/src/main.tsx"></script>
  </head>
  <body></body>
</html>
