<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yamabiko Log preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/frame.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script>
      function removeFrameIfNarrow() {
        if (innerWidth <= 700) location.replace('/')
      }
      addEventListener('resize', removeFrameIfNarrow)
      removeFrameIfNarrow()
    </script>
  </head>
  <body>
    <iframe title="Yamabiko Log" src="/"></iframe>
    <aside>
      <header>
        <h1>Dev controls</h1>
        <select aria-label="Screen size">
          <option value="phone">Phone, 390 dp</option>
          <option value="small">Small phone, 320 dp</option>
          <option value="tablet">Tablet, 820 dp</option>
        </select>
      </header>
      <div id="controls"></div>
    </aside>
  </body>
</html>
