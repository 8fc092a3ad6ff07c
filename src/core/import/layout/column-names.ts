import { wordsOf } from '../cells/words';

interface Vocabulary {
  /** The surest name first. */
  names: readonly RegExp[];
  unless?: RegExp;
}

const CODE = /\b(?:number|num|no|id|ref|reference|code|zip|phone|email|address|url|link)\b|^(?:sku|check|invoice)$/;
const NOT_A_COST =
  /\b(?:balance|bal|running|cumulative|ytd|remaining|left|(?<!total )owed|unpaid|outstanding|variance|diff(?:erence)?|over|disc(?:ounts?)?|savings?|saved|rebates?|reimbursed|points|rewards|percent|basis|added|resale|roi|qty|quantity|hours|days|items|count|sq|foreign|by)\b|tax credit/;
const PLANNED = /\b(?:budget(?:ed)?|est|estimated?|quoted?|bid|planned|projected|expected|approx(?:imate)?)\b/;
const PER_UNIT = /\b(?:unit|each|ea|per|rate)\b/;
const PART =
  /\b(?:materials?|labou?r|parts|supplies|permits?|shipping|delivery|installation|sub ?total|deposit)\b|^(?:(?:sales|total|pre) ?)?tax\b|before tax|^fees$|^(?:down|final|first|second|third|1st|2nd|3rd|progress) payment|^(?:payment|draw) \d|^balance paid/;
const anyOf = (...patterns: RegExp[]): RegExp => new RegExp(patterns.map((pattern) => pattern.source).join('|'));

