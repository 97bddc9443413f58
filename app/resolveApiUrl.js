const DEBUG_API_URL = 'http://localhost:4000';

/** Validates the DOMKRAT_API_URL build setting and returns it without a trailing slash. */
function resolveApiUrl(setting, isRelease) {
  const address = setting || (isRelease ? '' : DEBUG_API_URL);
  const protocols = isRelease ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(address) ? new URL(address) : null;

  if (!url || !protocols.includes(url.protocol) || url.href !== url.origin + url.pathname) {
    throw new Error(
      `DOMKRAT_API_URL must be a URL with protocol ${protocols.join(' or ')} and no credentials, query or fragment, but is "${address}"`,
    );
  }
  return url.href.replace(/\/$/, '');
}

module.exports = { resolveApiUrl };
