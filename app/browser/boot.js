// Loads the app, or says why it cannot. Every browser must be able to run this file, so it is plain ES5.
(function () {
  var OLDEST_CHROME = 80;
  var files = document.querySelector('script[data-app]');

  function explain(reason) {
    var opening = document.getElementById('opening');
    if (opening) opening.className = reason;
  }

  function load(name) {
    var script = document.createElement('script');
    script.src = files.getAttribute(name);
    // Keeps them in order.
    script.async = false;
    script.onerror = explain.bind(null, 'failed');
    document.body.appendChild(script);
  }

  // Any other browser that is too old shows it by failing to read the app.
  addEventListener('error', function (event) {
    explain(event.error && event.error.name === 'SyntaxError' ? 'too-old' : 'failed');
  });
  var chrome = /Chrome\/(\d+)/.exec(navigator.userAgent);
  if (chrome && Number(chrome[1]) < OLDEST_CHROME) return explain('too-old');

  // The newest of what the polyfills supply.
  if (!Array.prototype.toSorted) load('data-polyfills');
  load('data-app');
})();
