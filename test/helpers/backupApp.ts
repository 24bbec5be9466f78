import axios from 'axios';

import { createFakeBackend } from '../../dev/backup/fakeBackend';
import { storeSession } from './backupFixtures';
import { openDrawerItem, renderApp } from './renderApp';

/** The device presets have no network, so axios hands its requests to `backend` directly. */
function connectBackend(backend) {
  axios.defaults.adapter = async (config) => {
    const { signal, method, url, headers, data } = config;
    const request = {
      method: method.toUpperCase(),
      url: url.replace(/^http:\/\/[^/]+/, ''),
      authorization: headers.Authorization,
      body: new Uint8Array(typeof data === 'object' ? data : []),
    };
    const { status, body } = await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('signal aborted')));
      backend.handleRequest(request, signal).then(resolve);
    });
    return { status, data: body, headers: {}, config };
  };
}

/** Launches the app against a fake backend and opens Data. `seed` receives both. */
export async function openDataScreen({ isSignedIn = true, seed, ...options } = {}) {
  let backend;
  const context = await renderApp({
    ...options,
    async seed(seedContext) {
      backend = createFakeBackend(seedContext.clock.getNow);
      connectBackend(backend);
      if (isSignedIn) await storeSession(seedContext, backend);
      await seed?.(seedContext, backend);
    },
  });
  await openDrawerItem('Data');
  return { context, backend };
}
