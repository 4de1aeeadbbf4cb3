const POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; worker-src blob:";

/**
 * The hidden page. It starts a worker from the first message and relays the rest. Its policy, which
 * the worker inherits, allows no network. Messages arrive on `window` on iOS, `document` on Android.
 */
export const READER_PAGE = `<!doctype html>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<script>
  const tell = (message) => window.ReactNativeWebView.postMessage(message);
  let worker;
  function relay({ data }) {
    if (worker) return worker.postMessage(data);
    worker = new Worker(URL.createObjectURL(new Blob([data], { type: "text/javascript" })));
    worker.onmessage = (event) => tell(event.data);
    worker.onerror = (event) => tell(JSON.stringify({ type: "crashed", reason: event.message }));
  }
  window.addEventListener("message", relay);
  document.addEventListener("message", relay);
  window.addEventListener("load", () => tell(JSON.stringify({ type: "loaded" })));
</script>`;
