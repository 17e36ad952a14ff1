cuisine: japanese
dishes:
  - id: salmon-nigiri
    name: Salmon nigiri
    synonyms: [nigiri]
    portions: { piece: 35 }
    illustration: sushi
    cookedWeightG: 35
    ingredients:
      { short_grain_rice: 9, salmon: 14, rice_vinegar: 1.5, sugar: 0.7, water: 15, salt: 0.2 }
  - id: california-roll
    name: California roll
    synonyms: [sushi roll, maki]
    portions: { roll: 210, piece: 26 }
    illustration: sushi
    cookedWeightG: 210
    ingredients:
      {
        short_grain_rice: 55,
        surimi: 35,
        avocado: 25,
        cucumber: 15,
        mayonnaise: 7,
        sugar: 4,
        nori: 3,
        water: 85,
        salt: 1.4,
      }
  - id: salmon-avocado-roll
    name: Salmon avocado roll
    synonyms: [salmon roll, salmon maki]
    portions: { roll: 200, piece: 25 }
    illustration: sushi
    cookedWeightG: 200
    ingredients:
      { short_grain_rice: 52, salmon: 45, avocado: 28, sugar: 4, nori: 3, water: 85, salt: 1.5 }
  - id: spicy-tuna-roll
    name: Spicy tuna roll
    synonyms: [tuna roll]
    portions: { roll: 190, piece: 24 }
    illustration: sushi
    cookedWeightG: 190
    ingredients:
      {
        short_grain_rice: 52,
        tuna_steak: 52,
        mayonnaise: 11,
        sriracha: 4,
        sugar: 4,
        nori: 3,
        water: 80,
        salt: 1,
      }
  - id: sashimi
    name: Sashimi
    synonyms: [刺身]
    portions: { serving of 6: 90, piece: 15 }
    illustration: sushi
    cookedWeightG: 90
    ingredients: { salmon: 45, tuna_steak: 45 }
  - id: miso-soup
    name: Miso soup
    synonyms: [misoshiru, 味噌汁]
    portions: { bowl: 200, cup: 240 }
    illustration: bowl_with_spoon
    cookedWeightG: 200
    ingredients: { dashi: 60, miso: 13, soft_tofu: 28, wakame: 5, scallion: 3, water: 105 }
  - id: shoyu-ramen
    name: Shoyu ramen
    synonyms: [ramen, ラーメン, 拉面]
    portions: { bowl: 650 }
    illustration: steaming_bowl
    cookedWeightG: 650
    ingredients:
      {
        wheat_noodles: 90,
        pork_shoulder: 55,
        egg: 25,
        chicken_broth: 330,
        soy_sauce: 26,
        lard: 7,
        bamboo_shoots: 15,
        water: 155,
      }
  - id: tonkotsu-ramen
    name: Tonkotsu ramen
    portions: { bowl: 650 }
    illustration: steaming_bowl
    cookedWeightG: 650
    ingredients:
      {
        wheat_noodles: 90,
        pork_belly: 48,
        egg: 25,
        chicken_broth: 330,
        lard: 16,
        gelatin: 6,
        soy_sauce: 18,
        water: 170,
      }
  - id: udon-soup
    name: Udon soup
    synonyms: [udon, kake udon, うどん]
    portions: { bowl: 550 }
    illustration: steaming_bowl
    cookedWeightG: 550
    ingredients: { wheat_noodles: 82, dashi: 120, soy_sauce: 20, sugar: 5, scallion: 8, water: 360 }
  - id: yakisoba
    name: Yakisoba
    synonyms: [焼きそば]
    portions: { plate: 320 }
    illustration: steaming_bowl
    cookedWeightG: 320
    ingredients:
      { wheat_noodles: 72, pork_shoulder: 50, cabbage: 70, worcestershire: 22, oil: 12, water: 120 }
  - id: chicken-teriyaki
    name: Chicken teriyaki
    synonyms: [teriyaki chicken]
    portions: { serving: 160 }
    illustration: poultry_leg
    cookedWeightG: 160
    ingredients: { chicken_thigh: 190, teriyaki_sauce: 30, sugar: 4, oil: 4 }
  - id: salmon-teriyaki
    name: Salmon teriyaki
    portions: { fillet: 135 }
    illustration: fish
    cookedWeightG: 135
    ingredients: { salmon: 150, teriyaki_sauce: 22, sugar: 3 }
  - id: japanese-curry-rice
    name: Japanese curry rice
    synonyms: [kare raisu, curry rice, カレー]
    portions: { plate: 480 }
    illustration: curry_rice
    cookedWeightG: 480
    ingredients:
      {
        short_grain_rice: 90,
        pork_shoulder: 60,
        potato: 50,
        onion: 50,
        carrot: 28,
        flour: 11,
        butter: 11,
        curry_powder: 4,
        water: 215,
        salt: 3.3,
      }
  - id: chicken-katsu
    name: Chicken katsu
    synonyms: [katsu, breaded chicken, chicken schnitzel]
    portions: { cutlet: 160 }
    illustration: poultry_leg
    cookedWeightG: 160
    ingredients: { chicken_breast: 150, breadcrumbs: 22, egg: 13, flour: 8, oil: 16, salt: 0.6 }
  - id: chicken-katsu-curry
    name: Chicken katsu curry
    synonyms: [katsu curry]
    portions: { plate: 560 }
    illustration: curry_rice
    cookedWeightG: 560
    ingredients:
      {
        short_grain_rice: 85,
        chicken_breast: 135,
        breadcrumbs: 20,
        egg: 12,
        flour: 18,
        oil: 24,
        onion: 45,
        carrot: 25,
        curry_powder: 4,
        water: 235,
        salt: 3.7,
      }
  - id: tonkatsu
    name: Tonkatsu
    synonyms: [pork cutlet, とんかつ]
    portions: { cutlet: 150 }
    illustration: cut_of_meat
    cookedWeightG: 150
    ingredients: { pork_chop: 130, breadcrumbs: 20, egg: 12, flour: 8, oil: 19, salt: 0.6 }
  - id: gyudon
    name: Gyudon
    synonyms: [beef bowl, 牛丼]
    portions: { bowl: 400 }
    illustration: cooked_rice
    cookedWeightG: 400
    ingredients:
      {
        short_grain_rice: 100,
        ground_beef_regular: 85,
        onion: 60,
        soy_sauce: 18,
        sugar: 9,
        water: 160,
        salt: 0.6,
      }
  - id: oyakodon
    name: Oyakodon
    synonyms: [親子丼]
    portions: { bowl: 430 }
    illustration: cooked_rice
    cookedWeightG: 430
    ingredients:
      {
        short_grain_rice: 95,
        chicken_thigh: 85,
        egg: 75,
        onion: 45,
        soy_sauce: 17,
        sugar: 7,
        water: 140,
        salt: 0.6,
      }
  - id: onigiri
    name: Onigiri
    synonyms: [rice ball, おにぎり]
    portions: { piece: 110 }
    illustration: rice_ball
    cookedWeightG: 110
    ingredients: { short_grain_rice: 43, salmon: 10, nori: 2, water: 65, salt: 0.8 }
  - id: gyoza
    name: Gyoza
    synonyms: [potstickers]
    portions: { serving of 6: 144, piece: 24 }
    illustration: dumpling
    cookedWeightG: 144
    ingredients: { wonton_wrappers: 45, ground_pork: 55, cabbage: 48, oil: 8, soy_sauce: 4 }
  - id: karaage
    name: Karaage
    synonyms: [japanese fried chicken, 唐揚げ]
    portions: { serving: 140, piece: 28 }
    illustration: poultry_leg
    cookedWeightG: 140
    ingredients: { chicken_with_skin: 85, chicken_thigh: 75, cornstarch: 14, oil: 8, soy_sauce: 9 }
  - id: shrimp-tempura
    name: Shrimp tempura
    synonyms: [tempura, 天ぷら]
    portions: { piece: 30 }
    illustration: fried_shrimp
    cookedWeightG: 30
    ingredients: { shrimp: 20, flour: 5, egg: 2, oil: 4, salt: 0.2 }
  - id: yakitori
    name: Yakitori
    synonyms: [焼き鳥]
    portions: { skewer: 40 }
    illustration: oden
    cookedWeightG: 40
    ingredients: { chicken_thigh: 46, teriyaki_sauce: 6, scallion: 6 }
  - id: okonomiyaki
    name: Okonomiyaki
    synonyms: [お好み焼き]
    portions: { piece: 300 }
    illustration: pancakes
    cookedWeightG: 300
    ingredients:
      {
        cabbage: 120,
        flour: 52,
        egg: 50,
        pork_belly: 30,
        mayonnaise: 12,
        worcestershire: 18,
        oil: 5,
        water: 35,
        salt: 1.4,
      }
  - id: takoyaki
    name: Takoyaki
    synonyms: [たこ焼き]
    portions: { serving of 6: 180, piece: 30 }
    illustration: dango
    cookedWeightG: 180
    ingredients:
      {
        flour: 38,
        egg: 28,
        octopus: 30,
        oil: 9,
        mayonnaise: 10,
        worcestershire: 12,
        water: 65,
        salt: 0.6,
      }
  - id: tamagoyaki
    name: Tamagoyaki
    synonyms: [卵焼き]
    portions: { serving: 100, slice: 25 }
    illustration: egg
    cookedWeightG: 100
    ingredients: { egg: 92, sugar: 6, soy_sauce: 3, oil: 4, salt: 0.2 }
  - id: nikujaga
    name: Nikujaga
    synonyms: [肉じゃが]
    portions: { bowl: 280 }
    illustration: pot_of_food
    cookedWeightG: 280
    ingredients:
      {
        potato: 125,
        beef_sirloin: 55,
        onion: 50,
        carrot: 28,
        soy_sauce: 15,
        sugar: 8,
        oil: 4,
        salt: 0.2,
      }
  - id: daifuku-mochi
    name: Daifuku mochi
    synonyms: [mochi, daifuku, 大福]
    portions: { piece: 55 }
    illustration: dango
    cookedWeightG: 55
    ingredients: { sticky_rice: 13, adzuki_beans: 7, sugar: 15, water: 25 }
  - id: katsudon
    name: Katsudon
    portions: { bowl: 480 }
    illustration: bowl_with_spoon
    cookedWeightG: 480
    ingredients:
      {
        short_grain_rice: 100,
        pork_chop: 110,
        breadcrumbs: 18,
        egg: 65,
        onion: 40,
        oil: 18,
        soy_sauce: 18,
        sugar: 7,
      }
  - id: instant-noodles-prepared
    name: Instant noodles, prepared
    synonyms: [cup noodles, pot noodle, cooked instant noodles]
    portions: { cup: 300, bowl: 450 }
    illustration: steaming_bowl
    cookedWeightG: 300
    ingredients: { wheat_noodles: 52, palm_oil: 10, soy_sauce: 15, salt: 1 }
  - id: seaweed-salad
    name: Seaweed salad
    synonyms: [wakame salad]
    portions: { serving: 70, cup: 100 }
    illustration: leafy_green
    cookedWeightG: 100
    ingredients: { wakame: 82, sesame_oil: 4, sugar: 6, soy_sauce: 5, sesame_seeds: 3 }
  - id: sushi-assorted
    name: Sushi, assorted
    synonyms: [sushi, sushi platter, 寿司, すし]
    portions: { piece: 30, plate: 240 }
    illustration: sushi
    cookedWeightG: 240
    ingredients:
      {
        short_grain_rice: 68,
        salmon: 25,
        tuna_steak: 22,
        shrimp: 15,
        avocado: 10,
        cucumber: 10,
        nori: 2,
        rice_vinegar: 12,
        sugar: 6,
        salt: 1.5,
      }
