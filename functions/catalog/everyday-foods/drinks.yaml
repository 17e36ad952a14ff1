- id: coffee-black
  name: Coffee, black
  sr28: '14209'
  synonyms:
    [
      coffee,
      filter coffee,
      drip coffee,
      americano,
      café,
      black coffee,
      iced americano,
      long black,
      kopi o,
      black iced coffee,
      कॉफी,
      咖啡,
      コーヒー,
      커피,
      قهوة,
      кофе,
    ]
  portions: { cup: 237, mug: 350 }
  illustration: hot_beverage
- id: tea-black
  name: Tea, black
  sr28: '14355'
  synonyms: [tea, té, unsweetened tea, unsweetened iced tea, earl grey, 红茶, شاي, чай]
  portions: { cup: 237, mug: 350 }
  illustration: teacup
- id: water
  name: Water
  sr28: '14411'
  synonyms: [agua, pani, tap water, lemon water, mineral water, पानी, 水, 물, ماء, вода]
  portions: { glass: 250, cup: 237, bottle: 500 }
  illustration: droplet
- id: orange-juice
  name: Orange juice
  sr28: '09209'
  synonyms: [juice, oj, jugo de naranja, zumo de naranja]
  portions: { glass: 260, cup: 249 }
  illustration: beverage_box
- id: cola
  name: Cola
  sr28: '14148'
  synonyms: [coke, soda, soft drink, fizzy drink, pop, refresco, pepsi, coca-cola, dr pepper]
  portions: { can: 370, glass: 260, bottle: 520, cup: 246 }
  illustration: cup_with_straw
- id: espresso
  name: Espresso
  sr28: '14210'
  synonyms: [expresso]
  portions: { shot: 30, double: 60, cup: 237 }
  illustration: hot_beverage
- id: coffee-instant
  name: Coffee, instant
  sr28: '14215'
  synonyms: [nescafe]
  portions: { cup: 238, mug: 350 }
  illustration: hot_beverage
- id: coffee-decaf
  name: Coffee, decaf
  sr28: '14201'
  synonyms: [decaffeinated coffee]
  portions: { cup: 237, mug: 350 }
  illustration: hot_beverage
- id: iced-coffee-sweetened
  name: Iced coffee, sweetened
  sr28: '14179'
  synonyms: [bottled coffee, cold coffee]
  portions: { bottle: 281, cup: 262 }
  illustration: cup_with_straw
- id: green-tea
  name: Green tea
  sr28: '14278'
  synonyms: [té verde, sencha]
  portions: { cup: 245, mug: 350 }
  illustration: teacup
- id: herbal-tea
  name: Herbal tea
  sr28: '14381'
  synonyms: [peppermint tea, chamomile tea, rooibos]
  portions: { cup: 237, mug: 350 }
  illustration: teacup
- id: iced-tea-sweetened
  name: Iced tea, sweetened
  sr28: '14199'
  synonyms: [sweet tea, ice tea]
  portions: { glass: 260, cup: 248, bottle: 520 }
  illustration: cup_with_straw
- id: hot-chocolate
  name: Hot chocolate
  sr28: '01105'
  synonyms: [hot cocoa, cocoa]
  portions: { cup: 250, mug: 350 }
  illustration: hot_beverage
- id: sparkling-water
  name: Sparkling water
  sr28: '14121'
  synonyms: [soda water, club soda, seltzer]
  portions: { glass: 250, can: 355, cup: 237 }
  illustration: droplet
- id: apple-juice
  name: Apple juice
  sr28: '09016'
  portions: { glass: 260, cup: 248, juice box: 200 }
  illustration: beverage_box
- id: cranberry-juice-drink
  name: Cranberry juice drink
  sr28: '14242'
  synonyms: [cranberry juice]
  portions: { glass: 260, cup: 253 }
  illustration: beverage_box
- id: grape-juice
  name: Grape juice
  sr28: '09135'
  portions: { glass: 260, cup: 253 }
  illustration: beverage_box
- id: pineapple-juice
  name: Pineapple juice
  sr28: '09273'
  portions: { glass: 260, cup: 250 }
  illustration: beverage_box
- id: grapefruit-juice
  name: Grapefruit juice
  sr28: '09123'
  portions: { glass: 260, cup: 247 }
  illustration: beverage_box
- id: mango-nectar
  name: Mango nectar
  sr28: '09436'
  synonyms: [mango juice]
  portions: { glass: 260, cup: 251 }
  illustration: beverage_box
- id: tomato-juice
  name: Tomato juice
  sr28: '11540'
  portions: { glass: 255, cup: 243 }
  illustration: beverage_box
