<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#002957" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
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
      /* What shows until the app has loaded. boot.js changes its class if the app cannot. */
      #opening {
        margin: auto;
        padding: 24px;
        max-width: 400px;
        color: #ffffff;
        font: 16px/1.7 sans-serif;
        text-align: center;
      }
      #opening h1 {
        font-size: 22px;
      }
      #opening a {
        display: inline-block;
        padding: 12px;
        color: inherit;
      }
      #opening > div {
        display: none;
      }
      #opening.loading > .loading,
      #opening.failed > .failed,
      #opening.too-old > .too-old {
        display: block;
      }
      #opening progress {
        width: 200px;
        accent-color: #ff9f43;
      }
    </style>
    <script src="/app/settings.js" defer></script>
  </head>
  <body>
    <div id="root">
      <div id="opening" class="loading" role="status">
        <h1>Employee Records<br /><span lang="hi">कर्मचारी अभिलेख</span></h1>
        <div class="loading">
          <progress aria-label="Loading"></progress>
          <p>
            Opening. The first time takes longest.<br /><span lang="hi"
              >खुल रहा है। पहली बार में अधिक समय लगता है।</span
            >
          </p>
        </div>
        <div class="failed">
          <p>
            The app could not be loaded. Check your connection.<br /><span lang="hi"
              >ऐप लोड नहीं हो सका। अपना इंटरनेट जाँचें।</span
            >
          </p>
          <a href="/app/">Try again · <span lang="hi">फिर कोशिश करें</span></a>
        </div>
        <div class="too-old">
          <p>This browser is too old for the app. Update it, or use Chrome 80 or later.</p>
          <p lang="hi">यह ब्राउज़र इस ऐप के लिए बहुत पुराना है। इसे अपडेट करें, या Chrome 80 या उससे नया इस्तेमाल करें।</p>
        </div>
      </div>
    </div>
  </body>
</html>
