import type { InventedFile } from './invented-file';

export const UNUSUAL_LAYOUTS: InventedFile[] = [
  {
    name: 'two tables side by side',
    text: `Improvements,,,,Repairs,,
Date,Item,Cost,,Date,Item,Cost
4/15/2010,Deck,5200,,5/16/2011,Fix gate,85
6/18/2012,Storm door,900,,2/14/2013,Unclog drain,120`,
    rows: [
      ['2010-04-15', 5200],
      ['2012-06-18', 900],
      ['2011-05-16', 85],
      ['2013-02-14', 120],
    ],
  },
  {
    name: 'one amount column per room',
    text: `Date,Vendor,Kitchen,Bath,Yard
3/14/2019,Ikea,"$5,000.00",,
4/15/2019,Lowes,,$120.00,
6/16/2019,Nursery,,,$900.00`,
    rows: [
      ['2019-03-14', 5000],
      ['2019-04-15', 120],
      ['2019-06-16', 900],
    ],
    asks: ['amount'],
  },
  {
    name: 'each owner’s share beside the total',
    text: `Date,Item,Total,Pat paid,Sam paid
3/14/2019,Floors,3000,2000,1000
5/15/2019,Paint,500,0,500`,
    rows: [
      ['2019-03-14', 3000],
      ['2019-05-15', 500],
    ],
    asks: ['amount'],
  },
  {
    name: 'what insurance paid beside the cost',
    text: `Date,Item,Total Cost,Insurance Paid,Our Cost
4/15/2019,Hail roof,14000,12000,2000`,
    rows: [['2019-04-15', 14000]],
    asks: ['amount'],
  },
  {
    name: 'a unit price with tax and no total',
    text: `Order Number,Order Date,Item,Qty,Item Price,Shipping,Tax,Status
3312,05/14/2022,Vanity light,2,$199.99,$0.00,$32.01,Delivered
3313,05/20/2022,Mirror,1,$89.00,$0.00,$7.12,Cancelled`,
    rows: [['2022-05-14', 431.99]],
  },
  {
    name: 'amounts in thousands',
    text: `Year,Project,Cost ($000)
2004,Kitchen,12.5
2010,Deck,3`,
    rows: [
      ['2004', 12500],
      ['2010', 3000],
    ],
  },
  {
    name: 'amounts in cents',
    text: `date,title,amount_cents
2024-03-14,Door,12345`,
    rows: [['2024-03-14', 123.45]],
  },
  {
    name: 'remarks after amounts',
    text: `Date,Work,Cost
3/15/2010,Windows,$4500 (incl. tax)
4/16/2011,Paint,$300 cash
5/17/2012,Shelves,free
6/18/2013,Floor,1200+450`,
    rows: [
      ['2010-03-15', 4500],
      ['2011-04-16', 300],
    ],
  },
  {
    name: 'an amount split by its comma into the notes column',
    text: `Date,Item,Cost,Notes
3/14/2019,Door,$3,200
4/15/2019,Vanity,$450,nice`,
    rows: [['2019-04-15', 450]],
  },
  {
    name: 'a form’s timestamp beside the purchase date',
    text: `Timestamp,What did you buy?,Who did you pay?,How much?,Date of purchase,Upload receipt
3/1/2021 18:22:41,Vanity,Wayfair,420,2/13/2021,https://drive.google.com/open?id=1
5/2/2021 9:01:02,Shower door,Glass Doctor,1999,4/30/2021,https://drive.google.com/open?id=2`,
    rows: [
      ['2021-02-13', 420],
      ['2021-04-30', 1999],
    ],
  },
  {
    name: 'two-digit years',
    text: `Yr,Project,$
98,Fence,1200
04,Deck,3000
'15,Door,900`,
    rows: [
      ['1998', 1200],
      ['2004', 3000],
      ['2015', 900],
    ],
  },
  {
    name: 'months with two-digit years',
    text: `Date,Item,Cost
6/98,Fence,1200
11/04,Deck,3000
3/15,Door,900`,
    rows: [
      ['1998-06', 1200],
      ['2004-11', 3000],
      ['2015-03', 900],
    ],
    asks: ['missing-year'],
  },
  {
    name: 'a year that is only in the title',
    text: `2019 Kitchen Remodel Expenses,,
Date,Item,Cost
15-Apr,Door,100
15-May,Lock,200`,
    rows: [
      ['2019-04-15', 100],
      ['2019-05-15', 200],
    ],
    asks: ['missing-year'],
  },
  {
    name: 'dates inside the titles',
    text: `Improvement,Cost
New roof (2004),"$8,500"
Deck - 2009,"$3,200"
Water heater June 2015,$900`,
    rows: [
      ['2004', 8500],
      ['2009', 3200],
      ['2015-06', 900],
    ],
  },
  {
    name: 'a list pasted from a note',
    text: `House stuff

Oct 2, 2019 - Water heater - $1,400
March 15, 2020: roof $12,500
• Mailbox 2021 $300`,
    rows: [
      ['2019-10-02', 1400],
      ['2020-03-15', 12500],
      ['2021', 300],
    ],
  },
  {
    name: 'lines pasted from a PDF statement',
    text: `03/14/2024 HOME DEPOT #4001 -1,234.56 8,765.44
03/18/2024 ACE HARDWARE 22 -80.00 8,685.44
03/20/2024 LOWES -20.00 8,665.44`,
    rows: [
      ['2024-03-14', 1234.56],
      ['2024-03-18', 80],
      ['2024-03-20', 20],
    ],
  },
  {
    name: 'a receipt total beside the price and tax',
    text: 'Date,Item,Price,Tax,Receipt Total\n3/14/2018,Gutters,100,8,108',
    rows: [['2018-03-14', 108]],
  },
];
