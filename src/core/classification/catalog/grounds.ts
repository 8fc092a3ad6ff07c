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
      components: ['retaining wall'],
      words: 'retaining wall',
    },
    {
      category: 'landscaping',
      listed: ['a swimming pool', PUB_523],
      components: ['pool'],
      ambiguous: true,
      words: 'pool',
    },
    {
      category: 'landscaping',
      listed: ['a lawn sprinkler system', PUB_523],
      components: ['sprinklers'],
      words: 'sprinkler system, sprinklers, irrigation',
    },
    {
      category: 'landscaping',
      ambiguous: true,
      words: `french drain, drainage system, dry well, regrading, regrade, pergola, pole barn, gazebo, outdoor kitchen,
        stone wall, dock`,
    },
    { category: 'exterior', listed: ['a driveway', PUB_523], components: ['driveway'], words: 'driveway, drive way' },
    {
      category: 'exterior',
      listed: ['a walkway', PUB_523],
      components: ['walkway'],
      words: 'walkway, sidewalk, pathway, front walk',
    },
    {
      category: 'exterior',
      listed: ['a fence', PUB_523],
      components: ['fence'],
      ambiguous: true,
      words: 'fence, fencing, fenced',
    },
  ]),
  ...subjects('surface', [
    {
      category: 'landscaping',
      ambiguous: true,
      words: 'tree, shrub, hedge, lawn, drainage, grading, pavers, fire pit, firepit',
    },
    { category: 'additions', ambiguous: true, words: 'shed, barn, workshop, greenhouse' },
  ]),
];
