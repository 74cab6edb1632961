<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Thereby</title>
    <link rel="stylesheet" href="/basemap/leaflet.css" />
    <link rel="icon" href="/favicon.png" />
    <style>
      html {
        color-scheme: light dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #splash {
        position: fixed;
        inset: 0;
        background: #0b6147;
      }
      #preview-note {
        display: none;
      }
      /* Fields draw their own focus outline, as they do on a phone. */
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }

      @media (min-width: 1000px) {
        html {
          display: grid;
          place-items: center;
          overflow: hidden;
          background: light-dark(#cbd5e1, #05080f);
        }
        /* The transform makes the frame the containing block of the app's popups. */
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          overflow: visible;
          transform: translateZ(0);
          border-radius: 28px;
          box-shadow:
            0 0 0 1px light-dark(#b6c2d2, #27344b),
            0 16px 48px rgb(15 23 42 / 25%);
        }
        body > div {
          position: absolute;
          inset: 0;
          clip-path: inset(0 round 28px);
          pointer-events: none;
        }
        body > div > * {
          pointer-events: auto;
        }
        #preview-note {
          display: block;
          position: absolute;
          left: calc(100% + 32px);
          bottom: 0;
          width: 240px;
          font:
            14px/1.5 Barlow_500Medium,
            system-ui,
            sans-serif;
          color: light-dark(#334155, #9aa9bf);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
    <aside id="preview-note">
      Thereby in a browser. With the development backend, routes run from town to town and are
      approximate, and nearby places are made up.
    </aside>
  </body>
</html>
