cuisine: latin_american
dishes:
  - id: feijoada
    name: Feijoada
    portions: { bowl: 320, cup: 245 }
    illustration: pot_of_food
    cookedWeightG: 320
    ingredients:
      {
        dry_black_beans: 58,
        pork_shoulder: 60,
        smoked_sausage: 40,
        bacon: 14,
        onion: 20,
        water: 155,
        salt: 0.6,
      }
  - id: ceviche
    name: Ceviche
    synonyms: [cebiche]
    portions: { bowl: 200, cup: 200 }
    illustration: fish
    cookedWeightG: 200
    ingredients:
      { snapper: 135, lime_juice: 30, red_onion: 30, red_chili: 3, cilantro: 2, salt: 1.3 }
  - id: lomo-saltado
    name: Lomo saltado
    portions: { plate: 330 }
    illustration: shallow_pan_of_food
    cookedWeightG: 330
    ingredients:
      {
        beef_sirloin: 145,
        potato: 140,
        red_onion: 55,
        tomato: 55,
        soy_sauce: 13,
        oil: 21,
        salt: 1.1,
      }
  - id: aji-de-gallina
    name: Ají de gallina
    portions: { plate: 280 }
    illustration: curry_rice
    cookedWeightG: 280
    ingredients:
      {
        chicken_breast: 120,
        white_bread: 24,
        evaporated_milk: 48,
        onion: 35,
        walnuts: 8,
        parmesan: 6,
        oil: 9,
        water: 50,
        salt: 1.4,
      }
  - id: gallo-pinto
    name: Gallo pinto
    synonyms: [casamiento, moros y cristianos, congrí]
    portions: { plate: 220, cup: 170 }
    illustration: cooked_rice
    cookedWeightG: 220
    ingredients:
      { white_rice: 44, black_beans: 85, onion: 16, red_pepper: 10, oil: 7, water: 75, salt: 1 }
  - id: ropa-vieja
    name: Ropa vieja
    synonyms: [carne mechada]
    portions: { serving: 220, cup: 220 }
    illustration: cut_of_meat
    cookedWeightG: 220
    ingredients:
      { flank_steak: 155, canned_tomato: 70, red_pepper: 40, onion: 32, olive_oil: 8, salt: 1.3 }
  - id: picadillo
    name: Picadillo
    portions: { serving: 200, cup: 220 }
    illustration: shallow_pan_of_food
    cookedWeightG: 200
    ingredients:
      { ground_beef: 135, canned_tomato: 55, onion: 28, olives: 12, raisins: 7, oil: 3, salt: 0.9 }
  - id: pao-de-queijo
    name: Pão de queijo
    synonyms: [cheese bread, pandebono, chipa]
    portions: { piece: 25 }
    illustration: bread
    cookedWeightG: 25
    ingredients: { tapioca: 11, parmesan: 5, whole_milk: 5, egg: 3.5, oil: 2.5 }
  - id: coxinha
    name: Coxinha
    portions: { piece: 80 }
    illustration: poultry_leg
    cookedWeightG: 80
    ingredients:
      {
        flour: 22,
        chicken_breast: 30,
        cream_cheese: 6,
        breadcrumbs: 6,
        oil: 7,
        water: 15,
        salt: 0.4,
      }
  - id: moqueca
    name: Moqueca
    portions: { bowl: 320 }
    illustration: pot_of_food
    cookedWeightG: 320
    ingredients:
      {
        snapper: 150,
        coconut_milk: 70,
        tomato: 50,
        red_pepper: 35,
        onion: 28,
        palm_oil: 9,
        salt: 1.7,
      }
  - id: farofa
    name: Farofa
    portions: { serving: 40, tbsp: 10 }
    illustration: sheaf_of_rice
    cookedWeightG: 40
    ingredients: { garri: 30, butter: 6, onion: 8, bacon: 3, salt: 0.2 }
  - id: brazilian-beans
    name: Brazilian beans
    synonyms: [feijão, habichuelas guisadas]
    portions: { ladle: 140, cup: 240 }
    illustration: beans
    cookedWeightG: 140
    ingredients: { dry_black_beans: 32, onion: 8, garlic: 2, oil: 3, water: 105, salt: 1.1 }
  - id: acai-bowl
    name: Açaí bowl
    synonyms: [acai]
    portions: { bowl: 330 }
    illustration: blueberries
    cookedWeightG: 330
    ingredients:
      {
        blueberries: 90,
        avocado: 25,
        banana: 110,
        granola: 32,
        strawberries: 45,
        honey: 12,
        water: 40,
      }
  - id: tostones
    name: Tostones
    synonyms: [patacones]
    portions: { serving: 100, piece: 25 }
    illustration: banana
    cookedWeightG: 100
    ingredients: { plantain: 150, oil: 12, salt: 0.8 }
  - id: mofongo
    name: Mofongo
    portions: { serving: 220 }
    illustration: banana
    cookedWeightG: 220
    ingredients: { plantain: 240, oil: 22, bacon: 22, garlic: 6, salt: 1.3 }
  - id: sancocho
    name: Sancocho
    synonyms: [ajiaco]
    portions: { bowl: 480 }
    illustration: pot_of_food
    cookedWeightG: 480
    ingredients:
      {
        chicken_thigh: 105,
        cassava: 60,
        plantain: 55,
        potato: 55,
        corn: 35,
        onion: 20,
        oil: 4,
        water: 185,
        salt: 2.7,
      }
  - id: bandeja-paisa
    name: Bandeja paisa
    portions: { plate: 650 }
    illustration: fork_and_knife_with_plate
    cookedWeightG: 650
    ingredients:
      {
        white_rice: 55,
        kidney_beans: 140,
        ground_beef: 85,
        pork_belly: 45,
        chorizo: 35,
        egg: 50,
        plantain: 75,
        avocado: 40,
        arepa_flour: 18,
        oil: 12,
        water: 145,
        salt: 2.7,
      }
  - id: arepa-with-cheese
    name: Arepa with cheese
    synonyms: [arepa con queso]
    portions: { arepa: 140 }
    illustration: flatbread
    cookedWeightG: 140
    ingredients: { arepa_flour: 45, queso_fresco: 38, butter: 5, water: 65, salt: 0.2 }
  - id: reina-pepiada
    name: Reina pepiada
    synonyms: [chicken arepa]
    portions: { arepa: 220 }
    illustration: stuffed_flatbread
    cookedWeightG: 220
    ingredients:
      { arepa_flour: 48, chicken_breast: 75, avocado: 38, mayonnaise: 13, water: 65, salt: 1.4 }
  - id: milanesa
    name: Milanesa
    synonyms: [schnitzel, breaded cutlet]
    portions: { cutlet: 160 }
    illustration: cut_of_meat
    cookedWeightG: 160
    ingredients: { beef_sirloin: 140, breadcrumbs: 26, egg: 18, oil: 16, salt: 0.5 }
  - id: chimichurri
    name: Chimichurri
    portions: { tbsp: 15 }
    illustration: herb
    cookedWeightG: 15
    ingredients: { olive_oil: 7, parsley: 4, wine_vinegar: 3, garlic: 1, salt: 0.1 }
  - id: pastel-de-choclo
    name: Pastel de choclo
    portions: { serving: 320 }
    illustration: pie
    cookedWeightG: 320
    ingredients:
      {
        corn: 165,
        ground_beef: 75,
        onion: 50,
        egg: 22,
        whole_milk: 28,
        butter: 9,
        sugar: 4,
        salt: 2.1,
      }
  - id: cuban-sandwich
    name: Cuban sandwich
    synonyms: [cubano]
    portions: { sandwich: 250 }
    illustration: sandwich
    cookedWeightG: 250
    ingredients:
      { baguette: 95, pork_shoulder: 75, ham: 45, swiss_cheese: 35, pickles: 20, butter: 7 }
  - id: yuca-boiled
    name: Yuca, boiled
    synonyms: [cassava, mandioca, yuca con mojo]
    portions: { serving: 200, cup: 200 }
    illustration: roasted_sweet_potato
    cookedWeightG: 200
    ingredients: { cassava: 175, water: 40, salt: 1.5 }
  - id: yuca-fries
    name: Yuca fries
    synonyms: [yuca frita, fried cassava]
    portions: { serving: 120 }
    illustration: french_fries
    cookedWeightG: 120
    ingredients: { cassava: 150, oil: 13, salt: 0.9 }
  - id: tres-leches-cake
    name: Tres leches cake
    portions: { slice: 130 }
    illustration: shortcake
    cookedWeightG: 130
    ingredients:
      { flour: 18, egg: 26, sugar: 16, condensed_milk: 26, evaporated_milk: 26, cream: 20 }
  - id: brigadeiro
    name: Brigadeiro
    portions: { piece: 18 }
    illustration: chocolate_bar
    cookedWeightG: 18
    ingredients: { condensed_milk: 20, cocoa: 1.2, butter: 0.8 }
  - id: alfajor
    name: Alfajor
    synonyms: [alfajores]
    portions: { piece: 50 }
    illustration: cookie
    cookedWeightG: 50
    ingredients: { cornstarch: 12, flour: 8, butter: 8, sugar: 4, dulce_de_leche: 19 }
