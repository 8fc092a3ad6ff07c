import { PUB_523, PUB_530 } from '../rulings';
import { subjects, type Subject } from './subject';

const SHELL = subjects('surface', [
  { category: 'roofing', listed: ['a new roof', PUB_523], components: ['roof'], words: 'roof, roof deck' },
  { category: 'roofing', components: ['gutters'], words: 'gutters' },
  {
    category: 'exterior',
    listed: ['new siding', PUB_523],
    components: ['siding'],
    words: 'siding, stucco, cladding, hardie board, hardiplank, stone veneer',
  },
  {
    category: 'exterior',
    listed: ['replacing all of a home’s windows', PUB_523],
    components: ['windows'],
    energy: true,
    words: 'windows, every window',
  },
  {
    category: 'exterior',
    components: ['outside doors'],
    words: `front door, entry door, exterior door, back door, patio door, french door, sliding door, sliding glass door,
      slider`,
  },
  { category: 'exterior', components: ['garage door'], words: 'garage door, overhead door' },
  { category: 'exterior', ambiguous: true, words: 'chimney, foundation, steps, stoop, seawall, bulkhead' },
  {
    category: 'flooring',
    listed: ['flooring', PUB_523],
    components: ['floors'],
    words: 'floor, subfloor, tile, tiling, hardwood, laminate',
  },
  { category: 'bath', components: ['tub or shower'], ambiguous: true, words: 'shower, tub, bathtub' },
  { category: 'bath', ambiguous: true, words: 'vanity, vanities' },
  { category: 'other', ambiguous: true, words: 'interior doors, stairs, staircase, closet' },
]);

const ADDITIONS = subjects('whole', [
  {
    category: 'roofing',
    listed: ['a new roof', PUB_523],
    components: ['roof'],
    words: `reroof, reroofed, reroofing, reshingle, reshingled, reshingling, metal roof, roof tear off, whole roof,
      entire roof, shingle roof, tile roof, slate roof, shake roof`,
  },
  { category: 'roofing', words: 'skylight, solar tube, sun tunnel, gutter guard, seamless gutters' },
  { category: 'additions', listed: ['a deck', PUB_523], components: ['deck'], words: 'deck, decking' },
  {
    category: 'additions',
    listed: ['a porch', PUB_523],
    components: ['porch'],
    words: 'porch, screened in porch, screen in porch, screen porch, lanai, veranda, portico',
  },
  { category: 'additions', listed: ['a patio', PUB_523], components: ['patio'], words: 'patio, patio pavers' },
  { category: 'additions', listed: ['a garage', PUB_523], words: 'garage, car garage' },
  {
    category: 'additions',
    listed: ['a room built in an unfinished basement', PUB_530],
    components: ['basement'],
    words: `finish basement, finished basement, finishing basement, basement finish, basement finished,
      basement finishing, recreation room, rec room`,
  },
  {
    category: 'additions',
    words: `sunroom, sun room, season room, carport, dormer, adu, accessory dwelling unit, in law suite, guest house,
      casita, mother in law suite, finish attic, finished attic, second story, balcony, patio cover`,
  },
  {
    category: 'exterior',
    listed: ['storm windows and doors', PUB_523],
    energy: true,
    words: 'storm window, storm door, storm windows and doors, storm windows or doors',
  },
  { category: 'exterior', listed: ['a satellite dish', PUB_523], words: 'satellite dish' },
  {
    category: 'exterior',
    words: `hurricane shutter, storm shutter, hurricane windows, impact windows, egress window, bay window,
      storm shelter, tornado shelter, safe room, ramp, seismic retrofit, earthquake retrofit, foundation piers,
      underpinning, helical piers`,
  },
]);

const INTERIOR = subjects('whole', [
  {
    category: 'energy',
    listed: ['insulation', PUB_523],
    energy: true,
    words: `insulation, pipe and duct insulation, pipe insulation, duct insulation, wall insulation, ceiling insulation,
      insulate, insulating, spray foam, air sealing, radiant barrier, weatherization, vapor barrier`,
  },
  {
    category: 'kitchen',
    listed: ['modernizing a kitchen', PUB_523],
    components: ['cabinets'],
    ambiguous: true,
    words: 'cabinets, cabinetry, cabinet refacing, reface cabinets',
  },
  {
    category: 'kitchen',
    listed: ['modernizing a kitchen', PUB_523],
    components: ['counters'],
    words: 'countertop, counter top, counters',
  },
  {
    category: 'kitchen',
    listed: ['modernizing a kitchen', PUB_523],
    words: 'backsplash, kitchen island',
  },
  {
    category: 'kitchen',
    listed: ['built-in appliances', PUB_523],
    components: ['dishwasher'],
    words: 'dishwasher, dish washer',
  },
  {
    category: 'kitchen',
    listed: ['built-in appliances', PUB_523],
    words: `builtin appliance, builtin oven, builtin microwave, builtin refrigerator, builtin fridge, wall oven,
      double oven, cooktop, range hood, vent hood, over range microwave`,
  },
  { category: 'bath', components: ['tub or shower'], words: 'walk in shower, walk in tub, tub to shower' },
  {
    category: 'flooring',
    listed: ['flooring', PUB_523],
    components: ['floors'],
    words: `flooring, hardwood floor, wood floor, oak floor, tile floor, laminate floor, vinyl floor, bamboo floor,
      vinyl plank, lvp, lvt, linoleum, engineered hardwood, hardwoods`,
  },
  {
    category: 'flooring',
    listed: ['wall-to-wall carpet', PUB_523],
    components: ['floors'],
    ambiguous: true,
    words: 'carpet, carpeting, recarpet, recarpeted',
  },
  {
    category: 'other',
    listed: ['a fireplace', PUB_523],
    components: ['fireplace'],
    ambiguous: true,
    words: 'fireplace, fire place, fireplace insert, gas insert, wood burning insert',
  },
  {
    category: 'other',
    listed: ['a central vacuum', PUB_523],
    components: ['central vacuum'],
    words: 'central vacuum, central vac',
  },
  {
    category: 'other',
    words: `builtins, builtin bookcase, builtin bookshelves, builtin shelves, builtin shelving, builtin desk,
      builtin bench, custom closet, closet system, crown molding, wainscoting, elevator, stair lift, stairlift,
      radon mitigation, radon system, fire sprinkler, encapsulation, wine cellar, sauna`,
  },
]);

export const BUILDING: readonly Subject[] = [...SHELL, ...ADDITIONS, ...INTERIOR];
