let libraryPromise;

function appendToHead(tagName, properties) {
  return new Promise((resolve, reject) => {
    const element = document.createElement(tagName);
    document.head.append(Object.assign(element, properties, { onload: resolve, onerror: reject }));
  });
}

async function loadAssets() {
  await Promise.all([
    appendToHead('link', { rel: 'stylesheet', href: '/maplibre/maplibre-gl.css' }),
    appendToHead('script', { type: 'module', src: '/exposeMapLibre.js' }),
  ]);
  return window.maplibre;
}

/** Metro cannot transform maplibre-gl, so the page loads it when the first map mounts. */
export function loadMapLibre() {
  libraryPromise ??= loadAssets();
  return libraryPromise;
}
