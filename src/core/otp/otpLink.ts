import { assertLinkLength, decodePercentEscapes, removeIssuerPrefix } from './linkSyntax';
import type { OtpParameters } from './otpAccount';
import { createOtpParameters, OtpError, type OtpParseOptions } from './otpParameters';

const LINK_PREFIX_PATTERN = /^(?:apple-)?otpauth:\/\/(\w+)\/?/i;
/** A question mark that a parameter name does not follow belongs to the label. */
const QUERY_START_PATTERN = /\?&?[\w-]+[=&]/;
const CODE_PARAMETER_NAMES = ['secret', 'algorithm', 'digits', 'period'];

export function isOtpLink(text: string): boolean {
  return LINK_PREFIX_PATTERN.test(text.trim());
}

function splitLink(text: string) {
  assertLinkLength(text);
  const link = text.trim();
  const [prefix, type] = LINK_PREFIX_PATTERN.exec(link) ?? [];
  const queryIndex = link.search(QUERY_START_PATTERN);
  if (!prefix || queryIndex === -1) throw new OtpError('invalidOtp', 'text is not an otpauth link');
  return { type, path: link.slice(prefix.length, queryIndex), query: link.slice(queryIndex + 1) };
}

/** Returns the decoded query parameters of an `otpauth://` link by lower-case name. Throws `OtpError`. */
export function parseOtpLinkQuery(text: string): Map<string, string> {
  const parameters = new Map<string, string>();
  // Some sites put the HTML-escaped form of the link into the QR code.
  for (const pair of splitLink(text).query.split(/&(?:amp;)?/)) {
    const [rawName = '', ...valueParts] = pair.split('=');
    const name = rawName.toLowerCase();
    const value = decodePercentEscapes(valueParts.join('=').replaceAll('+', ' '));
    if (CODE_PARAMETER_NAMES.includes(name) && (parameters.get(name) ?? value) !== value) {
      throw new OtpError('invalidOtp', `the link has conflicting values for ${name}`);
    }
    parameters.set(name, value);
  }
  return parameters;
}

function parseNames(path: string, queryIssuer: string): Pick<OtpParameters, 'issuer' | 'label'> {
  const label = removeIssuerPrefix(decodePercentEscapes(path), queryIssuer);
  if (label !== null) return { issuer: queryIssuer, label };

  // An encoded colon separates the names only when there is no literal one.
  const separator = /:/.exec(path) ?? /%3A/i.exec(path);
  if (!separator) return { issuer: queryIssuer, label: decodePercentEscapes(path) };
  return {
    issuer: queryIssuer || decodePercentEscapes(path.slice(0, separator.index)),
    label: decodePercentEscapes(path.slice(separator.index + separator[0].length)),
  };
}

/** Parses an `otpauth://totp` link. Throws `OtpError`. */
export function parseOtpLink(text: string, options: OtpParseOptions = {}): OtpParameters {
  const { type, path } = splitLink(text);
  const query = parseOtpLinkQuery(text);
  return createOtpParameters(
    {
      // KeePassXC marks a Steam account with `encoder=steam` on a totp link.
      type: query.get('encoder') || type,
      ...parseNames(path, query.get('issuer')?.trim() ?? ''),
      secret: query.get('secret') ?? '',
      algorithm: query.get('algorithm'),
      digits: query.get('digits'),
      period: query.get('period'),
    },
    options,
  );
}

/** `encodeURIComponent` throws on a lone surrogate, which an import or a truncated name can hold. */
function encodeName(name: string): string {
  return encodeURIComponent(name.replace(/[\ud800-\udfff]/gu, '\ufffd'));
}

export function formatOtpLink({ issuer, label, secret, algorithm, digits, period }: OtpParameters): string {
  const encodedIssuer = encodeName(issuer);
  // Without the separator, a colon inside the label would be read as the end of an issuer.
  const pathPrefix = issuer || label.includes(':') ? `${encodedIssuer}:` : '';
  const issuerParameter = issuer ? `&issuer=${encodedIssuer}` : '';
  const query = `secret=${secret}${issuerParameter}&algorithm=${algorithm}&digits=${digits}&period=${period}`;
  return `otpauth://totp/${pathPrefix}${encodeName(label)}?${query}`;
}
