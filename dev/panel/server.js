const {once} = require('node:events');
const fs = require('node:fs/promises');
const http = require('node:http');
const path = require('node:path');
const {json: readJson} = require('node:stream/consumers');
const {getPanelState, performAction} = require('./controls');

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost):\d+$/;
const CONTENT_TYPES = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript',
  '.svg': 'image/svg+xml',
  '.woff2': 'font/woff2',
};

const FILES = {
  '/': require.resolve('./public/index.html'),
  '/panel.css': require.resolve('./public/panel.css'),
  '/panel.js': require.resolve('./public/panel.js'),
  '/colors.js': require.resolve('../../assets/constants/colors.js'),
  '/logo.svg': require.resolve('../../assets/img/logo.svg'),
  '/raleway-500.woff2':
    require.resolve('@fontsource/raleway/files/raleway-latin-500-normal.woff2'),
  '/raleway-700.woff2':
    require.resolve('@fontsource/raleway/files/raleway-latin-700-normal.woff2'),
};

/** Refuses requests that a website could make through the developer's browser. */
function isOwnRequest({headers: {host, origin}}) {
  return LOOPBACK_HOST.test(host) && (!origin || origin === `http://${host}`);
}

async function handleRequest(simulator, request, response) {
  if (!isOwnRequest(request)) {
    response.writeHead(403).end();
  } else if (request.url === '/state') {
    if (request.method === 'POST') {
      performAction(simulator, await readJson(request));
    }
    response.writeHead(200, {'Content-Type': 'application/json'});
    response.end(JSON.stringify(getPanelState(simulator)));
  } else if (Object.hasOwn(FILES, request.url)) {
    const file = FILES[request.url];
    const body = await fs.readFile(file);
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[path.extname(file)],
    });
    response.end(body);
  } else {
    response.writeHead(404).end();
  }
}

/** Serves the simulator's front panel on loopback. Resolves with `{url, stop()}`. */
async function startPanel(simulator, port = 0) {
  const server = http.createServer((request, response) =>
    handleRequest(simulator, request, response).catch(error =>
      response.writeHead(400).end(error.message),
    ),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.closeAllConnections();
      return new Promise(resolve => server.close(resolve));
    },
  };
}

module.exports = {startPanel};
