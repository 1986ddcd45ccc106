const FAILED_REQUEST = /^Failed to load resource/;
const STATIC_FILE = /\.(css|js|png|svg|ttf|wasm|woff2)(\?|$)/;

// Warnings that libraries cause, in a browser only.
const LIBRARY_WARNINGS = [
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
];

const isProblem = message => {
  if (!['error', 'warning'].includes(message.type())) {
    return false;
  }
  // Chromium logs every 4xx, and tests provoke those on purpose.
  if (FAILED_REQUEST.test(message.text())) {
    return STATIC_FILE.test(message.location().url);
  }
  return !LIBRARY_WARNINGS.some(pattern => pattern.test(message.text()));
};

/** Returns an array that collects the errors and warnings of every page. */
export const watchConsole = context => {
  const problems = [];
  context.on('weberror', event => problems.push(event.error().stack));
  context.on('console', message => {
    if (isProblem(message)) {
      problems.push(`${message.text()} (${message.location().url})`);
    }
  });
  return problems;
};
