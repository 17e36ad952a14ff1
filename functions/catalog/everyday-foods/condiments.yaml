- id: olive-oil
  name: Olive oil
  sr28: '04053'
  synonyms: [oil, extra virgin olive oil, aceite de oliva, evoo]
  portions: { tbsp: 13.5, tsp: 4.5, cup: 216 }
  illustration: olive
- id: sugar
  name: Sugar
  sr28: '19335'
  synonyms: [white sugar, azúcar, cheeni]
  portions: { tsp: 4.2, tbsp: 12.5, cube: 2.3, cup: 200 }
  illustration: spoon
- id: honey
  name: Honey
  sr28: '19296'
  synonyms: [miel, shahad, raw honey]
  portions: { tbsp: 21, tsp: 7 }
  illustration: honey_pot
- id: mayonnaise
  name: Mayonnaise
  sr28: '04025'
  synonyms: [mayo, mayonesa]
  portions: { tbsp: 13.8, tsp: 4.6 }
  illustration: jar
- id: ketchup
  name: Ketchup
  sr28: '11935'
  synonyms: [catsup, tomato ketchup]
  portions: { tbsp: 17, packet: 9 }
  illustration: tomato
- id: jam
  name: Jam
  sr28: '19297'
  synonyms: [jelly, preserves, strawberry jam, mermelada]
  portions: { tbsp: 20, tsp: 7 }
  illustration: jar
- id: vegetable-oil
  name: Vegetable oil
  sr28: '04582'
  synonyms: [cooking oil, canola oil, rapeseed oil]
  portions: { tbsp: 14, tsp: 4.5, cup: 218 }
  illustration: pouring_liquid
- id: sunflower-oil
  name: Sunflower oil
  sr28: '04506'
  portions: { tbsp: 13.6, tsp: 4.5 }
  illustration: sunflower
- id: coconut-oil
  name: Coconut oil
  sr28: '04047'
  portions: { tbsp: 13.6, tsp: 4.5 }
  illustration: coconut
- id: sesame-oil
  name: Sesame oil
  sr28: '04058'
  portions: { tsp: 4.5, tbsp: 13.6 }
  illustration: pouring_liquid
- id: brown-sugar
  name: Brown sugar
  sr28: '19334'
  synonyms: [jaggery, piloncillo, panela sugar]
  portions: { tsp: 4.6, tbsp: 13.8, cup: 220 }
  illustration: spoon
- id: maple-syrup
  name: Maple syrup
  sr28: '19353'
  synonyms: [syrup]
  portions: { tbsp: 20, tsp: 6.7 }
  illustration: honey_pot
- id: agave-syrup
  name: Agave syrup
  sr28: '19912'
  portions: { tsp: 6.9, tbsp: 21 }
  illustration: honey_pot
- id: marmalade
  name: Marmalade
  sr28: '19303'
  portions: { tbsp: 20, tsp: 7 }
  illustration: tangerine
- id: chocolate-hazelnut-spread
  name: Chocolate hazelnut spread
  sr28: '19125'
  synonyms: [nutella, chocolate spread]
  portions: { tbsp: 18.5, tsp: 6 }
  illustration: chocolate_bar
- id: dulce-de-leche
  name: Dulce de leche
  sr28: '01225'
  synonyms: [arequipe, manjar]
  portions: { tbsp: 19 }
  illustration: honey_pot
- id: mayonnaise-light
  name: Mayonnaise, light
  sr28: '04641'
  synonyms: [light mayo]
  portions: { tbsp: 15 }
  illustration: jar
- id: mustard
  name: Mustard
  sr28: '02046'
  synonyms: [mostaza]
  portions: { tsp: 5, tbsp: 15 }
  illustration: jar
- id: soy-sauce
  name: Soy sauce
  sr28: '16123'
  synonyms: [soya sauce, shoyu]
  portions: { tbsp: 16, tsp: 5.3 }
  illustration: jar
- id: salsa
  name: Salsa
  sr28: '06164'
  synonyms: [salsa roja]
  portions: { tbsp: 16, cup: 259 }
  illustration: tomato
- id: hot-sauce
  name: Hot sauce
  sr28: '06168'
  synonyms: [chilli sauce, tabasco]
  portions: { tsp: 4.7 }
  illustration: hot_pepper
- id: sriracha
  name: Sriracha
  sr28: '06631'
  portions: { tsp: 6.5, tbsp: 19 }
  illustration: hot_pepper
- id: barbecue-sauce
  name: Barbecue sauce
  sr28: '06150'
  synonyms: [bbq sauce]
  portions: { tbsp: 17 }
  illustration: jar
