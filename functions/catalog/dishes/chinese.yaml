cuisine: chinese
dishes:
  - id: pork-dumplings
    name: Pork dumplings
    synonyms: [dumplings, jiaozi, boiled dumplings, 饺子, 餃子]
    portions: { serving of 6: 168, dumpling: 28 }
    illustration: dumpling
    cookedWeightG: 168
    ingredients:
      { flour: 50, ground_pork: 65, napa_cabbage: 40, soy_sauce: 6, sesame_oil: 3, salt: 0.6 }
  - id: vegetable-dumplings
    name: Vegetable dumplings
    portions: { serving of 6: 168, dumpling: 28 }
    illustration: dumpling
    cookedWeightG: 168
    ingredients:
      {
        flour: 50,
        napa_cabbage: 60,
        shiitake: 20,
        tofu: 20,
        soy_sauce: 6,
        sesame_oil: 5,
        water: 20,
        salt: 0.7,
      }
  - id: chicken-chow-mein
    name: Chicken chow mein
    synonyms: [chow mein, chicken noodles, 炒面]
    portions: { plate: 350, cup: 170 }
    illustration: takeout_box
    cookedWeightG: 350
    ingredients:
      {
        egg_noodles: 75,
        chicken_breast: 85,
        cabbage: 45,
        bean_sprouts: 35,
        soy_sauce: 16,
        oil: 16,
        water: 105,
        salt: 1,
      }
  - id: chicken-fried-rice
    name: Chicken fried rice
    synonyms: [chao fan]
    portions: { plate: 320, cup: 160 }
    illustration: cooked_rice
    cookedWeightG: 320
    ingredients:
      {
        white_rice: 72,
        chicken_breast: 70,
        egg: 35,
        mixed_vegetables: 35,
        soy_sauce: 12,
        oil: 15,
        water: 105,
        salt: 0.6,
      }
  - id: mapo-tofu
    name: Mapo tofu
    synonyms: [mapo doufu, 麻婆豆腐]
    portions: { bowl: 250, cup: 240 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients:
      {
        soft_tofu: 180,
        ground_pork: 35,
        doubanjiang: 13,
        oil: 13,
        cornstarch: 4,
        sichuan_pepper: 1,
        salt: 0.2,
      }
  - id: congee
    name: Congee
    synonyms: [jook, rice porridge, zhou, lugaw, 粥]
    portions: { bowl: 350, cup: 245 }
    illustration: bowl_with_spoon
    cookedWeightG: 350
    ingredients: { white_rice: 42, ginger: 2, water: 335, salt: 2.1 }
  - id: tomato-and-egg-stir-fry
    name: Tomato and egg stir-fry
    synonyms: [fanqie chao dan, 番茄炒蛋]
    portions: { plate: 230 }
    illustration: cooking
    cookedWeightG: 230
    ingredients: { egg: 100, tomato: 150, oil: 13, sugar: 3, salt: 1.4 }
  - id: char-siu
    name: Char siu
    synonyms: [chinese barbecue pork, 叉烧]
    portions: { serving: 100, slice: 15 }
    illustration: cut_of_meat
    cookedWeightG: 100
    ingredients: { pork_shoulder: 125, honey: 9, hoisin: 8, soy_sauce: 6 }
  - id: pork-bun
    name: Pork bun
    synonyms: [bao, baozi, char siu bao, 包子]
    portions: { bun: 85 }
    illustration: dumpling
    cookedWeightG: 85
    ingredients:
      { flour: 36, ground_pork: 22, sugar: 5, soy_sauce: 3, oil: 2, water: 25, salt: 0.3 }
  - id: mantou
    name: Mantou
    synonyms: [steamed bun, 馒头]
    portions: { bun: 70 }
    illustration: bread
    cookedWeightG: 70
    ingredients: { flour: 44, sugar: 2, yeast: 0.5, water: 30, salt: 0.5 }
  - id: xiaolongbao
    name: Xiaolongbao
    synonyms: [soup dumplings, 小笼包]
    portions: { serving of 6: 168, dumpling: 28 }
    illustration: dumpling
    cookedWeightG: 168
    ingredients: { flour: 42, ground_pork: 75, gelatin: 2, soy_sauce: 5, water: 55, salt: 0.7 }
  - id: siu-mai
    name: Siu mai
    synonyms: [shumai, siomai, dim sum, 烧卖]
    portions: { piece: 25 }
    illustration: dumpling
    cookedWeightG: 25
    ingredients: { wonton_wrappers: 4, ground_pork: 14, shrimp: 7, sesame_oil: 0.4, salt: 0.1 }
  - id: har-gow
    name: Har gow
    synonyms: [shrimp dumpling, 虾饺]
    portions: { piece: 27 }
    illustration: dumpling
    cookedWeightG: 27
    ingredients: { cornstarch: 6, shrimp: 14, lard: 1, bamboo_shoots: 2, water: 5, salt: 0.2 }
  - id: red-braised-pork-belly
    name: Red-braised pork belly
    synonyms: [hong shao rou, 红烧肉]
    portions: { serving: 140 }
    illustration: cut_of_meat
    cookedWeightG: 140
    ingredients: { pork_belly: 115, sugar: 10, soy_sauce: 12, rice_wine: 8 }
  - id: twice-cooked-pork
    name: Twice-cooked pork
    synonyms: [hui guo rou, 回锅肉]
    portions: { plate: 200 }
    illustration: shallow_pan_of_food
    cookedWeightG: 200
    ingredients: { pork_belly: 90, leek: 55, green_pepper: 45, doubanjiang: 12, oil: 5, salt: 0.3 }
  - id: peking-duck-with-pancakes
    name: Peking duck with pancakes
    synonyms: [peking duck, 北京烤鸭]
    portions: { pancake: 60 }
    illustration: poultry_leg
    cookedWeightG: 60
    ingredients: { roast_duck: 26, flour: 12, hoisin: 6, cucumber: 9, water: 10, salt: 0.2 }
  - id: dan-dan-noodles
    name: Dan dan noodles
    synonyms: [dandanmian, 担担面]
    portions: { bowl: 300 }
    illustration: steaming_bowl
    cookedWeightG: 300
    ingredients:
      {
        wheat_noodles: 85,
        ground_pork: 45,
        tahini: 14,
        oil: 12,
        soy_sauce: 14,
        bok_choy: 30,
        water: 125,
      }
  - id: beef-noodle-soup
    name: Beef noodle soup
    synonyms: [niu rou mian, lanzhou noodles, 牛肉面]
    portions: { bowl: 600 }
    illustration: steaming_bowl
    cookedWeightG: 600
    ingredients:
      { wheat_noodles: 90, stewing_beef: 105, bok_choy: 50, soy_sauce: 18, oil: 7, water: 380 }
  - id: beef-chow-fun
    name: Beef chow fun
    synonyms: [chow fun, ho fun]
    portions: { plate: 380 }
    illustration: takeout_box
    cookedWeightG: 380
    ingredients:
      {
        rice_noodles: 85,
        flank_steak: 85,
        bean_sprouts: 55,
        soy_sauce: 18,
        oil: 20,
        water: 145,
        salt: 0.7,
      }
  - id: stir-fried-greens
    name: Stir-fried greens
    synonyms: [stir-fried bok choy, garlic greens]
    portions: { plate: 150 }
    illustration: leafy_green
    cookedWeightG: 150
    ingredients: { bok_choy: 185, oil: 7, garlic: 5, salt: 0.8 }
  - id: vegetable-stir-fry
    name: Vegetable stir-fry
    synonyms: [stir-fried vegetables]
    portions: { plate: 200, cup: 150 }
    illustration: broccoli
    cookedWeightG: 200
    ingredients:
      {
        broccoli: 80,
        carrot: 40,
        red_pepper: 45,
        snow_peas: 40,
        oil: 9,
        soy_sauce: 10,
        cornstarch: 3,
        salt: 0.5,
      }
  - id: tofu-stir-fry
    name: Tofu stir-fry
    portions: { plate: 280, cup: 180 }
    illustration: takeout_box
    cookedWeightG: 280
    ingredients:
      { tofu: 130, broccoli: 80, red_pepper: 55, oil: 11, soy_sauce: 14, cornstarch: 4, salt: 0.7 }
  - id: steamed-fish-with-ginger
    name: Steamed fish with ginger
    portions: { serving: 180 }
    illustration: fish
    cookedWeightG: 180
    ingredients: { snapper: 185, soy_sauce: 12, oil: 7, ginger: 6, scallion: 10 }
  - id: scallion-pancake
    name: Scallion pancake
    synonyms: [cong you bing, 葱油饼]
    portions: { pancake: 110, wedge: 28 }
    illustration: flatbread
    cookedWeightG: 110
    ingredients: { flour: 58, scallion: 15, oil: 14, water: 30, salt: 0.8 }
  - id: youtiao
    name: Youtiao
    synonyms: [fried dough stick, 油条]
    portions: { stick: 60 }
    illustration: baguette_bread
    cookedWeightG: 60
    ingredients: { flour: 36, oil: 11, water: 20, salt: 0.5 }
  - id: jianbing
    name: Jianbing
    synonyms: [煎饼]
    portions: { piece: 220 }
    illustration: stuffed_flatbread
    cookedWeightG: 220
    ingredients:
      {
        flour: 45,
        egg: 50,
        wonton_wrappers: 15,
        oil: 11,
        hoisin: 14,
        scallion: 10,
        water: 95,
        salt: 0.7,
      }
  - id: zongzi
    name: Zongzi
    synonyms: [sticky rice dumpling, 粽子]
    portions: { piece: 180 }
    illustration: rice_ball
    cookedWeightG: 180
    ingredients:
      { sticky_rice: 65, pork_belly: 28, moong_dal: 10, soy_sauce: 7, water: 85, salt: 0.7 }
  - id: egg-tart
    name: Egg tart
    synonyms: [dan tat, pastel de nata, 蛋挞]
    portions: { tart: 65 }
    illustration: pie
    cookedWeightG: 65
    ingredients: { puff_pastry: 24, egg: 16, whole_milk: 22, sugar: 9 }
  - id: singapore-noodles
    name: Singapore noodles
    portions: { plate: 350 }
    illustration: steaming_bowl
    cookedWeightG: 350
    ingredients:
      {
        rice_noodles: 85,
        shrimp: 50,
        egg: 40,
        onion: 30,
        red_pepper: 30,
        oil: 16,
        curry_powder: 3,
        soy_sauce: 12,
      }
  - id: wonton-noodle-soup
    name: Wonton noodle soup
    synonyms: [wonton noodles]
    portions: { bowl: 550 }
    illustration: steaming_bowl
    cookedWeightG: 550
    ingredients:
      {
        egg_noodles: 65,
        wonton_wrappers: 32,
        shrimp: 40,
        ground_pork: 30,
        chicken_broth: 280,
        bok_choy: 30,
      }
