cuisine: italian
dishes:
  - id: pizza-margherita
    name: Pizza Margherita
    synonyms: [margherita, neapolitan pizza]
    portions: { slice: 90, whole pizza: 360 }
    illustration: pizza
    cookedWeightG: 90
    ingredients:
      {
        flour: 38,
        canned_tomato: 22,
        whole_mozzarella: 20,
        olive_oil: 2,
        basil: 0.5,
        water: 15,
        salt: 0.3,
      }
  - id: spaghetti-carbonara
    name: Spaghetti carbonara
    synonyms: [carbonara]
    portions: { plate: 300, cup: 200 }
    illustration: spaghetti
    cookedWeightG: 300
    ingredients:
      { pasta: 90, bacon: 40, egg: 45, parmesan: 20, black_pepper: 1, water: 130, salt: 0.7 }
  - id: pasta-with-pesto
    name: Pasta with pesto
    synonyms: [pesto pasta]
    portions: { plate: 260, cup: 160 }
    illustration: spaghetti
    cookedWeightG: 260
    ingredients: { pasta: 90, pesto: 45, parmesan: 8, water: 140, salt: 1 }
  - id: fettuccine-alfredo
    name: Fettuccine Alfredo
    synonyms: [pasta alfredo, creamy pasta]
    portions: { plate: 300, cup: 200 }
    illustration: spaghetti
    cookedWeightG: 300
    ingredients: { pasta: 90, cream: 50, butter: 15, parmesan: 25, water: 145, salt: 1.1 }
  - id: penne-arrabbiata
    name: Penne arrabbiata
    synonyms: [arrabbiata]
    portions: { plate: 330, cup: 200 }
    illustration: spaghetti
    cookedWeightG: 330
    ingredients:
      {
        pasta: 90,
        canned_tomato: 150,
        olive_oil: 13,
        garlic: 4,
        chili_flakes: 1,
        water: 100,
        salt: 2.1,
      }
  - id: spaghetti-aglio-e-olio
    name: Spaghetti aglio e olio
    synonyms: [aglio olio]
    portions: { plate: 240 }
    illustration: spaghetti
    cookedWeightG: 240
    ingredients: { pasta: 90, olive_oil: 24, garlic: 8, parsley: 3, water: 135, salt: 1.8 }
  - id: cacio-e-pepe
    name: Cacio e pepe
    portions: { plate: 260 }
    illustration: spaghetti
    cookedWeightG: 260
    ingredients: { pasta: 90, parmesan: 45, olive_oil: 5, black_pepper: 2, water: 140, salt: 0.4 }
  - id: spaghetti-alle-vongole
    name: Spaghetti alle vongole
    synonyms: [clam pasta]
    portions: { plate: 320 }
    illustration: spaghetti
    cookedWeightG: 320
    ingredients:
      { pasta: 90, clams: 70, olive_oil: 17, white_wine: 15, garlic: 4, water: 150, salt: 1.4 }
  - id: baked-ziti
    name: Baked ziti
    synonyms: [pasta bake, pasta al forno]
    portions: { serving: 320, cup: 230 }
    illustration: spaghetti
    cookedWeightG: 320
    ingredients:
      { pasta: 70, marinara: 120, ricotta: 40, mozzarella: 35, parmesan: 6, water: 75, salt: 0.2 }
  - id: pasta-salad
    name: Pasta salad
    synonyms: [insalata di pasta]
    portions: { bowl: 200, cup: 170 }
    illustration: green_salad
    cookedWeightG: 200
    ingredients:
      {
        pasta: 52,
        cherry_tomato: 35,
        olives: 12,
        mozzarella: 20,
        olive_oil: 11,
        water: 85,
        salt: 0.7,
      }
  - id: bolognese-sauce
    name: Bolognese sauce
    synonyms: [ragù, meat sauce]
    portions: { serving: 150, cup: 250 }
    illustration: pot_of_food
    cookedWeightG: 150
    ingredients:
      { ground_beef: 70, canned_tomato: 85, onion: 18, carrot: 12, olive_oil: 4, salt: 0.5 }
  - id: mushroom-risotto
    name: Mushroom risotto
    synonyms: [risotto, risotto ai funghi]
    portions: { plate: 320, cup: 220 }
    illustration: shallow_pan_of_food
    cookedWeightG: 320
    ingredients:
      { risotto_rice: 72, mushroom: 80, onion: 20, butter: 14, parmesan: 15, water: 145, salt: 1.7 }
  - id: gnocchi
    name: Gnocchi
    synonyms: [potato gnocchi]
    portions: { plate: 200, cup: 150 }
    illustration: potato
    cookedWeightG: 200
    ingredients: { potato: 155, flour: 46, egg: 12, salt: 1.5 }
  - id: polenta
    name: Polenta
    portions: { serving: 200, cup: 240 }
    illustration: ear_of_corn
    cookedWeightG: 200
    ingredients: { cornmeal: 40, butter: 4, water: 170, salt: 1.5 }
  - id: eggplant-parmesan
    name: Eggplant parmesan
    synonyms: [parmigiana di melanzane, aubergine parmigiana]
    portions: { piece: 250 }
    illustration: eggplant
    cookedWeightG: 250
    ingredients:
      {
        eggplant: 190,
        canned_tomato: 90,
        whole_mozzarella: 38,
        parmesan: 12,
        olive_oil: 17,
        salt: 0.6,
      }
  - id: caprese-salad
    name: Caprese salad
    synonyms: [caprese]
    portions: { plate: 200 }
    illustration: green_salad
    cookedWeightG: 200
    ingredients: { tomato: 120, whole_mozzarella: 70, olive_oil: 9, basil: 2, salt: 0.1 }
  - id: bruschetta
    name: Bruschetta
    portions: { piece: 65 }
    illustration: baguette_bread
    cookedWeightG: 65
    ingredients: { baguette: 26, tomato: 36, olive_oil: 4, garlic: 1, salt: 0.1 }
  - id: frittata
    name: Frittata
    portions: { slice: 140 }
    illustration: cooking
    cookedWeightG: 140
    ingredients: { egg: 100, zucchini: 40, onion: 15, parmesan: 10, olive_oil: 6, salt: 0.4 }
  - id: arancini
    name: Arancini
    synonyms: [arancino, supplì]
    portions: { piece: 100 }
    illustration: rice_ball
    cookedWeightG: 100
    ingredients:
      { risotto_rice: 24, mozzarella: 11, breadcrumbs: 9, egg: 6, oil: 8, water: 50, salt: 0.4 }
  - id: pasta-e-fagioli
    name: Pasta e fagioli
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      {
        white_beans: 110,
        pasta: 35,
        canned_tomato: 50,
        carrot: 20,
        olive_oil: 9,
        water: 155,
        salt: 1,
      }
  - id: chicken-cacciatore
    name: Chicken cacciatore
    portions: { serving: 300 }
    illustration: pot_of_food
    cookedWeightG: 300
    ingredients:
      {
        chicken_thigh: 180,
        canned_tomato: 120,
        red_pepper: 40,
        onion: 30,
        olive_oil: 10,
        salt: 1.1,
      }
  - id: calzone
    name: Calzone
    portions: { calzone: 280 }
    illustration: pizza
    cookedWeightG: 280
    ingredients:
      { flour: 115, whole_mozzarella: 55, ham: 35, canned_tomato: 45, olive_oil: 6, water: 45 }
  - id: tiramisu
    name: Tiramisu
    portions: { piece: 115 }
    illustration: shortcake
    cookedWeightG: 115
    ingredients: { cream: 42, egg: 20, ladyfingers: 21, sugar: 11, espresso: 22, cocoa: 1 }
  - id: panna-cotta
    name: Panna cotta
    portions: { pot: 120 }
    illustration: custard
    cookedWeightG: 120
    ingredients: { cream: 72, whole_milk: 35, sugar: 14, gelatin: 1.2 }
  - id: cannoli
    name: Cannoli
    portions: { piece: 75 }
    illustration: cookie
    cookedWeightG: 75
    ingredients: { ricotta: 38, flour: 14, sugar: 13, oil: 6, dark_chocolate: 4 }
