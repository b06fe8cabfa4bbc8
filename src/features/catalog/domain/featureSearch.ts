import MiniSearch, { type SearchResult } from 'minisearch';
import { foldText } from '../../../domain/text';
import { FILLER_WORDS, SAME_MEANING } from './builtIn/tradeWords';
import type { CatalogFeature, RoomType } from './feature';
import { COMMON_FEATURE_IDS } from './presets/commonFeatures';

type FeatureSearch = (text: string, roomType?: RoomType) => CatalogFeature[];

/** Keyed by a feature's position in the searched list. */
type Scores = Map<number, number>;

interface Entry {
  id: number;
  feature: CatalogFeature;
  foldedNames: string[];
  /** Each phrase as its words. */
  names: string[][];
  synonyms: string[][];
}

/** `paired` fields hold neighbouring words run together, so that "hihat" finds "hi hat". */
const FIELDS: Record<string, { whole: number; partial: number; terms(entry: Entry): string[] }> = {
  name: { whole: 8, partial: 6, terms: ({ names }) => names[0] },
  pairedName: { whole: 8, partial: 6, terms: ({ names }) => pairsOf(names[0]) },
  rewordedName: { whole: 8, partial: 4, terms: ({ names }) => names[0].flatMap(sameMeaning) },
  synonym: { whole: 3, partial: 2, terms: ({ synonyms }) => synonyms.flat().flatMap(sameMeaning) },
  pairedSynonym: { whole: 3, partial: 2, terms: ({ synonyms }) => synonyms.flatMap(pairsOf) },
};

const MOST_WORDS = 12;
// Shorter words hit by accident: "code" starts "CO detector", and "tile" is a letter from "time".
const SHORTEST_LOOSE_WORD = 5;
// Ranges rather than \p{…}, which not every Hermes release reads.
const SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u2c00-\u2fff\u3040-\uffff]+/;
const UNSPACED_SCRIPT = /[\u0e00-\u0eff\u3040-\u9fff]/g;

function singular(word: string): string {
  return word.length < 4
    ? word
    : word.replace(/(..)ies$/, '$1y').replace(/(ch|sh|x|ss)es$|([^s])s$/, '$1$2');
}

