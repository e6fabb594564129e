<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Savana</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #e3e5e8;
      }
      /* The app is made for phones, so a wide window shows it at a phone's width. */
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        background: #ffffff;
      }
      #building {
        margin: auto;
        padding: 32px;
        font: 16px/1.5 sans-serif;
        text-align: center;
      }
      @media (prefers-color-scheme: dark) {
        html,
        body {
          background: #0b0c0e;
          color: #e8e6e1;
        }
        #root {
          background: #17191c;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <p id="building">
        Savana is being built. The first time takes a minute or two, and then it opens here.
      </p>
    </div>
  </body>
</html>
