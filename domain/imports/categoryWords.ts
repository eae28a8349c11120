import { DEFAULT_CATEGORIES } from '../records/defaultCategories';
import { matchWithin, toWords } from '../statements/cells/words';

/** The first list that matches wins, so "Uber Eats" is Food before "Uber" is Transport. */
const WORDS_BY_CATEGORY: readonly [keyof typeof DEFAULT_CATEGORIES, string][] = [
  ['vehicle', `fuel, petrol, parking, garage, automotive, tyres?, shell, esso, bp, texaco, chevron,
    tankstelle, aral, repsol, orlen, dvla`],
  ['groceries', `grocer(y|ies|s)?, superm[ae]r\\w+, lebensmittel, tesco, sainsbury ?s?, waitrose, asda,
    morrisons, aldi, lidl, co ?op, ocado, costco, kroger, safeway, whole foods, rewe, edeka, carrefour,
    leclerc, mercadona, esselunga, albert heijn, biedronka, ica, rema, netto`],
  ['food', `food, dining, eating out, restaurante?s?, ristorante, caff?e, coffee, bakery, backerei,
    boulangerie, pizz(a|eria), sushi, burger, pub, takeaway, deliveroo, uber eats, just eat, doordash,
    mcdonald ?s?, starbucks, greggs, pret a manger, kfc`],
  ['subscriptions', 'subscriptions?, netflix, spotify, disney, amazon prime, audible, patreon, icloud'],
  ['housing', 'housing, rent, mortgage, landlord, lettings, miete, loyer, alquiler, affitto, huur, czynsz'],
  ['bills', `bills, utilit(y|ies), electric(ity)?, energy, water, british gas, council tax, broadband,
    internet, insurance, versicherung, assurance, vodafone, telekom, verizon, edf`],
  ['travel', `travel(?! ch), holidays?, hotels?, hostel, resort, airbnb, airlines?, airways, ryanair,
    easyjet, lufthansa, expedia`],
  ['transport', `transport(ation)?, transit, rail(way)?, train(line|s)?, bus, taxi, uber, lyft, tfl, bahn,
    sncf, renfe, trenitalia`],
  ['health', `health(care)?, medical, pharmac(y|ie), farmacia, apoth?ee?ke?, apteka, dent(al|ist), doctor,
    opticians?, gym, fitness, boots, walgreens?, cvs`],
  ['entertainment', 'entertain(ment)?, cinemas?, kino, theat(re|er), museum, concert, ticketmaster, steam'],
  ['shopping', `shopping, merchandise, cloth(es|ing), amazon, amzn, ebay, etsy, ikea, argos, asos, zara,
    zalando, h m, primark, target, walmart`],
]; // prettier-ignore

const PATTERNS = WORDS_BY_CATEGORY.map(([key, words]) => ({
  id: DEFAULT_CATEGORIES[key].id,
  pattern: matchWithin(words),
}));

/** The id of the default category that a word of `text` suggests. */
export function findCategoryIdByWords(text: string): string | undefined {
  const words = toWords(text);
  return PATTERNS.find(({ pattern }) => pattern.test(words))?.id;
}
