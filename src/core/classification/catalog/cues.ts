/** Words that say what was done, and words that only need to be known as harmless. Written as a subject's are. */
export const CUE_WORDS = {
  new: `new, install, installed, installing, installation, instal, add, added, adding, build, built, rebuild, rebuilt,
    put in, upgrade, upgraded, upgrading, replace, replaced, replacing, replacement, repl, swap, swapped, changeout, redo,
    redid, redone, pave, paved, repave, repaved, repaving, pour, poured, plant, planted, planting, drill, drilled, lay,
    laid, retile, retiled, connect, connected, enclose, enclosed, widen, widened, extend, extended, extending, expand, expanded`,
  remodel: `remodel, remodeled, remodeling, remodelling, remodle, renovation, renovate, renovated, renovating, reno, rehab,
    gut, gutted, modernization, modernize, modernized`,
  addition: 'addition, add on, extension, expansion, bump out, conversion, convert, converted, build out, buildout',
  all: 'all, whole, entire, full, complete, throughout',
  partial: 'partial, partly, part of, section, portion, some, few, couple, one side, half of',
  fix: `repair, repaired, repairing, repiar, rpr, fix, fixed, fixing, patch, patched, patching, mend, mended, leak, unclog,
    unclogged, snake, snaked, crack, hole, reattach, resecure, troubleshoot, service call, touch up, touchup`,
  worn: 'broken, leaking, leaky, cracked, clogged, dripping, running, stuck, loose, torn, squeaky',
  care: `service, serviced, servicing, maintenance, maint, tune up, tuneup, checkup, check up, clean, cleaned, cleaning,
    cleanup, cleaner, wash, washed, washing, shampoo, inspect, inspected, inspection, seal, sealed, sealing, reseal, stain,
    stained, staining, restain, pumped, pumping, flush, flushed, recharge, winterize, winterization, blowout, treatment,
    caulk, caulking, recaulk, recaulked, regrout, regrouted, stretch, stretching, annual, yearly, monthly, weekly, quarterly, seasonal`,
  paint: 'paint, painted, painting, painter, repaint, repainted, repainting, primer, wallpaper',
  refinish: `refinish, refinished, refinishing, resurface, resurfaced, resurfacing, reglaze, reglazed, reglazing,
    replaster, replastered, replastering, reline, relined, relining, recoat, coating, epoxy, sanding, sanded, restore,
    restored, restoration, fix up, fixer upper, refresh, makeover`,
  casualty: `storm, windstorm, hail, hailstorm, hurricane, tornado, earthquake, wildfire, flood, flooded, flooding, fire,
    lightning, wind, smoke, casualty, vandalism, tree fell, fallen tree, burst pipe`,
  damage: 'damage, damaged',
  own_labor: `own labor, own labour, my labor, our labor, diy labor, self labor, unpaid labor, unpaid labour, free labor,
    owner labor, husbands labor, wifes labor, my time, our time, own time, my hours, our hours, own work, sweat equity`,
  portable: 'portable, freestanding, free standing, inflatable, plug in',
  // Money that did not buy the thing named.
  indirect: `remove, removed, removing, removal, tear out, tear down, fill in, quote, bid, consult, consultation, rental,
    rent, rented, rebate, tax credit, payout, claim, deductible, insurance, sale, sold, test, testing`,
  business: `llc, inc, co, corp, company, ltd, sons, bros, brothers, services, solutions, pros, specialists, experts,
    supply, warehouse, outlet store, store, shop, center, depot, pos, ach, debit, checkcard, sq, paypal, www, com,
    new york, new jersey, new england, new mexico, new hampshire, new orleans`,
  elsewhere: `car, auto, automotive, truck, tire, brake, windshield, boat repair, rv, bike, phone, iphone, computer, laptop,
    microsoft, watch, shoe, jewelry, parking, airport, hotel, inn, restaurant, cafe, bistro, diner, pizza, burger, taco,
    sushi, thai, bbq, bar and grill, brewing, bakery, tst, doordash, door dash, grubhub, uber, salon, nail salon, dental,
    medical, pharmacy, vet, body works, bed bath, dry cleaning, membership, subscription, ticket, wall street, post office,
    washington post, wells fargo, dollar tree, nintendo, gym`,
  harmless: `house, home, condo, hoa, city, county, road, street, front, back, rear, side, north, south, east, west, main,
    master, primary, guest, hall, upstairs, downstairs, upper, lower, first, second, third, interior, indoor, outdoor,
    old, my, our, one, two, three, four, double, large, small, custom, attached, detached, covered, screened, heated,
    swimming, inground, in ground, privacy, wall to wall, builtin, central, smart, high, efficiency, efficient, energy,
    star, gas, oil, propane, water, hot, air, hybrid, ton, gal, gallon, amp, kw, seer, btu, zone, level, ft, foot, feet,
    sqft, sq ft, system, unit, equipment, wood, wooden, cedar, redwood, oak, maple, pine, bamboo, cork, engineered, luxury,
    vinyl, composite, aluminum, steel, metal, iron, wrought, chain link, copper, pex, pvc, asphalt, blacktop, stamped,
    brick, stone, flagstone, bluestone, paver, granite, quartz, marble, slate, ceramic, porcelain, glass, fiberglass,
    cellulose, foam, blown, blown in, insulated, double pane, triple pane, drip, berber, trex, hardie, andersen, pella,
    marvin, carrier, trane, lennox, rheem, goodman, bryant, mitsubishi, daikin, navien, rinnai, bosch, kohler, tesla,
    pergo, shaw, ikea, costco, deposit, down payment, payment, pmt, final, balance, draw, progress, installment, invoice,
    paid, cost, fee, charge, total, phase, job, project, work, labor, diy, purchase, purchased, bought, buy, order,
    standing seam, wraparound, wheelchair, gunite, spa, split rail, pressure treated, like, legal, property, delivery, design, refund, return, returned, approx, est, incl, only, done`,
};

export type Cue = keyof typeof CUE_WORDS;

/** What starts a new phrase: a further item, a detail of the last one, or who did the work. */
export const JOINT_WORDS = {
  item: 'and, or, plus, with, w, including',
  detail: '|, for, in, inside, within, on, to, of, into, around, over, above, under, near, after, during',
  credit: 'by, from, at, via',
};

export type Joint = keyof typeof JOINT_WORDS;
