/** Two tags, or two categories of one kind, are duplicates when their name keys are equal. Accents are significant. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');
}
