import { containsSearchTerms } from './search-terms';

interface HazardCode {
  code: string;
  /** Empty for a code that is not in the reference list. */
  title: string;
}

export interface HazardCodeSection {
  heading: string;
  codes: HazardCode[];
}

/** Sections of US 29 CFR Part 1926, with abbreviated titles. */
const constructionCodes: HazardCode[] = [
  { code: '1926.20', title: 'General safety provisions' },
  { code: '1926.21', title: 'Safety training' },
  { code: '1926.25', title: 'Housekeeping' },
  { code: '1926.34', title: 'Means of egress' },
  { code: '1926.50', title: 'Medical services and first aid' },
  { code: '1926.52', title: 'Noise' },
  { code: '1926.95', title: 'Personal protective equipment' },
  { code: '1926.100', title: 'Head protection' },
  { code: '1926.102', title: 'Eye and face protection' },
  { code: '1926.150', title: 'Fire protection' },
  { code: '1926.251', title: 'Rigging' },
  { code: '1926.404', title: 'Wiring design and protection' },
  { code: '1926.405', title: 'Wiring methods' },
  { code: '1926.451', title: 'Scaffolding' },
  { code: '1926.453', title: 'Aerial lifts' },
  { code: '1926.501', title: 'Fall protection' },
  { code: '1926.503', title: 'Fall protection training' },
  { code: '1926.651', title: 'Excavations' },
  { code: '1926.1053', title: 'Ladders' },
  { code: '1926.1101', title: 'Asbestos' },
  { code: '1926.1153', title: 'Silica' },
];

/** Sections of US 29 CFR Part 1910, with abbreviated titles. */
const generalIndustryCodes: HazardCode[] = [
  { code: '1910.22', title: 'Walking-working surfaces' },
  { code: '1910.23', title: 'Ladders' },
  { code: '1910.25', title: 'Stairways' },
  { code: '1910.28', title: 'Duty to have fall protection' },
  { code: '1910.37', title: 'Exit route maintenance' },
  { code: '1910.38', title: 'Emergency action plans' },
  { code: '1910.95', title: 'Noise' },
  { code: '1910.106', title: 'Flammable liquids' },
  { code: '1910.132', title: 'Personal protective equipment' },
  { code: '1910.134', title: 'Respiratory protection' },
  { code: '1910.146', title: 'Confined spaces' },
  { code: '1910.147', title: 'Lockout/tagout' },
  { code: '1910.151', title: 'Medical services and first aid' },
  { code: '1910.157', title: 'Fire extinguishers' },
  { code: '1910.176', title: 'Material handling' },
  { code: '1910.178', title: 'Powered industrial trucks' },
  { code: '1910.212', title: 'Machine guarding' },
  { code: '1910.219', title: 'Power transmission' },
  { code: '1910.303', title: 'Electrical, general' },
  { code: '1910.305', title: 'Wiring methods' },
  { code: '1910.1200', title: 'Hazard communication' },
];

const titlesByCode = new Map(
  [...constructionCodes, ...generalIndustryCodes].map(({ code, title }) => [code, title]),
);

/** Returns undefined for a code that is not in the reference list. */
export function getHazardCodeTitle(code: string): string | undefined {
  return titlesByCode.get(code);
}

/** Returns the non-empty sections of codes that match `searchText`. Each code appears once. */
export function searchHazardCodes(
  searchText: string,
  recentCodes: readonly string[],
  suggestsOshaCodes: boolean,
): HazardCodeSection[] {
  const isNotRecent = ({ code }: HazardCode): boolean => !recentCodes.includes(code);
  const recentSection = {
    heading: 'Recent',
    codes: recentCodes.map((code) => ({ code, title: getHazardCodeTitle(code) ?? '' })),
  };
  const referenceSections = [
    { heading: 'OSHA construction', codes: constructionCodes.filter(isNotRecent) },
    { heading: 'OSHA general industry', codes: generalIndustryCodes.filter(isNotRecent) },
  ];
  return [recentSection, ...(suggestsOshaCodes ? referenceSections : [])]
    .map(({ heading, codes }) => ({
      heading,
      codes: codes.filter(({ code, title }) => containsSearchTerms(`${code} ${title}`, searchText)),
    }))
    .filter(({ codes }) => codes.length > 0);
}
