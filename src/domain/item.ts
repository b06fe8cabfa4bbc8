import type { Unit } from './quantity';

/** What a line is for, apart from how many and at what price. */
export interface Item {
  featureId: string | null;
  name: string;
  /** Shown in brackets after the name: "existing box". */
  qualifier: string;
  /** Prints under the name. */
  note: string;
  unit: Unit;
}

export function lineTitle({ name, qualifier }: Pick<Item, 'name' | 'qualifier'>): string {
  return qualifier ? `${name} (${qualifier})` : name;
}

export function itemOf({ featureId, name, qualifier, note, unit }: Item): Item {
  return { featureId, name, qualifier, note, unit };
}
