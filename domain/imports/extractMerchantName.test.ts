import { extractMerchantName } from './extractMerchantName';

test.each([
  ['CARD PAYMENT TO CORNER BAKERY 0412 LEEDS', 'Corner Bakery'],
  ['DIRECT DEBIT PAYMENT TO NORTH WATER REF 88123', 'North Water'],
  ['PURCHASE AUTHORIZED ON 03/14 SQ *BLUE DOOR #12 AUSTIN TX', 'Blue Door'],
  ['HOUSE OF TEA      YORK     GBR', 'House of Tea'],
  ['WWW.PAPERCLIPS.CO.UK LONDON', 'Paperclips'],
  ['PRLV SEPA EAU DU NORD', 'Eau du Nord'],
  ['BÄCKEREI KÖHLER GMBH//BONN/DE', 'Bäckerei Köhler'],
  ['Debit Card Purchase - HILL MARKET', 'Hill Market'],
  ['KFC 2231', 'KFC'],
  ['7-ELEVEN 3310', '7-Eleven'],
  ['POST OFFICE', 'Post Office'],
  ['iRepair Studio', 'iRepair Studio'],
  ['DIRECT DEBIT', 'Direct Debit'],
  ['', ''],
])('"%s" becomes "%s"', (bankText, expected) => {
  expect(extractMerchantName(bankText)).toBe(expected);
});
