import { subjectsByCategory, type Subject } from './subject';

const UPKEEP = subjectsByCategory('upkeep', {
  roofing: 'moss, ice dam',
  hvac: `filter, freon, refrigerant, capacitor, igniter, ignitor, thermocouple, flame sensor, pellets, firewood,
    no heat`,
  plumbing: `flapper, wax ring, softener salt, water softener salt, anode rod, septic pump out, clog,
    toilet seat, no hot water`,
  electrical: 'bulb, lightbulb, batteries, fuse',
  exterior: `windowpane, pane, window glass, window screen, weatherstripping, weather stripping, chimney sweep,
    sealcoat, sealcoating, seal coat, sealer, sealant, power wash, power washing, pressure wash, pressure washing,
    snow removal, plowing, ice melt`,
  landscaping: `mow, mowing, lawn care, lawn service, yard work, gardener, weeding, weed, mulch, fertilizer, aeration,
    grass seed, leaf removal, leaf cleanup, pruning, prune, trimming, trim trees, trim hedges, annuals, annual plants,
    flowers, sprinkler head, chlorine, pool chemical, pool opening, pool closing, pool supplies, open pool, close pool,
    pool guy, potting soil, trugreen`,
  other: `pest, pest control, termite, exterminator, orkin, terminix, house cleaning, housekeeping, maid, grout,
    spackle, knob, doorknob, hinge, door handle, toilet handle, faucet handle, cabinet pull, rekey, locksmith,
    broken hardware, junk removal, duct tape`,
});

const MOVABLES = subjectsByCategory('movable', {
  hvac: 'window ac, window air conditioner, window unit, space heater, dehumidifier, humidifier, air purifier',
  kitchen: `refrigerator, refridgerator, fridge, freezer, range, stove, microwave, toaster, coffee maker, cookware,
    countertop dishwasher, countertop oven`,
  landscaping: `mower, lawnmower, lawn equipment, lawn tractor, leaf blower, snow blower, snowblower, trimmer, chainsaw,
    garden hose, gas grill, weber grill, patio set, patio heater, umbrella, trampoline, swing, swing set, playset,
    planter`,
  other: `furniture, dining set, bedroom set, sofa, couch, sectional, recliner, chair, table, desk, bed, mattress,
    dresser, bookcase, stool, rug, mat, drapes, drapery, draperies, curtain, lamp, mirror, decor, artwork, towel, tv,
    television, washer, dryer, washing machine, vacuum, tool, ladder, table saw, pressure washer, furniture mart,
    file cabinet, file cabinets, filing cabinet, filing cabinets, cushion, wreath, deck box`,
});

const RUNNING_COSTS = subjectsByCategory('running_cost', {
  other: `mortgage, heloc, loan, refinance, refi, escrow, property tax, real estate tax, homeowners insurance,
    home insurance, flood insurance, fire insurance, earthquake insurance, insurance premium, home warranty,
    extended warranty, hoa dues, hoa fee, condo fee, association dues, dues, utilities, utility bill, electric bill,
    gas bill, water bill, sewer bill, gas and electric, electricity, heating oil, propane delivery, trash pickup,
    monitoring, lease, warranty, service plan, service contract, interest`,
});

export const NOT_COUNTED: readonly Subject[] = [...UPKEEP, ...MOVABLES, ...RUNNING_COSTS];
