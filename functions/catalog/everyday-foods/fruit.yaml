- id: banana
  name: Banana
  sr28: '09040'
  synonyms: [kela, banane, plátano, केला, 香蕉, バナナ, 바나나, موز, банан]
  portions: { medium: 118, small: 101, large: 136, 'cup, sliced': 150 }
  illustration: banana
- id: apple
  name: Apple
  sr28: '09003'
  synonyms:
    [
      manzana,
      seb,
      pomme,
      red apple,
      gala apple,
      fuji apple,
      pink lady apple,
      सेब,
      苹果,
      りんご,
      사과,
      تفاح,
      яблоко,
    ]
  portions: { medium: 182, small: 149, large: 223, 'cup, sliced': 109 }
  illustration: red_apple
- id: orange
  name: Orange
  sr28: '09200'
  synonyms: [naranja, santra, blood orange]
  portions: { medium: 131, small: 96, large: 184, cup: 180 }
  illustration: tangerine
- id: strawberries
  name: Strawberries
  sr28: '09316'
  synonyms: [fresas]
  portions: { cup: 144, strawberry: 12, handful: 70 }
  illustration: strawberry
- id: blueberries
  name: Blueberries
  sr28: '09050'
  synonyms: [arándanos]
  portions: { cup: 148, handful: 50, blueberry: 1.4 }
  illustration: blueberries
- id: grapes
  name: Grapes
  sr28: '09132'
  synonyms: [uvas, angoor, red grapes, green grapes, seedless grapes]
  portions: { cup: 151, grape: 5, handful: 80 }
  illustration: grapes
- id: avocado
  name: Avocado
  sr28: '09037'
  synonyms: [aguacate, palta, avo]
  portions: { whole avocado: 136, half: 68, slice: 15, 'cup, sliced': 146 }
  illustration: avocado
- id: watermelon
  name: Watermelon
  sr28: '09326'
  synonyms: [sandía, tarbooz]
  portions: { 'cup, diced': 152, wedge: 286, whole watermelon: 4518 }
  illustration: watermelon
- id: mango
  name: Mango
  sr28: '09176'
  synonyms: [aam]
  portions: { whole mango: 207, 'cup, sliced': 165 }
  illustration: mango
- id: pineapple
  name: Pineapple
  sr28: '09266'
  synonyms: [piña, ananas]
  portions: { 'cup, diced': 165, slice: 84, whole pineapple: 905 }
  illustration: pineapple
- id: mandarin
  name: Mandarin
  sr28: '09218'
  synonyms: [tangerine, satsuma, mandarina]
  portions: { medium: 88, small: 76, cup: 195 }
  illustration: tangerine
- id: clementine
  name: Clementine
  sr28: '09433'
  synonyms: [easy peeler, cuties, halos]
  portions: { whole clementine: 74 }
  illustration: tangerine
- id: pear
  name: Pear
  sr28: '09252'
  synonyms: [pera, nashpati]
  portions: { medium: 178, small: 148, large: 230, 'cup, sliced': 140 }
  illustration: pear
- id: peach
  name: Peach
  sr28: '09236'
  synonyms: [durazno, melocotón]
  portions: { medium: 150, large: 175, 'cup, sliced': 154 }
  illustration: peach
- id: nectarine
  name: Nectarine
  sr28: '09191'
  portions: { medium: 142, 'cup, sliced': 143 }
  illustration: peach
- id: plum
  name: Plum
  sr28: '09279'
  synonyms: [ciruela]
  portions: { whole plum: 66, 'cup, sliced': 165 }
  illustration: peach
- id: apricot
  name: Apricot
  sr28: '09021'
  synonyms: [albaricoque, khubani]
  portions: { whole apricot: 35, cup: 155 }
  illustration: peach
- id: raspberries
  name: Raspberries
  sr28: '09302'
  synonyms: [frambuesas]
  portions: { cup: 123, handful: 50, raspberry: 2 }
  illustration: strawberry
- id: blackberries
  name: Blackberries
  sr28: '09042'
  synonyms: [moras]
  portions: { cup: 144, handful: 50, blackberry: 5 }
  illustration: blueberries
- id: cherries
  name: Cherries
  sr28: '09070'
  synonyms: [cerezas]
  portions: { cup: 138, cherry: 8, handful: 70 }
  illustration: cherries
- id: kiwi
  name: Kiwi
  sr28: '09148'
  synonyms: [kiwifruit, kiwi fruit]
  portions: { whole kiwi: 69, 'cup, sliced': 180 }
  illustration: kiwi_fruit
- id: cantaloupe
  name: Cantaloupe
  sr28: '09181'
  synonyms: [melon, rockmelon, muskmelon, kharbuja]
  portions: { 'cup, diced': 156, wedge: 69, whole cantaloupe: 552 }
  illustration: melon
- id: honeydew-melon
  name: Honeydew melon
  sr28: '09184'
  portions: { 'cup, diced': 170, wedge: 125, whole honeydew melon: 1000 }
  illustration: melon
