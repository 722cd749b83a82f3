const HOSTNAME_PATTERN = /^(?:[a-z][a-z\d+.-]*:\/\/)?(?:[^/\\?#]*@)?([^/\\?#:]*)/i;
const WEB_URL_PATTERN = /^(https?):\/\/([^\s/\\]\S*)$/i;
/** A dotted host name, an optional port and an optional path. A scheme cannot match. */
const BARE_ADDRESS_PATTERN = /^[^\s/\\?#:@.]+(?:\.[^\s/\\?#:@.]+)+(?::\d+)?(?:[/?#]\S*)?$/;

/** The lower-case host of `website`, without `www.`. Credentials, path and query can hold secrets and are dropped. */
export function getHostname(website: string): string {
  const hostname = HOSTNAME_PATTERN.exec(website.trim())?.[1] ?? '';
  return hostname.toLowerCase().replace(/^www\./, '');
}

/** Returns an http or https URL, assuming https for a bare address. Null for every other scheme. */
export function getWebUrl(website: string): string | null {
  const address = website.trim();
  const [, scheme, remainder] = WEB_URL_PATTERN.exec(address) ?? [];
  // Android matches schemes case-sensitively.
  if (scheme) return `${scheme.toLowerCase()}://${remainder}`;
  return BARE_ADDRESS_PATTERN.test(address) ? `https://${address}` : null;
}
