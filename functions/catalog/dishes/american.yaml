cuisine: american
dishes:
  - id: caesar-salad
    name: Caesar salad
    portions: { bowl: 180, cup: 75 }
    illustration: green_salad
    cookedWeightG: 180
    ingredients: { lettuce: 125, caesar_dressing: 28, croutons: 17, parmesan: 10 }
  - id: chicken-caesar-salad
    name: Chicken Caesar salad
    portions: { bowl: 290 }
    illustration: green_salad
    cookedWeightG: 290
    ingredients:
      { lettuce: 130, chicken_breast: 135, caesar_dressing: 30, croutons: 17, parmesan: 10 }
  - id: garden-salad
    name: Garden salad
    synonyms: [salad, green salad, side salad, tossed salad, mixed salad]
    portions: { bowl: 150, cup: 75 }
    illustration: green_salad
    cookedWeightG: 150
    ingredients: { lettuce: 65, tomato: 40, cucumber: 30, carrot: 15 }
  - id: peanut-butter-and-jelly-sandwich
    name: Peanut butter and jelly sandwich
    synonyms: [pb&j, pbj, peanut butter sandwich]
    portions: { sandwich: 110 }
    illustration: sandwich
    cookedWeightG: 110
    ingredients: { white_bread: 58, peanut_butter: 32, jam: 20 }
  - id: grilled-cheese-sandwich
    name: Grilled cheese sandwich
    synonyms: [grilled cheese, cheese toastie, cheese sandwich]
    portions: { sandwich: 110 }
    illustration: sandwich
    cookedWeightG: 110
    ingredients: { white_bread: 58, cheddar: 45, butter: 10 }
  - id: ham-and-cheese-sandwich
    name: Ham and cheese sandwich
    synonyms: [ham sandwich, sandwich]
    portions: { sandwich: 150 }
    illustration: sandwich
    cookedWeightG: 150
    ingredients: { white_bread: 58, ham: 56, cheddar: 21, mayonnaise: 7, lettuce: 8 }
  - id: tuna-sandwich
    name: Tuna sandwich
    synonyms: [tuna mayo sandwich]
    portions: { sandwich: 160 }
    illustration: sandwich
    cookedWeightG: 160
    ingredients: { white_bread: 58, canned_tuna: 72, mayonnaise: 20, celery: 10 }
  - id: blt-sandwich
    name: BLT sandwich
    synonyms: [blt]
    portions: { sandwich: 150 }
    illustration: sandwich
    cookedWeightG: 150
    ingredients: { white_bread: 58, cooked_bacon: 24, tomato: 40, lettuce: 14, mayonnaise: 14 }
  - id: egg-salad-sandwich
    name: Egg salad sandwich
    synonyms: [egg mayo sandwich, egg sandwich]
    portions: { sandwich: 165 }
    illustration: sandwich
    cookedWeightG: 165
    ingredients: { white_bread: 58, egg: 88, mayonnaise: 17, mustard: 2 }
  - id: club-sandwich
    name: Club sandwich
    portions: { sandwich: 270 }
    illustration: sandwich
    cookedWeightG: 270
    ingredients:
      {
        white_bread: 84,
        sliced_turkey: 85,
        cooked_bacon: 23,
        tomato: 40,
        lettuce: 16,
        mayonnaise: 22,
      }
  - id: avocado-toast
    name: Avocado toast
    portions: { slice: 120 }
    illustration: avocado
    cookedWeightG: 120
    ingredients: { sourdough: 48, avocado: 68, olive_oil: 2, lemon_juice: 3, salt: 0.2 }
  - id: overnight-oats
    name: Overnight oats
    portions: { jar: 260, cup: 240 }
    illustration: bowl_with_spoon
    cookedWeightG: 260
    ingredients: { oats: 45, milk: 130, greek_yogurt: 65, chia_seeds: 10, honey: 10 }
  - id: oatmeal-with-milk
    name: Oatmeal with milk
    synonyms: [porridge, porridge with milk, oats with milk]
    portions: { bowl: 260, cup: 240 }
    illustration: bowl_with_spoon
    cookedWeightG: 260
    ingredients: { oats: 40, milk: 250 }
  - id: cheese-omelet
    name: Cheese omelet
    synonyms: [cheese omelette]
    portions: { omelet: 130 }
    illustration: cooking
    cookedWeightG: 130
    ingredients: { egg: 100, cheddar: 28, butter: 6, salt: 0.1 }
  - id: vegetable-omelet
    name: Vegetable omelet
    synonyms: [veggie omelette]
    portions: { omelet: 170 }
    illustration: cooking
    cookedWeightG: 170
    ingredients: { egg: 100, red_pepper: 30, mushroom: 30, onion: 20, oil: 6, salt: 0.9 }
  - id: eggs-benedict
    name: Eggs Benedict
    portions: { serving: 280 }
    illustration: cooking
    cookedWeightG: 280
    ingredients: { egg: 100, english_muffin: 60, ham: 56, butter: 32, egg_yolk: 17, lemon_juice: 5 }
  - id: cobb-salad
    name: Cobb salad
    portions: { bowl: 380 }
    illustration: green_salad
    cookedWeightG: 380
    ingredients:
      {
        lettuce: 110,
        chicken_breast: 95,
        egg: 50,
        avocado: 50,
        tomato: 45,
        cooked_bacon: 16,
        feta: 20,
        olive_oil: 14,
        salt: 0.9,
      }
  - id: chicken-salad
    name: Chicken salad
    synonyms: [chicken mayo]
    portions: { serving: 150, cup: 210 }
    illustration: green_salad
    cookedWeightG: 150
    ingredients: { chicken_breast: 130, mayonnaise: 30, celery: 22, salt: 0.2 }
  - id: meatloaf
    name: Meatloaf
    portions: { slice: 110 }
    illustration: cut_of_meat
    cookedWeightG: 110
    ingredients: { ground_beef: 105, egg: 11, breadcrumbs: 10, onion: 14, ketchup: 10, salt: 0.2 }
  - id: beef-stew
    name: Beef stew
    synonyms: [beef casserole]
    portions: { bowl: 350, cup: 245 }
    illustration: pot_of_food
    cookedWeightG: 350
    ingredients:
      {
        stewing_beef: 130,
        potato: 90,
        carrot: 50,
        onion: 35,
        flour: 7,
        oil: 7,
        water: 60,
        salt: 1.8,
      }
  - id: buffalo-wings
    name: Buffalo wings
    synonyms: [hot wings]
    portions: { serving of 6: 180, wing: 30 }
    illustration: poultry_leg
    cookedWeightG: 180
    ingredients: { chicken_wings: 230, butter: 12, hot_sauce: 22 }
  - id: jambalaya
    name: Jambalaya
    portions: { bowl: 350, cup: 200 }
    illustration: shallow_pan_of_food
    cookedWeightG: 350
    ingredients:
      {
        white_rice: 62,
        chicken_thigh: 65,
        smoked_sausage: 45,
        shrimp: 40,
        canned_tomato: 60,
        green_pepper: 30,
        oil: 6,
        water: 70,
        salt: 1.2,
      }
  - id: gumbo
    name: Gumbo
    portions: { bowl: 350, cup: 245 }
    illustration: pot_of_food
    cookedWeightG: 350
    ingredients:
      {
        chicken_thigh: 65,
        smoked_sausage: 45,
        okra: 40,
        onion: 35,
        green_pepper: 25,
        flour: 14,
        oil: 14,
        water: 140,
        salt: 0.9,
      }
  - id: shrimp-and-grits
    name: Shrimp and grits
    portions: { bowl: 330 }
    illustration: shrimp
    cookedWeightG: 330
    ingredients:
      { shrimp: 120, grits: 40, cheddar: 20, butter: 12, cooked_bacon: 10, water: 155, salt: 1.2 }
  - id: sloppy-joe
    name: Sloppy joe
    portions: { sandwich: 180 }
    illustration: hamburger
    cookedWeightG: 180
    ingredients: { burger_bun: 50, ground_beef: 110, ketchup: 30, onion: 20 }
  - id: poke-bowl
    name: Poke bowl
    synonyms: [poke]
    portions: { bowl: 400 }
    illustration: bento_box
    cookedWeightG: 400
    ingredients:
      {
        short_grain_rice: 70,
        tuna_steak: 100,
        avocado: 40,
        edamame: 30,
        cucumber: 35,
        soy_sauce: 15,
        sesame_oil: 5,
        water: 135,
        salt: 1.6,
      }
  - id: roasted-vegetables
    name: Roasted vegetables
    synonyms: [roast vegetables, grilled vegetables]
    portions: { serving: 150, cup: 160 }
    illustration: broccoli
    cookedWeightG: 150
    ingredients: { zucchini: 70, red_pepper: 55, carrot: 45, onion: 35, olive_oil: 8, salt: 1.1 }
  - id: chicken-alfredo
    name: Chicken Alfredo
    synonyms: [chicken fettuccine alfredo]
    portions: { plate: 380, cup: 200 }
    illustration: spaghetti
    cookedWeightG: 380
    ingredients: { pasta: 80, chicken_breast: 110, cream: 60, parmesan: 20, butter: 10, salt: 1.5 }
  - id: chicken-pasta
    name: Chicken pasta
    synonyms: [pasta with chicken]
    portions: { plate: 380, cup: 200 }
    illustration: spaghetti
    cookedWeightG: 380
    ingredients: { pasta: 80, chicken_breast: 120, marinara: 100, olive_oil: 7, salt: 1 }
  - id: bacon-egg-and-cheese-sandwich
    name: Bacon, egg and cheese sandwich
    portions: { sandwich: 165 }
    illustration: sandwich
    cookedWeightG: 165
    ingredients: { burger_bun: 65, egg: 55, cooked_bacon: 22, cheddar: 21, butter: 5 }
  - id: peanut-butter-toast
    name: Peanut butter toast
    synonyms: [toast with peanut butter, peanut butter on toast, PB toast]
    portions: { slice: 45 }
    illustration: bread
    cookedWeightG: 45
    ingredients: { whole_wheat_bread: 32, peanut_butter: 16 }
  - id: protein-pancakes
    name: Protein pancakes
    portions: { pancake: 50, serving: 150 }
    illustration: pancakes
    cookedWeightG: 150
    ingredients: { oats: 35, egg: 50, whey_protein: 20, milk: 60, oil: 3, baking_powder: 2 }
  - id: pizza-hawaiian
    name: Pizza, Hawaiian
    synonyms: [ham and pineapple pizza]
    portions: { slice: 110, whole (12-inch): 660 }
    illustration: pizza
    cookedWeightG: 660
    ingredients:
      {
        flour: 220,
        marinara: 100,
        whole_mozzarella: 140,
        ham: 80,
        pineapple: 80,
        olive_oil: 12,
        salt: 4,
      }
  - id: pizza-vegetable
    name: Pizza, vegetable
    synonyms: [veggie pizza, vegetarian pizza]
    portions: { slice: 110, whole (12-inch): 660 }
    illustration: pizza
    cookedWeightG: 660
    ingredients:
      {
        flour: 220,
        marinara: 100,
        whole_mozzarella: 140,
        green_pepper: 60,
        mushroom: 60,
        onion: 45,
        olives: 20,
        olive_oil: 12,
        salt: 4,
      }
  - id: pizza-chicken
    name: Pizza, chicken
    synonyms: [barbecue chicken pizza]
    portions: { slice: 110, whole (12-inch): 660 }
    illustration: pizza
    cookedWeightG: 660
    ingredients:
      {
        flour: 220,
        marinara: 70,
        barbecue_sauce: 30,
        whole_mozzarella: 140,
        chicken_breast: 150,
        onion: 40,
        olive_oil: 12,
        salt: 4,
      }
  - id: ice-cream-cookies-and-cream
    name: Ice cream, cookies and cream
    synonyms: [cookies and cream ice cream, oreo ice cream]
    portions: { scoop: 66, cup: 132 }
    illustration: ice_cream
    cookedWeightG: 100
    ingredients: { cream: 30, whole_milk: 44, sugar: 17, flour: 5, cocoa: 1.5, oil: 2.5 }
  - id: ice-cream-mint-chocolate-chip
    name: Ice cream, mint chocolate chip
    synonyms: [chocolate chip ice cream, stracciatella]
    portions: { scoop: 66, cup: 132 }
    illustration: ice_cream
    cookedWeightG: 100
    ingredients: { cream: 30, whole_milk: 47, sugar: 15, dark_chocolate: 8 }
  - id: ice-cream-cookie-dough
    name: Ice cream, cookie dough
    synonyms: [ben and jerry's]
    portions: { scoop: 70, cup: 200 }
    illustration: ice_cream
    cookedWeightG: 100
    ingredients: { cream: 34, whole_milk: 33, sugar: 19, flour: 6, butter: 3, dark_chocolate: 5 }
  - id: carrot-cake
    name: Carrot cake
    portions: { slice: 110 }
    illustration: shortcake
    cookedWeightG: 110
    ingredients:
      {
        flour: 19,
        sugar: 32,
        oil: 14,
        egg: 13,
        carrot: 22,
        cream_cheese: 12,
        butter: 4,
        walnuts: 4,
      }
  - id: mixed-berries
    name: Mixed berries
    synonyms: [berries]
    portions: { cup: 145, handful: 60 }
    illustration: blueberries
    cookedWeightG: 150
    ingredients: { strawberries: 60, blueberries: 50, raspberries: 40 }
  - id: buttered-toast
    name: Buttered toast
    portions: { slice: 33 }
    illustration: bread
    cookedWeightG: 33
    ingredients: { white_bread: 31, butter: 5 }
  - id: egg-and-cheese-sandwich
    name: Egg and cheese sandwich
    portions: { sandwich: 140 }
    illustration: sandwich
    cookedWeightG: 140
    ingredients: { burger_bun: 65, egg: 55, cheddar: 21, butter: 5 }
  - id: bacon-egg-and-cheese-bagel
    name: Bacon, egg and cheese bagel
    synonyms: [breakfast bagel]
    portions: { bagel: 200 }
    illustration: bagel
    cookedWeightG: 200
    ingredients: { bagel: 100, egg: 55, cooked_bacon: 22, cheddar: 21, butter: 5 }
  - id: egg-bites
    name: Egg bites
    synonyms: [baked egg cups]
    portions: { piece: 65 }
    illustration: cooking
    cookedWeightG: 130
    ingredients: { egg: 80, cottage_cheese: 40, swiss_cheese: 18, cooked_bacon: 8 }
  - id: kale-salad
    name: Kale salad
    portions: { bowl: 150, cup: 60 }
    illustration: green_salad
    cookedWeightG: 150
    ingredients: { kale: 105, olive_oil: 12, lemon_juice: 12, parmesan: 10, almonds: 11 }
  - id: energy-balls
    name: Energy balls
    synonyms: [bliss ball, protein ball]
    portions: { ball: 25 }
    illustration: cookie
    cookedWeightG: 250
    ingredients: { dates: 110, oats: 55, peanut_butter: 60, honey: 15, cocoa: 10 }
  - id: chicken-piccata
    name: Chicken piccata
    portions: { serving: 220 }
    illustration: poultry_leg
    cookedWeightG: 220
    ingredients:
      {
        chicken_breast: 190,
        flour: 10,
        butter: 12,
        olive_oil: 7,
        chicken_broth: 45,
        lemon_juice: 15,
        capers: 8,
      }
  - id: honey-garlic-chicken
    name: Honey garlic chicken
    portions: { serving: 180 }
    illustration: poultry_leg
    cookedWeightG: 180
    ingredients: { chicken_thigh: 200, honey: 22, soy_sauce: 12, garlic: 6, oil: 6 }
  - id: baked-oats
    name: Baked oats
    synonyms: [baked oatmeal]
    portions: { serving: 200 }
    illustration: bowl_with_spoon
    cookedWeightG: 200
    ingredients: { oats: 45, banana: 60, egg: 25, milk: 90, maple_syrup: 8, baking_powder: 2 }
  - id: chicken-salad-sandwich
    name: Chicken salad sandwich
    portions: { sandwich: 170 }
    illustration: sandwich
    cookedWeightG: 170
    ingredients: { white_bread: 58, chicken_breast: 95, mayonnaise: 22, celery: 12, lettuce: 8 }
  - id: buffalo-chicken-dip
    name: Buffalo chicken dip
    portions: { serving: 60, tbsp: 15 }
    illustration: pot_of_food
    cookedWeightG: 600
    ingredients:
      { chicken_breast: 300, cream_cheese: 200, hot_sauce: 90, cheddar: 80, sour_cream: 40 }
  - id: lobster-roll
    name: Lobster roll
    synonyms: [crab roll]
    portions: { roll: 170 }
    illustration: sandwich
    cookedWeightG: 170
    ingredients: { burger_bun: 50, crab: 95, mayonnaise: 16, butter: 5, celery: 6 }
