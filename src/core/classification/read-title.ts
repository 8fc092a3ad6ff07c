import { ALL_SUBJECTS } from './catalog/all-subjects';
import { CUE_WORDS, JOINT_WORDS, type Cue, type Joint } from './catalog/cues';
import type { Nature, Subject } from './catalog/subject';

/** A run of words between punctuation or joining words: "new deck" in "Stain for new deck". */
export interface Phrase {
  joint: Joint | null;
  subjects: Subject[];
  /** What the phrase is about. English puts it last: a "pool pump" is a pump. */
  head: Subject | null;
  cues: Set<Cue>;
  unknownBeforeHead: boolean;
  /** Also set for any unknown word in a phrase with no head. */
  unknownAfterHead: boolean;
}

type Term = Subject | Cue | { joint: Joint };

/** A tree of words, so that the longest name is found in one walk. */
interface WordNode {
  term?: Term;
  next: Map<string, WordNode>;
}

const VERB_LIKE_NATURES: readonly Nature[] = ['part', 'movable', 'doubtful', 'running_cost'];

const VOCABULARY = buildVocabulary([
  ...ALL_SUBJECTS.map((subject): [Term, string] => [subject, subject.words]),
  ...(Object.entries(CUE_WORDS) as [Cue, string][]),
  ...Object.entries(JOINT_WORDS).map(([joint, words]): [Term, string] => [{ joint: joint as Joint }, words]),
]);

export function readTitle(title: string): Phrase[] {
  const words = tokenizeTitle(title);
  let phrase = emptyPhrase(null);
  const phrases = [phrase];
  for (let index = 0; index < words.length;) {
    const { term, length } = longestTermAt(words, index);
    index += length;
    if (term === undefined) phrase.unknownAfterHead = true;
    else if (typeof term === 'string') phrase.cues.add(term);
    else if ('joint' in term) phrases.push((phrase = emptyPhrase(term.joint)));
    else addSubject(phrase, term);
  }
  return phrases;
}

/** A room, a trade or a material gives way to anything more exact: "carpet upstairs bedroom" is about carpet. */
export function isSetting(subject: Subject): boolean {
  return subject.nature === 'room' || subject.nature === 'trade' || subject.nature === 'store';
}

function addSubject(phrase: Phrase, subject: Subject): void {
  const previous = phrase.head;
  phrase.subjects.push(subject);
  if (previous !== null && !canReplaceHead(subject, previous)) return;
  // A name that precedes another subject may be a verb: "sealcoat driveway", "drain water heater", "demo deck".
  if (previous?.nature === 'upkeep' && subject.nature !== 'trade') phrase.cues.add('care');
  const mayFollowVerb = previous !== null && VERB_LIKE_NATURES.includes(previous.nature);
  phrase.unknownBeforeHead ||= phrase.unknownAfterHead || mayFollowVerb;
  phrase.unknownAfterHead = false;
  phrase.head = subject;
}

function canReplaceHead(subject: Subject, head: Subject): boolean {
  // A trade after goods or upkeep ends a business name: "Front Range Roofing", "Moss Construction".
  if (subject.nature === 'trade' && (head.nature === 'movable' || head.nature === 'upkeep')) return true;
  return !isSetting(subject) || isSetting(head);
}

function emptyPhrase(joint: Joint | null): Phrase {
  return { joint, subjects: [], head: null, cues: new Set(), unknownBeforeHead: false, unknownAfterHead: false };
}

/** Lower-case words with `|` for punctuation. Sizes, dates and model numbers are dropped. */
function tokenizeTitle(title: string): string[] {
  const plain = title
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[\u0300-\u036f'’]/g, '')
    // A phone number marks a card statement's merchant name, as the business cue "inc" does.
    .replace(/\b\d{3}-\d{3}-?\d{4}\b/g, ' inc ')
    // The operating system, as opposed to a count or a date: "windows 11 total", "windows 11/2020".
    .replace(/\bwindows (?:7|8|10|11)(?= ?$| (?:upgrade|update|pro|home|license|key|pc)\b)/g, 'computer')
    .replace(/\ba[/.]c\b/g, 'ac')
    .replace(/\blevel \d/g, '')
    .replace(/\bre[- ](?=[a-z]{2})/g, 're')
    .replace(/\bbuilt[- ]in(s?)\b(?! (?:an?|the|\d+)\b)/g, 'builtin$1')
    .replace(/\b(payment|draw|installment|phase|part) #?\d+(?: of \d+)?/g, 'payment')
    .replace(/\b(?:\d+|one|two) of (?:\d+|two|three|the)\b|\d ?% of\b/g, ' partial ')
    .replace(/\b(replac[a-z]+) (?:[1-3]|one|two|three) (?!ton|zone|car|stage)/g, '$1 partial ')
    .replace(/[&+,]/g, ' and ')
    .replace(/[;:()/–—]|\s-|-\s/g, ' | ');
  return (plain.match(/[\p{L}\d]+|\|/gu) ?? []).filter((word) => !/\d|^(?:a|an|the|x)$/.test(word));
}

function longestTermAt(words: readonly string[], start: number): { term?: Term; length: number } {
  let longest: { term?: Term; length: number } = { length: 1 };
  let node: WordNode | undefined = VOCABULARY;
  for (let index = start; (node = node.next.get(words[index] ?? '')); index++) {
    if (node.term !== undefined) longest = { term: node.term, length: index - start + 1 };
  }
  return longest;
}

function buildVocabulary(entries: readonly [Term, string][]): WordNode {
  const root: WordNode = { next: new Map() };
  const nodeFor = (name: string): WordNode =>
    name.split(' ').reduce((node, word) => {
      const child = node.next.get(word) ?? { next: new Map() };
      node.next.set(word, child);
      return child;
    }, root);
  for (const [term, names] of entries) {
    for (const name of names.split(/,\s+/)) {
      nodeFor(name).term = term;
      // A plural that is listed in its own right wins: one window is a part, and "windows" are not.
      nodeFor(name + (/(?:s|x|ch|sh)$/.test(name) ? 'es' : 's')).term ??= term;
    }
  }
  return root;
}
