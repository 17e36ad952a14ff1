dishes:
  - id: roast-potatoes
    name: Roast potatoes
    synonyms: [roasted potatoes, potato wedges, fried potatoes, home fries]
    portions: { serving: 150, piece: 40 }
    illustration: potato
    cookedWeightG: 150
    ingredients: { potato: 205, oil: 10, salt: 1.1 }
  - id: fish-and-chips
    name: Fish and chips
    portions: { serving: 400 }
    illustration: fish
    cookedWeightG: 400
    ingredients: { cod: 165, flour: 32, potato: 330, oil: 44, salt: 2.8 }
  - id: shepherds-pie
    name: Shepherd's pie
    synonyms: [cottage pie]
    portions: { serving: 350, cup: 240 }
    illustration: pie
    cookedWeightG: 350
    ingredients:
      {
        ground_lamb: 90,
        potato: 180,
        carrot: 30,
        peas: 20,
        onion: 25,
        whole_milk: 28,
        butter: 7,
        salt: 2.3,
      }
  - id: full-english-breakfast
    name: Full English breakfast
    synonyms: [fry-up, english breakfast]
    portions: { plate: 430 }
    illustration: cooking
    cookedWeightG: 430
    ingredients:
      {
        egg: 100,
        pork_sausage: 75,
        cooked_bacon: 28,
        baked_beans: 110,
        tomato: 55,
        mushroom: 45,
        white_bread: 32,
        oil: 9,
      }
  - id: sausage-roll
    name: Sausage roll
    portions: { roll: 100 }
    illustration: hot_dog
    cookedWeightG: 100
    ingredients: { puff_pastry: 36, pork_sausage: 40, breadcrumbs: 7, onion: 15, egg: 4 }
  - id: cornish-pasty
    name: Cornish pasty
    synonyms: [pasty]
    portions: { pasty: 230 }
    illustration: pie
    cookedWeightG: 230
    ingredients:
      {
        flour: 72,
        lard: 18,
        butter: 16,
        flank_steak: 55,
        potato: 55,
        turnip: 22,
        onion: 18,
        salt: 1.4,
      }
  - id: yorkshire-pudding
    name: Yorkshire pudding
    portions: { piece: 35 }
    illustration: pie
    cookedWeightG: 35
    ingredients: { flour: 11, egg: 14, milk: 17, oil: 3, salt: 0.2 }
  - id: scone
    name: Scone
    portions: { scone: 65 }
    illustration: bread
    cookedWeightG: 65
    ingredients: { flour: 34, butter: 9, sugar: 6, whole_milk: 20, baking_powder: 1.5 }
  - id: crumpet
    name: Crumpet
    portions: { crumpet: 55 }
    illustration: pancakes
    cookedWeightG: 55
    ingredients: { flour: 27, sugar: 0.5, yeast: 0.5, water: 30, salt: 0.4 }
  - id: muesli
    name: Muesli
    portions: { serving: 50, cup: 90 }
    illustration: bowl_with_spoon
    cookedWeightG: 50
    ingredients: { oats: 35, raisins: 8, almonds: 4, sunflower_seeds: 3 }
  - id: crepe
    name: Crêpe
    synonyms: [blini, thin pancake, блины]
    portions: { crêpe: 60 }
    illustration: pancakes
    cookedWeightG: 60
    ingredients: { flour: 15, whole_milk: 34, egg: 13, butter: 3 }
  - id: quiche-lorraine
    name: Quiche Lorraine
    synonyms: [quiche]
    portions: { slice: 140 }
    illustration: pie
    cookedWeightG: 140
    ingredients:
      { flour: 26, butter: 13, egg: 38, cream: 34, cooked_bacon: 12, swiss_cheese: 14, salt: 0.1 }
  - id: pain-au-chocolat
    name: Pain au chocolat
    synonyms: [chocolate croissant]
    portions: { piece: 70 }
    illustration: croissant
    cookedWeightG: 70
    ingredients: { flour: 33, butter: 15, dark_chocolate: 9, sugar: 5, whole_milk: 10 }
  - id: croque-monsieur
    name: Croque monsieur
    portions: { sandwich: 190 }
    illustration: sandwich
    cookedWeightG: 190
    ingredients:
      { white_bread: 62, ham: 45, swiss_cheese: 40, whole_milk: 40, butter: 10, flour: 4 }
  - id: french-onion-soup
    name: French onion soup
    portions: { bowl: 350 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients: { onion: 170, beef_broth: 220, baguette: 25, swiss_cheese: 28, butter: 10 }
  - id: beef-bourguignon
    name: Beef bourguignon
    portions: { bowl: 320 }
    illustration: pot_of_food
    cookedWeightG: 320
    ingredients:
      {
        stewing_beef: 170,
        mushroom: 50,
        carrot: 35,
        onion: 40,
        red_wine: 40,
        bacon: 16,
        flour: 6,
        salt: 1.3,
      }
  - id: butternut-squash-soup
    name: Butternut squash soup
    synonyms: [pumpkin soup]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      { butternut_squash: 200, onion: 30, cream: 15, olive_oil: 5, water: 130, salt: 2.1 }
  - id: leek-and-potato-soup
    name: Leek and potato soup
    synonyms: [potato soup]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients: { potato: 120, leek: 80, whole_milk: 50, butter: 9, water: 120, salt: 1.9 }
  - id: goulash
    name: Goulash
    synonyms: [gulyás]
    portions: { bowl: 350, cup: 245 }
    illustration: pot_of_food
    cookedWeightG: 350
    ingredients:
      {
        stewing_beef: 130,
        onion: 65,
        potato: 70,
        red_pepper: 30,
        lard: 9,
        paprika: 5,
        water: 70,
        salt: 1.9,
      }
  - id: beef-stroganoff
    name: Beef stroganoff
    synonyms: [stroganoff]
    portions: { serving: 250, cup: 240 }
    illustration: shallow_pan_of_food
    cookedWeightG: 250
    ingredients:
      { beef_sirloin: 130, mushroom: 65, onion: 32, sour_cream: 48, butter: 9, flour: 5, salt: 1.5 }
  - id: borscht
    name: Borscht
    synonyms: [borsch, barszcz, борщ]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients:
      {
        beet: 75,
        cabbage: 50,
        potato: 50,
        stewing_beef: 35,
        carrot: 20,
        sour_cream: 15,
        oil: 5,
        water: 130,
        salt: 1.9,
      }
  - id: pierogi
    name: Pierogi
    synonyms: [varenyky, вареники]
    portions: { piece: 38 }
    illustration: dumpling
    cookedWeightG: 38
    ingredients:
      { flour: 11, potato: 15, cottage_cheese: 5, butter: 1.5, onion: 3, water: 5, salt: 0.2 }
  - id: pelmeni
    name: Pelmeni
    synonyms: [пельмени]
    portions: { plate: 200, piece: 12 }
    illustration: dumpling
    cookedWeightG: 200
    ingredients:
      { flour: 58, ground_pork: 45, ground_beef: 40, egg: 10, onion: 18, water: 45, salt: 1.4 }
  - id: cabbage-rolls
    name: Cabbage rolls
    synonyms: [gołąbki, golubtsy, sarmale, голубцы]
    portions: { roll: 140 }
    illustration: leafy_green
    cookedWeightG: 140
    ingredients:
      {
        cabbage: 60,
        ground_pork: 42,
        white_rice: 10,
        canned_tomato: 30,
        onion: 10,
        oil: 2,
        salt: 0.9,
      }
  - id: swedish-meatballs
    name: Swedish meatballs
    synonyms: [köttbullar]
    portions: { serving: 180 }
    illustration: cut_of_meat
    cookedWeightG: 180
    ingredients:
      {
        ground_beef: 65,
        ground_pork: 50,
        breadcrumbs: 11,
        egg: 11,
        cream: 24,
        butter: 6,
        onion: 15,
        salt: 0.8,
      }
  - id: plov
    name: Plov
    synonyms: [osh, pilaf, плов]
    portions: { plate: 320, cup: 185 }
    illustration: cooked_rice
    cookedWeightG: 320
    ingredients: { white_rice: 78, lamb: 80, carrot: 65, onion: 30, oil: 21, water: 70, salt: 1.7 }
  - id: khachapuri
    name: Khachapuri
    synonyms: [хачапури]
    portions: { piece: 280 }
    illustration: flatbread
    cookedWeightG: 280
    ingredients: { flour: 105, whole_mozzarella: 65, feta: 45, egg: 40, butter: 14 }
  - id: ugali
    name: Ugali
    synonyms: [sadza, nshima, pap, posho]
    portions: { serving: 250, cup: 240 }
    illustration: rice_ball
    cookedWeightG: 250
    ingredients: { white_cornmeal: 78, water: 190 }
  - id: sukuma-wiki
    name: Sukuma wiki
    portions: { serving: 130, cup: 140 }
    illustration: leafy_green
    cookedWeightG: 130
    ingredients: { collards: 125, tomato: 35, onion: 22, oil: 7, salt: 0.9 }
  - id: nyama-choma
    name: Nyama choma
    portions: { serving: 150 }
    illustration: meat_on_bone
    cookedWeightG: 150
    ingredients: { goat: 220, oil: 4, salt: 0.7 }
  - id: githeri
    name: Githeri
    portions: { bowl: 280 }
    illustration: beans
    cookedWeightG: 280
    ingredients: { corn: 120, kidney_beans: 120, tomato: 30, onion: 20, oil: 7, salt: 1.4 }
  - id: mandazi
    name: Mandazi
    portions: { piece: 50 }
    illustration: doughnut
    cookedWeightG: 50
    ingredients: { flour: 27, sugar: 5, coconut_milk: 9, oil: 5, water: 10 }
  - id: injera
    name: Injera
    portions: { piece: 150 }
    illustration: flatbread
    cookedWeightG: 150
    ingredients: { teff: 58, water: 105 }
  - id: doro-wat
    name: Doro wat
    synonyms: [doro wot]
    portions: { bowl: 280 }
    illustration: pot_of_food
    cookedWeightG: 280
    ingredients: { chicken_thigh: 115, egg: 50, onion: 140, ghee: 19, paprika: 6, salt: 1.2 }
  - id: shiro
    name: Shiro
    synonyms: [shiro wat]
    portions: { bowl: 220 }
    illustration: pot_of_food
    cookedWeightG: 220
    ingredients:
      { chickpea_flour: 42, onion: 35, tomato: 25, oil: 14, paprika: 3, water: 120, salt: 1.3 }
  - id: misir-wat
    name: Misir wat
    portions: { bowl: 200 }
    illustration: pot_of_food
    cookedWeightG: 200
    ingredients: { red_lentils: 48, onion: 45, oil: 12, paprika: 4, water: 105, salt: 1.2 }
  - id: bobotie
    name: Bobotie
    portions: { serving: 250 }
    illustration: shallow_pan_of_food
    cookedWeightG: 250
    ingredients:
      {
        ground_beef: 140,
        egg: 36,
        milk: 50,
        white_bread: 16,
        onion: 35,
        raisins: 10,
        curry_powder: 3,
        salt: 1.3,
      }
  - id: jerk-chicken
    name: Jerk chicken
    portions: { serving: 170 }
    illustration: poultry_leg
    cookedWeightG: 170
    ingredients:
      {
        chicken_with_skin: 110,
        chicken_thigh: 105,
        scallion: 12,
        brown_sugar: 4,
        soy_sauce: 7,
        allspice: 2,
        scotch_bonnet: 3,
        salt: 0.2,
      }
  - id: rice-and-peas
    name: Rice and peas
    portions: { serving: 220, cup: 175 }
    illustration: cooked_rice
    cookedWeightG: 220
    ingredients:
      { white_rice: 58, kidney_beans: 38, coconut_milk: 32, thyme: 0.3, water: 110, salt: 1.1 }
  - id: jamaican-patty
    name: Jamaican patty
    synonyms: [jamaican beef patty]
    portions: { patty: 130 }
    illustration: pie
    cookedWeightG: 130
    ingredients: { flour: 48, lard: 19, ground_beef: 52, onion: 12, curry_powder: 1.5, salt: 0.9 }
  - id: poutine
    name: Poutine
    portions: { serving: 380 }
    illustration: french_fries
    cookedWeightG: 380
    ingredients:
      { potato: 340, oil: 26, cheddar: 62, beef_broth: 100, flour: 7, butter: 7, salt: 0.8 }
  - id: beans-on-toast
    name: Beans on toast
    portions: { plate: 265 }
    illustration: beans
    cookedWeightG: 265
    ingredients: { baked_beans: 207, white_bread: 58, butter: 5 }
  - id: bacon-sandwich
    name: Bacon sandwich
    synonyms: [bacon roll, bacon bap]
    portions: { sandwich: 125 }
    illustration: sandwich
    cookedWeightG: 125
    ingredients: { white_bread: 72, cooked_bacon: 35, butter: 7, ketchup: 11 }
  - id: bangers-and-mash
    name: Bangers and mash
    synonyms: [sausage and mash]
    portions: { plate: 400 }
    illustration: shallow_pan_of_food
    cookedWeightG: 400
    ingredients:
      { pork_sausage: 120, potato: 220, butter: 12, milk: 35, beef_broth: 60, onion: 20, flour: 4 }
  - id: roast-dinner
    name: Roast dinner
    synonyms: [sunday roast, roast chicken dinner]
    portions: { plate: 500 }
    illustration: poultry_leg
    cookedWeightG: 500
    ingredients:
      {
        chicken_with_skin: 160,
        potato: 220,
        carrot: 70,
        peas: 55,
        oil: 14,
        chicken_broth: 70,
        flour: 5,
        salt: 2,
      }
  - id: tuna-pasta-bake
    name: Tuna pasta bake
    synonyms: [tuna pasta]
    portions: { plate: 350, cup: 220 }
    illustration: spaghetti
    cookedWeightG: 350
    ingredients:
      { pasta: 70, canned_tuna: 60, canned_tomato: 100, corn: 25, cheddar: 30, olive_oil: 5 }
  - id: digestive-biscuit
    name: Digestive biscuit
    synonyms: [digestive, hobnob]
    portions: { biscuit: 15 }
    illustration: cookie
    cookedWeightG: 100
    ingredients: { flour: 48, whole_wheat_flour: 16, palm_oil: 20, sugar: 17, salt: 1.2 }
  - id: chocolate-digestive-biscuit
    name: Chocolate digestive biscuit
    synonyms: [chocolate digestive, chocolate biscuit]
    portions: { biscuit: 17 }
    illustration: cookie
    cookedWeightG: 100
    ingredients:
      { flour: 35, whole_wheat_flour: 11, palm_oil: 14, sugar: 18, dark_chocolate: 22, salt: 0.9 }
  - id: speculoos-biscuit
    name: Speculoos biscuit
    synonyms: [biscoff]
    portions: { biscuit: 8 }
    illustration: cookie
    cookedWeightG: 100
    ingredients: { flour: 48, brown_sugar: 37, palm_oil: 18, cinnamon: 0.5, salt: 0.9 }
  - id: stroopwafel
    name: Stroopwafel
    synonyms: [syrup waffle]
    portions: { piece: 32 }
    illustration: waffle
    cookedWeightG: 100
    ingredients: { flour: 36, brown_sugar: 42, butter: 24, egg: 5 }
  - id: macaron
    name: Macaron
    synonyms: [french macaron]
    portions: { piece: 15 }
    illustration: cookie
    cookedWeightG: 100
    ingredients: { almonds: 24, sugar: 44, egg_white: 18, cream: 10, dark_chocolate: 12 }
  - id: creme-brulee
    name: Crème brûlée
    portions: { ramekin: 120 }
    illustration: custard
    cookedWeightG: 120
    ingredients: { cream: 80, egg_yolk: 20, sugar: 18, whole_milk: 10 }
  - id: spatzle
    name: Spätzle
    synonyms: [spaetzle]
    portions: { plate: 200, cup: 140 }
    illustration: spaghetti
    cookedWeightG: 200
    ingredients: { flour: 70, egg: 40, butter: 7, salt: 1 }
  - id: syrniki
    name: Syrniki
    synonyms: [cottage cheese pancakes]
    portions: { piece: 55 }
    illustration: pancakes
    cookedWeightG: 220
    ingredients: { cottage_cheese: 170, egg: 25, flour: 30, sugar: 15, oil: 10 }
  - id: currywurst
    name: Currywurst
    portions: { serving: 200 }
    illustration: hot_dog
    cookedWeightG: 200
    ingredients: { smoked_sausage: 130, ketchup: 65, curry_powder: 2, oil: 3 }
  - id: boerewors
    name: Boerewors
    synonyms: [wors]
    portions: { piece: 120 }
    illustration: meat_on_bone
    cookedWeightG: 120
    ingredients: { ground_beef_regular: 105, ground_pork: 50, coriander: 1.5, vinegar: 3, salt: 2 }
  - id: chakalaka
    name: Chakalaka
    portions: { serving: 120, cup: 240 }
    illustration: pot_of_food
    cookedWeightG: 480
    ingredients:
      {
        baked_beans: 200,
        carrot: 120,
        onion: 80,
        green_pepper: 70,
        tomato: 100,
        oil: 18,
        curry_powder: 5,
      }
  - id: tibs
    name: Tibs
    synonyms: [beef tibs]
    portions: { plate: 220 }
    illustration: shallow_pan_of_food
    cookedWeightG: 220
    ingredients: { beef_sirloin: 200, onion: 60, tomato: 40, ghee: 14, jalapeno: 10, salt: 2 }
  - id: sticky-toffee-pudding
    name: Sticky toffee pudding
    portions: { serving: 120 }
    illustration: shortcake
    cookedWeightG: 120
    ingredients: { dates: 22, flour: 22, brown_sugar: 32, butter: 16, cream: 16, egg: 12 }
  - id: cassoulet
    name: Cassoulet
    synonyms: [fabada]
    portions: { bowl: 350 }
    illustration: pot_of_food
    cookedWeightG: 350
    ingredients:
      {
        white_beans: 210,
        smoked_sausage: 55,
        pork_shoulder: 60,
        onion: 25,
        canned_tomato: 35,
        lard: 5,
      }
  - id: bigos
    name: Bigos
    portions: { bowl: 300 }
    illustration: pot_of_food
    cookedWeightG: 300
    ingredients:
      { cabbage: 230, smoked_sausage: 50, pork_shoulder: 55, onion: 25, tomato_paste: 8, salt: 3 }
  - id: olivier-salad
    name: Olivier salad
    synonyms: [russian salad, ensaladilla rusa]
    portions: { serving: 150, cup: 210 }
    illustration: green_salad
    cookedWeightG: 300
    ingredients:
      { potato: 105, carrot: 35, egg: 45, ham: 45, peas: 25, pickles: 15, mayonnaise: 38 }
  - id: caldo-verde
    name: Caldo verde
    portions: { bowl: 350 }
    illustration: steaming_bowl
    cookedWeightG: 350
    ingredients: { potato: 130, kale: 45, chorizo: 20, onion: 25, olive_oil: 7, salt: 2 }