- id: carrot-juice
  name: Carrot juice
  sr28: '11655'
  portions: { glass: 250, cup: 236 }
  illustration: beverage_box
- id: coconut-water
  name: Coconut water
  sr28: '12119'
  synonyms: [nariyal pani, agua de coco]
  portions: { cup: 240, glass: 250 }
  illustration: coconut
- id: diet-cola
  name: Diet cola
  sr28: '14416'
  synonyms: [diet coke, coke zero, diet soda, diet pepsi, pepsi max, coke no sugar]
  portions: { can: 355, glass: 250, bottle: 500, cup: 237 }
  illustration: cup_with_straw
- id: lemon-lime-soda
  name: Lemon-lime soda
  sr28: '14144'
  synonyms: [sprite, '7up', mountain dew]
  portions: { can: 369, glass: 260, cup: 246 }
  illustration: cup_with_straw
- id: orange-soda
  name: Orange soda
  sr28: '14150'
  synonyms: [fanta]
  portions: { can: 372, glass: 260, cup: 248 }
  illustration: cup_with_straw
- id: ginger-ale
  name: Ginger ale
  sr28: '14136'
  synonyms: [ginger beer]
  portions: { can: 366, glass: 255, cup: 244 }
  illustration: cup_with_straw
- id: tonic-water
  name: Tonic water
  sr28: '14155'
  portions: { glass: 205, can: 366, cup: 244 }
  illustration: cup_with_straw
- id: lemonade
  name: Lemonade
  sr28: '14293'
  synonyms: [limonada]
  portions: { glass: 260, cup: 247 }
  illustration: cup_with_straw
- id: energy-drink
  name: Energy drink
  sr28: '14154'
  synonyms: [red bull, monster energy]
  portions: { can: 258, large can: 490, cup: 248 }
  illustration: cup_with_straw
- id: sports-drink
  name: Sports drink
  sr28: '14460'
  synonyms: [gatorade, isotonic drink, powerade]
  portions: { bottle: 609, cup: 244 }
  illustration: cup_with_straw
- id: smoothie-strawberry-banana
  name: Smoothie, strawberry banana
  sr28: '21521'
  synonyms: [smoothie, fruit smoothie]
  portions: { glass: 350, cup: 245 }
  illustration: cup_with_straw
- id: milkshake-vanilla
  name: Milkshake, vanilla
  sr28: '14347'
  synonyms: [milkshake, shake]
  portions: { glass: 300, cup: 166 }
  illustration: cup_with_straw
- id: milkshake-chocolate
  name: Milkshake, chocolate
  sr28: '01110'
  synonyms: [wendy's frosty]
  portions: { glass: 300, cup: 227 }
  illustration: cup_with_straw
- id: horchata
  name: Horchata
  sr28: '14638'
  portions: { glass: 260, cup: 240 }
  illustration: cup_with_straw
- id: hibiscus-tea
  name: Hibiscus tea
  sr28: '14649'
  synonyms: [karkade]
  portions: { cup: 237 }
  illustration: teacup
- id: whey-protein-powder
  name: Whey protein powder
  sr28: '14066'
  synonyms: [protein powder, whey]
  portions: { scoop: 32, tbsp: 8 }
  illustration: glass_of_milk
- id: soy-protein-powder
  name: Soy protein powder
  sr28: '14067'
  synonyms: [plant protein powder, vegan protein powder]
  portions: { scoop: 32, tbsp: 8 }
  illustration: glass_of_milk
- id: cold-brew-coffee
  name: Cold brew coffee
  sr28: '14209'
  synonyms: [nitro cold brew]
  portions: { glass: 355, cup: 237 }
  illustration: cup_with_straw
- id: root-beer
  name: Root beer
  sr28: '14157'
  portions: { can: 370, cup: 246 }
  illustration: cup_with_straw
- id: energy-drink-sugar-free
  name: Energy drink, sugar-free
  sr28: '14061'
  synonyms: [celsius, monster zero, monster ultra, sugar-free red bull]
  portions: { can: 250, large can: 473, cup: 240 }
  illustration: cup_with_straw
- id: malted-milk-drink
  name: Malted milk drink
  sr28: '14312'
  synonyms: [horlicks]
  portions: { cup: 265, mug: 300 }
  illustration: hot_beverage
- id: chocolate-malt-drink
  name: Chocolate malt drink
  sr28: '14316'
  synonyms: [milo, bournvita, ovaltine]
  portions: { cup: 265, mug: 300 }
  illustration: hot_beverage
