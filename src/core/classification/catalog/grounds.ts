import { PUB_523 } from '../rulings';
import { subjects, type Subject } from './subject';

export const GROUNDS: readonly Subject[] = [
  ...subjects('whole', [
    {
      category: 'landscaping',
      listed: ['lasting landscaping', PUB_523],
      words: 'landscaping, hardscape, hardscaping, xeriscape, xeriscaping, sod, artificial turf, landscape lighting',
    },
    {
      category: 'landscaping',
      listed: ['a retaining wall', PUB_523],
      fills: ['retaining wall'],
      branded: true,
      words: 'retaining wall',
    },
    { category: 'landscaping', listed: ['a swimming pool', PUB_523], fills: ['pool'], words: 'pool' },
    {
      category: 'landscaping',
      listed: ['a lawn sprinkler system', PUB_523],
      fills: ['sprinklers'],
      words: 'sprinkler system, sprinklers, irrigation',
    },
    {
      category: 'landscaping',
      words: 'french drain, drainage system, dry well, regrading, pergola, gazebo, outdoor kitchen, stone wall, dock',
    },
    { category: 'exterior', listed: ['a driveway', PUB_523], fills: ['driveway'], words: 'driveway, drive way' },
    {
      category: 'exterior',
      listed: ['a walkway', PUB_523],
      fills: ['walkway'],
      words: 'walkway, sidewalk, pathway, front walk',
    },
    { category: 'exterior', listed: ['a fence', PUB_523], fills: ['fence'], words: 'fence, fencing' },
  ]),
  ...subjects('surface', [
    { category: 'landscaping', words: 'tree, shrub, hedge, lawn, drainage, grading, pavers, fire pit, firepit' },
    { category: 'additions', words: 'shed, barn, workshop, greenhouse' },
  ]),
];
