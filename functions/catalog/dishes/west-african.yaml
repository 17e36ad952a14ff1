cuisine: west_african
dishes:
  - id: jollof-rice
    name: Jollof rice
    synonyms: [jollof, benachin]
    portions: { plate: 280, cup: 175 }
    illustration: cooked_rice
    cookedWeightG: 280
    ingredients:
      {
        white_rice: 80,
        tomato: 70,
        red_pepper: 35,
        onion: 28,
        tomato_paste: 12,
        oil: 15,
        water: 60,
        salt: 1.7,
      }
  - id: egusi-soup
    name: Egusi soup
    synonyms: [egusi]
    portions: { bowl: 250, cup: 240 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients:
      {
        egusi: 42,
        stewing_beef: 55,
        spinach: 50,
        palm_oil: 17,
        onion: 20,
        red_pepper: 20,
        water: 65,
        salt: 1.2,
      }
  - id: fufu
    name: Fufu
    synonyms: [foufou, foofoo]
    portions: { ball: 280, cup: 240 }
    illustration: rice_ball
    cookedWeightG: 280
    ingredients: { cassava: 160, plantain: 90, water: 50 }
  - id: pounded-yam
    name: Pounded yam
    synonyms: [iyan]
    portions: { ball: 280, cup: 240 }
    illustration: rice_ball
    cookedWeightG: 280
    ingredients: { yam: 270 }
  - id: eba
    name: Eba
    synonyms: [garri, gari]
    portions: { ball: 250, cup: 240 }
    illustration: rice_ball
    cookedWeightG: 250
    ingredients: { garri: 85, water: 185 }
  - id: amala
    name: Amala
    portions: { ball: 250 }
    illustration: rice_ball
    cookedWeightG: 250
    ingredients: { yam: 225, water: 45 }
  - id: banku
    name: Banku
    synonyms: [kenkey, akple]
    portions: { ball: 280 }
    illustration: rice_ball
    cookedWeightG: 280
    ingredients: { white_cornmeal: 68, cassava: 50, water: 185 }
  - id: groundnut-stew
    name: Groundnut stew
    synonyms: [maafe, mafé, peanut stew, groundnut soup, domoda]
    portions: { bowl: 300, cup: 245 }
    illustration: pot_of_food
    cookedWeightG: 300
    ingredients:
      {
        chicken_thigh: 105,
        peanut_butter: 36,
        tomato: 70,
        onion: 32,
        sweet_potato: 35,
        oil: 5,
        water: 40,
        salt: 1.1,
      }
  - id: suya
    name: Suya
    synonyms: [chichinga]
    portions: { skewer: 90 }
    illustration: oden
    cookedWeightG: 90
    ingredients: { beef_sirloin: 118, peanuts: 8, oil: 3, cayenne: 1.5, salt: 0.5 }
  - id: moi-moi
    name: Moi moi
    synonyms: [moin moin]
    portions: { piece: 150 }
    illustration: tamale
    cookedWeightG: 150
    ingredients:
      { dry_black_eyed_peas: 44, red_pepper: 25, onion: 15, oil: 9, water: 70, salt: 1.1 }
  - id: akara
    name: Akara
    synonyms: [koose, acarajé, bean fritter]
    portions: { piece: 30 }
    illustration: falafel
    cookedWeightG: 30
    ingredients: { dry_black_eyed_peas: 12, onion: 4, oil: 4, water: 10, salt: 0.2 }
  - id: waakye
    name: Waakye
    portions: { plate: 280, cup: 175 }
    illustration: cooked_rice
    cookedWeightG: 280
    ingredients: { white_rice: 65, dry_black_eyed_peas: 36, water: 200, salt: 1.7 }
  - id: red-red
    name: Red red
    synonyms: [ewa agoyin, ewa riro, stewed beans]
    portions: { bowl: 250, cup: 240 }
    illustration: beans
    cookedWeightG: 250
    ingredients:
      { dry_black_eyed_peas: 62, tomato: 55, onion: 28, palm_oil: 18, water: 105, salt: 1.9 }
  - id: efo-riro
    name: Efo riro
    synonyms: [kontomire stew, spinach stew]
    portions: { bowl: 220 }
    illustration: leafy_green
    cookedWeightG: 220
    ingredients:
      { spinach: 140, stewing_beef: 55, red_pepper: 50, palm_oil: 17, onion: 20, salt: 1.3 }
  - id: okra-soup
    name: Okra soup
    synonyms: [okro soup, soupou kandia, bamia]
    portions: { bowl: 250 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients: { okra: 100, mackerel: 55, palm_oil: 12, onion: 15, water: 90, salt: 1.4 }
  - id: ogbono-soup
    name: Ogbono soup
    portions: { bowl: 250 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients: { egusi: 22, stewing_beef: 60, palm_oil: 15, spinach: 25, water: 150, salt: 1.3 }
  - id: pepper-soup
    name: Pepper soup
    synonyms: [light soup, goat pepper soup]
    portions: { bowl: 350 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients: { goat: 135, onion: 25, tomato: 30, scotch_bonnet: 5, water: 185, salt: 1.9 }
  - id: nigerian-chicken-stew
    name: Nigerian chicken stew
    synonyms: [obe ata, red stew]
    portions: { bowl: 250 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients: { chicken_thigh: 120, tomato: 110, red_pepper: 50, onion: 30, oil: 20, salt: 1.2 }
  - id: chicken-yassa
    name: Chicken yassa
    synonyms: [yassa, poulet yassa]
    portions: { serving: 280 }
    illustration: poultry_leg
    cookedWeightG: 280
    ingredients: { chicken_thigh: 155, onion: 150, lemon_juice: 22, mustard: 8, oil: 15, salt: 1.5 }
  - id: thieboudienne
    name: Thieboudienne
    synonyms: [ceebu jen]
    portions: { plate: 450 }
    illustration: shallow_pan_of_food
    cookedWeightG: 450
    ingredients:
      {
        white_rice: 85,
        snapper: 105,
        carrot: 35,
        cabbage: 35,
        cassava: 30,
        tomato_paste: 16,
        oil: 22,
        water: 160,
        salt: 3.2,
      }
  - id: attieke
    name: Attiéké
    portions: { serving: 200, cup: 150 }
    illustration: cooked_rice
    cookedWeightG: 200
    ingredients: { garri: 90, oil: 3, water: 125, salt: 1.2 }
  - id: kelewele
    name: Kelewele
    portions: { serving: 140 }
    illustration: banana
    cookedWeightG: 140
    ingredients: { plantain: 180, oil: 12, ginger: 4, cayenne: 0.5, salt: 1.1 }
  - id: asaro
    name: Asaro
    synonyms: [yam porridge]
    portions: { bowl: 320 }
    illustration: pot_of_food
    cookedWeightG: 320
    ingredients: { yam: 220, red_pepper: 35, tomato: 30, palm_oil: 15, water: 45, salt: 1.9 }
  - id: puff-puff
    name: Puff-puff
    synonyms: [bofrot, vetkoek]
    portions: { piece: 30 }
    illustration: doughnut
    cookedWeightG: 30
    ingredients: { flour: 14, sugar: 4, oil: 3.5, water: 10 }
  - id: chin-chin
    name: Chin chin
    portions: { handful: 30 }
    illustration: cookie
    cookedWeightG: 30
    ingredients: { flour: 19, sugar: 4, butter: 2, oil: 4 }
  - id: nigerian-meat-pie
    name: Nigerian meat pie
    synonyms: [meat pie]
    portions: { pie: 130 }
    illustration: pie
    cookedWeightG: 130
    ingredients: { flour: 48, butter: 21, ground_beef: 32, potato: 20, carrot: 8, salt: 0.6 }
  - id: fried-yam
    name: Fried yam
    synonyms: [dundun, yam chips]
    portions: { serving: 180, piece: 35 }
    illustration: french_fries
    cookedWeightG: 180
    ingredients: { yam: 240, oil: 14, salt: 1.5 }
  - id: beans-porridge
    name: Beans porridge
    synonyms: [ewa oloyin]
    portions: { plate: 320, cup: 240 }
    illustration: beans
    cookedWeightG: 640
    ingredients: { dry_black_eyed_peas: 200, palm_oil: 35, onion: 60, red_pepper: 50, salt: 5 }