function wordsOf(text: string): string[] {
  return foldText(text)
    .replace(/'/g, '')
    .replace(/\b([a-z])[&/.]([a-z])\b/g, '$1$2')
    .replace(/(\d)[ -]?(?:a|am|amps?|amperes?)\b/g, '$1a')
    .replace(/(\d)[ -]?(?:v|vo|vol|volts?)\b/g, '$1v')
    .replace(UNSPACED_SCRIPT, ' $& ')
    .split(SEPARATORS)
    .filter(word => word !== '')
    .map(singular);
}

function pairsOf(words: string[]): string[] {
  return words.slice(1).map((word, before) => words[before] + word);
}

function sameMeaning(word: string): string[] {
  return SAME_MEANING.find(group => group.includes(word)) ?? [word];
}

/** A small number is usually a count or a size, as in "6 cans". */
function isFiller(word: string): boolean {
  return (
    /^\d\d?$/.test(word) ||
    FILLER_WORDS.some(filler => (word.length > 3 ? filler.startsWith(word) : filler === word))
  );
}

function entryOf(feature: CatalogFeature, id: number): Entry {
  const { name, qualifier, synonyms } = feature;
  const names = qualifier ? [name, `${name} (${qualifier})`] : [name];
  return {
    id,
    feature,
    foldedNames: names.map(foldText),
    names: names.map(wordsOf),
    synonyms: [qualifier, ...synonyms].map(wordsOf),
  };
}

function buildIndex(entries: Entry[]): MiniSearch<Entry> {
  const index = new MiniSearch<Entry>({
    fields: Object.keys(FIELDS),
    extractField: (entry, field) =>
      field === 'id' ? entry.id : FIELDS[field].terms(entry).join(' '),
    tokenize: text => text.split(' '),
  });
  index.addAll(entries);
  return index;
}

function scoreHits(hits: SearchResult[], word: string, accepts: (term: string) => boolean): Scores {
  const scores: Scores = new Map();
  for (const { id, match } of hits) {
    for (const term of Object.keys(match).filter(accepts)) {
      const fit = term === word ? 'whole' : 'partial';
      scores.set(
        id,
        Math.max(scores.get(id) ?? 0, ...match[term].map(field => FIELDS[field][fit])),
      );
    }
  }
  return scores;
}

function findWord(index: MiniSearch<Entry>, word: string, prefix = true): Scores {
  const fields = Object.keys(FIELDS).filter(
    field => word.length >= SHORTEST_LOOSE_WORD || !field.startsWith('paired'),
  );
  const hits = [...index.search(word, { prefix, fields }), ...index.search(word)];
  return scoreHits(hits, word, () => true);
}

/** One wrong, missing, extra or swapped letter. A wrong digit is another rating, not a typo. */
function findMistyped(index: MiniSearch<Entry>, word: string): Scores {
  if (word.length < SHORTEST_LOOSE_WORD - 1 || /\d/.test(word)) {
    return new Map();
  }
  const swaps = pairsOf(word.split('')).map(
    (pair, at) => word.slice(0, at) + pair[1] + pair[0] + word.slice(at + 2),
  );
  const hits = [...index.search(word, { fuzzy: 1 }), ...index.search(swaps.join(' '))];
  const isLikely = (term: string): boolean =>
    Math.max(word.length, term.length) >= SHORTEST_LOOSE_WORD &&
    (term[0] === word[0] || word.length > SHORTEST_LOOSE_WORD);
  return scoreHits(hits, word, term => swaps.includes(term) || isLikely(term));
}

/** Every word but filler must be found, alone or run together with a neighbour ("down light"). */
function scoreWords(index: MiniSearch<Entry>, words: string[]): Scores {
  const alone = words.map((word, at) => {
    // A letter or two is the start of a word only while it is still being typed.
    const found = findWord(index, word, word.length > 2 || at === words.length - 1);
    return found.size > 0 || isFiller(word) ? found : findMistyped(index, word);
  });
  const paired = pairsOf(words).map(pair => findWord(index, pair));
  const optional = words.every(isFiller) ? [] : words.map(isFiller);
  const totals: Scores = new Map();
  for (const id of new Set([...alone, ...paired].flatMap(found => [...found.keys()]))) {
    const scores = words.map((_, at) =>
      Math.max(alone[at].get(id) ?? 0, paired[at]?.get(id) ?? 0, paired[at - 1]?.get(id) ?? 0),
    );
    if (scores.every((score, at) => score > 0 || optional[at])) {
      totals.set(
        id,
        scores.reduce((sum, score) => sum + score, 0),
      );
    }
  }
  return totals;
}

function rank(entries: Entry[], scores: Scores, text: string, roomType?: RoomType): Entry[] {
  const folded = foldText(text);
  const unspaced = wordsOf(text).join('');
  const isWholeText = (words: string[]): boolean => unspaced !== '' && words.join('') === unspaced;
  const leastCommonFirst = roomType ? [...COMMON_FEATURE_IDS[roomType]].reverse() : [];
  // The first merit in which two features differ decides between them.
  const meritsOf = ({ id, feature, foldedNames, names, synonyms }: Entry): number[] => [
    Number(foldedNames.includes(folded)),
    Number(names.some(isWholeText)),
    scores.get(id) ?? 0,
    Number(synonyms.some(isWholeText)),
    Number(roomType !== undefined && feature.roomTypes.includes(roomType)),
    leastCommonFirst.indexOf(feature.id),
    Number(foldedNames[0].startsWith(folded)),
    -names[0].length,
    -id,
  ];
  return entries
    .filter(
      ({ id, foldedNames, names }) =>
        scores.has(id) || foldedNames.includes(folded) || names.some(isWholeText),
    )
    .map(entry => ({ entry, merits: meritsOf(entry) }))
    .sort((a, b) => {
      const deciding = a.merits.findIndex((merit, at) => merit !== b.merits[at]);
      return b.merits[deciding] - a.merits[deciding];
    })
    .map(({ entry }) => entry);
}

/** Best first. It finds nothing rather than guess, so that the screen can offer a custom item. */
export function createFeatureSearch(features: CatalogFeature[]): FeatureSearch {
  let entries: Entry[] | undefined;
  let index: MiniSearch<Entry> | undefined;
  return (text, roomType) => {
    entries ??= features.map(entryOf);
    index ??= buildIndex(entries);
    const scores = scoreWords(index, wordsOf(text).slice(0, MOST_WORDS));
    return rank(entries, scores, text, roomType).map(entry => entry.feature);
  };
}
