cuisine: mediterranean
dishes:
  - id: greek-salad
    name: Greek salad
    synonyms: [horiatiki]
    portions: { bowl: 270, cup: 150 }
    illustration: green_salad
    cookedWeightG: 270
    ingredients:
      { tomato: 100, cucumber: 80, feta: 40, onion: 20, olives: 16, olive_oil: 14, salt: 0.4 }
  - id: tzatziki
    name: Tzatziki
    synonyms: [cacık, τζατζίκι]
    portions: { serving: 60, tbsp: 15 }
    illustration: cucumber
    cookedWeightG: 60
    ingredients: { strained_yogurt: 44, cucumber: 18, olive_oil: 2, garlic: 1, salt: 0.4 }
  - id: gyro
    name: Gyro
    synonyms: [gyro wrap, chicken gyro, γύρος]
    portions: { wrap: 300 }
    illustration: stuffed_flatbread
    cookedWeightG: 300
    ingredients:
      {
        pita: 85,
        pork_shoulder: 145,
        strained_yogurt: 40,
        tomato: 35,
        onion: 18,
        olive_oil: 6,
        salt: 0.8,
      }
  - id: chicken-souvlaki
    name: Chicken souvlaki
    synonyms: [souvlaki, chicken skewer, σουβλάκι]
    portions: { skewer: 85 }
    illustration: oden
    cookedWeightG: 85
    ingredients: { chicken_breast: 110, olive_oil: 4, lemon_juice: 5, oregano: 0.3, salt: 0.5 }
  - id: moussaka
    name: Moussaka
    synonyms: [μουσακάς]
    portions: { piece: 300 }
    illustration: shallow_pan_of_food
    cookedWeightG: 300
    ingredients:
      {
        eggplant: 150,
        ground_lamb: 75,
        canned_tomato: 55,
        whole_milk: 70,
        flour: 7,
        butter: 6,
        parmesan: 8,
        olive_oil: 10,
        salt: 1.6,
      }
  - id: spanakopita
    name: Spanakopita
    synonyms: [spinach pie, σπανακόπιτα]
    portions: { piece: 120 }
    illustration: pie
    cookedWeightG: 120
    ingredients: { spinach: 85, phyllo: 28, feta: 26, egg: 12, olive_oil: 9 }
  - id: dolmades
    name: Dolmades
    synonyms: [dolma, stuffed grape leaves, warak enab, sarma]
    portions: { piece: 30 }
    illustration: leafy_green
    cookedWeightG: 30
    ingredients: { grape_leaves: 5, white_rice: 5.5, onion: 5, olive_oil: 2.3, water: 15 }
  - id: paella
    name: Paella
    synonyms: [seafood paella]
    portions: { plate: 350, cup: 190 }
    illustration: shallow_pan_of_food
    cookedWeightG: 350
    ingredients:
      {
        risotto_rice: 78,
        shrimp: 50,
        mussels: 30,
        squid: 30,
        tomato: 35,
        peas: 15,
        olive_oil: 14,
        saffron: 0.1,
        water: 125,
        salt: 2.2,
      }
  - id: spanish-omelet
    name: Spanish omelet
    synonyms: [tortilla española, tortilla de patatas]
    portions: { slice: 150 }
    illustration: cooking
    cookedWeightG: 150
    ingredients: { egg: 68, potato: 95, onion: 22, olive_oil: 13, salt: 0.9 }
  - id: gazpacho
    name: Gazpacho
    portions: { bowl: 250, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 250
    ingredients:
      {
        tomato: 170,
        cucumber: 35,
        green_pepper: 18,
        white_bread: 10,
        olive_oil: 11,
        wine_vinegar: 4,
        salt: 1.4,
      }
  - id: patatas-bravas
    name: Patatas bravas
    portions: { plate: 200 }
    illustration: potato
    cookedWeightG: 200
    ingredients:
      {
        potato: 240,
        olive_oil: 18,
        canned_tomato: 35,
        mayonnaise: 10,
        smoked_paprika: 1,
        salt: 1.2,
      }
  - id: gambas-al-ajillo
    name: Gambas al ajillo
    synonyms: [garlic shrimp, garlic prawns, shrimp scampi]
    portions: { serving: 130 }
    illustration: shrimp
    cookedWeightG: 130
    ingredients: { shrimp: 140, olive_oil: 18, garlic: 7, salt: 0.6 }
  - id: croquetas
    name: Croquetas
    synonyms: [croquettes]
    portions: { piece: 30 }
    illustration: falafel
    cookedWeightG: 30
    ingredients: { whole_milk: 16, flour: 2.5, butter: 2, ham: 4, breadcrumbs: 4, egg: 2, oil: 2.5 }
  - id: ratatouille
    name: Ratatouille
    synonyms: [pisto]
    portions: { serving: 200, cup: 215 }
    illustration: pot_of_food
    cookedWeightG: 200
    ingredients:
      {
        eggplant: 70,
        zucchini: 70,
        tomato: 70,
        red_pepper: 35,
        onion: 25,
        olive_oil: 10,
        salt: 1.2,
      }
  - id: salade-nicoise
    name: Salade niçoise
    synonyms: [nicoise salad]
    portions: { bowl: 350 }
    illustration: green_salad
    cookedWeightG: 350
    ingredients:
      {
        canned_tuna: 70,
        egg: 50,
        potato: 65,
        green_beans: 45,
        tomato: 55,
        lettuce: 35,
        olives: 15,
        olive_oil: 16,
        salt: 1.2,
      }
  - id: lentil-soup
    name: Lentil soup
    synonyms: [mercimek çorbası, shorbat adas, fakes]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      { red_lentils: 52, onion: 30, carrot: 30, olive_oil: 7, cumin: 1, water: 260, salt: 2.1 }
  - id: fasolada
    name: Fasolada
    synonyms: [white bean soup, bean soup]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      {
        white_beans: 170,
        carrot: 35,
        canned_tomato: 45,
        onion: 25,
        olive_oil: 14,
        water: 90,
        salt: 0.5,
      }
  - id: avgolemono
    name: Avgolemono
    portions: { bowl: 350 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      { chicken_breast: 60, white_rice: 22, egg: 30, lemon_juice: 18, chicken_broth: 230 }
  - id: stuffed-peppers
    name: Stuffed peppers
    synonyms: [gemista, biber dolması]
    portions: { pepper: 220 }
    illustration: bell_pepper
    cookedWeightG: 220
    ingredients:
      {
        red_pepper: 115,
        white_rice: 22,
        ground_beef: 45,
        tomato: 35,
        onion: 15,
        olive_oil: 7,
        salt: 1.6,
      }
  - id: chicken-tagine
    name: Chicken tagine
    synonyms: [tagine, tajine]
    portions: { bowl: 320 }
    illustration: pot_of_food
    cookedWeightG: 320
    ingredients:
      { chicken_thigh: 175, onion: 70, carrot: 45, olives: 20, olive_oil: 13, cumin: 2, salt: 1.1 }
  - id: harira
    name: Harira
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      {
        chickpeas: 50,
        lentils: 20,
        lamb: 30,
        tomato: 90,
        flour: 7,
        olive_oil: 6,
        water: 175,
        salt: 1.8,
      }
  - id: borek
    name: Börek
    synonyms: [burek]
    portions: { piece: 100 }
    illustration: pie
    cookedWeightG: 100
    ingredients: { phyllo: 42, feta: 32, egg: 11, yogurt: 12, butter: 10 }
