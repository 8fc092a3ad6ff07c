import type { InventedFile } from './invented-file';

export const MONEY_DIRECTION: InventedFile[] = [
  {
    name: 'money from a friend as no refund',
    text: `Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
1234,Check #301 Cashed,08/15/22,Debit,3500,6500
1234,Debit Card Purchase - ACE HARDWARE,08/19/22,Debit,61.2,6438.8
1234,Monthly Interest Paid,08/31/22,Credit,0.52,6439.32
1234,Zelle money received from JOHN SMITH,08/31/22,Credit,200,6639.32`,
    rows: [
      ['2022-08-15', 3500],
      ['2022-08-19', 61.2],
    ],
  },
  {
    name: 'a government deposit as no refund',
    text: `Date,Bank RTN,Account Number,Transaction Type,Description,Debit,Credit,Check Number,Account Running Balance
2023-06-13,031101266,4321000000,CHECK,CHECK # 220,640.00,,220,3360.00
2023-06-15,031101266,4321000000,DIRECTDEP,SSA TREAS 310 XXSOC SEC,,1900.00,,5260.00
2023-06-20,031101266,4321000000,DEBIT,VISA DDA PUR ACE HARDWARE,19.99,,,5240.01`,
    rows: [
      ['2023-06-13', 640],
      ['2023-06-20', 19.99],
    ],
  },
  {
    name: 'card payments and a loan advance as no costs',
    text: `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
DEBIT,05/14/2024,"Zelle payment to Mario Tile JPM99a",-2500.00,CHASE_TO_PARTNERFI,7500.00,,
CREDIT,05/15/2024,"Zelle payment from JANE DOE 123",80.00,PARTNERFI_TO_CHASE,7580.00,,
CREDIT,05/16/2024,"VENMO            CASHOUT                    PPD ID: 5264681992",120.00,ACH_CREDIT,7700.00,,
DEBIT,05/17/2024,"CAPITAL ONE      MOBILE PMT 3ABC WEB ID: 9279744380",-700.00,ACH_DEBIT,7000.00,,
DEBIT,05/18/2024,"AMERICAN EXPRESS ACH PMT    M1234 WEB ID: 2005032111",-500.00,ACH_DEBIT,6500.00,,
DEBIT,05/19/2024,"CITI AUTOPAY     PAYMENT    0812 WEB ID: CITICARDAP",-100.00,ACH_DEBIT,6400.00,,
CREDIT,05/20/2024,"FEDWIRE CREDIT VIA: FIRST BANK B/O: HELOC ADVANCE",30000.00,WIRE_INCOMING,36400.00,,
DEBIT,05/22/2024,"ROCKET MORTGAGE LOAN PPD",-1830.22,ACH_DEBIT,34569.78,,`,
    rows: [
      ['2024-05-14', 2500],
      ['2024-05-22', 1830.22],
    ],
  },
  {
    name: 'gross, fee and net columns',
    text: `"Date","Time","TimeZone","Name","Type","Status","Currency","Gross","Fee","Net","From Email Address","To Email Address","Transaction ID","Item Title","Balance"
"03/15/2021","10:12:00","PDT","Tile Guy LLC","Express Checkout Payment","Completed","USD","-450.00","0.00","-450.00","a@example.com","b@example.com","1AB","Backsplash","-450.00"
"03/15/2021","10:12:00","PDT","","Bank Deposit to PP Account ","Pending","USD","450.00","0.00","450.00","","a@example.com","2AB","","0.00"
"03/29/2021","10:12:00","PDT","Tile Guy LLC","Payment Refund","Completed","USD","50.00","0.00","50.00","b@example.com","a@example.com","3AB","","50.00"`,
    rows: [
      ['2021-03-15', 450],
      ['2021-03-29', -50],
    ],
    asks: ['sign'],
  },
  {
    name: 'unsigned amounts whose types never say debit',
    text: `Date,Type,Description,Amount,Balance
01/14/2024,POS,LOWES,560.00,1000.00
01/15/2024,DEPOSIT,BRANCH 12,2000.00,3000.00
01/16/2024,CHECK,1044,700.00,2300.00
01/19/2024,POS CREDIT,LOWES,10.00,2310.00`,
    rows: [
      ['2024-01-14', 560],
      ['2024-01-16', 700],
      ['2024-01-19', -10],
    ],
  },
  {
    name: 'unsigned amounts by their running balance',
    text: `Date,Description,Amount,Balance
01/14/2024,LOWES,560.00,1000.00
01/15/2024,ACME PAYROLL,2000.00,3000.00
01/16/2024,CHECK 1044,700.00,2300.00
01/19/2024,LOWES,10.00,2310.00
01/22/2024,ACE,45.00,2265.00`,
    rows: [
      ['2024-01-14', 560],
      ['2024-01-16', 700],
      ['2024-01-19', -10],
      ['2024-01-22', 45],
    ],
  },
  {
    name: 'a yes-or-no refund column',
    text: `Date,Item,Amount,Refund?
4/15/2019,Door,100,No
5/15/2019,Door hinge,20,Yes`,
    rows: [
      ['2019-04-15', 100],
      ['2019-05-15', -20],
    ],
  },
  {
    name: 'a store’s export that holds only a return',
    text: `Date,Job Name,Pre-tax Amount,Total Amount Paid
2026-07-20,FENCE,-$25.00,-$27.00`,
    rows: [['2026-07-20', -27]],
    asks: ['sign'],
  },
  {
    name: 'columns of purchases and returns',
    text: 'Date,Description,Purchases,Returns\n3/14/2018,Lowes,540.00,\n7/22/2018,Lowes,,12.40',
    rows: [
      ['2018-03-14', 540],
      ['2018-07-22', -12.4],
    ],
  },
];
