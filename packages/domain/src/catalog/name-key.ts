export type NamedEntity = { id: string; name: string };

/** Two tags, or two categories of one kind, are duplicates when their name keys are equal. Accents are significant. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().trim().replace(/\s+/g, ' ');
}

export const DUPLICATE_NAME_MESSAGE = 'This name is already in use';

/** Returns another of `entities` that has the name of `candidate`. */
export function findDuplicateName<Entity extends NamedEntity>(
  entities: readonly Entity[],
  candidate: NamedEntity,
): Entity | undefined {
  const nameKey = getNameKey(candidate.name);
  return entities.find(({ id, name }) => id !== candidate.id && getNameKey(name) === nameKey);
}
