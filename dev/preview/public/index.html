<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Yamabiko Log</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script>
      // Dialogs and menus measure the window, so a wide window shows this page in a phone-sized iframe.
      if (window === top && innerWidth > 700 && location.search !== '?frame=off') location.replace('/frame.html')
    </script>
    <script
      defer
      src="/dev/preview/index.bundle?platform=web"
      onerror="document.getElementById('message').textContent = 'The app did not build. The terminal shows why.'"
    ></script>
  </head>
  <body>
    <div id="root"><p id="message">Loading the preview…</p></div>
    <div id="system-bars">
      <div class="status-bar">
        <span aria-hidden="true">9:41</span>
        <button id="controls-button" popovertarget="controls-popover" hidden>Dev controls</button>
        <span class="battery"></span>
      </div>
      <div class="home-bar"></div>
      <aside id="controls-popover" popover>
        <button popovertarget="controls-popover" popovertargetaction="hide">Return to the app</button>
        <div id="controls"></div>
      </aside>
    </div>
  </body>
</html>
