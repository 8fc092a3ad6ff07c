// An owner's sheet of 300 expenses over 25 years. Its totals come from the lists below, not from the app's code.
const FIRST_YEAR = 2000;
const YEAR_COUNT = 25;

const IMPROVEMENTS = [
  'New roof',
  'Kitchen remodel',
  'Install central air conditioning',
  'New fence',
  'Bedroom addition',
];
const REPAIRS = ['Fix leaking faucet', 'Repaint the hallway', 'Clean the gutters', 'Patch drywall'];
const UNCLEAR = ['Paid Joe', 'Check to Peña'];
const REFUND = 'Refund from Joe';

const DATE_FORMATS = [
  (year) => `3/17/${year}`,
  (year) => `${year}`,
  (year) => `June ${year}`,
  (year) => `"Oct 2, ${year}"`,
  (year) => `${year}-11-05`,
  (year) => `4/9/${String(year).slice(2)}`,
  (year) => `21-Aug-${year}`,
];

const formatDollars = (cents) => (cents / 100).toLocaleString('en-US', { minimumFractionDigits: 2 });
const AMOUNT_FORMATS = [
  (cents) => `"$${formatDollars(cents)}"`,
  (cents) => `${cents / 100}`,
  (cents) => `" $ ${formatDollars(cents)} "`,
];

export function createMessySheet() {
  const lines = [
    'Everything we did to the house,,,',
    ',,,',
    'WHEN,What,Who,Cost ($)',
    '6/15/1999,Bought the house,,"$180,000"',
  ];
  let improvementCents = 0;
  let unclearCents = 0;
  let rowIndex = 0;

  for (let year = FIRST_YEAR; year < FIRST_YEAR + YEAR_COUNT; year += 1) {
    let yearCents = 0;
    for (const title of [...IMPROVEMENTS, ...REPAIRS, ...UNCLEAR, REFUND]) {
      rowIndex += 1;
      const cents = title === REFUND ? -(10_00 + rowIndex) : 50_00 + ((rowIndex * 7_919) % 2_500_00);
      const date = DATE_FORMATS[rowIndex % DATE_FORMATS.length]!(year);
      const amount =
        cents < 0 ? `(${formatDollars(-cents)})` : AMOUNT_FORMATS[rowIndex % AMOUNT_FORMATS.length]!(cents);
      lines.push(`${date},${title},Crew ${year},${amount}`);
      yearCents += cents;
      if (IMPROVEMENTS.includes(title)) improvementCents += cents;
      else if (!REPAIRS.includes(title)) unclearCents += cents;
    }
    lines.push(`,${year} total,,"${formatDollars(yearCents)}"`, ',,,');
  }
  return { bytes: Buffer.from(lines.join('\r\n'), 'latin1'), improvementCents, unclearCents };
}
