import type { Category, Expense } from '../../src/core/records/expense';

export type Paper = 'invoice' | 'photo';

type Job = [
  date: string,
  title: string,
  dollars: number,
  Category,
  contractor: string | null,
  Paper | null,
  Partial<Expense>?,
];

const repair = { classification: 'repair' } as const;
const unsure = { classification: 'unsure' } as const;

/** Twenty years in one house. The early entries are from memory, as they are for most owners. The firms are invented. */
export const JOBS: Job[] = [
  ['2006-08', 'Wall-to-wall carpet upstairs', 3_400, 'flooring', null, null, { replacedDate: '2019-03-18' }],
  ['2007', 'Cedar fence', 4_800, 'landscaping', 'Tall Pine Fence', null, { estimated: true }],
  ['2008-04-22', 'Attic insulation', 2_150, 'energy', 'Snug Home Insulation', 'photo'],
  ['2009-01-09', 'Furnace igniter repair', 285, 'hvac', 'Alder Heating & Air', null, repair],
  ['2009-07-14', 'Central air conditioning', 6_900, 'hvac', 'Alder Heating & Air', 'invoice'],
  ['2010-10-05', 'Twelve double-pane windows', 11_640, 'exterior', 'Clearview Window Co.', 'invoice'],
  ['2011-06', 'Back deck', 9_500, 'additions', 'Okafor Carpentry', null],
  ['2012-03-17', 'Fix leaking kitchen faucet', 164.5, 'plumbing', 'Rivera Plumbing', 'photo', repair],
  [
    '2013-08-26',
    'New roof',
    14_850,
    'roofing',
    'Summit Roofing',
    'invoice',
    { notes: 'Full tear-off. The 30-year warranty passes to a buyer.' },
  ],
  ['2014-07-11', 'Exterior painting', 5_200, 'exterior', 'Brushworks Painting', null, repair],
  ['2015-02-03', '200-amp electrical panel', 2_975, 'electrical', 'Nguyen Electric', 'photo'],
  ['2016-03-01', 'Kitchen remodel: deposit', 12_000, 'kitchen', 'Hearthstone Builders', 'invoice'],
  ['2016-04-12', 'Kitchen remodel: cabinets and counters', 21_500, 'kitchen', 'Hearthstone Builders', 'invoice'],
  ['2016-04-30', 'Kitchen remodel: backsplash tile', 1_286.4, 'kitchen', 'Eastside Tile', 'photo'],
  ['2016-05-21', 'Kitchen remodel: tile returned', 148.6, 'kitchen', 'Eastside Tile', null, { moneyBack: true }],
  ['2016-06-10', 'Kitchen remodel: final payment', 9_800, 'kitchen', 'Hearthstone Builders', 'invoice'],
  ['2017-05-19', 'Sprinkler system', 3_650, 'landscaping', 'Greenway Landscapes', null],
  ['2018-11-28', 'Water heater', 1_725, 'plumbing', 'Rivera Plumbing', 'photo'],
  ['2019-03-18', 'Oak floors upstairs', 10_400, 'flooring', 'Heartwood Floors', 'invoice'],
  ['2020-09-08', 'Seal foundation crack', 1_900, 'other', 'Bedrock Waterproofing', 'photo', unsure],
  ['2021-10-15', 'Main bathroom remodel', 23_750, 'bath', 'Hearthstone Builders', 'invoice'],
  ['2022-11-02', 'Clean and reseal gutters', 340, 'exterior', null, null, repair],
  ['2023-06-20', 'Solar panels', 21_000, 'energy', 'Daybreak Solar', 'invoice'],
  ['2024-02-13', 'Car charger circuit', 1_380, 'electrical', 'Nguyen Electric', 'photo'],
  ['2024-09-24', 'Replace part of the driveway', 4_100, 'exterior', 'Cascade Concrete', null, unsure],
  ['2025-10-07', 'High-efficiency furnace', 7_450, 'hvac', 'Alder Heating & Air', 'invoice'],
  ['2026-04-16', 'Paver patio', 8_200, 'landscaping', 'Greenway Landscapes', 'photo'],
];
