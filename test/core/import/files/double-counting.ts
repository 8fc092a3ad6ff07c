import type { InventedFile } from './invented-file';

export const DOUBLE_COUNTING: InventedFile[] = [
  {
    name: 'a list with a summary beside it',
    text: `Date,Item,Cost,,Category,Total
4/15/2019,Door,100,,Doors,300
5/15/2019,Lock,200,,Electric,50
5/15/2020,Bell,50,,Total,350`,
    rows: [
      ['2019-04-15', 100],
      ['2019-05-15', 200],
      ['2020-05-15', 50],
    ],
  },
  {
    name: 'a worksheet that ends with the adjusted basis',
    text: `Home Basis Worksheet,,
Address:,12 Oak Lane,
Date purchased:,6/15/1998,
Purchase price:,"$185,000",
Closing costs:,"$3,900",
,,
Description of improvement,Year,Cost
Finished basement,2003,"$14,000"
Central air,2011,"$6,100"
,,
Total improvements,,"$20,100"
Adjusted basis,,"$209,000"`,
    rows: [
      ['2003', 14000],
      ['2011', 6100],
    ],
  },
  {
    name: 'subtotals with no label',
    text: `Year,Item,Cost
2019,Door,100
2019,Lock,200
,,300
2020,Bell,50
,,50
,All years,350`,
    rows: [
      ['2019', 100],
      ['2019', 200],
      ['2020', 50],
    ],
  },
  {
    name: 'a contractor named Total whose bill equals the sum above it',
    text: `Date,Item,Vendor,Cost
3/14/2019,Door,Total Comfort,300
4/15/2019,Duct work,Total Comfort,450
5/16/2019,Humidifier,Total Comfort,750`,
    rows: [
      ['2019-03-14', 300],
      ['2019-04-15', 450],
      ['2019-05-16', 750],
    ],
  },
  {
    name: 'an order’s total repeated on each product',
    text: `Order #,Order Date,Item,Order Total
3312,05/14/2022,Faucet,$324.00
3312,05/14/2022,Drain,$324.00
3313,05/20/2022,Mirror,$54.00`,
    rows: [
      ['2022-05-14', 324],
      ['2022-05-20', 54],
    ],
  },
  {
    name: 'a home price and a total that are marked as adding to the basis',
    text: `Date,Description,Amount,Adds to basis?
6/15/1998,Purchase price,185000,Yes
4/15/2005,Door,900,Yes
12/31/2005,Total,185900,Yes`,
    rows: [['2005-04-15', 900]],
  },
  {
    name: 'a home price titled only with the address',
    text: `Date,Item,Amount,Type
6/15/1998,12 Oak Lane,"185,000",Purchase
6/15/1998,Attorney,900,Closing cost
5/14/2003,Basement,"14,000",Improvement`,
    rows: [['2003-05-14', 14000]],
  },
  {
    name: 'other wordings of the home price',
    text: `Date,Description,Amount
6/15/1998,Home purchase - 12 Oak Lane,185000
6/15/1998,Original cost of house,185000
6/15/1998,Sales price of home (HUD-1),185000
6/15/1998,Down payment,37000
6/15/1998,Bought 12 Oak Ln.,185000
4/15/2005,Door,900`,
    rows: [['2005-04-15', 900]],
  },
  {
    name: 'payment columns after a blank column as the same table',
    text: 'Date,Item,Price,,Date paid,Amount paid\n3/14/2018,Door,300,,3/14/2018,320',
    rows: [['2018-03-14', 320]],
  },
  {
    name: 'a large down payment to a contractor as a cost',
    text: 'Date,Description,Contractor,Amount\n3/14/2018,Down payment,Acme Builders,30000',
    rows: [['2018-03-14', 30000]],
  },
];
