cuisine: southeast_asian
dishes:
  - id: pad-thai
    name: Pad thai
    synonyms: [phad thai, ผัดไทย]
    portions: { plate: 350, cup: 175 }
    illustration: steaming_bowl
    cookedWeightG: 350
    ingredients:
      {
        rice_noodles: 80,
        shrimp: 55,
        egg: 45,
        bean_sprouts: 40,
        peanuts: 12,
        oil: 18,
        sugar: 14,
        fish_sauce: 14,
        tamarind: 8,
        water: 90,
      }
  - id: beef-pho
    name: Beef pho
    synonyms: [pho, phở bò]
    portions: { bowl: 650 }
    illustration: steaming_bowl
    cookedWeightG: 650
    ingredients:
      {
        rice_noodles: 75,
        flank_steak: 90,
        beef_broth: 350,
        bean_sprouts: 35,
        onion: 15,
        fish_sauce: 6,
        water: 130,
      }
  - id: chicken-pho
    name: Chicken pho
    synonyms: [phở gà]
    portions: { bowl: 650 }
    illustration: steaming_bowl
    cookedWeightG: 650
    ingredients:
      {
        rice_noodles: 75,
        chicken_thigh: 100,
        chicken_broth: 350,
        bean_sprouts: 35,
        fish_sauce: 6,
        water: 135,
      }
  - id: thai-green-curry
    name: Thai green curry
    synonyms: [green curry, gaeng keow wan]
    portions: { bowl: 300, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 300
    ingredients:
      {
        chicken_thigh: 105,
        coconut_milk: 115,
        eggplant: 50,
        green_chili: 8,
        fish_sauce: 10,
        sugar: 5,
        oil: 4,
      }
  - id: thai-red-curry
    name: Thai red curry
    synonyms: [red curry, panang curry]
    portions: { bowl: 300, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 300
    ingredients:
      {
        chicken_thigh: 105,
        coconut_milk: 115,
        bamboo_shoots: 45,
        red_chili: 10,
        fish_sauce: 10,
        sugar: 6,
        oil: 4,
      }
  - id: massaman-curry
    name: Massaman curry
    portions: { bowl: 320, cup: 240 }
    illustration: curry_rice
    cookedWeightG: 320
    ingredients:
      {
        stewing_beef: 105,
        coconut_milk: 110,
        potato: 65,
        peanuts: 12,
        sugar: 9,
        fish_sauce: 10,
        oil: 4,
        salt: 0.2,
      }
  - id: tom-yum
    name: Tom yum
    synonyms: [tom yum goong, ต้มยำ]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      {
        shrimp: 75,
        mushroom: 45,
        tomato: 30,
        lime_juice: 15,
        fish_sauce: 12,
        oil: 4,
        sugar: 3,
        water: 195,
      }
  - id: tom-kha-gai
    name: Tom kha gai
    synonyms: [tom kha]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      {
        chicken_breast: 75,
        coconut_milk: 105,
        mushroom: 40,
        lime_juice: 12,
        fish_sauce: 12,
        water: 135,
      }
  - id: pad-kra-pao
    name: Pad kra pao
    synonyms: [thai basil chicken, pad krapow, ผัดกะเพรา]
    portions: { serving: 170 }
    illustration: shallow_pan_of_food
    cookedWeightG: 170
    ingredients:
      { ground_chicken: 165, basil: 10, oil: 10, oyster_sauce: 12, garlic: 6, sugar: 3, salt: 0.2 }
  - id: pad-see-ew
    name: Pad see ew
    synonyms: [drunken noodles]
    portions: { plate: 350 }
    illustration: steaming_bowl
    cookedWeightG: 350
    ingredients:
      {
        rice_noodles: 85,
        chicken_thigh: 70,
        egg: 40,
        broccoli: 55,
        soy_sauce: 18,
        sugar: 7,
        oil: 18,
        water: 85,
      }
  - id: green-papaya-salad
    name: Green papaya salad
    synonyms: [som tam, ส้มตำ]
    portions: { plate: 180 }
    illustration: green_salad
    cookedWeightG: 180
    ingredients:
      { green_papaya: 115, tomato: 25, peanuts: 10, lime_juice: 12, fish_sauce: 10, sugar: 9 }
  - id: larb
    name: Larb
    synonyms: [laab]
    portions: { plate: 170 }
    illustration: green_salad
    cookedWeightG: 170
    ingredients:
      { ground_chicken: 160, shallot: 20, lime_juice: 15, fish_sauce: 10, white_rice: 6, mint: 5 }
  - id: mango-sticky-rice
    name: Mango sticky rice
    synonyms: [khao niao mamuang]
    portions: { plate: 250 }
    illustration: mango
    cookedWeightG: 250
    ingredients: { sticky_rice: 50, mango: 105, coconut_milk: 50, sugar: 15, water: 50 }
  - id: banh-mi
    name: Banh mi
    portions: { sandwich: 240 }
    illustration: sandwich
    cookedWeightG: 240
    ingredients:
      { baguette: 90, pork_shoulder: 90, carrot: 22, daikon: 20, cucumber: 20, mayonnaise: 13 }
  - id: fresh-spring-roll
    name: Fresh spring roll
    synonyms: [summer roll, gỏi cuốn, rice paper roll]
    portions: { roll: 70 }
    illustration: burrito
    cookedWeightG: 70
    ingredients:
      { rice_paper: 9, rice_noodles: 7, shrimp: 20, lettuce: 14, mint: 2, water: 25, salt: 0.4 }
  - id: bun-cha
    name: Bun cha
    synonyms: [bún thịt nướng]
    portions: { bowl: 450 }
    illustration: steaming_bowl
    cookedWeightG: 450
    ingredients:
      {
        rice_noodles: 68,
        ground_pork: 110,
        lettuce: 40,
        fish_sauce: 18,
        sugar: 15,
        carrot: 20,
        water: 215,
      }
  - id: nasi-goreng
    name: Nasi goreng
    portions: { plate: 330, cup: 165 }
    illustration: cooked_rice
    cookedWeightG: 330
    ingredients:
      {
        white_rice: 78,
        egg: 50,
        chicken_thigh: 45,
        shallot: 18,
        soy_sauce: 14,
        sugar: 7,
        oil: 17,
        water: 125,
        salt: 0.4,
      }
  - id: mie-goreng
    name: Mie goreng
    synonyms: [mee goreng]
    portions: { plate: 330 }
    illustration: steaming_bowl
    cookedWeightG: 330
    ingredients:
      {
        egg_noodles: 78,
        egg: 40,
        chicken_thigh: 45,
        cabbage: 45,
        soy_sauce: 15,
        sugar: 7,
        oil: 17,
        water: 110,
        salt: 0.3,
      }
  - id: beef-rendang
    name: Beef rendang
    synonyms: [rendang]
    portions: { serving: 160 }
    illustration: curry_rice
    cookedWeightG: 160
    ingredients:
      {
        stewing_beef: 165,
        coconut_milk: 85,
        desiccated_coconut: 7,
        shallot: 22,
        red_chili: 10,
        salt: 0.9,
      }
  - id: chicken-satay
    name: Chicken satay
    synonyms: [satay, sate ayam]
    portions: { skewer: 30 }
    illustration: oden
    cookedWeightG: 30
    ingredients: { chicken_thigh: 38, sugar: 1.5, soy_sauce: 1.5, oil: 1 }
  - id: gado-gado
    name: Gado-gado
    portions: { plate: 330 }
    illustration: green_salad
    cookedWeightG: 330
    ingredients:
      {
        cabbage: 55,
        bean_sprouts: 45,
        potato: 55,
        egg: 50,
        fried_tofu: 35,
        peanut_butter: 34,
        sugar: 9,
        water: 75,
        salt: 1.4,
      }
  - id: nasi-lemak
    name: Nasi lemak
    portions: { plate: 350 }
    illustration: cooked_rice
    cookedWeightG: 350
    ingredients:
      {
        white_rice: 72,
        coconut_milk: 42,
        egg: 50,
        peanuts: 15,
        anchovies: 12,
        cucumber: 28,
        red_chili: 16,
        oil: 11,
        sugar: 5,
        water: 125,
        salt: 0.8,
      }
  - id: laksa
    name: Laksa
    synonyms: [curry laksa, khao soi]
    portions: { bowl: 580 }
    illustration: steaming_bowl
    cookedWeightG: 580
    ingredients:
      {
        rice_noodles: 70,
        coconut_milk: 115,
        shrimp: 55,
        fried_tofu: 24,
        bean_sprouts: 35,
        oil: 10,
        red_chili: 10,
        water: 305,
        salt: 3,
      }
  - id: hainanese-chicken-rice
    name: Hainanese chicken rice
    synonyms: [chicken rice, khao man gai]
    portions: { plate: 380 }
    illustration: cooked_rice
    cookedWeightG: 380
    ingredients:
      {
        white_rice: 80,
        chicken_with_skin: 135,
        oil: 8,
        sesame_oil: 3,
        cucumber: 30,
        ginger: 5,
        water: 150,
        salt: 2,
      }
  - id: char-kway-teow
    name: Char kway teow
    portions: { plate: 360 }
    illustration: steaming_bowl
    cookedWeightG: 360
    ingredients:
      {
        rice_noodles: 85,
        shrimp: 40,
        egg: 45,
        pork_sausage: 22,
        bean_sprouts: 45,
        lard: 26,
        soy_sauce: 18,
        water: 110,
      }
  - id: roti-canai
    name: Roti canai
    synonyms: [roti prata, parotta]
    portions: { piece: 90 }
    illustration: flatbread
    cookedWeightG: 90
    ingredients: { flour: 50, ghee: 11, sugar: 2, water: 35, salt: 0.7 }
  - id: soto-ayam
    name: Soto ayam
    portions: { bowl: 450 }
    illustration: bowl_with_spoon
    cookedWeightG: 450
    ingredients:
      {
        chicken_thigh: 90,
        rice_noodles: 25,
        egg: 25,
        bean_sprouts: 28,
        oil: 7,
        turmeric: 1,
        water: 310,
        salt: 2.3,
      }
  - id: chicken-adobo
    name: Chicken adobo
    synonyms: [adobo, adobong manok]
    portions: { serving: 190, cup: 200 }
    illustration: poultry_leg
    cookedWeightG: 190
    ingredients: { chicken_with_skin: 190, soy_sauce: 20, vinegar: 22, garlic: 7 }
  - id: sinigang
    name: Sinigang
    portions: { bowl: 400 }
    illustration: pot_of_food
    cookedWeightG: 400
    ingredients:
      {
        pork_shoulder: 110,
        daikon: 45,
        tomato: 40,
        spinach: 30,
        green_beans: 25,
        tamarind: 12,
        water: 170,
        salt: 2.1,
      }
  - id: pancit
    name: Pancit
    synonyms: [pancit bihon, pansit]
    portions: { plate: 250, cup: 160 }
    illustration: steaming_bowl
    cookedWeightG: 250
    ingredients:
      {
        rice_noodles: 55,
        chicken_thigh: 50,
        cabbage: 40,
        carrot: 20,
        soy_sauce: 13,
        oil: 10,
        water: 80,
      }
  - id: lumpia
    name: Lumpia
    synonyms: [lumpiang shanghai]
    portions: { piece: 25 }
    illustration: burrito
    cookedWeightG: 25
    ingredients: { wonton_wrappers: 7, ground_pork: 13, carrot: 3, oil: 2.5, salt: 0.1 }
  - id: kare-kare
    name: Kare-kare
    portions: { bowl: 320 }
    illustration: pot_of_food
    cookedWeightG: 320
    ingredients:
      {
        stewing_beef: 125,
        peanut_butter: 32,
        eggplant: 50,
        green_beans: 35,
        bok_choy: 30,
        oil: 6,
        water: 70,
        salt: 1.3,
      }
  - id: sisig
    name: Sisig
    synonyms: [pork sisig]
    portions: { serving: 150, cup: 180 }
    illustration: shallow_pan_of_food
    cookedWeightG: 300
    ingredients:
      {
        pork_shoulder: 260,
        pork_belly: 110,
        onion: 60,
        lime_juice: 15,
        soy_sauce: 15,
        mayonnaise: 15,
      }
  - id: lechon
    name: Lechon
    synonyms: [lechon kawali, crispy pork belly, siu yuk]
    portions: { serving: 100 }
    illustration: meat_on_bone
    cookedWeightG: 300
    ingredients: { pork_belly: 190, pork_shoulder: 210, salt: 5 }
  - id: longganisa
    name: Longganisa
    synonyms: [filipino sausage]
    portions: { link: 45 }
    illustration: hot_dog
    cookedWeightG: 180
    ingredients: { ground_pork: 210, brown_sugar: 20, garlic: 8, salt: 3 }
  - id: ayam-goreng
    name: Ayam goreng
    synonyms: [indonesian fried chicken]
    portions: { piece: 100 }
    illustration: poultry_leg
    cookedWeightG: 300
    ingredients: { chicken_with_skin: 380, oil: 12, shallot: 20, turmeric: 2, salt: 4 }
  - id: bakso
    name: Bakso
    synonyms: [meatball soup]
    portions: { bowl: 450 }
    illustration: steaming_bowl
    cookedWeightG: 450
    ingredients: { ground_beef: 90, tapioca: 15, rice_noodles: 35, beef_broth: 250, bok_choy: 25 }
  - id: sambal
    name: Sambal
    synonyms: [sambal belacan]
    portions: { tbsp: 15, tsp: 5 }
    illustration: hot_pepper
    cookedWeightG: 150
    ingredients: { red_chili: 100, shallot: 40, tomato: 40, oil: 15, sugar: 8, salt: 4 }
  - id: kaya-toast
    name: Kaya toast
    portions: { serving: 80 }
    illustration: bread
    cookedWeightG: 80
    ingredients: { white_bread: 52, butter: 12, sugar: 9, coconut_milk: 7, egg: 6 }
  - id: com-tam
    name: Cơm tấm
    synonyms: [broken rice with pork]
    portions: { plate: 380 }
    illustration: cooked_rice
    cookedWeightG: 380
    ingredients: { white_rice: 80, pork_chop: 130, cucumber: 30, fish_sauce: 14, sugar: 9, oil: 8 }
  - id: bun-bo-hue
    name: Bún bò Huế
    synonyms: [bun bo]
    portions: { bowl: 650 }
    illustration: steaming_bowl
    cookedWeightG: 650
    ingredients:
      {
        rice_noodles: 70,
        stewing_beef: 100,
        pork_shoulder: 35,
        beef_broth: 350,
        fish_sauce: 12,
        oil: 6,
      }
  - id: coconut-rice
    name: Coconut rice
    portions: { cup: 180, plate: 250 }
    illustration: cooked_rice
    cookedWeightG: 560
    ingredients: { jasmine_rice: 200, coconut_milk: 150, salt: 3 }
  - id: tinola
    name: Tinola
    synonyms: [tinolang manok]
    portions: { bowl: 400 }
    illustration: steaming_bowl
    cookedWeightG: 400
    ingredients:
      { chicken_with_skin: 130, green_papaya: 80, spinach: 25, ginger: 6, oil: 4, fish_sauce: 10 }
  - id: halo-halo
    name: Halo-halo
    portions: { glass: 350 }
    illustration: shaved_ice
    cookedWeightG: 350
    ingredients:
      { evaporated_milk: 80, sugar: 35, adzuki_beans: 12, plantain: 30, coconut: 15, water: 165 }
