import { PUB_523, PUB_551 } from '../rulings';
import { subjects, subjectsByCategory, type Subject } from './subject';

export const FEES: readonly Subject[] = [
  ...subjects('fee', [
    {
      category: 'other',
      listed: ['an architect’s fees', PUB_523],
      words: 'architect, architectural plans, architectural drawings, blueprint',
    },
    { category: 'other', listed: ['building permits', PUB_523], words: 'permit, building permit' },
    {
      category: 'other',
      listed: ['utility connection charges', PUB_523],
      words: `utility connection, utility meter, connection charge, sewer connection, water connection, gas connection,
        sewer hookup, water hookup, tap fee`,
    },
    { category: 'other', listed: ['extending utility lines to the property', PUB_551], words: 'utility line' },
    {
      category: 'other',
      listed: ['impact fees and zoning costs', PUB_551],
      words: 'impact fee, zoning, zoning variance',
    },
    {
      category: 'other',
      listed: ['legal fees to defend or perfect your title', PUB_551],
      words: 'quiet title, defend title, defend or perfect title, title dispute, boundary dispute',
    },
  ]),
  ...subjectsByCategory('assessment', { other: 'assessment, special assessment, hoa assessment, condo assessment' }),
];
