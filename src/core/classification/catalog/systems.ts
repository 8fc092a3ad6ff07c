import { PUB_523, PUB_530, PUB_551 } from '../rulings';
import { subjects, type Subject } from './subject';

const HEATING_AND_COOLING = subjects('whole', [
  {
    category: 'hvac',
    listed: ['a furnace', PUB_523],
    components: ['heating'],
    energy: true,
    words: 'furnace, furnance, furnice',
  },
  {
    category: 'hvac',
    listed: ['a heating system', PUB_523],
    components: ['heating'],
    energy: true,
    words: `heating system, boiler, central heat, central heating, radiant heat, radiant heating, floor heating,
      baseboard heat`,
  },
  {
    category: 'hvac',
    listed: ['central air conditioning', PUB_523],
    components: ['cooling'],
    energy: true,
    words: `ac, central air, central air conditioning, central air conditioner, air conditioner, air conditioning,
      aircon, cooling system, swamp cooler, evaporative cooler, chiller`,
  },
  {
    category: 'hvac',
    listed: ['heating and central air systems', PUB_523],
    components: ['heating', 'cooling'],
    energy: true,
    words: 'heat pump, heatpump, mini split, minisplit, ductless, geothermal, hvac system, hvac unit',
  },
  { category: 'hvac', listed: ['duct work', PUB_523], components: ['ducts'], words: 'ductwork, duct work, ducting' },
  {
    category: 'hvac',
    listed: ['a central humidifier', PUB_523],
    components: ['humidifier'],
    words: 'central humidifier, house humidifier, home humidifier, furnace humidifier',
  },
  { category: 'hvac', listed: ['an air filtration system', PUB_523], words: 'air filtration' },
  {
    category: 'hvac',
    energy: true,
    words: 'wood stove, woodstove, pellet stove, house fan, house dehumidifier, erv, hrv',
  },
]);

const WATER = subjects('whole', [
  {
    category: 'plumbing',
    listed: ['a water heater', PUB_523],
    components: ['water heater'],
    energy: true,
    words: 'water heater, waterheater, water htr, hot water tank, tankless, hwh',
  },
  {
    category: 'plumbing',
    listed: ['a water softener', PUB_523],
    components: ['softener'],
    words: 'water softener, water softner, soft water system',
  },
  {
    category: 'plumbing',
    listed: ['a water filtration system', PUB_523],
    components: ['water filtration'],
    words: 'filtration, reverse osmosis, house water filter, water treatment system',
  },
  {
    category: 'plumbing',
    listed: ['a septic system', PUB_523],
    components: ['septic'],
    words: 'septic system, drain field, drainfield, leach field',
  },
  {
    category: 'plumbing',
    listed: ['new plumbing', PUB_530],
    components: ['pipes'],
    words: 'repipe, repiped, repiping, replumb, replumbed, replumbing',
  },
]);

const POWER = subjects('whole', [
  {
    category: 'electrical',
    listed: ['rewiring a home', PUB_551],
    components: ['wiring'],
    words: 'rewire, rewired, rewiring',
  },
  { category: 'electrical', listed: ['wiring', PUB_523], components: ['wiring'], words: 'wiring' },
  {
    category: 'electrical',
    components: ['panel'],
    words: `electrical panel, electric panel, breaker panel, service panel, amp panel, main panel, new panel,
      panel upgrade, breaker box, fuse box, amp service, service upgrade, electrical service upgrade`,
  },
  {
    category: 'electrical',
    listed: ['a security system', PUB_523],
    components: ['security'],
    words: 'security system, alarm system, burglar alarm',
  },
  {
    category: 'electrical',
    components: ['generator'],
    words: 'standby generator, house generator, home generator, backup generator, generac generator',
  },
  {
    category: 'electrical',
    words: `subpanel, sub panel, second panel, recessed lighting, recessed lights, can lights, under cabinet lighting,
      transfer switch`,
  },
  {
    category: 'electrical',
    components: ['car charger'],
    energy: true,
    words: 'ev charger, car charger, vehicle charger, charging station, tesla charger, wall connector, evse',
  },
  {
    category: 'energy',
    components: ['solar'],
    energy: true,
    words: 'solar, solar panel, solar array, photovoltaic, pv',
  },
  {
    category: 'energy',
    components: ['battery'],
    energy: true,
    words: 'powerwall, home battery, solar battery, battery storage',
  },
]);

const LINES = subjects('surface', [
  { category: 'hvac', listed: ['duct work', PUB_523], components: ['ducts'], words: 'ducts' },
  {
    category: 'plumbing',
    listed: ['new plumbing', PUB_530],
    components: ['pipes'],
    words: 'pipes, piping, galvanized, polybutylene',
  },
  { category: 'plumbing', listed: ['a septic system', PUB_523], components: ['septic'], words: 'septic, septic tank' },
  {
    category: 'plumbing',
    components: ['sewer line'],
    words: 'sewer, city sewer, sewer line, sewer lateral, sewer main',
  },
  { category: 'plumbing', words: 'well, city water, water main, water line, water service line, gas line' },
  { category: 'electrical', ambiguous: true, words: 'generator, generac, circuit, lighting, knob and tube' },
]);

export const SYSTEMS: readonly Subject[] = [...HEATING_AND_COOLING, ...WATER, ...POWER, ...LINES];
