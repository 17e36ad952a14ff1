- id: egg
  name: Egg
  sr28: '01129'
  synonyms: [anda, huevo, whole egg, hen egg, अंडा, 鸡蛋, 卵, 계란, بيض, яйцо]
  portions: { large: 50, medium: 44, small: 38, 'cup, chopped': 136 }
  illustration: egg
- id: milk-whole
  name: Milk, whole
  sr28: '01077'
  synonyms:
    [
      milk,
      full-fat milk,
      full cream milk,
      doodh,
      leche,
      lactose-free milk,
      cow's milk,
      दूध,
      牛奶,
      牛乳,
      우유,
      حليب,
      молоко,
      3.5% milk,
      3.25% milk,
    ]
  portions: { cup: 244, glass: 250, splash: 30, tbsp: 15 }
  illustration: glass_of_milk
- id: cheddar-cheese
  name: Cheddar cheese
  sr28: '01009'
  synonyms: [cheese, cheddar, queso, cheddar slice]
  portions: { slice: 28, 'cup, shredded': 113, cube: 17, tbsp: 7 }
  illustration: cheese_wedge
- id: yogurt-plain
  name: Yogurt, plain
  sr28: '01116'
  synonyms:
    [yogurt, yoghurt, natural yogurt, curd, dahi, yogur, full-fat yogurt, दही, 酸奶, زبادي, йогурт]
  portions: { cup: 245, pot: 170, katori: 150, tbsp: 15 }
  illustration: bowl_with_spoon
- id: butter
  name: Butter
  sr28: '01001'
  synonyms: [makhan, mantequilla, salted butter, lurpak]
  portions: { tbsp: 14.2, tsp: 4.7, pat: 5, stick: 113 }
  illustration: butter
- id: greek-yogurt-low-fat
  name: Greek yogurt, low-fat
  sr28: '01287'
  synonyms: [greek yogurt, greek yoghurt, plain greek yogurt, fage]
  portions: { pot: 170, cup: 245, tbsp: 15 }
  illustration: bowl_with_spoon
- id: milk-2
  name: Milk, 2%
  sr28: '01079'
  synonyms: [semi-skimmed milk, reduced-fat milk, toned milk, 1.5% milk, 1.8% milk]
  portions: { cup: 244, glass: 250, splash: 30, tbsp: 15 }
  illustration: glass_of_milk
- id: scrambled-eggs
  name: Scrambled eggs
  sr28: '01132'
  synonyms: [huevos revueltos]
  portions: { egg: 61, cup: 220 }
  illustration: cooking
- id: milk-skim
  name: Milk, skim
  sr28: '01085'
  synonyms: [skimmed milk, nonfat milk, fat-free milk, 0% milk, 0.1% milk]
  portions: { cup: 245, glass: 250, splash: 30, tbsp: 15 }
  illustration: glass_of_milk
- id: fried-egg
  name: Fried egg
  sr28: '01128'
  synonyms: [sunny side up, huevo frito, egg over easy]
  portions: { large: 46, medium: 40 }
  illustration: cooking
- id: omelet
  name: Omelet
  sr28: '01130'
  synonyms: [omelette]
  portions: { two-egg omelet: 122, three-egg omelet: 183, egg: 61 }
  illustration: cooking
- id: poached-egg
  name: Poached egg
  sr28: '01131'
  portions: { large: 50, medium: 44 }
  illustration: egg
- id: egg-white
  name: Egg white
  sr28: '01124'
  portions: { large: 33, cup: 243 }
  illustration: egg
- id: egg-yolk
  name: Egg yolk
  sr28: '01125'
  portions: { large: 17 }
  illustration: egg
- id: milk-1
  name: Milk, 1%
  sr28: '01082'
  synonyms: [low-fat milk]
  portions: { cup: 244, glass: 250, splash: 30, tbsp: 15 }
  illustration: glass_of_milk
- id: almond-milk-unsweetened
  name: Almond milk, unsweetened
  sr28: '14091'
  synonyms: [almond milk]
  portions: { cup: 244, glass: 250, splash: 30 }
  illustration: glass_of_milk
- id: soy-milk
  name: Soy milk
  sr28: '16139'
  synonyms: [soya milk, soymilk, 豆浆]
  portions: { cup: 243, glass: 250, splash: 30 }
  illustration: glass_of_milk
- id: rice-milk
  name: Rice milk
  sr28: '14639'
  portions: { cup: 240, glass: 250 }
  illustration: glass_of_milk
- id: chocolate-milk
  name: Chocolate milk
  sr28: '01103'
  portions: { cup: 250, glass: 260 }
  illustration: glass_of_milk
