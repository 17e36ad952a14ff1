cuisine: middle_eastern
dishes:
  - id: chicken-shawarma-wrap
    name: Chicken shawarma wrap
    synonyms: [shawarma, shawerma, شاورما]
    portions: { wrap: 290 }
    illustration: stuffed_flatbread
    cookedWeightG: 290
    ingredients:
      {
        pita: 80,
        chicken_thigh: 165,
        tahini: 12,
        mayonnaise: 10,
        tomato: 35,
        pickles: 20,
        oil: 6,
        salt: 0.1,
      }
  - id: doner-kebab
    name: Doner kebab
    synonyms: [döner, kebab, kebab wrap]
    portions: { kebab: 330 }
    illustration: stuffed_flatbread
    cookedWeightG: 330
    ingredients:
      { pita: 100, ground_lamb: 135, yogurt: 35, tomato: 35, lettuce: 30, onion: 20, salt: 0.9 }
  - id: falafel-wrap
    name: Falafel wrap
    synonyms: [falafel sandwich]
    portions: { wrap: 270 }
    illustration: stuffed_flatbread
    cookedWeightG: 270
    ingredients:
      {
        pita: 75,
        dry_chickpeas: 45,
        oil: 16,
        tahini: 16,
        tomato: 40,
        cucumber: 30,
        water: 70,
        salt: 1,
      }
  - id: shakshuka
    name: Shakshuka
    synonyms: [shakshouka, menemen, شكشوكة]
    portions: { serving: 300 }
    illustration: shallow_pan_of_food
    cookedWeightG: 300
    ingredients:
      {
        egg: 100,
        canned_tomato: 160,
        red_pepper: 50,
        onion: 30,
        olive_oil: 11,
        paprika: 1,
        salt: 1.5,
      }
  - id: tabbouleh
    name: Tabbouleh
    synonyms: [tabouli, تبولة]
    portions: { bowl: 150, cup: 160 }
    illustration: green_salad
    cookedWeightG: 150
    ingredients:
      {
        bulgur: 15,
        parsley: 40,
        tomato: 50,
        scallion: 8,
        olive_oil: 11,
        lemon_juice: 12,
        water: 25,
        salt: 0.9,
      }
  - id: fattoush
    name: Fattoush
    synonyms: [فتوش]
    portions: { bowl: 200 }
    illustration: green_salad
    cookedWeightG: 200
    ingredients:
      {
        lettuce: 55,
        tomato: 50,
        cucumber: 45,
        pita: 22,
        olive_oil: 13,
        lemon_juice: 12,
        sumac: 1,
        salt: 0.9,
      }
  - id: baba-ganoush
    name: Baba ganoush
    synonyms: [mutabal, moutabal, بابا غنوج]
    portions: { serving: 60, tbsp: 15 }
    illustration: eggplant
    cookedWeightG: 60
    ingredients: { eggplant: 75, tahini: 7, olive_oil: 2, lemon_juice: 4, salt: 0.4 }
  - id: kofta
    name: Kofta
    synonyms: [kofte, kafta, kabab koobideh, ćevapi, كفتة]
    portions: { skewer: 70 }
    illustration: oden
    cookedWeightG: 70
    ingredients: { ground_lamb: 40, ground_beef: 42, onion: 14, parsley: 3, salt: 0.4 }
  - id: shish-tawook
    name: Shish tawook
    synonyms: [chicken kebab, joojeh kabab, chicken shish, شيش طاووق]
    portions: { skewer: 120 }
    illustration: oden
    cookedWeightG: 120
    ingredients: { chicken_breast: 150, yogurt: 18, olive_oil: 6, garlic: 3, salt: 0.7 }
  - id: shish-kebab
    name: Shish kebab
    synonyms: [lamb kebab, lamb skewer, كباب, шашлык]
    portions: { skewer: 110 }
    illustration: oden
    cookedWeightG: 110
    ingredients: { lamb: 150, olive_oil: 5, onion: 12, salt: 0.6 }
  - id: ful-medames
    name: Ful medames
    synonyms: [foul, ful mudammas, فول]
    portions: { bowl: 250, cup: 240 }
    illustration: beans
    cookedWeightG: 250
    ingredients: { fava_beans: 220, olive_oil: 13, tomato: 20, lemon_juice: 10 }
  - id: mujaddara
    name: Mujaddara
    synonyms: [mujadara, mejadra, مجدرة]
    portions: { bowl: 250, cup: 190 }
    illustration: cooked_rice
    cookedWeightG: 250
    ingredients: { lentils: 42, white_rice: 36, onion: 70, olive_oil: 14, water: 110, salt: 1.5 }
  - id: koshari
    name: Koshari
    synonyms: [kushari, كشري]
    portions: { bowl: 380 }
    illustration: cooked_rice
    cookedWeightG: 380
    ingredients:
      {
        white_rice: 42,
        lentils: 30,
        pasta: 30,
        chickpeas: 30,
        canned_tomato: 70,
        onion: 45,
        oil: 16,
        water: 145,
        salt: 1.9,
      }
  - id: kibbeh
    name: Kibbeh
    synonyms: [kubba, كبة]
    portions: { piece: 55 }
    illustration: falafel
    cookedWeightG: 55
    ingredients: { ground_beef: 30, bulgur: 11, onion: 8, pine_nuts: 2, oil: 4, salt: 0.4 }
  - id: manakish
    name: Manakish
    synonyms: [manoushe, za'atar flatbread, مناقيش]
    portions: { piece: 115 }
    illustration: flatbread
    cookedWeightG: 115
    ingredients:
      { flour: 66, olive_oil: 16, thyme: 4, sesame_seeds: 4, sumac: 2, water: 30, salt: 0.9 }
  - id: lahmacun
    name: Lahmacun
    synonyms: [lahm bi ajeen, sfiha]
    portions: { piece: 130 }
    illustration: flatbread
    cookedWeightG: 130
    ingredients: { flour: 52, ground_lamb: 42, tomato: 28, onion: 18, red_pepper: 12, salt: 0.9 }
  - id: kabsa
    name: Kabsa
    synonyms: [machboos, mandi, كبسة]
    portions: { plate: 400, cup: 185 }
    illustration: curry_rice
    cookedWeightG: 400
    ingredients:
      {
        basmati_rice: 85,
        chicken_with_skin: 125,
        tomato: 40,
        onion: 35,
        oil: 10,
        raisins: 6,
        water: 130,
        salt: 2.8,
      }
  - id: maqluba
    name: Maqluba
    synonyms: [maqlooba, مقلوبة]
    portions: { plate: 400 }
    illustration: shallow_pan_of_food
    cookedWeightG: 400
    ingredients:
      {
        white_rice: 75,
        chicken_thigh: 100,
        eggplant: 80,
        cauliflower: 40,
        oil: 19,
        water: 120,
        salt: 2.8,
      }
  - id: mansaf
    name: Mansaf
    synonyms: [منسف]
    portions: { plate: 450 }
    illustration: meat_on_bone
    cookedWeightG: 450
    ingredients:
      { white_rice: 80, lamb: 140, yogurt: 130, ghee: 12, almonds: 9, water: 115, salt: 3.1 }
  - id: molokhia
    name: Molokhia
    synonyms: [mulukhiyah, ملوخية]
    portions: { bowl: 250 }
    illustration: bowl_with_spoon
    cookedWeightG: 250
    ingredients: { jute_leaves: 110, chicken_broth: 150, ghee: 7, garlic: 6, salt: 0.1 }
  - id: ghormeh-sabzi
    name: Ghormeh sabzi
    portions: { bowl: 280 }
    illustration: pot_of_food
    cookedWeightG: 280
    ingredients:
      {
        lamb: 90,
        kidney_beans: 45,
        parsley: 50,
        cilantro: 25,
        leek: 35,
        oil: 16,
        water: 40,
        salt: 1.2,
      }
  - id: fesenjan
    name: Fesenjan
    synonyms: [fesenjoon]
    portions: { bowl: 250 }
    illustration: pot_of_food
    cookedWeightG: 250
    ingredients:
      { chicken_thigh: 115, walnuts: 45, pomegranate: 45, onion: 30, sugar: 8, salt: 1.3 }
  - id: tahdig
    name: Tahdig
    synonyms: [persian rice, chelow]
    portions: { serving: 180 }
    illustration: cooked_rice
    cookedWeightG: 180
    ingredients: { basmati_rice: 65, butter: 6, oil: 6, saffron: 0.1, water: 115, salt: 1 }
  - id: muhammara
    name: Muhammara
    portions: { serving: 60, tbsp: 15 }
    illustration: bell_pepper
    cookedWeightG: 60
    ingredients: { red_pepper: 45, walnuts: 13, breadcrumbs: 5, olive_oil: 4, salt: 0.4 }
  - id: lavash
    name: Lavash
    synonyms: [markook, saj bread]
    portions: { piece: 60 }
    illustration: flatbread
    cookedWeightG: 60
    ingredients: { flour: 44, oil: 1, water: 20, salt: 0.5 }
  - id: simit
    name: Simit
    portions: { simit: 100 }
    illustration: bagel
    cookedWeightG: 100
    ingredients: { flour: 62, sesame_seeds: 12, sugar: 4, oil: 2, water: 30, salt: 0.8 }
  - id: baklava
    name: Baklava
    synonyms: [baklawa, بقلاوة]
    portions: { piece: 40 }
    illustration: pie
    cookedWeightG: 40
    ingredients: { phyllo: 11, walnuts: 6, pistachios: 4, butter: 6.5, sugar: 11 }
  - id: knafeh
    name: Knafeh
    synonyms: [kunafa, künefe, كنافة]
    portions: { piece: 120 }
    illustration: pie
    cookedWeightG: 120
    ingredients: { phyllo: 32, whole_mozzarella: 38, ghee: 14, sugar: 26, pistachios: 3, water: 15 }
  - id: fatayer
    name: Fatayer
    synonyms: [spinach fatayer]
    portions: { piece: 50 }
    illustration: stuffed_flatbread
    cookedWeightG: 200
    ingredients: { flour: 85, spinach: 100, onion: 25, olive_oil: 18, lemon_juice: 8, salt: 2 }
  - id: pide
    name: Pide
    synonyms: [turkish pide]
    portions: { pide: 280, slice: 55 }
    illustration: stuffed_flatbread
    cookedWeightG: 280
    ingredients:
      {
        flour: 120,
        ground_beef: 80,
        whole_mozzarella: 35,
        tomato: 30,
        onion: 20,
        butter: 8,
        salt: 3,
      }
  - id: halloumi-wrap
    name: Halloumi wrap
    portions: { wrap: 220 }
    illustration: burrito
    cookedWeightG: 220
    ingredients:
      { flour_tortilla: 65, whole_mozzarella: 80, hummus: 25, tomato: 30, lettuce: 25, salt: 1.5 }
  - id: fatteh
    name: Fatteh
    portions: { bowl: 320 }
    illustration: bowl_with_spoon
    cookedWeightG: 320
    ingredients: { chickpeas: 140, yogurt: 120, pita: 40, tahini: 14, ghee: 7, pine_nuts: 5 }
  - id: gozleme
    name: Gözleme
    portions: { piece: 180 }
    illustration: stuffed_flatbread
    cookedWeightG: 180
    ingredients: { flour: 80, spinach: 60, feta: 40, olive_oil: 9, salt: 1 }
  - id: maamoul
    name: Maamoul
    synonyms: [date cookie]
    portions: { piece: 35 }
    illustration: cookie
    cookedWeightG: 100
    ingredients: { semolina: 42, butter: 22, dates: 33, sugar: 6 }