- id: grapefruit
  name: Grapefruit
  sr28: '09112'
  synonyms: [toronja]
  portions: { whole grapefruit: 246, half: 123, cup: 230 }
  illustration: tangerine
- id: papaya
  name: Papaya
  sr28: '09226'
  synonyms: [pawpaw, papita]
  portions: { 'cup, diced': 145, small: 157 }
  illustration: mango
- id: pomegranate
  name: Pomegranate
  sr28: '09286'
  synonyms: [anar, granada, pomegranate seeds]
  portions: { cup: 174, whole pomegranate: 160, tbsp: 11 }
  illustration: red_apple
- id: guava
  name: Guava
  sr28: '09139'
  synonyms: [amrood, guayaba]
  portions: { whole guava: 55, cup: 165 }
  illustration: pear
- id: lemon
  name: Lemon
  sr28: '09150'
  synonyms: [limón, nimbu]
  portions: { whole lemon: 58, wedge: 7 }
  illustration: lemon
- id: lime
  name: Lime
  sr28: '09159'
  synonyms: [lima]
  portions: { whole lime: 67, wedge: 8 }
  illustration: lemon
- id: fig
  name: Fig
  sr28: '09089'
  synonyms: [higo, fresh fig]
  portions: { medium: 50, large: 64 }
  illustration: grapes
- id: lychee
  name: Lychee
  sr28: '09164'
  synonyms: [litchi]
  portions: { cup: 190, lychee: 10 }
  illustration: grapes
- id: passion-fruit
  name: Passion fruit
  sr28: '09231'
  synonyms: [maracuyá, granadilla]
  portions: { whole passion fruit: 18, cup: 236 }
  illustration: grapes
- id: persimmon
  name: Persimmon
  sr28: '09263'
  synonyms: [kaki, sharon fruit]
  portions: { whole persimmon: 168 }
  illustration: tangerine
- id: jackfruit
  name: Jackfruit
  sr28: '09144'
  synonyms: [kathal, nangka]
  portions: { 'cup, sliced': 165, piece: 25 }
  illustration: melon
- id: sapodilla
  name: Sapodilla
  sr28: '09313'
  synonyms: [chikoo, sapota]
  portions: { whole sapodilla: 100, cup: 241 }
  illustration: kiwi_fruit
- id: durian
  name: Durian
  sr28: '09422'
  portions: { piece: 40, cup: 243 }
  illustration: melon
- id: coconut-fresh
  name: Coconut, fresh
  sr28: '12104'
  synonyms: [coconut, nariyal, coco]
  portions: { piece: 45, cup: 80 }
  illustration: coconut
- id: dates
  name: Dates
  sr28: '09087'
  synonyms: [khajur, dátiles, تمر]
  portions: { date: 7, cup: 147 }
  illustration: chestnut
- id: medjool-dates
  name: Medjool dates
  sr28: '09421'
  portions: { date: 24 }
  illustration: chestnut
- id: raisins
  name: Raisins
  sr28: '09298'
  synonyms: [sultanas, kishmish, pasas]
  portions: { handful: 30, raisin: 0.5, tbsp: 9, small box: 43, cup: 145 }
  illustration: grapes
- id: prunes
  name: Prunes
  sr28: '09291'
  synonyms: [dried plums]
  portions: { prune: 9.5, cup: 174 }
  illustration: grapes
- id: dried-apricots
  name: Dried apricots
  sr28: '09032'
  portions: { handful: 35, apricot: 7, cup: 130 }
  illustration: peach
- id: dried-cranberries
  name: Dried cranberries
  sr28: '09079'
  synonyms: [cranberries, craisins]
  portions: { handful: 30, tbsp: 10, cup: 160 }
  illustration: cherries
- id: dried-figs
  name: Dried figs
  sr28: '09094'
  synonyms: [anjeer]
  portions: { fig: 15, cup: 149 }
  illustration: grapes
- id: dried-mango
  name: Dried mango
  sr28: '09178'
  portions: { handful: 30, slice: 8 }
  illustration: mango
- id: applesauce
  name: Applesauce
  sr28: '09019'
  synonyms: [apple sauce, apple purée]
  portions: { cup: 244, pot: 111, tbsp: 15 }
  illustration: red_apple
- id: fruit-salad
  name: Fruit salad
  sr28: '09103'
  synonyms: [fruit cocktail, mixed fruit, fruit cup]
  portions: { cup: 249, pot: 113 }
  illustration: strawberry
- id: peaches-canned
  name: Peaches, canned
  sr28: '09238'
  synonyms: [tinned peaches]
  portions: { cup: 250, half: 98 }
  illustration: peach
- id: apple-green
  name: Apple, green
  sr28: '09502'
  synonyms: [granny smith]
  portions: { medium: 167, large: 206, small: 144 }
  illustration: red_apple
