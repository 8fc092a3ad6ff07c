import type { InventedFile } from './invented-file';

export const OWN_SHEETS: InventedFile[] = [
  {
    name: 'year headings, dates with no year, and subtotals',
    text: `14 Elm St - improvements,,,
,,,
Date,Project,Contractor,Cost
2016,,,
3/14,Water heater,Able Plumbing,"$1,150.00"
Sept 2,Gutters,Rain Away,$900.00
,Attic fan,,$310.00
,2016 total,,"$2,360.00"
,,,
— 2017 —,,,
May,Total kitchen remodel,Total Home LLC,"$31,000.00"
11/3,Garage door,,"$1,400.00"
,,Subtotal,"$32,400.00"
,,,"$34,760.00"`,
    rows: [
      ['2016-03-14', 1150, 'Water heater', 'Able Plumbing'],
      ['2016-09-02', 900],
      ['2016', 310, 'Attic fan', null],
      ['2017-05', 31000, 'Total kitchen remodel', 'Total Home LLC'],
      ['2017-11-03', 1400],
    ],
  },
  {
    name: 'budget beside paid',
    text: `Room,Item,Vendor,Budget,Paid,Difference,Date paid
Kitchen,Cabinets,Oak & Co,"12,000","13,250.75","-1,250.75",4/18/2019
Kitchen,Counters,Stoneworks,"4,000","3,900",100,5/2/2019
Kitchen,Island,,"2,500",,,
Bath,Vanity,,800,0,800,6/1/2019
Total,,,"19,300","17,150.75",,`,
    rows: [
      ['2019-04-18', 13250.75, 'Cabinets', 'Oak & Co'],
      ['2019-05-02', 3900],
    ],
  },
  {
    name: 'the price and closing costs in the list, with a running basis',
    text: `Date,Description,Amount,Total
6/15/1998,Purchase price,"$185,000","$185,000"
6/15/1998,Closing costs,"$4,200","$189,200"
6/15/1998,Title insurance,$800,"$190,000"
8/20/1999,Bought house numbers and mailbox,$150,"$190,150"
9/21/2001,Down payment on sunroom,"$5,000","$195,150"`,
    rows: [
      ['1999-08-20', 150],
      ['2001-09-21', 5000],
    ],
  },
  {
    name: 'materials and labor with no total',
    text: `Year,Job,Materials,Labor,Notes
2005,Deck,"1,800","2,200",cedar
2008,Insulation,650,,did it ourselves`,
    rows: [
      ['2005', 4000, 'Deck'],
      ['2008', 650, 'Insulation'],
    ],
  },
  {
    name: 'materials and labor with their total',
    text: `Completed,Work done,Materials,Labor,Total cost,Warranty until
Jun-04,Furnace,2000,1999,3999,6/1/2014
Nov-98,Fence,1200,800,2000,11/1/2003`,
    rows: [
      ['2004-06', 3999, 'Furnace'],
      ['1998-11', 2000, 'Fence'],
    ],
  },
  {
    name: 'amounts that look like years',
    text: `#,Cost,Improvement,Yr
1,2000,Shed,2010
2,1995,Water softener,2012
3,2015,Patio,2003`,
    rows: [
      ['2010', 2000, 'Shed'],
      ['2012', 1995],
      ['2003', 2015],
    ],
  },
  {
    name: 'dates and amounts from memory',
    text: `When?,What we did,How much
Summer 2002,Driveway,about $4000
c. 1997,Storm windows,~1500
2009-2010,Basement,22k
June '05,Skylight,"$1,250 (est.)"
May-June 2011,Siding,9000?
"Tuesday, March 5th, 2013",Sump pump,$ 640.00
2015-16,Landscaping,3100 USD
don't remember,Mailbox,50
2018,Pergola,3000-4000`,
    rows: [
      ['2002', 4000],
      ['1997', 1500],
      ['2010', 22000],
      ['2005-06', 1250],
      ['2011-06', 9000],
      ['2013-03-05', 640],
      ['2016', 3100],
    ],
  },
  {
    name: 'a year written once for its rows',
    text: `Year,Month,Project,Cost
2011,March,Roof,9000
,July,Gutters,700
,,Downspouts,120
2014,10,Boiler,5200`,
    rows: [
      ['2011-03', 9000],
      ['2011-07', 700],
      ['2011', 120],
      ['2014-10', 5200],
    ],
    asks: ['undated'],
  },
  {
    name: 'a blank date among full ones',
    text: `Date,Item,Cost
3/15/2020,Windows,8000
,Blinds,400
same,Trim,250`,
    rows: [['2020-03-15', 8000]],
    asks: ['undated'],
  },
  {
    name: 'ways of paying that sound like money in',
    text: `Date,Description,Paid to,Type,Paid with,Amount
1/20/2021,Bath remodel deposit,Tile Pros,Deposit,Check,3000
2/25/2021,Second payment,Tile Pros,Payment,Credit,4000
3/30/2021,Final payment - balance,Tile Pros,Payment,Debit,7000
4/14/2021,Transfer switch for generator,Volt,Payment,Credit,900
4/15/2021,Return air duct,Cool Air,Payment,Debit,450`,
    rows: [
      ['2021-01-20', 3000],
      ['2021-02-25', 4000],
      ['2021-03-30', 7000],
      ['2021-04-14', 900],
      ['2021-04-15', 450],
    ],
  },
  {
    name: 'column names that no list knows',
    text: `Our money pit
Stardate,Thing,Damage
3/22/2012,Furnace,"$4,100"
8/30/2015,Fence,"$2,750"`,
    rows: [
      ['2012-03-22', 4100, 'Furnace'],
      ['2015-08-30', 2750, 'Fence'],
    ],
  },
  {
    name: 'rows pasted with no column names',
    text: '2001\tNew roof\tAcme Roofing\t$8,400\n2006\t"Big" bay window, 72"\t\t$2,100\n',
    rows: [
      ['2001', 8400, 'New roof', 'Acme Roofing'],
      ['2006', 2100, '"Big" bay window, 72"', null],
    ],
  },
  { name: 'one pasted row', text: '5/17/2022\tNew roof\t21500', rows: [['2022-05-17', 21500, 'New roof']] },
  {
    name: 'two lists with different columns on one sheet',
    text: `Improvements,,,
Date,Item,Cost,Check #
4/15/2010,Deck,5200,1041
,,,
Repairs,,,
Item,Invoice,Date,Cost
Fix gate,7781,5/16/2011,85`,
    rows: [
      ['2010-04-15', 5200, 'Deck'],
      ['2011-05-16', 85, 'Fix gate'],
    ],
  },
  {
    name: 'merged column names on two rows',
    text: `Date,Project,Cost,
,,Estimate,Actual
7/19/2018,Porch,6000,6850
9/23/2018,Steps,900,875`,
    rows: [
      ['2018-07-19', 6850],
      ['2018-09-23', 875],
    ],
  },
  {
    name: 'sums above their rows',
    text: `Date,Item,Cost
,Kitchen,5500
2/14/2015,Cabinets,4000
2/20/2015,Counter,1500
2016,,1300
3/18/2016,Door,1000
4/19/2016,Lock,300`,
    rows: [
      ['2015-02-14', 4000],
      ['2015-02-20', 1500],
      ['2016-03-18', 1000],
      ['2016-04-19', 300],
    ],
  },
  {
    name: 'two columns that could each be the cost',
    text: 'Date,Item,Cost A,Cost B\n2/14/2015,Cabinets,4000,4400',
    rows: [['2015-02-14', 4000]],
    asks: ['amount'],
  },
  {
    name: 'a cost that may be for each',
    text: 'Date,Item,Qty,Cost\n2/14/2015,Window,6,450',
    rows: [['2015-02-14', 450]],
    asks: ['amount'],
  },
  {
    name: 'work that is only planned',
    text: `Project,Status,Start date,End date,Estimated cost,Actual cost
Roof,Done,4/13/2020,4/20/2020,15000,16200
Pool,Planned,6/1/2021,7/1/2021,40000,
Shed,Cancelled,6/1/2021,6/2/2021,3000,3000`,
    rows: [['2020-04-20', 16200, 'Roof']],
  },
  {
    name: 'a European spreadsheet',
    text: 'Haus;;\nDate;Item;Amount\n24.03.2015;Roof, north side;12.500,00\n02.04.2015;Gutter;980,5\n03.05.2015;Door;1.200',
    rows: [
      ['2015-03-24', 12500, 'Roof, north side'],
      ['2015-04-02', 980.5],
      ['2015-05-03', 1200],
    ],
  },
  {
    name: 'points that could be thousands or decimals',
    text: 'Date;Item;Amount\n2015-03-24;Roof;12.500\n2015-04-02;Gutter;980',
    rows: [
      ['2015-03-24', 12500],
      ['2015-04-02', 980],
    ],
    asks: ['decimal-mark'],
  },
  {
    name: 'days and months that could be either',
    text: 'Date,Item,Amount\n01/02/2020,Roof,100\n03/04/2020,Door,200',
    rows: [
      ['2020-01-02', 100],
      ['2020-03-04', 200],
    ],
    asks: ['date-order'],
  },
  {
    name: 'typed by hand, with spaces and an amount cut by its comma',
    text: 'date, item, cost\n2019, "Deck, rear", "3,200"\n2020, Roof, $12,500\n2021, Door, 900',
    rows: [
      ['2019', 3200, 'Deck, rear'],
      ['2021', 900],
    ],
  },
];
