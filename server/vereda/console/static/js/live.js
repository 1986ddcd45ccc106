// Refreshes a page's `data-live` regions when the server announces an arrival.

import { io } from '../vendor/socket.io.esm.min.js';

const REFRESH_DELAY_MS = 500;

const { projectId } = document.querySelector(
  'meta[name="live-updates"]',
).dataset;
const listRegions = () => [...document.querySelectorAll('[data-live]')];
const serverHtmlById = new Map(
  listRegions().map(region => [region.id, region.innerHTML]),
);
let isRefreshScheduled = false;
let lastRefresh = Promise.resolve();

const replaceRegion = (region, freshRegion) => {
  // A region that holds a player in use keeps it; the next reload shows the rest.
  const isUnchanged = freshRegion.innerHTML === serverHtmlById.get(region.id);
  if (isUnchanged || region.querySelector('waveform-player.current')) {
    return;
  }
  const focusedUrl = region.querySelector('a:focus')?.href;
  serverHtmlById.set(region.id, freshRegion.innerHTML);
  region.replaceWith(freshRegion);
  [...freshRegion.querySelectorAll('a')]
    .find(link => link.href === focusedUrl)
    ?.focus();
};

const refreshRegions = async () => {
  await new Promise(resolve => setTimeout(resolve, REFRESH_DELAY_MS));
  isRefreshScheduled = false;
  // Without a connection there is nothing to show; reconnecting refreshes again.
  const response = await fetch(window.location.href, {
    redirect: 'manual',
  }).catch(() => null);
  if (response?.ok) {
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    listRegions().forEach(region =>
      replaceRegion(region, page.getElementById(region.id)),
    );
  }
};

// Refreshes run one at a time, and a burst of arrivals shares one.
const scheduleRefresh = () => {
  if (!isRefreshScheduled) {
    isRefreshScheduled = true;
    lastRefresh = lastRefresh.then(refreshRegions, refreshRegions);
  }
};

const socket = io({ auth: { projectId } });
socket.on('arrival', scheduleRefresh);
socket.io.on('reconnect', scheduleRefresh);
socket.on('access_changed', () => socket.disconnect().connect());
socket.on('connect', () => document.body.classList.add('live'));
socket.on('disconnect', () => document.body.classList.remove('live'));
