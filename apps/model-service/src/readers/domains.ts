export type DomainMatch = { name: string; topLevelDomain: string };

const MAX_ADDRESS_LENGTH = 100;
const PREFIX = String.raw`(?<prefix>w{2,3}\.|@|//)?`;
const SUFFIX = String.raw`(?<secondLevel>\.(?:com?|org|net|gov))?\.(?<topLevel>[a-z]{2,12})(?![a-z\d]|\.[a-z])`;
// www.example.co.uk, mail@example.de
const DOMAIN_PATTERN = new RegExp(String.raw`${PREFIX}(?<name>(?!com\.|www\.)[a-z\d][a-z\d-]{2,40})${SUFFIX}`);

/** Finds web and email domains. "Total.Due" is none: a domain needs "www.", "@", "//", ".com" or ".co". */
export function findDomains(text: string): DomainMatch[] {
  return text
    .toLowerCase()
    .split(/\s/)
    .flatMap((word) => {
      const { prefix, name, secondLevel, topLevel } =
        DOMAIN_PATTERN.exec(word.slice(0, MAX_ADDRESS_LENGTH))?.groups ?? {};
      const isDomain = prefix !== undefined || secondLevel !== undefined || topLevel === 'com';
      return isDomain && name && topLevel ? [{ name, topLevelDomain: topLevel }] : [];
    });
}
