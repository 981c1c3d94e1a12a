<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Signover</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
      }

      @media (min-width: 900px) {
        html {
          display: grid;
          place-items: center;
          background: #23253a;
        }
        body {
          width: 390px;
          height: min(844px, 100vh);
          overflow: visible;
          /* Makes the body the containing block of modals, which have position: fixed. */
          transform: translateZ(0);
        }
        #root {
          overflow: hidden;
        }
        #dev-controls {
          position: absolute;
          top: 0;
          left: calc(100% + 32px);
          display: grid;
          gap: 16px;
          width: 200px;
          color: #e2e8f0;
          color-scheme: dark;
          font: 14px system-ui;
        }
        #dev-controls :is(select, button) {
          padding: 6px;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
