<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tanren</title>
    <link rel="icon" href="/assets-static/images/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::after {
        content: "Loading Tanren. The first bundle takes a minute or two.";
        margin: auto;
        padding: 32px;
        color: #777;
        font: 15px system-ui;
        text-align: center;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }

      /* The element through which react-native-safe-area-context reads the insets. */
      body > div[style*="safe-area-inset"] {
        padding: 47px 0 34px !important;
      }
      .app body::before,
      .app body::after {
        position: fixed;
        z-index: 100000;
        left: 50%;
        border-radius: 20px;
        content: "";
        pointer-events: none;
        translate: -50%;
      }
      /* Camera cutout */
      .app body::before {
        top: 10px;
        width: 100px;
        height: 28px;
        background: #000;
      }
      /* Home indicator */
      .app body::after {
        bottom: 8px;
        width: 134px;
        height: 5px;
        background: #888;
      }

      .frame body {
        display: grid;
        place-items: center;
        background: #cfcfd8;
      }
      .frame iframe {
        width: 390px;
        height: min(844px, 100vh - 40px);
        border: 8px solid #17161f;
        border-radius: 48px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // A wide window shows this page again in a phone-sized frame, where it loads the app.
      if (innerWidth > 500) {
        const frame = Object.assign(document.createElement("iframe"), {
          src: location.href,
          title: "Tanren",
        });
        document.documentElement.className = "frame";
        document.getElementById("root").replaceWith(frame);
        // Mirrors the app's route in the address bar, so that a reload returns to it.
        setInterval(() => {
          const { href, origin } = frame.contentWindow.location;
          if (origin === location.origin && href !== location.href) {
            history.replaceState(null, "", href);
          }
        }, 500);
      } else {
        document.documentElement.className = "app";
        document.body.append(
          Object.assign(document.createElement("script"), { src: "%BUNDLE_PATH%" }),
        );
      }
    </script>
  </body>
</html>