const VOCABULARY = {
  date: {
    names: [
      /^(?:date|when)$|\b(?:trans(?:action)?|tran|txn|paid|payment) date|\bdate (?:paid|of payment)|^paid on/,
      /\b(?:purchase|order|completed?|completion|install(?:ed)?|finish(?:ed)?|end) date|\bdate (?:of )?(?:complet|finish|purchas|install|work|service)|^(?:finish|end)$/,
      /^(?!.*\b(?:post|start|added|due|clear|settle)).*\b(?:dates?|datetime|dt|when|fecha|month year|mo yr)\b/,
      /^(?:completed?|installed|finished|done|paid|purchased|bought|posted|period|time|timestamp|day)(?: on| in| at)?$|\bdate\b/,
    ],
    unless: /\b(?:warranty|expir\w+|next|export|range|to date)\b/,
  },
  year: { names: [/^(?:tax |approx |calendar )?(?:year|yr)\b/], unless: /\b(?:built|total|date)\b/ },
  month: { names: [/^(?:month|mo)$/] },
  day: { names: [/^day$/] },
  cost: {
    names: [
      /\b(?:line|item) (?:net )?total\b|^ext(?:ended)?\b|\bnet (?:cost|paid)\b|out of pocket/,
      /\b(?:total|amount|amt) (?:\w+ )?(?:paid|spent)\b|^(?:paid|spent)\b/,
      /\b(?:actuals?|paid|spent)\b|^final\b/,
      /\btotal\b|\b(?:incl?|including|with|w|after|plus) tax\b/,
      /\b(?:amount|amt|costs?|monto|importe|costo)\b|^gross$/,
      /\b(?:price|expenses?|payments?|spend(?:ing)?|usd|dollars|sum|how much|fee|bill(?:ed)?|invoiced|charged)\b|^(?:value|net|purchases)$/,
    ],
    unless: anyOf(CODE, NOT_A_COST, PLANNED, PER_UNIT, PART, /\b(?:refund\w*|date|method|type)\b(?<!to date)/),
  },
  plannedCost: { names: [PLANNED], unless: anyOf(CODE, NOT_A_COST, /\b(?:date|year|life)\b/) },
  partOfCost: { names: [PART], unless: anyOf(CODE, NOT_A_COST, PLANNED, PER_UNIT) },
  unitPrice: { names: [/\bnet unit\b/, PER_UNIT, /^(?:item )?price$/], unless: anyOf(PLANNED, /^unit$|\btax\b/) },
  extendedPrice: { names: [/^ext(?:ended)?\b/] },
  quantity: { names: [/\b(?:qty|quantity)\b/, /^(?:units|count|hours)$/] },
  moneyOut: {
    names: [
      /\b(?:debits?|outflows?|withdrawals?|(?:money|funds|paid|cash|amount) out|subtractions|charges?|decrease)\b|^(?:out|dr)$/,
      /^(?:payments?|expenses?|spent)(?: usd)?$/,
    ],
    unless: anyOf(CODE, /\b(?:credits?|deposits?|inflows?|delivery|shipping)\b/),
  },
  moneyIn: {
    names: [
      /\b(?:credits?|inflows?|deposits?|(?:money|funds|paid|cash|amount) in|additions|income|received|increase)\b|^(?:in|cr)$/,
      /^payments?$/,
    ],
    unless: anyOf(CODE, /\b(?:debits?|withdrawals?|outflows?|tax|card|limit|available)\b/),
  },
  refund: { names: [/\b(?:refund(?:s|ed)?|return(?:s|ed)|money back)\b/] },
  notMoney: { names: [CODE, NOT_A_COST, /\b(?:warranty|life|age|years?|card|account|store)\b/] },
  title: {
    names: [
      /^(?:title|what)\b/,
      /^(?:(?:sku|item|product|work|job|project|transaction|simple|memo) )?(?:description|desc)\b|^(?:item|product)(?: name)?$/,
      /\b(?:improvements?|work|project|task|service|upgrades?|renovations?|items?|expense|repairs?|descripci.n)\b|^(?:job|purchase)$/,
      /\b(?:description|details?|narrative|particulars|scope|purpose|activity|summary)\b|^(?:name|for|transaction|action)$/,
      /^(?:job name|po(?: number| name| job name)?)$/,
    ],
    unless: /\b(?:id|code|type|status|category|account|date|cost|price|total|by)\b|^(?!po\b).*\b(?:number|no)$/,
  },
  contractor: {
    names: [
      /\b(?:(?:sub)?contractors?|vendor|payee|merchant|supplier|installer|paid to|who|(?:done|performed|installed|work) by)\b/,
      /\b(?:company|provider|seller|retailer|business|builder|recipient|receiver|counterparty)\b|^(?:store|shop|by|to)(?: name)?$|\b(?:bought|purchased) (?:from|at)\b/,
    ],
    unless: anyOf(CODE, /\b(?:category|city|state|contact|license|type|who paid)\b/),
  },
  category: {
    names: [
      /^category$/,
      /\b(?:sub ?)?categor(?:y|ies)\b/,
      /\b(?:trade|room|area|department|dept|system)\b/,
      /^(?:type|kind|location|where)$|\b(?:work|project|improvement|expense) type|^type of/,
    ],
  },
  capital: { names: [/\b(?:capital\w*|improvement|basis|qualif\w+|eligible)\b/] },
  notes: { names: [/\b(?:notes?|memo|comments?|remarks?)\b/] },
  kind: { names: [/\b(?:type|status|indicator|direction|scheduled|debit|credit|dr|cr)\b|^(?:transaction|state)$/] },
  paymentMethod: { names: [/\b(?:method|tender|cc|card|account|how)\b|^pa(?:y|id|yment)(?: (?:type|with|by|via))?$/] },
  done: { names: [/^(?:paid|done|completed?|finished)$/] },
  source: { names: [/^(?:property|home|house)(?: name| address)?$/, /^account(?: name)?$/] },
  currency: { names: [/^(?:currency|ccy)(?: code)?$/] },
} satisfies Record<string, Vocabulary>;

export type Meaning = keyof typeof VOCABULARY;

/** A column's name as the vocabulary spells it: "Order # / TransID" is "order number trans id". */
export function nameWords(name: string): string {
  return wordsOf(
    name
      .replace(/([a-z]{2})(?=[A-Z][a-z]{2}|ID|USD)/g, '$1 ')
      .replace(/#/g, ' number ')
      .replace(/%/g, ' percent ')
      .replace(/\$/g, ' usd '),
  );
}

/** 0 when the name does not mean this, and higher the more surely it does. */
export function nameRank(words: string, meaning: Meaning): number {
  const { names, unless }: Vocabulary = VOCABULARY[meaning];
  const index = names.findIndex((name) => name.test(words));
  return index < 0 || unless?.test(words) ? 0 : names.length - index;
}