- id: kefir
  name: Kefir
  sr28: '01289'
  synonyms: [drinking yogurt, кефир]
  portions: { cup: 243, glass: 250 }
  illustration: glass_of_milk
- id: buttermilk
  name: Buttermilk
  sr28: '01088'
  portions: { cup: 245, glass: 250 }
  illustration: glass_of_milk
- id: buffalo-milk
  name: Buffalo milk
  sr28: '01108'
  portions: { cup: 244, glass: 250 }
  illustration: glass_of_milk
- id: condensed-milk
  name: Condensed milk
  sr28: '01095'
  synonyms: [leche condensada]
  portions: { tbsp: 19, cup: 306 }
  illustration: glass_of_milk
- id: evaporated-milk
  name: Evaporated milk
  sr28: '01096'
  portions: { tbsp: 16, cup: 252 }
  illustration: glass_of_milk
- id: greek-yogurt-nonfat
  name: Greek yogurt, nonfat
  sr28: '01256'
  synonyms: [fat-free greek yogurt, '0% greek yogurt', fage 0%, chobani]
  portions: { pot: 170, cup: 245, tbsp: 15 }
  illustration: bowl_with_spoon
- id: greek-yogurt-whole-milk
  name: Greek yogurt, whole milk
  sr28: '01293'
  synonyms: [full-fat greek yogurt, hung curd]
  portions: { pot: 170, cup: 245, tbsp: 15 }
  illustration: bowl_with_spoon
- id: greek-yogurt-strawberry
  name: Greek yogurt, strawberry
  sr28: '01284'
  synonyms: [fruit greek yogurt]
  portions: { pot: 150, cup: 245 }
  illustration: bowl_with_spoon
- id: yogurt-low-fat
  name: Yogurt, low-fat
  sr28: '01117'
  portions: { cup: 245, pot: 170, tbsp: 15 }
  illustration: bowl_with_spoon
- id: yogurt-fruit
  name: Yogurt, fruit
  sr28: '01121'
  synonyms: [strawberry yogurt, flavored yogurt, activia, yoplait]
  portions: { pot: 170, cup: 245 }
  illustration: bowl_with_spoon
- id: yogurt-vanilla
  name: Yogurt, vanilla
  sr28: '01119'
  portions: { pot: 170, cup: 245 }
  illustration: bowl_with_spoon
- id: mozzarella
  name: Mozzarella
  sr28: '01026'
  synonyms: [mozzarella cheese]
  portions: { slice: 28, 'cup, shredded': 112, ball: 125 }
  illustration: cheese_wedge
- id: string-cheese
  name: String cheese
  sr28: '01029'
  synonyms: [cheese stick, part-skim mozzarella]
  portions: { stick: 28, 'cup, shredded': 113 }
  illustration: cheese_wedge
- id: parmesan
  name: Parmesan
  sr28: '01033'
  synonyms: [parmigiano, grana padano, parm]
  portions: { tbsp: 5, piece: 28, cup: 100 }
  illustration: cheese_wedge
- id: feta
  name: Feta
  sr28: '01019'
  synonyms: [feta cheese]
  portions: { serving: 28, tbsp: 9, cup: 150 }
  illustration: cheese_wedge
- id: cottage-cheese
  name: Cottage cheese
  sr28: '01015'
  portions: { cup: 226, pot: 113, tbsp: 14 }
  illustration: cheese_wedge
- id: cream-cheese
  name: Cream cheese
  sr28: '01017'
  synonyms: [soft cheese, philadelphia]
  portions: { tbsp: 14.5, cup: 232 }
  illustration: cheese_wedge
- id: swiss-cheese
  name: Swiss cheese
  sr28: '01040'
  synonyms: [emmental]
  portions: { slice: 28, 'cup, shredded': 108 }
  illustration: cheese_wedge
- id: american-cheese
  name: American cheese
  sr28: '01042'
  synonyms: [processed cheese, cheese slice]
  portions: { slice: 21 }
  illustration: cheese_wedge
- id: gouda
  name: Gouda
  sr28: '01022'
  portions: { slice: 28 }
  illustration: cheese_wedge
- id: brie
  name: Brie
  sr28: '01006'
  portions: { wedge: 30, slice: 15 }
  illustration: cheese_wedge
- id: camembert
  name: Camembert
  sr28: '01007'
  portions: { wedge: 38 }
  illustration: cheese_wedge
- id: goat-cheese
  name: Goat cheese
  sr28: '01159'
  synonyms: [chèvre]
  portions: { serving: 28, tbsp: 14 }
  illustration: cheese_wedge
