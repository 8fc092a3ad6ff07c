import { dollars } from '../../support/records';
import { away, died, figuresFor, JOINT, livedBut, spouseFrom, type Owner } from '../../support/sales';

const bought = (purchaseDate: string) => ({ property: { purchaseDate } });

// Every sale is on 2025-06-30, so the five years run from 2020-07-01.
describe.each<[string, [string, Owner, number][]]>([
  [
    'the plain tests',
    [
      ['single', {}, 250_000],
      ['joint', { property: JOINT }, 500_000],
      ['separate', { property: { filingStatus: 'married_separate' } }, 250_000],
      ['head of household', { property: { filingStatus: 'head_of_household' } }, 250_000],
      ['2 of 5 not confirmed', { sale: { ownershipUseMet: false } }, 0],
      ['never the main home', { property: { primaryResidence: false } }, 0],
      ['owned 730 days', bought('2023-07-01'), 250_000],
      ['owned 729 days, whatever was confirmed', bought('2023-07-02'), 0],
      ['730 days of use left', { residence: livedBut(away('rented', '2022-06-30')) }, 250_000],
      ['729 days of use left', { residence: livedBut(away('rented', '2022-06-29')) }, 0],
      ['two separate years', { residence: livedBut(away('elsewhere', '2021-06-30', '2024-06-30')) }, 250_000],
      [
        'dates in place of the confirmation',
        { sale: { ownershipUseMet: false }, residence: { movedInDate: '2010-06-15', absences: [] } },
        250_000,
      ],
      ['another sale exactly two years back', { priorSaleDate: '2023-06-30' }, 250_000],
      ['another sale a day later', { priorSaleDate: '2023-07-01' }, 0],
    ],
  ],
  [
    'a joint return',
    [
      ['one spouse sold another home', { property: JOINT, spousePriorSaleDate: '2024-06-30' }, 250_000],
      ['one spouse moved in a year ago', { property: JOINT, spouseResidence: spouseFrom('2024-06-30') }, 250_000],
      [
        'the same with a job move',
        { property: JOINT, spouseResidence: spouseFrom('2024-06-30'), movingReason: 'work' },
        375_000,
      ],
      [
        'tenants shut out both spouses',
        {
          property: JOINT,
          residence: livedBut(away('rented', '2020-01-01')),
          spouseResidence: spouseFrom('2012-01-01'),
        },
        0,
      ],
    ],
  ],
  [
    'the partial exclusion',
    [
      ['365 days and a job move', { ...bought('2024-06-30'), movingReason: 'work' }, 125_000],
      ['146 days since another sale', { priorSaleDate: '2025-02-04', movingReason: 'health' }, 50_000],
      ['a reason outside the safe harbors', { ...bought('2024-06-30'), movingReason: 'other_hardship' }, 0],
      ['never the main home', { property: { primaryResidence: false }, movingReason: 'work' }, 0],
    ],
  ],
  [
    'a surviving spouse',
    [
      ['two years to the day', { spouseDeath: died('2023-06-30', 500_000) }, 500_000],
      ['a day more', { spouseDeath: died('2023-06-29', 500_000) }, 250_000],
      ['a day more, still recorded as joint', { property: JOINT, spouseDeath: died('2023-06-29', 500_000) }, 250_000],
      ['remarried', { spouseDeath: { ...died('2024-06-30', 500_000), remarried: true } }, 250_000],
      [
        'the late spouse lived there only a year',
        { spouseDeath: died('2024-06-30', 500_000), spouseResidence: spouseFrom('2023-06-30') },
        250_000,
      ],
      [
        'the late spouse sold another home before the death',
        { spouseDeath: died('2024-06-30', 500_000), spousePriorSaleDate: '2023-01-01' },
        250_000,
      ],
      [
        'a newcomer takes the late spouse’s time',
        {
          spouseDeath: died('2025-01-01', 500_000, 'spouse_alone'),
          residence: { movedInDate: '2024-06-30', absences: [] },
          spouseResidence: spouseFrom('2010-06-15'),
        },
        250_000,
      ],
    ],
  ],
  [
    'time away that counts',
    [
      ['thirteen years of duty', { residence: livedBut(away('service', '2012-06-30')) }, 250_000],
      ['more than that', { residence: livedBut(away('service', '2012-06-28')) }, 0],
      [
        'two tours with a rental between',
        {
          residence: livedBut(
            away('service', '2014-01-01', '2018-01-01'),
            away('rented', '2018-01-01', '2020-06-01'),
            away('service', '2020-06-01'),
          ),
        },
        250_000,
      ],
      [
        'duty that ended before the five years',
        { residence: livedBut(away('service', '2014-01-01', '2020-01-01'), away('rented', '2020-01-01')) },
        0,
      ],
      ['care after 365 days at home', { residence: livedBut(away('care', '2021-06-30')) }, 250_000],
      ['care after 364', { residence: livedBut(away('care', '2021-06-29')) }, 0],
      ['an ex-spouse’s use', { residence: livedBut(away('ex_spouse', '2015-01-01')) }, 250_000],
      [
        'an ex-spouse’s ownership',
        {
          ...bought('2025-01-01'),
          acquisition: { kind: 'divorce', earlierOwnerSinceDate: '2005-01-01' },
          residence: { movedInDate: '2015-01-01', absences: [] },
        },
        250_000,
      ],
      [
        'but not a giver’s',
        {
          ...bought('2025-01-01'),
          acquisition: { kind: 'gift', earlierOwnerSinceDate: '2005-01-01' },
          residence: { movedInDate: '2015-01-01', absences: [] },
        },
        0,
      ],
    ],
  ],
])('the limit: %s', (_group, cases) => {
  test.each(cases)('%s', (_name, owner, limit) => {
    expect(figuresFor(owner).exclusionLimitCents).toBe(dollars(limit));
  });
});

test.each<[string, Owner, number]>([
  ['a rental before moving back', { residence: livedBut(away('rented', '2013-01-01', '2014-01-01')) }, 365],
  [
    'overlapping periods count once',
    { residence: livedBut(away('rented', '2013-01-01', '2014-01-01'), away('elsewhere', '2013-06-01', '2014-01-11')) },
    375,
  ],
  ['only from 2009', { ...bought('2000-01-01'), residence: livedBut(away('rented', '2000-01-01', '2009-02-01')) }, 31],
  ['not after the last day lived there', { residence: livedBut(away('rented', '2023-01-01')) }, 0],
  ['but before the five years', { residence: livedBut(away('rented', '2020-06-20')) }, 10],
  ['not on duty', { residence: livedBut(away('service', '2012-01-01', '2022-01-01')) }, 0],
  ['a temporary absence past two years', { residence: livedBut(away('temporary', '2013-01-01', '2016-01-01')) }, 365],
  [
    'not while a spouse lived there',
    {
      property: JOINT,
      residence: livedBut(away('elsewhere', '2013-01-01', '2016-01-01')),
      spouseResidence: spouseFrom('2010-06-15'),
    },
    0,
  ],
])('nonqualified days: %s', (_name, owner, days) => {
  expect(figuresFor(owner).nonqualifiedDays).toBe(days);
});

test('each spouse’s tests are shown apart', () => {
  const { tests } = figuresFor({
    property: JOINT,
    spouseResidence: spouseFrom('2024-06-30'),
    priorSaleDate: '2024-01-01',
  });
  expect(tests.map(({ title, passed }) => [title, passed])).toEqual([
    ['Ownership test', true],
    ['Use test for you', true],
    ['Look-back test for you', false],
    ['Use test for your spouse', false],
    ['Look-back test for your spouse', true],
  ]);
});