- id: tomato-pasta-sauce
  name: Tomato pasta sauce
  sr28: '06931'
  synonyms: [marinara, tomato sauce, pasta sauce]
  portions: { serving: 132, cup: 264, tbsp: 16 }
  illustration: tomato
- id: pesto
  name: Pesto
  sr28: '06626'
  portions: { tbsp: 16 }
  illustration: herb
- id: ranch-dressing
  name: Ranch dressing
  sr28: '04639'
  synonyms: [ranch]
  portions: { tbsp: 15 }
  illustration: jar
- id: caesar-dressing
  name: Caesar dressing
  sr28: '43015'
  portions: { tbsp: 15 }
  illustration: jar
- id: italian-dressing
  name: Italian dressing
  sr28: '04114'
  synonyms: [salad dressing]
  portions: { tbsp: 15 }
  illustration: jar
- id: vinaigrette
  name: Vinaigrette
  sr28: '04135'
  synonyms: [oil and vinegar, balsamic vinaigrette, balsamic dressing]
  portions: { tbsp: 16 }
  illustration: jar
- id: thousand-island-dressing
  name: Thousand Island dressing
  sr28: '04017'
  portions: { tbsp: 16 }
  illustration: jar
- id: balsamic-vinegar
  name: Balsamic vinegar
  sr28: '02069'
  synonyms: [vinegar]
  portions: { tbsp: 16, tsp: 5.3 }
  illustration: jar
- id: gravy
  name: Gravy
  sr28: '06116'
  portions: { serving: 58, tbsp: 15, cup: 233 }
  illustration: jar
- id: teriyaki-sauce
  name: Teriyaki sauce
  sr28: '06112'
  portions: { tbsp: 18 }
  illustration: jar
- id: hoisin-sauce
  name: Hoisin sauce
  sr28: '06175'
  portions: { tbsp: 16 }
  illustration: jar
- id: oyster-sauce
  name: Oyster sauce
  sr28: '06176'
  portions: { tbsp: 18 }
  illustration: jar
- id: fish-sauce
  name: Fish sauce
  sr28: '06179'
  synonyms: [nam pla]
  portions: { tsp: 6, tbsp: 18 }
  illustration: jar
- id: sweet-and-sour-sauce
  name: Sweet and sour sauce
  sr28: '27050'
  portions: { tbsp: 17 }
  illustration: jar
- id: tartar-sauce
  name: Tartar sauce
  sr28: '27049'
  synonyms: [tartare sauce]
  portions: { tbsp: 15 }
  illustration: jar
- id: peanut-sauce
  name: Peanut sauce
  sr28: '27059'
  synonyms: [satay sauce]
  portions: { tbsp: 16 }
  illustration: peanuts
- id: cranberry-sauce
  name: Cranberry sauce
  sr28: '09081'
  portions: { tbsp: 17 }
  illustration: cherries
- id: coconut-milk-canned
  name: Coconut milk, canned
  sr28: '12118'
  synonyms: [coconut milk, leche de coco]
  portions: { cup: 226, tbsp: 15, can: 400 }
  illustration: coconut
- id: miso-paste
  name: Miso paste
  sr28: '16112'
  portions: { tbsp: 17, tsp: 6 }
  illustration: jar
- id: yeast-extract
  name: Yeast extract
  sr28: '43406'
  synonyms: [marmite, vegemite]
  portions: { tsp: 6 }
  illustration: jar
- id: lemon-juice
  name: Lemon juice
  sr28: '09152'
  portions: { tbsp: 15, tsp: 5, cup: 244 }
  illustration: lemon
- id: cocoa-powder
  name: Cocoa powder
  sr28: '19165'
  portions: { tbsp: 5.4, tsp: 1.8 }
  illustration: chocolate_bar
- id: cinnamon
  name: Cinnamon
  sr28: '02010'
  synonyms: [dalchini, canela]
  portions: { tsp: 2.6 }
  illustration: herb
- id: turmeric
  name: Turmeric
  sr28: '02043'
  synonyms: [haldi]
  portions: { tsp: 3 }
  illustration: herb
- id: salt
  name: Salt
  sr28: '02047'
  synonyms: [sal, namak]
  portions: { pinch: 0.4, tsp: 6 }
  illustration: salt
- id: stevia
  name: Stevia
  sr28: '19918'
  synonyms: [sweetener]
  portions: { packet: 1 }
  illustration: spoon
- id: cooking-spray
  name: Cooking spray
  sr28: '04679'
  synonyms: [oil spray]
  portions: { spray: 0.3 }
  illustration: pouring_liquid
- id: passata
  name: Passata
  sr28: '11547'
  synonyms: [tomato purée]
  portions: { cup: 250, tbsp: 16 }
  illustration: canned_food
