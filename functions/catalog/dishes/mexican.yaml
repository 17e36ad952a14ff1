cuisine: mexican
dishes:
  - id: guacamole
    name: Guacamole
    synonyms: [guac]
    portions: { serving: 60, tbsp: 15, cup: 230 }
    illustration: avocado
    cookedWeightG: 60
    ingredients: { avocado: 46, tomato: 6, onion: 5, lime_juice: 3, salt: 0.5 }
  - id: pico-de-gallo
    name: Pico de gallo
    synonyms: [salsa fresca]
    portions: { serving: 60, tbsp: 15 }
    illustration: tomato
    cookedWeightG: 60
    ingredients: { tomato: 42, onion: 12, jalapeno: 2, cilantro: 1, lime_juice: 3, salt: 0.5 }
  - id: tacos-al-pastor
    name: Tacos al pastor
    synonyms: [al pastor, pork taco]
    portions: { taco: 95 }
    illustration: taco
    cookedWeightG: 95
    ingredients:
      {
        corn_tortilla: 26,
        pork_shoulder: 65,
        pineapple: 10,
        onion: 8,
        oil: 2,
        ancho_chili: 1.5,
        salt: 0.6,
      }
  - id: carne-asada-taco
    name: Carne asada taco
    synonyms: [steak taco]
    portions: { taco: 90 }
    illustration: taco
    cookedWeightG: 90
    ingredients: { corn_tortilla: 26, flank_steak: 65, onion: 10, salsa: 8, oil: 2, salt: 0.4 }
  - id: fish-taco
    name: Fish taco
    synonyms: [taco de pescado, baja taco]
    portions: { taco: 120 }
    illustration: taco
    cookedWeightG: 120
    ingredients:
      { corn_tortilla: 26, cod: 55, flour: 8, oil: 6, cabbage: 20, mayonnaise: 8, salt: 0.7 }
  - id: chicken-burrito
    name: Chicken burrito
    portions: { burrito: 380 }
    illustration: burrito
    cookedWeightG: 380
    ingredients:
      {
        flour_tortilla: 95,
        chicken_thigh: 110,
        white_rice: 30,
        black_beans: 60,
        cheddar: 22,
        salsa: 35,
        oil: 4,
        water: 55,
      }
  - id: burrito-bowl
    name: Burrito bowl
    synonyms: [chicken burrito bowl]
    portions: { bowl: 450 }
    illustration: green_salad
    cookedWeightG: 450
    ingredients:
      {
        white_rice: 52,
        chicken_thigh: 135,
        black_beans: 85,
        salsa: 55,
        cheddar: 20,
        lettuce: 25,
        oil: 7,
        water: 105,
        salt: 0.8,
      }
  - id: chicken-fajitas
    name: Chicken fajitas
    synonyms: [fajitas]
    portions: { fajita: 150 }
    illustration: burrito
    cookedWeightG: 150
    ingredients:
      { flour_tortilla: 40, chicken_breast: 75, red_pepper: 40, onion: 25, oil: 5, salt: 0.3 }
  - id: chicken-enchiladas
    name: Chicken enchiladas
    synonyms: [enchiladas, enchiladas verdes]
    portions: { enchilada: 125 }
    illustration: burrito
    cookedWeightG: 125
    ingredients:
      {
        corn_tortilla: 26,
        chicken_breast: 50,
        tomatillo: 50,
        queso_fresco: 12,
        sour_cream: 8,
        oil: 4,
        salt: 0.6,
      }
  - id: chilaquiles
    name: Chilaquiles
    portions: { plate: 280 }
    illustration: shallow_pan_of_food
    cookedWeightG: 280
    ingredients:
      {
        tortilla_chips: 65,
        tomatillo: 140,
        queso_fresco: 25,
        sour_cream: 25,
        onion: 20,
        oil: 4,
        salt: 1.1,
      }
  - id: huevos-rancheros
    name: Huevos rancheros
    portions: { plate: 280 }
    illustration: cooking
    cookedWeightG: 280
    ingredients: { egg: 100, corn_tortilla: 52, salsa: 80, pinto_beans: 50, oil: 12 }
  - id: pozole
    name: Pozole
    synonyms: [posole]
    portions: { bowl: 400, cup: 245 }
    illustration: pot_of_food
    cookedWeightG: 400
    ingredients:
      {
        pork_shoulder: 100,
        hominy: 130,
        onion: 20,
        ancho_chili: 6,
        cabbage: 25,
        water: 150,
        salt: 1.1,
      }
  - id: chicken-mole
    name: Chicken mole
    synonyms: [mole poblano, mole]
    portions: { serving: 250 }
    illustration: poultry_leg
    cookedWeightG: 250
    ingredients:
      {
        chicken_thigh: 160,
        ancho_chili: 12,
        almonds: 8,
        sesame_seeds: 6,
        dark_chocolate: 8,
        raisins: 6,
        tomato: 35,
        oil: 9,
        salt: 1.5,
      }
  - id: carnitas
    name: Carnitas
    synonyms: [cochinita pibil]
    portions: { serving: 100, cup: 135 }
    illustration: cut_of_meat
    cookedWeightG: 100
    ingredients: { pork_shoulder: 145, lard: 3, orange_juice: 15, salt: 0.5 }
  - id: birria
    name: Birria
    synonyms: [barbacoa]
    portions: { bowl: 350 }
    illustration: pot_of_food
    cookedWeightG: 350
    ingredients:
      { stewing_beef: 190, tomato: 50, onion: 25, ancho_chili: 9, oil: 7, water: 95, salt: 1.7 }
  - id: chicken-tinga
    name: Chicken tinga
    synonyms: [tinga]
    portions: { serving: 150, cup: 220 }
    illustration: poultry_leg
    cookedWeightG: 150
    ingredients: { chicken_breast: 115, tomato: 75, onion: 40, oil: 6, ancho_chili: 2, salt: 1 }
  - id: chile-relleno
    name: Chile relleno
    synonyms: [chiles rellenos]
    portions: { piece: 190 }
    illustration: hot_pepper
    cookedWeightG: 190
    ingredients:
      { green_pepper: 85, queso_fresco: 50, egg: 35, flour: 6, oil: 13, tomato: 35, salt: 0.4 }
  - id: tortilla-soup
    name: Tortilla soup
    synonyms: [sopa de tortilla, sopa azteca]
    portions: { bowl: 380, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 380
    ingredients:
      {
        chicken_breast: 65,
        tomato: 80,
        tortilla_chips: 22,
        avocado: 25,
        onion: 20,
        oil: 4,
        water: 195,
        salt: 2.1,
      }
  - id: elote
    name: Elote
    synonyms: [esquites, mexican street corn]
    portions: { ear: 135, cup: 190 }
    illustration: ear_of_corn
    cookedWeightG: 135
    ingredients: { corn: 105, mayonnaise: 14, queso_fresco: 14, lime_juice: 3, salt: 0.5 }
  - id: sope
    name: Sope
    synonyms: [gordita, huarache]
    portions: { piece: 120 }
    illustration: flatbread
    cookedWeightG: 120
    ingredients:
      { masa: 32, pinto_beans: 35, queso_fresco: 12, salsa: 14, oil: 6, water: 30, salt: 0.2 }
  - id: torta
    name: Torta
    synonyms: [torta mexicana]
    portions: { sandwich: 300 }
    illustration: sandwich
    cookedWeightG: 300
    ingredients:
      {
        baguette: 100,
        ham: 60,
        pinto_beans: 40,
        avocado: 40,
        queso_fresco: 28,
        tomato: 22,
        mayonnaise: 10,
      }
  - id: churros
    name: Churros
    portions: { churro: 30 }
    illustration: baguette_bread
    cookedWeightG: 30
    ingredients: { flour: 11, oil: 6, sugar: 4, butter: 1, water: 10 }
  - id: shrimp-taco
    name: Shrimp taco
    synonyms: [taco de camarón]
    portions: { taco: 110 }
    illustration: taco
    cookedWeightG: 110
    ingredients: { corn_tortilla: 28, shrimp: 60, cabbage: 18, salsa: 10, mayonnaise: 7, oil: 3 }
  - id: ham-omelet
    name: Ham omelet
    synonyms: [huevos con jamón]
    portions: { serving: 135 }
    illustration: cooking
    cookedWeightG: 135
    ingredients: { egg: 100, ham: 40, oil: 6 }
  - id: molletes
    name: Molletes
    portions: { piece: 110 }
    illustration: baguette_bread
    cookedWeightG: 110
    ingredients: { baguette: 40, pinto_beans: 40, whole_mozzarella: 22, salsa: 15, lard: 3 }
  - id: chipotle-mayonnaise
    name: Chipotle mayonnaise
    synonyms: [chipotle sauce, spicy mayo]
    portions: { tbsp: 15 }
    illustration: jar
    cookedWeightG: 100
    ingredients: { mayonnaise: 75, sour_cream: 10, hot_sauce: 13, smoked_paprika: 2 }
