<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Xəzri</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <script>
      const MAX_PHONE_WIDTH = 500;
      const root = document.getElementById("root");

      if (window.innerWidth > MAX_PHONE_WIDTH) {
        // The iframe gives the app a phone-sized window, which also contains its modals.
        root.className = "desktop";
        root.innerHTML = '<div class="phone"><iframe title="Xəzri"></iframe></div>';
        root.querySelector("iframe").src = location.href;
      } else {
        const script = document.createElement("script");
        script.src = "/dev/preview/index.bundle?platform=web";
        script.onerror = () => {
          root.className = "build-error";
          root.textContent = "The bundle failed to build. The terminal shows Metro's error.";
        };
        document.body.append(script);
      }
    </script>
  </body>
</html>
