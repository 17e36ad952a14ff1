import { extractTerms } from './tokenize';

/** Words that describe the usual state of a food. They barely count in a name's length. */
const NEUTRAL_TERMS = new Set(
  extractTerms(
    'average boiled cooked edible flesh fresh homemade only plain prepared raw regular unspecified',
  ),
);

/** Words for one food in American, British and Indian English, and common transliterations. */
const EQUIVALENT_WORD_GROUPS = [
  'zucchini courgette',
  'eggplant aubergine brinjal baingan',
  'shrimp prawn jhinga',
  'cilantro coriander dhania',
  'arugula rocket',
  'rutabaga swede',
  'beet beetroot',
  'okra bhindi',
  'chickpea garbanzo chana channa',
  'oatmeal porridge',
  'yogurt yoghurt yoghourt dahi',
  'omelet omelette',
  'doughnut donut',
  'chili chilli chile mirch',
  'ground minced mince',
  'canned tinned',
  'wholemeal wholewheat wholegrain',
  'skim skimmed nonfat',
  'grilled broiled',
  'roast roasted',
  'barbecue barbeque bbq',
  'mayonnaise mayo',
  'macaroni mac',
  'hamburger burger',
  'vegetable veg veggie',
  'chocolate choc',
  'cola coke',
  'lasagna lasagne',
  'pita pitta',
  'fillet filet',
  'kebab kabob kabab',
  'hummus houmous hommus',
  'whiskey whisky',
  'licorice liquorice',
  'flaxseed linseed',
  'cornstarch cornflour',
  'soy soya',
  'pepper capsicum',
  'corn maize sweetcorn',
  'peanut groundnut',
  'papaya pawpaw',
  'dal dhal daal dahl',
  'chapati chapatti chappati roti phulka',
  'biryani biriyani biriani',
  'naan nan',
  'pulao pilau pilaf pulav',
  'pakora pakoda bhaji bhajia',
  'keema kheema qeema',
  'potato aloo alu',
  'cauliflower gobi gobhi',
  'spinach palak saag',
  'pea matar mutter',
  'fenugreek methi',
  'mung moong',
  'semolina suji sooji rava',
  'jaggery gur',
  'chicken murgh pollo',
  'egg anda huevo',
  'rice chawal arroz',
  'curry sabzi sabji subzi',
  'sandwich butty sarnie',
  'kofta kofte kefta',
  'laddu ladoo laddoo',
  'paratha parantha',
  'idli idly',
  'feta fetta',
  'cappuccino cappucino capuccino',
  'sambar sambhar',
  'ramen ramyun ramyeon',
];

const EQUIVALENT_TERMS = new Map(
  EQUIVALENT_WORD_GROUPS.map(extractTerms).flatMap((terms) =>
    terms.map((term) => [term, terms.filter((other) => other !== term)] as const),
  ),
);

export function isNeutralTerm(term: string): boolean {
  return NEUTRAL_TERMS.has(term);
}

export function getEquivalentTerms(term: string): readonly string[] {
  return EQUIVALENT_TERMS.get(term) ?? [];
}