- id: blue-cheese
  name: Blue cheese
  sr28: '01004'
  synonyms: [stilton, gorgonzola]
  portions: { serving: 28, tbsp: 8 }
  illustration: cheese_wedge
- id: ricotta
  name: Ricotta
  sr28: '01036'
  portions: { tbsp: 15, cup: 246 }
  illustration: cheese_wedge
- id: provolone
  name: Provolone
  sr28: '01035'
  portions: { slice: 28 }
  illustration: cheese_wedge
- id: monterey-jack
  name: Monterey Jack
  sr28: '01025'
  synonyms: [pepper jack]
  portions: { slice: 28, 'cup, shredded': 113 }
  illustration: cheese_wedge
- id: queso-fresco
  name: Queso fresco
  sr28: '01228'
  synonyms: [fresh cheese]
  portions: { serving: 30, cup: 122 }
  illustration: cheese_wedge
- id: ghee
  name: Ghee
  sr28: '01003'
  synonyms: [clarified butter, घी]
  portions: { tsp: 4.3, tbsp: 12.8 }
  illustration: butter
- id: margarine
  name: Margarine
  sr28: '04628'
  portions: { tbsp: 14, tsp: 4.7 }
  illustration: butter
- id: heavy-cream
  name: Heavy cream
  sr28: '01053'
  synonyms: [cream, double cream, whipping cream, crema, fresh cream, malai]
  portions: { tbsp: 15, cup: 238 }
  illustration: glass_of_milk
- id: light-cream
  name: Light cream
  sr28: '01050'
  synonyms: [single cream, table cream]
  portions: { tbsp: 15, cup: 240 }
  illustration: glass_of_milk
- id: half-and-half
  name: Half and half
  sr28: '01049'
  portions: { tbsp: 15, cup: 242 }
  illustration: glass_of_milk
- id: sour-cream
  name: Sour cream
  sr28: '01056'
  synonyms: [soured cream, сметана]
  portions: { tbsp: 12, cup: 230 }
  illustration: glass_of_milk
- id: whipped-cream
  name: Whipped cream
  sr28: '01054'
  synonyms: [squirty cream]
  portions: { dollop: 10, tbsp: 3, cup: 60 }
  illustration: glass_of_milk
- id: coffee-creamer
  name: Coffee creamer
  sr28: '01205'
  synonyms: [creamer]
  portions: { tbsp: 15, cup: 240 }
  illustration: glass_of_milk
- id: egg-boiled
  name: Egg, boiled
  sr28: '01129'
  synonyms: [boiled egg, hard-boiled egg, soft-boiled egg]
  portions: { large: 50, medium: 44, small: 38 }
  illustration: egg
- id: skyr
  name: Skyr
  sr28: '01256'
  synonyms: [icelandic yogurt]
  portions: { container: 150, cup: 245, tbsp: 15 }
  illustration: bowl_with_spoon
- id: butter-unsalted
  name: Butter, unsalted
  sr28: '01145'
  portions: { tbsp: 14, tsp: 5, pat: 5 }
  illustration: butter
- id: cottage-cheese-low-fat
  name: Cottage cheese, low-fat
  sr28: '01015'
  portions: { cup: 226, serving: 113, tbsp: 14 }
  illustration: bowl_with_spoon
- id: cream-cheese-light
  name: Cream cheese, light
  sr28: '43274'
  synonyms: [low-fat cream cheese]
  portions: { tbsp: 15, serving: 30 }
  illustration: cheese_wedge
- id: cheddar-reduced-fat
  name: Cheddar, reduced-fat
  sr28: '01260'
  synonyms: [low-fat cheese, light cheese]
  portions: { slice: 21, serving: 28 }
  illustration: cheese_wedge
- id: edam
  name: Edam
  sr28: '01018'
  synonyms: [babybel]
  portions: { piece: 21, slice: 28 }
  illustration: cheese_wedge
- id: cheese-spread
  name: Cheese spread
  sr28: '01048'
  synonyms: [laughing cow, cheese triangle, dairylea]
  portions: { wedge: 18, tbsp: 16 }
  illustration: cheese_wedge
- id: omelet-per-egg
  name: Omelet, per egg
  sr28: '01130'
  synonyms: [egg omelet]
  portions: { egg: 61 }
  illustration: cooking
- id: egg-raw
  name: Egg, raw
  sr28: '01123'
  portions: { large: 50, medium: 44, small: 38 }
  illustration: egg
- id: milk-powder-skim
  name: Milk powder, skim
  sr28: '01091'
  synonyms: [powdered milk, milk powder]
  portions: { tbsp: 8, cup: 120 }
  illustration: glass_of_milk
