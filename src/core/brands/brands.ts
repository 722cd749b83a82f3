import { getHostname } from '../entries/website';
import { normalizeText } from '../search/searchText';
import brandMarks from './brandMarks.json';

export interface BrandMark {
  name: string;
  /** `#RRGGBB`. */
  color: string;
  /** An SVG path in a 24 by 24 view box. */
  path: string;
}

const marksByDomain = new Map(
  brandMarks.marks.flatMap((mark) => mark.domains.map((domain) => [domain, mark] as const)),
);
const marksByName = new Map(brandMarks.marks.map((mark) => [normalizeText(mark.name), mark]));

/** No bundled domain has more labels. */
const MAX_DOMAIN_LABEL_COUNT = 3;

/** The most specific domain wins: `mail.google.com` before `google.com`. */
function findMarkByDomain(url: string): BrandMark | undefined {
  const labels = getHostname(url).split('.').slice(-MAX_DOMAIN_LABEL_COUNT);
  return labels.map((_, index) => marksByDomain.get(labels.slice(index).join('.'))).find(Boolean);
}

/** Matches the domain of `url`, then the whole of `title`, which may be a brand's name or its domain. */
export function findBrandMark(title: string, url = ''): BrandMark | undefined {
  const name = normalizeText(title.trim());
  return findMarkByDomain(url) ?? marksByName.get(name) ?? marksByDomain.get(name.replace(/^www\./, ''));
}
