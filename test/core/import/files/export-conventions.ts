import type { InventedFile } from './invented-file';

/** Invented rows, in the column layouts and wordings that real exports use. */
export const EXPORT_CONVENTIONS: InventedFile[] = [
  {
    name: 'money in from a payee who was never paid as no refund',
    text: 'Date,Description,Debit,Credit\n2025-03-18,CHECK 204,1200,\n2025-03-19,NORTHFUND SELL,,9000',
    rows: [['2025-03-18', 1200]],
  },
  {
    name: 'money in from a payee who was paid as a refund',
    text: 'Date,Description,Debit,Credit\n2025-03-18,NORTHCO #0412 ANYTOWN,120,\n2025-03-19,NORTHCO ONLINE,,20',
    rows: [
      ['2025-03-18', 120],
      ['2025-03-19', -20],
    ],
  },
  {
    name: 'a point-of-sale deposit as a refund',
    text: 'Date,Description,Debit,Credit\n2025-03-18,CHECK 204,120,\n2025-03-19,Point Of Sale Deposit NORTHCO,,20',
    rows: [
      ['2025-03-18', 120],
      ['2025-03-19', -20],
    ],
  },
  {
    name: 'the spending sign from the rows typed as sales',
    text: 'Date,Description,Type,Amount\n05/16/2026,NORTHCO,Sale,-26.40\n05/17/2026,REDEMPTION CREDIT,Adjustment,50.00',
    rows: [['2026-05-16', 26.4]],
  },
  {
    name: 'transfers and card payments that are worded as withdrawals',
    text: `Date,Description,Amount
11/16/26,Withdrawal to 360 Performance Savings XXXXXXX0000,-500
11/17/26,Withdrawal from CAPITAL ONE MOBILE PMT,-300
11/18/26,TRANSFER DEBIT TO XXXXXXXX0000,-1
11/19/26,To Savings - 0000,-50
11/20/26,Withdrawal from EXAMPLE ROOFING,-2000`,
    rows: [['2026-11-20', 2000]],
  },
  {
    name: 'a wallet’s funding rows as neither refunds nor costs',
    text: `Date,Name,Type,Status,Amount,Item Title
01/15/2026,Example Plumbing,Express Checkout Payment,Completed,-425.00,Kitchen faucet
01/15/2026,,General Card Deposit,Completed,425.00,Kitchen faucet
01/25/2026,Example Plumbing,Payment Refund,Completed,25.00,Kitchen faucet
01/25/2026,,General Card Withdrawal,Completed,-25.00,
01/26/2026,Example Tile,Mobile Payment,Completed,-90.00,`,
    rows: [
      ['2026-01-15', 425],
      ['2026-01-25', -25],
      ['2026-01-26', 90],
    ],
  },
  {
    name: 'an authorization and its payment as one cost',
    text: `Date,Name,Type,Gross
09/13/2026,Example Tile,General Authorization,-611.99
09/14/2026,Example Tile,Express Checkout Payment,-611.99`,
    rows: [['2026-09-14', 611.99]],
  },
  {
    name: 'a payment app with the account holder on either side',
    text: `Datetime,Type,Note,From,To,Amount (total)
2025-04-05T02:16:52,Payment,Deck stairs,Pat Doe,Lee Wood,"- $1,350.00"
2025-04-06T02:16:52,Charge,New gutters,Sam Rain,Pat Doe,- $800.00
2025-04-07T02:16:52,Payment,Overpaid,Lee Wood,Pat Doe,+ $50.00
2025-04-08T02:16:52,Standard Transfer,,,,- $50.00`,
    rows: [
      ['2025-04-05', 1350, 'Deck stairs', 'Lee Wood'],
      ['2025-04-06', 800, 'New gutters', 'Sam Rain'],
      ['2025-04-07', -50, 'Overpaid', 'Lee Wood'],
    ],
  },
  {
    name: 'an owner’s From and To columns as no payment app',
    text: `Date,From,To,For,Status,Amount
3/14/2018,Checking,Example Roofing,Roof,Paid,9000
3/25/2018,Visa,Example Lumber,Gutters returned,Paid,-40`,
    rows: [
      ['2018-03-14', 9000, 'Roof', 'Example Roofing'],
      ['2018-03-25', -40],
    ],
  },
  {
    name: 'a net unit price that holds the price of the whole line',
    text: `Date,SKU Description,Quantity,Unit Price,Other Discount Amount,Extended Retail (before discount),Net Unit Price
2026-07-03,Drip edge,8,,$0.00,$64.00,$64.00
2026-07-03,Flashing,2,,$2.00,$18.00,$20.00`,
    rows: [
      ['2026-07-03', 64],
      ['2026-07-03', 18],
    ],
  },
  {
    name: 'unescaped quotation marks inside a quoted cell',
    text: 'Date,Description,Amount\n10/13/2026,"Zelle payment to LEE for "bath floor"; Conf# a1","-1,800.00"',
    rows: [['2026-10-13', 1800, 'Zelle payment to LEE for "bath floor"; Conf# a1']],
  },
  {
    name: 'no amount from a debit or a credit that an unquoted comma has split',
    text: `Date,Description,Debit,Credit
03/17/2022,EXAMPLE ROOFING,$41.98,
03/21/2022,EXAMPLE ROOFING,$1,700.99,
03/22/2022,EXAMPLE ROOFING,,$1,200.00`,
    rows: [['2022-03-17', 41.98]],
  },
  {
    name: 'a double minus as a plus',
    text: 'Date,Description,Amount\n03/14/2016,EXAMPLE TILE,-310.20\n03/18/2016,EXAMPLE TILE,--10.20',
    rows: [
      ['2016-03-14', 310.2],
      ['2016-03-18', -10.2],
    ],
  },
  {
    name: 'serial numbers in a Datetime column',
    text: 'Datetime,Note,Amount\n45752.095,Deck stairs,1350',
    rows: [['2025-04-05', 1350]],
  },
  {
    name: 'a weekday after the date',
    text: 'Date,Description,Amount\n03/14/2016  Mon,EXAMPLE TILE,310.20',
    rows: [['2016-03-14', 310.2]],
  },
  {
    name: 'a report period’s total that includes the opening balance',
    text: `Date,Description,Amount
1/11/2015,Opening Balance,5000.00
1/13/2015,Example Heating,-3200.00
1/11/2015 - 3/29/2018,,1800.00`,
    rows: [['2015-01-13', 3200]],
  },
  {
    name: 'a ledger’s name as the payee and its memo as the title',
    text: 'Date,Num,Name,Memo/Description,Item split account,Amount\n03/14/2025,1001,Example Roofing,New roof,Checking,9000',
    rows: [['2025-03-14', 9000, 'New roof', 'Example Roofing']],
  },
  {
    name: 'the title from another column where there is "No Description"',
    text: 'Run Date,Action,Description,Amount ($)\n10/14/2026,Check Paid # 1012,No Description,-2350.00',
    rows: [['2026-10-14', 2350, 'Check Paid # 1012']],
  },
  {
    name: 'a full description as the title where there is no other',
    text: 'Date,Full description,Merchant name,Amount\n03/17/2025,EXAMPLE TILE #123,Example Tile,($120.5)\n03/19/2025,Check #1044,,($1200)',
    rows: [
      ['2025-03-17', 120.5],
      ['2025-03-19', 1200, 'Check #1044'],
    ],
  },
];
