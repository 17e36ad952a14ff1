cuisine: korean
dishes:
  - id: bibimbap
    name: Bibimbap
    synonyms: [비빔밥]
    portions: { bowl: 480 }
    illustration: shallow_pan_of_food
    cookedWeightG: 480
    ingredients:
      {
        short_grain_rice: 85,
        beef_sirloin: 55,
        egg: 50,
        spinach: 45,
        bean_sprouts: 45,
        carrot: 30,
        gochujang: 20,
        sesame_oil: 11,
        water: 175,
        salt: 2.4,
      }
  - id: bulgogi
    name: Bulgogi
    synonyms: [korean barbecue beef, 불고기]
    portions: { serving: 180 }
    illustration: cut_of_meat
    cookedWeightG: 180
    ingredients: { flank_steak: 175, onion: 35, pear: 18, soy_sauce: 17, sugar: 9, sesame_oil: 6 }
  - id: kimchi-jjigae
    name: Kimchi jjigae
    synonyms: [kimchi stew, 김치찌개]
    portions: { bowl: 400 }
    illustration: pot_of_food
    cookedWeightG: 400
    ingredients:
      { kimchi: 130, pork_belly: 35, tofu: 60, onion: 25, gochugaru: 3, water: 180, salt: 0.7 }
  - id: kimchi-fried-rice
    name: Kimchi fried rice
    synonyms: [kimchi bokkeumbap, 김치볶음밥]
    portions: { plate: 340, cup: 170 }
    illustration: cooked_rice
    cookedWeightG: 340
    ingredients:
      {
        short_grain_rice: 85,
        kimchi: 85,
        egg: 50,
        oil: 10,
        sesame_oil: 4,
        gochujang: 8,
        water: 125,
        salt: 0.5,
      }
  - id: tteokbokki
    name: Tteokbokki
    synonyms: [topokki, spicy rice cakes, 떡볶이]
    portions: { bowl: 270 }
    illustration: oden
    cookedWeightG: 270
    ingredients:
      { rice_flour: 85, surimi: 35, gochujang: 26, sugar: 9, scallion: 10, water: 125, salt: 0.9 }
  - id: japchae
    name: Japchae
    synonyms: [잡채]
    portions: { plate: 200, cup: 160 }
    illustration: steaming_bowl
    cookedWeightG: 200
    ingredients:
      {
        glass_noodles: 42,
        beef_sirloin: 25,
        spinach: 28,
        carrot: 20,
        shiitake: 15,
        soy_sauce: 13,
        sugar: 6,
        sesame_oil: 9,
        water: 60,
      }
  - id: gimbap
    name: Gimbap
    synonyms: [kimbap, 김밥]
    portions: { roll: 250, piece: 25 }
    illustration: sushi
    cookedWeightG: 250
    ingredients:
      {
        short_grain_rice: 65,
        egg: 28,
        ham: 20,
        carrot: 20,
        spinach: 20,
        daikon: 18,
        sesame_oil: 5,
        nori: 3,
        water: 90,
        salt: 1.1,
      }
  - id: korean-fried-chicken
    name: Korean fried chicken
    synonyms: [yangnyeom chicken, 치킨]
    portions: { serving: 200, piece: 45 }
    illustration: poultry_leg
    cookedWeightG: 200
    ingredients:
      {
        chicken_with_skin: 105,
        chicken_thigh: 80,
        cornstarch: 22,
        oil: 12,
        gochujang: 16,
        honey: 14,
        salt: 0.5,
      }
  - id: sundubu-jjigae
    name: Sundubu jjigae
    synonyms: [soft tofu stew, 순두부찌개]
    portions: { bowl: 420 }
    illustration: pot_of_food
    cookedWeightG: 420
    ingredients:
      {
        soft_tofu: 200,
        egg: 50,
        clams: 30,
        onion: 25,
        sesame_oil: 8,
        gochugaru: 5,
        water: 135,
        salt: 1.9,
      }
  - id: doenjang-jjigae
    name: Doenjang jjigae
    synonyms: [soybean paste stew, 된장찌개]
    portions: { bowl: 350 }
    illustration: pot_of_food
    cookedWeightG: 350
    ingredients: { doenjang: 28, tofu: 65, zucchini: 50, potato: 40, onion: 25, water: 170 }
  - id: samgyeopsal
    name: Samgyeopsal
    synonyms: [grilled pork belly, 삼겹살]
    portions: { serving: 110, slice: 15 }
    illustration: bacon
    cookedWeightG: 110
    ingredients: { pork_belly: 75, pork_shoulder: 70, salt: 0.7 }
  - id: galbi
    name: Galbi
    synonyms: [kalbi, korean short ribs, 갈비]
    portions: { serving: 160 }
    illustration: meat_on_bone
    cookedWeightG: 160
    ingredients: { short_ribs: 185, soy_sauce: 18, sugar: 11, pear: 15, sesame_oil: 4 }
  - id: dakgalbi
    name: Dakgalbi
    synonyms: [닭갈비]
    portions: { plate: 300 }
    illustration: shallow_pan_of_food
    cookedWeightG: 300
    ingredients:
      { chicken_thigh: 160, cabbage: 80, sweet_potato: 45, gochujang: 26, oil: 9, salt: 0.7 }
  - id: jeyuk-bokkeum
    name: Jeyuk bokkeum
    synonyms: [spicy pork, 제육볶음]
    portions: { plate: 200 }
    illustration: shallow_pan_of_food
    cookedWeightG: 200
    ingredients:
      { pork_shoulder: 160, onion: 50, gochujang: 22, sugar: 5, sesame_oil: 6, salt: 0.3 }
  - id: pajeon
    name: Pajeon
    synonyms: [haemul pajeon, korean pancake, kimchi pancake, 파전]
    portions: { pancake: 200, wedge: 35 }
    illustration: pancakes
    cookedWeightG: 200
    ingredients: { flour: 55, scallion: 50, squid: 35, egg: 25, oil: 17, water: 35, salt: 1.4 }
  - id: naengmyeon
    name: Naengmyeon
    synonyms: [cold noodles, 냉면]
    portions: { bowl: 600 }
    illustration: steaming_bowl
    cookedWeightG: 600
    ingredients:
      { soba: 95, beef_broth: 280, flank_steak: 30, egg: 25, cucumber: 30, sugar: 9, water: 180 }
  - id: jajangmyeon
    name: Jajangmyeon
    synonyms: [jjajangmyeon, zhajiangmian, 짜장면]
    portions: { bowl: 500 }
    illustration: steaming_bowl
    cookedWeightG: 500
    ingredients:
      {
        wheat_noodles: 115,
        pork_shoulder: 55,
        onion: 80,
        doenjang: 28,
        oil: 17,
        sugar: 7,
        water: 240,
      }
  - id: samgyetang
    name: Samgyetang
    synonyms: [ginseng chicken soup, 삼계탕]
    portions: { bowl: 700 }
    illustration: pot_of_food
    cookedWeightG: 700
    ingredients:
      { chicken_with_skin: 250, sticky_rice: 38, garlic: 12, dates: 8, water: 450, salt: 3.8 }
  - id: miyeok-guk
    name: Miyeok guk
    synonyms: [seaweed soup, 미역국]
    portions: { bowl: 320 }
    illustration: bowl_with_spoon
    cookedWeightG: 320
    ingredients: { wakame: 55, beef_sirloin: 32, sesame_oil: 4, soy_sauce: 7, water: 250 }
  - id: mandu
    name: Mandu
    synonyms: [korean dumplings, 만두]
    portions: { piece: 35 }
    illustration: dumpling
    cookedWeightG: 35
    ingredients: { wonton_wrappers: 10, ground_pork: 10, tofu: 6, kimchi: 7, sesame_oil: 0.7 }
  - id: spinach-namul
    name: Spinach namul
    synonyms: [sigeumchi namul, namul]
    portions: { side dish: 70 }
    illustration: leafy_green
    cookedWeightG: 70
    ingredients: { spinach: 90, sesame_oil: 2.5, soy_sauce: 3, sesame_seeds: 1, salt: 0.1 }
  - id: roasted-seaweed
    name: Roasted seaweed
    synonyms: [seaweed snack, gim, nori]
    portions: { pack: 5, sheet: 0.5 }
    illustration: leafy_green
    cookedWeightG: 100
    ingredients: { dried_wakame: 62, sesame_oil: 35, salt: 3 }
