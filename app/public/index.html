<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#002957" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #002957;
      }
      #root {
        display: flex;
      }
      :not(input, textarea):focus-visible {
        outline: 2px solid #002957;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #ffffff;
      }
      select {
        width: 100%;
        white-space: normal;
        text-overflow: ellipsis;
      }
    </style>
    <script src="/app/settings.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
