import { PUB_523, PUB_530 } from '../rulings';
import { subjects, subjectsByCategory, type Subject } from './subject';

// The regulation calls some of these repairs, but its examples are business buildings, so here they stay Unsure.
const PARTS = subjectsByCategory('part', {
  roofing: 'shingle, flashing, membrane, ridge vent, roof vent, vent boot, gutter, downspout, soffit, fascia',
  hvac: `compressor, condenser, coil, blower, air handler, heat exchanger, thermostat, duct, vent, radiator, damper,
    hvac zoning, zoning damper, rooftop unit, attic fan, burner, heater`,
  plumbing: `faucet, sink, pipe, valve, drain, pump, sump, spigot, hose bib, pressure tank, expansion tank,
    backflow preventer, regulator`,
  electrical: `outlet, gfci, switch, dimmer, breaker, panel, light, fixture, chandelier, sconce, ceiling fan, fan,
    doorbell, security camera, surge protector, smoke detector, smoke alarm, flood light`,
  kitchen: 'appliance, oven, garbage disposal, disposal, disposer, slide in range, cabinet, counter, cabinet door',
  bath: 'toilet, shower door, shower head, showerhead, shower pan, grab bar, towel bar, bidet, medicine cabinet',
  exterior: `window, door, gate, railing, handrail, post, board, picket, shutter, awning, trim, opener, mailbox,
    chimney cap, chimney liner`,
  landscaping: 'sprinkler, liner, pool heater, pool pump',
  energy: 'inverter',
  other: 'motor, part, baseboard, molding, ceiling, wall, lock, deadbolt, mantel, attic ladder',
});

const DOUBTFUL = subjectsByCategory('doubtful', {
  hvac: 'room ac, room air conditioner, bedroom ac, bedroom air conditioner, electric fireplace',
  exterior: 'tuckpointing, repointing, mudjacking, foundation repair, structural repair',
  landscaping: `tree removal, stump, hot tub, jacuzzi, above ground pool, plants, garden bed, raised bed,
    invisible fence`,
  other: `mold, asbestos, asbestos insulation, lead paint, radon, remediation, abatement, waterproofing, water damage,
    termite damage, dry rot, oil tank, demolition, demo, dumpster, blinds, shades, window treatment, shelving, survey,
    engineer, energy audit, home inspection, appraisal, handyman, popcorn ceiling, murphy bed, hookup, hook up`,
});

const TRADES = subjects('trade', [
  { category: 'roofing', listed: ['a new roof', PUB_523], components: ['roof'], words: 'roofing, roofer' },
  {
    category: 'hvac',
    listed: ['heating and central air systems', PUB_523],
    components: ['heating', 'cooling'],
    energy: true,
    words: 'hvac, heating, cooling, heating and air, heating and cooling, htg',
  },
  {
    category: 'plumbing',
    listed: ['new plumbing', PUB_530],
    components: ['pipes'],
    words: 'plumbing, plumber, plumb, plbg, plmbg, rooter',
  },
  { category: 'electrical', words: 'electrical, electric, electrician, elec' },
  { category: 'exterior', words: 'masonry, paving, exteriors' },
  { category: 'landscaping', words: 'landscape, landscaper, excavation, excavating' },
  { category: 'other', words: 'contractor, contracting, construction, builder, remodeler, carpenter, carpentry' },
]);

const ROOMS = subjects('room', [
  {
    category: 'kitchen',
    listed: ['modernizing a kitchen', PUB_523],
    components: ['cabinets', 'counters'],
    words: 'kitchen, kitchenette, kitchn',
  },
  {
    category: 'bath',
    components: ['bathroom'],
    words: 'bath, bathroom, bath room, half bath, powder room, ensuite, bathrm',
  },
  { category: 'exterior', words: 'exterior, outside' },
  { category: 'landscaping', words: 'yard, backyard' },
  { category: 'other', components: ['basement'], words: 'basement' },
  {
    category: 'other',
    words: `room, bedroom, suite, attic, crawl space, crawlspace, mudroom, laundry room, living room, dining room,
      family room, home office, den, hallway, foyer, entryway, pantry, nursery, loft`,
  },
]);

const STORES = subjectsByCategory('store', {
  plumbing: 'ferguson',
  flooring: 'floor and decor, lumber liquidators',
  other: `home depot, homedepot, lowes, menards, wayfair, ace hardware, true value, hdwe, hardware, lumber,
    building supply, home improvement, sherwin williams, benjamin moore, material, drywall, sheetrock, plywood,
    concrete, gravel, framing`,
});

export const UNDECIDED: readonly Subject[] = [...PARTS, ...DOUBTFUL, ...TRADES, ...ROOMS, ...STORES];
