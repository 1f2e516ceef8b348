<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hopshelf</title>
    <style>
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
      /* Phones draw no focus ring around a text field. */
      input,
      textarea {
        outline: none;
      }
      ::selection {
        background: #96490a55;
      }
      @media (min-width: 480px) {
        html:not(.full-width) {
          width: 390px;
          margin: auto;
          background: #857764;
        }
        /* The transform keeps sheets and dialogs inside the phone's width. */
        html:not(.full-width) body {
          transform: translateZ(0);
          overflow: clip;
        }
      }
    </style>
    <script>
      if (new URLSearchParams(location.search).get('width') === 'full') {
        document.documentElement.classList.add('full-width');
      }
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
