import type { InventedFile } from './invented-file';

export const BANKS_AND_CARDS: InventedFile[] = [
  {
    name: 'a card with positive charges and details over several lines',
    text: `Date,Description,Card Member,Account #,Amount,Extended Details,Appears On Your Statement As,Zip Code,Reference,Category
03/14/2025,EXAMPLE CABINETS ANYTOWN OR,PAT DOE,-41007,4200.00,"0042 CABINETS
ANYTOWN",EXAMPLE CABINETS,97001,'320250730000000001',Merchandise & Supplies-Hardware Supplies
03/20/2025,AUTOPAY PAYMENT - THANK YOU,PAT DOE,-41007,-4200.00,,AUTOPAY,,'320250790000000002',
03/22/2025,EXAMPLE CABINETS ANYTOWN OR,PAT DOE,-41007,-150.00,,EXAMPLE CABINETS,97001,'320250810000000003',Merchandise & Supplies-Hardware Supplies`,
    rows: [
      ['2025-03-14', 4200, 'EXAMPLE CABINETS ANYTOWN OR'],
      ['2025-03-22', -150],
    ],
  },
  {
    name: 'a card with two dates and rewards',
    text: `Trans. Date,Post Date,Description,Amount,Category
01/12/2024,01/13/2024,EXAMPLE LUMBER 555-0100 OR,812.40,Home Improvement
02/01/2024,02/01/2024,DIRECTPAY FULL BALANCE,-812.40,Payments and Credits
02/03/2024,02/04/2024,EXAMPLE LUMBER 555-0100 OR,-40.00,Payments and Credits
02/05/2024,02/05/2024,CASHBACK BONUS REDEMPTION PYMT/STMT CRDT,-25.00,Awards and Rebate Credits`,
    rows: [
      ['2024-01-12', 812.4],
      ['2024-02-03', -40],
    ],
  },
  {
    name: 'a card with Debit and Credit columns',
    text: `Transaction Date,Posted Date,Card No.,Description,Category,Debit,Credit
2024-06-03,2024-06-04,1999,EXAMPLE SOLAR,Other Services,2500.00,
2024-06-10,2024-06-10,1999,EXAMPLE BANK MOBILE PYMT,Payment/Credit,,2500.00
2024-06-12,2024-06-13,1999,EXAMPLE HARDWARE,Payment/Credit,,19.99`,
    rows: [
      ['2024-06-03', 2500],
      ['2024-06-12', -19.99],
    ],
  },
  {
    name: 'a card whose credits are negative',
    text: `Status,Date,Description,Debit,Credit,Member Name
Cleared,08/21/2023,"EXAMPLE APPLIANCE",1499.00,,PAT DOE
Cleared,08/25/2023,"ONLINE PAYMENT, THANK YOU",,-1499.00,PAT DOE
Cleared,08/29/2023,"EXAMPLE APPLIANCE",,-100.00,PAT DOE`,
    rows: [
      ['2023-08-21', 1499, 'EXAMPLE APPLIANCE'],
      ['2023-08-29', -100],
    ],
  },
  {
    name: 'a bank with a summary block and a running balance',
    text: `Description,,Summary Amt.
Beginning balance as of 05/01/2025,,"9,000.00"
Total credits,,"2,400.00"
Total debits,,"-4,392.17"
Ending balance as of 05/31/2025,,"7,007.83"

Date,Description,Amount,Running Bal.
05/01/2025,Beginning balance as of 05/01/2025,,"9,000.00"
05/02/2025,"EMPLOYER DES:PAYROLL ID:0001","2,400.00","11,400.00"
05/06/2025,"Zelle Transfer to Example Masonry Conf# a1b2","-3,800.00","7,600.00"
05/14/2025,"Online Banking transfer to SAV 1234 Confirmation# 99","-500.00","7,100.00"
05/20/2025,"EXAMPLE GROCER 05/19 PURCHASE","-92.17","7,007.83"`,
    rows: [
      ['2025-05-06', 3800],
      ['2025-05-20', 92.17],
    ],
  },
  {
    name: 'a bank with a trailing comma on every row but the first',
    text: `Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
CHECK,10/21/2024,"CHECK 212",-650,CHECK_PAID,4350.00,212,
DEBIT,10/18/2024,"Payment to Example card ending in 0000 10/18",-1000.00,LOAN_PMT,5000.00,,
DSLIP,10/15/2024,"REMOTE ONLINE DEPOSIT # 1",900.00,CHECK_DEPOSIT,6000.00,1,
CREDIT,10/12/2024,"EXAMPLE DEPOT #0101",21.50,DEBIT_CARD,5100.00,,
DEBIT,10/11/2024,"EXAMPLE DEPOT #0101",-321.50,DEBIT_CARD,5078.50,,`,
    rows: [
      ['2024-10-21', 650, 'CHECK 212'],
      ['2024-10-12', -21.5],
      ['2024-10-11', 321.5, 'EXAMPLE DEPOT #0101'],
    ],
  },
  {
    name: 'a bank with no column names',
    text: `"04/22/2024","-2150.00","*","1188","CHECK # 1188"
"04/19/2024","-76.40","*","","PURCHASE AUTHORIZED ON 04/18 HOME DEPOT #0101"
"04/15/2024","2600.00","*","","EMPLOYER PAYROLL 240415"`,
    rows: [
      ['2024-04-22', 2150, 'CHECK # 1188'],
      ['2024-04-19', 76.4],
    ],
  },
  {
    name: 'no column names, with withdrawals, deposits and a balance',
    text: `01/13/2023,EXAMPLE ELECTRIC,1200.00,,3800.00
01/15/2023,PAYROLL,,2000.00,5800.00
01/20/2023,EXAMPLE PAINT,64.25,,5735.75
01/22/2023,EXAMPLE PAINT,,14.25,5750.00`,
    rows: [
      ['2023-01-13', 1200],
      ['2023-01-20', 64.25],
      ['2023-01-22', -14.25],
    ],
    asks: ['amount'],
  },
  {
    name: 'no column names, with the balance before the amount',
    text: `20230113,3800.00,-1200.00,EXAMPLE ELECTRIC
20230120,3735.75,-64.25,EXAMPLE PAINT
20230125,3700.00,-35.75,EXAMPLE GROCER`,
    rows: [
      ['2023-01-13', 1200, 'EXAMPLE ELECTRIC'],
      ['2023-01-20', 64.25],
      ['2023-01-25', 35.75],
    ],
  },
  {
    name: 'a credit union with negative withdrawals',
    text: `Account Name : Checking
Account Number : 1234K90
Date Range : 02/01/2024-02/29/2024
Transaction Number,Date,Description,Memo,Amount Debit,Amount Credit,Balance,Check Number,Fees
"20240215001",02/15/2024,"Share Draft","EXAMPLE SEPTIC",-7300.00,,"2700.00",311,0.00
"20240229002",02/29/2024,"Dividend","",,1.12,"2701.12",,0.00`,
    rows: [['2024-02-15', 7300]],
  },
  {
    name: 'a statement that marks credits with CR',
    text: `Date,Particulars,Amount
14 Mar 2022,EXAMPLE STONE,"1,020.00"
21 Mar 2022,EXAMPLE STONE,120.00 CR`,
    rows: [
      ['2022-03-14', 1020],
      ['2022-03-21', -120],
    ],
  },
  {
    name: 'a check register',
    text: `Check,Date,Payee,Payment,Deposit,Balance
101,5/13/2003,Example Paving,"2,900.00",,"1,100.00"
,5/15/2003,Deposit,,"1,500.00","2,600.00"`,
    rows: [['2003-05-13', 2900, 'Example Paving']],
  },
  {
    name: 'as many negative amounts as positive, and nothing to tell them by',
    text: 'Date,Description,Amount\n2024-01-15,NORTH CO,-500.00\n2024-01-16,SOUTH CO,300.00',
    rows: [['2024-01-15', 500]],
    asks: ['sign'],
  },
];
